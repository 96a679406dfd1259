import { getMetric, METRIC_KEYS, type MetricDef, type MetricKind } from "@/constants/metrics"
import type { MetricCounts } from "@/services/health/sampleCounter"
import { type StatsPeriod, VALUE_SERIES } from "@/services/stats/statsRow"
import { DAY_MS } from "@/utils/calendar"
import { sumValues } from "@/utils/numbers"
import type { TimeRange } from "@/utils/ranges"

/** What is known of a job's size before it runs. */
export interface ScopeSize {
  metrics: readonly { metric: MetricDef; sampleCount: number }[]
  dayCount: number
}

/** The voltages of a 30-second recording at 512 Hz, as a JSON array. */
export const ECG_TRACE_BYTES = 115_000

const PERIOD_DAY_COUNTS: Record<StatsPeriod, number> = {
  all: Infinity,
  week: 7,
  month: 30.4,
  day: 1,
}

export function createScopeSize(counts: MetricCounts, range: TimeRange): ScopeSize {
  return {
    metrics: METRIC_KEYS.filter((key) => key in counts).map((key) => ({
      metric: getMetric(key),
      sampleCount: counts[key] ?? 0,
    })),
    dayCount: Math.ceil((range.end - range.start) / DAY_MS),
  }
}

/** Counts the samples of one kind of metric, or of all kinds. */
export function countScopeSamples(scope: ScopeSize, kind?: MetricKind): number {
  const entries = scope.metrics.filter(({ metric }) => !kind || metric.kind === kind)
  return sumValues(entries.map(({ sampleCount }) => sampleCount))
}

export function estimateStatsRowCount(scope: ScopeSize, ...periods: StatsPeriod[]): number {
  const rowCounts = periods.flatMap((period) => {
    const periodCount = 1 + (scope.dayCount - 1) / PERIOD_DAY_COUNTS[period]
    return scope.metrics.map(
      ({ metric, sampleCount }) =>
        VALUE_SERIES[metric.kind].length * Math.min(sampleCount, periodCount),
    )
  })
  return sumValues(rowCounts)
}
