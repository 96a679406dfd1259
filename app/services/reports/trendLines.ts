import type { ExportJob } from "@/services/export/job"
import type { MetricResult } from "@/services/export/writer"
import { filterBySeries, VALUE_SERIES } from "@/services/stats/statsRow"
import { addMonths, parseIsoDate } from "@/utils/calendar"

export interface TrendPoint {
  /** The middle of the part of the period that lies in the range, as an epoch day. */
  day: number
  mean: number
}

export interface TrendLine {
  /** Points of consecutive periods. A period without data separates two runs. */
  runs: TrendPoint[][]
  /** The second series of a metric is dashed, with hollow markers. */
  isSecondSeries: boolean
  isBackground: boolean
}

export function spansSixMonthsOrLess(job: ExportJob): boolean {
  return parseIsoDate(job.rangeStart) >= addMonths(parseIsoDate(job.rangeEnd), -6)
}

/** Builds one line of period means for each series of a metric. */
export function buildTrendLines(
  { metric, stats }: MetricResult,
  period: "day" | "month",
  job: ExportJob,
  isBackground = false,
): TrendLine[] {
  const firstDay = parseIsoDate(job.rangeStart)
  const lastDay = parseIsoDate(job.rangeEnd)

  return VALUE_SERIES[metric.kind].map(({ name }, seriesIndex) => {
    const runs: TrendPoint[][] = []
    let nextStart: number | null = null
    for (const { periodStart, mean } of filterBySeries(stats[period], name)) {
      if (mean === null) continue
      const start = parseIsoDate(periodStart)
      if (start !== nextStart) runs.push([])
      nextStart = period === "day" ? start + 1 : addMonths(start, 1)
      const day = (Math.max(start, firstDay) + Math.min(nextStart - 1, lastDay)) / 2
      runs[runs.length - 1].push({ day, mean })
    }
    return { runs, isSecondSeries: seriesIndex > 0, isBackground }
  })
}
