import type { MetricDef } from "@/constants/metrics"
import { describeAbsence, formatFigures } from "@/services/export/resultText"
import type { MetricResult } from "@/services/export/writer"
import {
  FIGURE_HEADERS,
  filterBySeries,
  getSeriesLabel,
  isCountOnly,
  type StatsRow,
} from "@/services/stats/statsRow"

import { type Block, createHeading, stackBlocks } from "./pageFlow"
import { formatCount } from "./reportText"
import { createTable, type TableColumn } from "./table"

const CAPTION =
  "Days is the number of days with data. SD is the sample standard deviation.\nEvery reading counts once, and a watch reads heart rate more often during workouts."

/** The columns of the cells from `listFigureCells`. */
export const FIGURE_COLUMNS: TableColumn[] = ["Days", ...FIGURE_HEADERS].map((header) => ({
  header,
  weight: header === "Count" ? 19 : 15,
  isRightAligned: true,
}))

export function listFigureCells(row: StatsRow, dayCount: number, metric: MetricDef): string[] {
  return [formatCount(dayCount), formatCount(row.count), ...formatFigures(row, metric.decimals)]
}

function listVitalsRows(result: MetricResult, storeName: string): string[][] {
  const { metric, stats } = result
  if (result.sampleCount === 0) return [[metric.displayName, describeAbsence(result, storeName)]]
  return stats.all
    .filter((row) => !isCountOnly(row))
    .map((row) => [
      getSeriesLabel(metric, row.series) + (metric.method ? ` (${metric.method})` : ""),
      metric.unit,
      ...listFigureCells(row, filterBySeries(stats.day, row.series).length, metric),
    ])
}

/** Creates the titled table of every metric's figures over the whole range. */
export function createVitalsTable(
  title: string,
  results: readonly MetricResult[],
  storeName: string,
  width: number,
): Block {
  const columns = [
    { header: "Metric", weight: 46 },
    { header: "Unit", weight: 22 },
    ...FIGURE_COLUMNS,
  ]
  const rows = results.flatMap((result) => listVitalsRows(result, storeName))
  return stackBlocks([createHeading(title, CAPTION, width), createTable(columns, rows, width)])
}
