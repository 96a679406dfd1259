import { getMetric } from "@/constants/metrics"
import { type HealthSource, PAGE_SIZE } from "@/services/health/healthSource"
import type { Provenance } from "@/services/health/provenance"
import { createSample, type Sample } from "@/services/health/sample"
import { DAY_MS } from "@/utils/calendar"
import { clampValue } from "@/utils/numbers"
import type { TimeRange } from "@/utils/ranges"

import { hashIntegers } from "./random"
import { WATCH_SEDENTARY } from "./sources"

export interface EvenHeartRateOptions {
  range: TimeRange
  sampleCount: number
  /** Samples cycle through these. */
  provenances?: readonly Provenance[]
  isFractional?: boolean
}

/** Replaces the heart rates of `base` with evenly spaced ones, generated page by page. */
export function withEvenHeartRates(
  base: HealthSource,
  options: EvenHeartRateOptions,
): HealthSource {
  const { range, sampleCount, provenances = [WATCH_SEDENTARY], isFractional = false } = options
  const metric = getMetric("heartRate")
  const stepMs = Math.floor((range.end - range.start) / Math.max(sampleCount, 1))
  if (stepMs < 1)
    throw new RangeError(`sampleCount ${sampleCount} exceeds one per millisecond of the range`)

  function getIndexFrom(instant: number): number {
    return clampValue(Math.ceil((instant - range.start) / stepMs), 0, sampleCount)
  }

  function generateSample(index: number): Sample {
    const start = range.start + index * stepMs
    const hash = hashIntegers(index, 7)
    const rate = 70 + 14 * Math.sin((2 * Math.PI * start) / DAY_MS) + 90 * (hash / 2 ** 32) ** 6
    const value = isFractional ? Math.round(rate * 1e6) / 1e6 : Math.round(rate)
    const uuid = `${1e7 + (hash % 9e7)}-5A1C-4D2E-8F30-B7${1e9 + index}`
    return createSample(metric, uuid, start, start, value, provenances[index % provenances.length])
  }

  return {
    ...base,
    async count(metricKey, start, end) {
      if (metricKey !== metric.key) return base.count(metricKey, start, end)
      return getIndexFrom(end) - getIndexFrom(start)
    },
    async latest(metricKey) {
      if (metricKey !== metric.key) return base.latest(metricKey)
      return sampleCount > 0 ? generateSample(sampleCount - 1) : null
    },
    async readPage(metricKey, start, end, cursor, pageSize = PAGE_SIZE) {
      if (metricKey !== metric.key) return base.readPage(metricKey, start, end, cursor, pageSize)
      const firstIndex = getIndexFrom(cursor?.position ?? start)
      const endIndex = Math.min(firstIndex + pageSize, getIndexFrom(end))
      const samples: Sample[] = []
      for (let index = firstIndex; index < endIndex; index++) samples.push(generateSample(index))
      const hasMore = endIndex < getIndexFrom(end)
      return { samples, nextCursor: hasMore ? { position: range.start + endIndex * stepMs } : null }
    },
  }
}
