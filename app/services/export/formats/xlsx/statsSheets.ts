import type { MetricDef } from "@/constants/metrics"
import { FIGURE_HEADERS, isCountOnly, listFigures, type StatsRow } from "@/services/stats/statsRow"
import { type EpochDay, parseIsoDate } from "@/utils/calendar"

import type { DailyRow, DailyTable } from "../dailyTable"

import { DATE_STYLE, GENERAL_STYLE, getDecimalStyle } from "./cellStyles"
import { type Cell, type Column, toDateSerial } from "./sheetXml"

/** The columns of Summary, Weekly and Monthly. */
export const STATS_COLUMNS: Column[] = [
  { header: "Metric", width: 23 },
  { header: "Series", width: 40 },
  { header: "Unit", width: 14 },
  { header: "Period start", width: 16 },
  ...FIGURE_HEADERS.map((header) => ({ header, width: 11 })),
]

const DAILY_FIGURES = ["mean", "min", "max"] as const

function createNumberCell(value: number | null | undefined, style: number): Cell {
  return typeof value === "number" ? { value, style } : null
}

function createDateCell(day: EpochDay): Cell {
  return { value: toDateSerial(day), style: DATE_STYLE }
}

export function listStatsCells(row: StatsRow, metric: MetricDef): Cell[] {
  const style = getDecimalStyle(metric.decimals)
  return [
    metric.displayName,
    row.series,
    isCountOnly(row) ? "recordings" : metric.unit,
    createDateCell(parseIsoDate(row.periodStart)),
    createNumberCell(row.count, GENERAL_STYLE),
    ...listFigures(row).map((figure) => createNumberCell(figure, style)),
  ]
}

export function listDailyColumns({ columns }: DailyTable): Column[] {
  const headers = columns.flatMap(({ label, metric }) => [
    ...DAILY_FIGURES.map((figure) => `${label} ${figure} (${metric.unit})`),
    `${label} count`,
  ])
  return [{ header: "Date", width: 12 }, ...headers.map((header) => ({ header, width: 20 }))]
}

export function createDailyCellLister({ columns }: DailyTable): (row: DailyRow) => Cell[] {
  const styles = columns.map(({ metric }) => getDecimalStyle(metric.decimals))
  return (row) => {
    const cells = [createDateCell(row.day)]
    row.cells.forEach((stats, index) => {
      for (const figure of DAILY_FIGURES)
        cells.push(createNumberCell(stats?.[figure], styles[index]))
      cells.push(createNumberCell(stats?.count, GENERAL_STYLE))
    })
    return cells
  }
}
