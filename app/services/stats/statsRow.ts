import type { MetricDef, MetricKey, MetricKind } from "@/constants/metrics"
import type { ValueField } from "@/services/health/sample"
import type { IsoDate } from "@/utils/calendar"

export type StatsPeriod = "all" | "week" | "month" | "day"

export interface ValueSeries {
  name: string
  field: ValueField
  /** Follows the metric's name in a label. */
  labelSuffix: string
}

/** The series that have figures. An ECG also has a count-only series per label that occurs. */
export const VALUE_SERIES: Record<MetricKind, readonly ValueSeries[]> = {
  quantity: [{ name: "value", field: "value", labelSuffix: "" }],
  bloodPressure: [
    { name: "systolic", field: "systolic", labelSuffix: ", systolic" },
    { name: "diastolic", field: "diastolic", labelSuffix: ", diastolic" },
  ],
  ecg: [{ name: "averageHeartRate", field: "value", labelSuffix: ", average heart rate" }],
}

/** Rounded to the metric's decimals. In a count-only series, all but `count` are null. */
export interface Figures {
  count: number
  mean: number | null
  median: number | null
  min: number | null
  max: number | null
  /** The sample standard deviation. Null if `count` is below 2. */
  stdDev: number | null
}

export interface StatsRow extends Figures {
  metricKey: MetricKey
  /** A name from `VALUE_SERIES`, or a label from `ECG_LABELS`. */
  series: string
  period: StatsPeriod
  /** The local date on which the period starts. For "all", the first date of the job's range. */
  periodStart: IsoDate
}

/** Rows are grouped by series and ascend by date within one. A period without values has no row. */
export type MetricStats = Record<StatsPeriod, readonly StatsRow[]>

/** The headers of `count` and of the values from `listFigures`. */
export const FIGURE_HEADERS = ["Count", "Mean", "Median", "Min", "Max", "SD"]

export function listFigures(figures: Figures): (number | null)[] {
  return [figures.mean, figures.median, figures.min, figures.max, figures.stdDev]
}

/** Returns the rows that JSON and SQLite carry. */
export function listExportedRows(stats: MetricStats): StatsRow[] {
  return [...stats.all, ...stats.week, ...stats.month]
}

/** True for the series that count an ECG classification. */
export function isCountOnly(row: StatsRow): boolean {
  return row.mean === null
}

export function filterBySeries(rows: readonly StatsRow[], series: string): StatsRow[] {
  return rows.filter((row) => row.series === series)
}

/** Returns a label such as "Heart rate", "Blood pressure, systolic" or "ECG, Sinus rhythm". */
export function getSeriesLabel(metric: MetricDef, series: string): string {
  const valueSeries = VALUE_SERIES[metric.kind].find(({ name }) => name === series)
  return metric.displayName + (valueSeries ? valueSeries.labelSuffix : `, ${series}`)
}
