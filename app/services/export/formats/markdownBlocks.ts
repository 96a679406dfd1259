import type { MetricDef } from "@/constants/metrics"
import { APP_NAME } from "@/constants/notices"
import {
  FIGURE_HEADERS,
  getSeriesLabel,
  isCountOnly,
  type StatsRow,
} from "@/services/stats/statsRow"
import { groupBy } from "@/utils/collections"

import { describeAbsence, formatFigures } from "../resultText"
import { estimateStatsRowCount, type ScopeSize } from "../scopeSize"
import { writeFile } from "../writeFile"
import type { MetricResult, WriterContext } from "../writer"

import { buildFileHeader } from "./fileHeader"

// Markdown files hold no source or device name, so nothing in them needs escaping.

const STATS_ROW_BYTES = 41

/** Cells are not padded, which saves an assistant's tokens. */
export function renderTableRow(cells: readonly string[]): string {
  return `|${cells.join("|")}|`
}

export function renderTable(headers: readonly string[], rows: readonly string[][]): string {
  return [headers, headers.map(() => "---"), ...rows].map(renderTableRow).join("\n")
}

export function renderJobFacts(context: WriterContext): string {
  const { generatedAt, range } = buildFileHeader(context)
  return [
    `- Range: ${context.job.rangeStart} to ${context.job.rangeEnd} (from ${range.start}, up to but not including ${range.end})`,
    `- Time zone: ${range.timeZone}`,
    `- Generated: ${generatedAt} by ${APP_NAME}, from ${context.health.storeName}`,
  ].join("\n")
}

function listStatsCells(label: string, row: StatsRow, metric: MetricDef): string[] {
  return [label, String(row.count), ...formatFigures(row, metric.decimals)]
}

function renderMonthlyTable(rows: readonly StatsRow[], metric: MetricDef): string {
  const headers = ["Month", ...(isCountOnly(rows[0]) ? ["Count"] : FIGURE_HEADERS)]
  const cells = rows.map((row) => listStatsCells(row.periodStart.slice(0, 7), row, metric))
  return renderTable(
    headers,
    cells.map((rowCells) => rowCells.slice(0, headers.length)),
  )
}

/** Renders a metric's overall table and a monthly table per series, or says why it has none. */
export function renderStatsBlocks(result: MetricResult, context: WriterContext): string[] {
  const { metric, stats } = result
  if (result.sampleCount === 0) return [`${describeAbsence(result, context.health.storeName)}.`]

  const overallRows = stats.all.map((row) =>
    listStatsCells(getSeriesLabel(metric, row.series), row, metric),
  )
  const monthlyBlocks = [...groupBy(stats.month, (row) => row.series)].flatMap(([series, rows]) => [
    `**${getSeriesLabel(metric, series)}, by month**`,
    renderMonthlyTable(rows, metric),
  ])
  return [renderTable(["Whole range", ...FIGURE_HEADERS], overallRows), ...monthlyBlocks]
}

export function estimateStatsBlocksBytes(scope: ScopeSize): number {
  return STATS_ROW_BYTES * estimateStatsRowCount(scope, "month")
}

export function writeMarkdown(blocks: readonly string[], context: WriterContext): Promise<void> {
  return writeFile(context.fileSystem, context.outputPath, `${blocks.join("\n\n")}\n`)
}
