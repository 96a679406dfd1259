import { createStore, type StoreApi } from "zustand"

import { METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import type { JobPorts } from "@/services/export/ports"
import { createScopeSize, type ScopeSize } from "@/services/export/scopeSize"
import { findFirstSample } from "@/services/health/paging"
import type { MetricCounts, SampleCounter } from "@/services/health/sampleCounter"
import { raceWithAbort, throwIfAborted } from "@/utils/cancellation"
import { getErrorMessage } from "@/utils/errors"
import {
  limitRangeStart,
  type RangeSelection,
  resolveRange,
  type TimeRange,
  validateRange,
} from "@/utils/ranges"

/** What the store holds for the chosen dates and metrics. A field is null until it is known. */
interface ScopeMeasurement {
  rangeError: string | null
  readError: string | null
  range: TimeRange | null
  /** Set if the chosen dates reach back further than the store may be read. */
  historyLimit: number | null
  /** From a one-row probe, so that the user need not wait for the counts. */
  hasSamples: boolean | null
  counts: MetricCounts
  /** Set once every count is in. */
  scopeSize: ScopeSize | null
}

export interface ScopeState extends ScopeMeasurement {
  /** A new call discards the answers to an earlier one. */
  measureScope(selection: RangeSelection, metricKeys: readonly MetricKey[]): Promise<void>
  /** Call when a job takes over, so that the store is not asked for the same counts twice. */
  stopMeasuring(): void
  /** Asks for read access to every metric and its whole history. */
  requestAccess(): Promise<void>
}

const UNKNOWN_SCOPE: ScopeMeasurement = {
  rangeError: null,
  readError: null,
  range: null,
  historyLimit: null,
  hasSamples: null,
  counts: {},
  scopeSize: null,
}

export function createScopeStore(
  { health, environment }: JobPorts,
  counter: SampleCounter,
): StoreApi<ScopeState> {
  let controller = new AbortController()

  async function probeForSamples(
    metricKeys: readonly MetricKey[],
    range: TimeRange,
    signal: AbortSignal,
  ): Promise<boolean> {
    for (const key of metricKeys) {
      if (await raceWithAbort(findFirstSample(health, key, range), signal)) return true
    }
    return false
  }

  return createStore<ScopeState>((set) => {
    async function readScope(
      chosenRange: TimeRange,
      metricKeys: readonly MetricKey[],
      signal: AbortSignal,
    ): Promise<void> {
      function publishChange(change: Partial<ScopeMeasurement>): void {
        throwIfAborted(signal)
        set(change)
      }

      const limit = await health.getHistoryLimit()
      const range = limitRangeStart(chosenRange, limit)
      publishChange({ range, historyLimit: range.start > chosenRange.start ? limit : null })
      const hasSamples = await probeForSamples(metricKeys, range, signal)
      publishChange({ hasSamples })

      const counts: MetricCounts = {}
      for (const key of metricKeys) {
        counts[key] = hasSamples ? await counter.countSamples(key, range, signal) : 0
        publishChange({ counts: { ...counts } })
      }
      publishChange({ scopeSize: createScopeSize(counts, range) })
    }

    return {
      ...UNKNOWN_SCOPE,

      stopMeasuring: () => controller.abort(),

      async requestAccess() {
        await health.requestRead(METRIC_KEYS)
        counter.clearCache()
      },

      async measureScope(selection, metricKeys) {
        controller.abort()
        controller = new AbortController()
        const { signal } = controller
        const now = environment.getCurrentTime()
        const timeZone = environment.getTimeZone()
        const rangeError = validateRange(selection, now, timeZone)
        const range = rangeError ? null : resolveRange(selection, now, timeZone)
        // The limit is kept until it is read again, since a job can start meanwhile.
        set(({ historyLimit }) => ({ ...UNKNOWN_SCOPE, rangeError, range, historyLimit }))
        if (!range) return

        await readScope(range, metricKeys, signal).catch((error: unknown) => {
          if (!signal.aborted) set({ readError: getErrorMessage(error) })
        })
      },
    }
  })
}
