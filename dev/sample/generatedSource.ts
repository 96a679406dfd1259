import { getMetric, METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import { type HealthSource, PAGE_SIZE } from "@/services/health/healthSource"
import { takePage } from "@/services/health/pageBoundary"
import { createSample, type Sample } from "@/services/health/sample"
import { DAY_MS, type EpochDay, HOUR_MS, SECOND_MS } from "@/utils/calendar"
import type { TimeRange } from "@/utils/ranges"
import type { YieldIfDue } from "@/utils/scheduling"

import { createFixedSource } from "../../test/support/fixedSource"

import { createDayProfile } from "./dayProfile"
import { generateReadings, type Reading } from "./dayReadings"
import { generateEcgTrace } from "./ecgTrace"
import { createRandom, drawUuid } from "./random"
import { WATCH } from "./sources"

const UUID_STREAM_OFFSET = 100

function getReadingStart(day: EpochDay, { hour }: Reading): number {
  return day * DAY_MS + Math.floor(hour * HOUR_MS)
}

function listReadings(metricKey: MetricKey, day: EpochDay, range: TimeRange): Reading[] {
  const random = createRandom(day, 1 + METRIC_KEYS.indexOf(metricKey))
  return generateReadings(metricKey, createDayProfile(day), random).filter((reading) => {
    const start = getReadingStart(day, reading)
    return start >= range.start && start < range.end
  })
}

function listSamples(metricKey: MetricKey, day: EpochDay, range: TimeRange): Sample[] {
  const metric = getMetric(metricKey)
  const uuidRandom = createRandom(day, UUID_STREAM_OFFSET + METRIC_KEYS.indexOf(metricKey))
  // Ids are drawn for the whole day, so that they do not depend on the range.
  return listReadings(metricKey, day, { start: -Infinity, end: Infinity })
    .map((reading) => {
      const { value, provenance = WATCH, durationSeconds = 0, details } = reading
      const start = getReadingStart(day, reading)
      const end = start + durationSeconds * SECOND_MS
      const sample = createSample(metric, drawUuid(uuidRandom), start, end, value, provenance)
      return details ? { ...sample, ...details } : sample
    })
    .filter(({ start }) => start >= range.start && start < range.end)
}

function listDays({ start, end }: TimeRange): EpochDay[] {
  const firstDay = Math.floor(start / DAY_MS)
  return Array.from({ length: Math.ceil(end / DAY_MS) - firstDay }, (_, index) => firstDay + index)
}

/**
 * Creates a store of realistic data within `storedRange`. Each UTC day is a fixed function of its
 * date.
 */
export function createGeneratedSource(
  storedRange: TimeRange,
  yieldIfDue: YieldIfDue,
): HealthSource {
  function clipRange(start: number, end: number): TimeRange {
    return { start: Math.max(start, storedRange.start), end: Math.min(end, storedRange.end) }
  }

  return {
    ...createFixedSource([]),

    async count(metricKey, start, end) {
      const range = clipRange(start, end)
      let count = 0
      for (const day of listDays(range)) {
        count += listReadings(metricKey, day, range).length
        await yieldIfDue()
      }
      return count
    },

    async latest(metricKey) {
      for (const day of listDays(storedRange).reverse()) {
        const sample = listSamples(metricKey, day, storedRange).pop()
        if (sample) return sample
      }
      return null
    },

    async readPage(metricKey, start, end, cursor, pageSize = PAGE_SIZE) {
      const range = clipRange(cursor?.position ?? start, end)
      const samples: Sample[] = []
      for (const day of listDays(range)) {
        samples.push(...listSamples(metricKey, day, range))
        if (samples.length > pageSize && samples[0].start < samples[samples.length - 1].start) break
        await yieldIfDue()
      }
      return takePage(samples, pageSize)
    },

    readEcgTrace: async (sample) => generateEcgTrace(sample),
  }
}
