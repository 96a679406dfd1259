import type { MetricDef } from "@/constants/metrics"
import {
  filterBySeries,
  getSeriesLabel,
  type StatsRow,
  VALUE_SERIES,
} from "@/services/stats/statsRow"
import { type EpochDay, formatIsoDate, type IsoDate } from "@/utils/calendar"
import { getRangeDays } from "@/utils/ranges"

import type { MetricResult, WriterContext } from "../writer"

export interface DailyRow {
  day: EpochDay
  date: IsoDate
  /** One entry per column. It is undefined where the series has no value that day. */
  cells: (StatsRow | undefined)[]
}

/** Daily statistics with a row for each day of the range and a column for each series with data. */
export interface DailyTable {
  columns: { metric: MetricDef; label: string }[]
  rows: DailyRow[]
}

export async function buildDailyTable(
  results: readonly MetricResult[],
  { job, timeZone, yieldIfDue }: WriterContext,
): Promise<DailyTable> {
  const columns: DailyTable["columns"] = []
  const statsByDate: Map<IsoDate, StatsRow>[] = []
  for (const { metric, stats } of results) {
    for (const { name } of VALUE_SERIES[metric.kind]) {
      const seriesRows = filterBySeries(stats.day, name)
      if (seriesRows.length === 0) continue
      columns.push({ metric, label: getSeriesLabel(metric, name) })
      statsByDate.push(new Map(seriesRows.map((row) => [row.periodStart, row])))
      await yieldIfDue()
    }
  }

  const rows: DailyRow[] = []
  const { firstDay, lastDay } = getRangeDays(job.range, timeZone)
  for (let day = firstDay; day <= lastDay; day++) {
    const date = formatIsoDate(day)
    rows.push({ day, date, cells: statsByDate.map((seriesStats) => seriesStats.get(date)) })
    await yieldIfDue()
  }
  return { columns, rows }
}
