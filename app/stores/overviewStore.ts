import { createStore, type StoreApi } from "zustand"

import { METRIC_KEYS, type MetricDef, type MetricKey } from "@/constants/metrics"
import type { JobPorts } from "@/services/export/ports"
import { catchRefusal } from "@/services/health/healthError"
import type { UnavailableReason } from "@/services/health/healthSource"
import type { MetricOverview } from "@/services/health/metricOverview"
import type { SampleCounter } from "@/services/health/sampleCounter"
import { readDailyMeans } from "@/services/stats/dailyMeans"
import { getErrorMessage } from "@/utils/errors"
import { resolveRange, type TimeRange } from "@/utils/ranges"

/** What Welcome and Home know of the health store. */
export interface OverviewState {
  unavailableReason: UnavailableReason | null
  /** Has an entry for each metric that the store holds. */
  metrics: Partial<Record<MetricKey, MetricOverview>>
  checkAvailability(): Promise<boolean>
  /** Stops at the first metric that has a sample. */
  checkHasData(): Promise<boolean>
  /**
   * Reads latest values first, then counts, then 30-day lines. A new call replaces a running one.
   */
  refreshOverview(): Promise<void>
}

export function createOverviewStore(
  { health, environment }: JobPorts,
  counter: SampleCounter,
): StoreApi<OverviewState> {
  const heldMetrics = METRIC_KEYS.flatMap((key) => health.describeMetric(key) ?? [])
  let controller = new AbortController()

  function resolvePreset(preset: "month" | "year"): TimeRange {
    return resolveRange({ preset }, environment.getCurrentTime(), environment.getTimeZone())
  }

  return createStore<OverviewState>((set, get) => {
    async function updateMetrics(
      metrics: readonly MetricDef[],
      signal: AbortSignal,
      readChange: (metric: MetricDef) => Promise<MetricOverview>,
    ): Promise<void> {
      for (const metric of metrics) {
        if (signal.aborted) return
        const change = await readChange(metric).catch((error: unknown) => ({
          errorMessage: getErrorMessage(error),
        }))
        if (signal.aborted) return
        set({
          metrics: { ...get().metrics, [metric.key]: { ...get().metrics[metric.key], ...change } },
        })
      }
    }

    return {
      unavailableReason: null,
      metrics: Object.fromEntries(heldMetrics.map(({ key }) => [key, {}])),

      async checkAvailability() {
        const isAvailable = await health.isAvailable()
        set({ unavailableReason: isAvailable ? null : await health.getUnavailableReason() })
        return isAvailable
      },

      async checkHasData() {
        for (const { key } of heldMetrics) {
          if (await catchRefusal(health.latest(key), null)) return true
        }
        return false
      },

      async refreshOverview() {
        controller.abort()
        controller = new AbortController()
        const { signal } = controller
        counter.clearCache()

        await updateMetrics(heldMetrics, signal, async ({ key }) => {
          const latest = await catchRefusal(health.latest(key), null)
          // An earlier count stays on screen until the new one is in, unless it was zero.
          const yearCount = latest ? get().metrics[key]?.yearCount || undefined : 0
          return { latest, yearCount, errorMessage: undefined }
        })
        const metricsWithData = heldMetrics.filter(({ key }) => get().metrics[key]?.latest)
        await updateMetrics(metricsWithData, signal, async ({ key }) => ({
          yearCount: await counter.countSamples(key, resolvePreset("year"), signal),
        }))
        await updateMetrics(metricsWithData, signal, async (metric) => ({
          dailyMeans: await readDailyMeans(
            health,
            metric,
            resolvePreset("month"),
            environment.getTimeZone(),
          ),
        }))
      },
    }
  })
}
