import type { MetricKey } from "@/constants/metrics"
import { DAY_MS } from "@/utils/calendar"
import { raceWithAbort, throwIfAborted } from "@/utils/cancellation"
import type { TimeRange } from "@/utils/ranges"

import { catchRefusal } from "./healthError"
import type { HealthSource } from "./healthSource"

export type MetricCounts = Partial<Record<MetricKey, number>>

/** Counts shared by Home, Scope and the job, so that no interval is counted twice. */
export interface SampleCounter {
  /** Resolves to 0 for a refused or unsupported metric, and rejects as soon as `signal` aborts. */
  countSamples(metricKey: MetricKey, range: TimeRange, signal: AbortSignal): Promise<number>
  /** Call when the store's contents or permissions may have changed. */
  clearCache(): void
}

interface CacheEntry extends TimeRange {
  metricKey: MetricKey
  count: number
}

/** Queries run one at a time, so an abandoned count delays the next query by one chunk at most. */
const CHUNK_MS = 366 * DAY_MS

/**
 * Returns the entry that leaves the least time to count, or null if counting `range` is less work.
 */
function findClosestEntry(entries: readonly CacheEntry[], range: TimeRange): CacheEntry | null {
  let closestEntry: CacheEntry | null = null
  let closestDistance = range.end - range.start
  for (const entry of entries) {
    const distance = Math.abs(entry.start - range.start) + Math.abs(entry.end - range.end)
    if (distance < closestDistance) {
      closestEntry = entry
      closestDistance = distance
    }
  }
  return closestEntry
}

export function createSampleCounter(source: HealthSource): SampleCounter {
  let cache: CacheEntry[] = []

  async function countWithCache(
    metricKey: MetricKey,
    range: TimeRange,
    signal: AbortSignal,
  ): Promise<number> {
    /**
     * Counts the samples between two instants. The result is negative if `end` precedes `start`.
     */
    async function countInterval(start: number, end: number): Promise<number> {
      if (end < start) return -(await countInterval(end, start))
      let count = 0
      for (let chunkStart = start; chunkStart < end; chunkStart += CHUNK_MS) {
        throwIfAborted(signal)
        const chunkEnd = Math.min(end, chunkStart + CHUNK_MS)
        count += await raceWithAbort(source.count(metricKey, chunkStart, chunkEnd), signal)
      }
      return count
    }

    async function adjustEntry(entry: CacheEntry): Promise<number> {
      const countBefore = await countInterval(range.start, entry.start)
      return countBefore + entry.count + (await countInterval(entry.end, range.end))
    }

    // A count that is running when the cache is cleared must not enter the new cache.
    const entries = cache
    const metricEntries = entries.filter((entry) => entry.metricKey === metricKey)
    const closestEntry = findClosestEntry(metricEntries, range)
    const adjustedCount = closestEntry ? await adjustEntry(closestEntry) : null
    // A negative result proves that the store changed after the entry was cached.
    const isUsable = adjustedCount !== null && adjustedCount >= 0
    const count = isUsable ? adjustedCount : await countInterval(range.start, range.end)
    entries.push({ metricKey, ...range, count })
    return count
  }

  return {
    async countSamples(metricKey, range, signal) {
      if (!source.describeMetric(metricKey)) return 0
      return catchRefusal(countWithCache(metricKey, range, signal), 0)
    },
    clearCache() {
      cache = []
    },
  }
}
