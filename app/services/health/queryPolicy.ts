import { SECOND_MS } from "@/utils/calendar"

import { HealthError } from "./healthError"
import type { HealthSource } from "./healthSource"

export type QueryWrapper = <T>(query: () => Promise<T>) => Promise<T>

export interface RetryScheduler {
  /** Resolves once the app is in the foreground, which also means that the phone is unlocked. */
  waitForForeground(): Promise<void>
  waitForTimeout(delayMs: number): Promise<void>
}

/** The quota delays add up to more than Health Connect's 15-minute rate limit window. */
const RETRY_DELAYS_SECONDS = {
  refused: [],
  suspended: [0.25, 0.5, 1, 2, 4],
  quota: [1, 2, 4, 8, 15, 30, 60, 120, 240, 480],
}

/** Returns `source` with every call that reads the store passed through `wrapQuery`. */
export function wrapQueries(source: HealthSource, wrapQuery: QueryWrapper): HealthSource {
  return {
    ...source,
    getHistoryLimit: () => wrapQuery(() => source.getHistoryLimit()),
    count: (...args) => wrapQuery(() => source.count(...args)),
    latest: (...args) => wrapQuery(() => source.latest(...args)),
    readPage: (...args) => wrapQuery(() => source.readPage(...args)),
    readEcgTrace: (...args) => wrapQuery(() => source.readEcgTrace(...args)),
  }
}

async function runWithRetries<T>(query: () => Promise<T>, scheduler: RetryScheduler): Promise<T> {
  const attemptCounts = { refused: 0, suspended: 0, quota: 0 }
  for (;;) {
    await scheduler.waitForForeground()
    try {
      return await query()
    } catch (error) {
      if (!(error instanceof HealthError)) throw error
      const delaysSeconds = RETRY_DELAYS_SECONDS[error.code]
      const attemptIndex = attemptCounts[error.code]++
      if (attemptIndex >= delaysSeconds.length) throw error
      await scheduler.waitForTimeout(delaysSeconds[attemptIndex] * SECOND_MS)
    }
  }
}

/** Runs queries one at a time, and repeats one that met a locked phone or a rate limit. */
export function applyQueryPolicy(source: HealthSource, scheduler: RetryScheduler): HealthSource {
  let queueTail: Promise<unknown> = Promise.resolve()
  return wrapQueries(source, (query) => {
    const result = queueTail.then(() => runWithRetries(query, scheduler))
    queueTail = result.catch(() => {})
    return result
  })
}
