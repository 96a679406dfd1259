import { getEcgLabel } from "@/services/health/sample"
import { type StatsRow, VALUE_SERIES } from "@/services/stats/statsRow"
import { sumValues } from "@/utils/numbers"
import { createTimestampFormatter } from "@/utils/timestamps"

import { describeSymptoms } from "../../resultText"
import { countScopeSamples, type ScopeSize } from "../../scopeSize"
import type { MetricResult, Writer, WriterContext, WriterDefinition } from "../../writer"
import { buildDailyTable } from "../dailyTable"
import { renderTable, renderTableRow, writeMarkdown } from "../markdownBlocks"

import { estimatePreambleBytes, renderPreamble } from "./aiPreamble"

const ECG_HEADERS = [
  "Time",
  "Device classification",
  "Average heart rate (count/min)",
  "Symptoms logged",
]
const DAILY_NOTE =
  "A cell is mean/min/max. One number means that all three are equal. An empty cell or a missing date means no reading."

const ECG_ROW_BYTES = 48
const DATE_CELL_BYTES = 13

function formatDailyCell(row: StatsRow | undefined): string {
  if (!row) return ""
  return row.min === row.max ? String(row.mean) : `${row.mean}/${row.min}/${row.max}`
}

async function renderDailyTable(
  results: readonly MetricResult[],
  context: WriterContext,
): Promise<string> {
  const { columns, rows } = await buildDailyTable(results, context)
  const headers = columns.map(({ label, metric }) => `${label} (${metric.unit})`)
  const lines = [renderTable(["Date", ...headers], [])]
  for (const { date, cells } of rows) {
    if (cells.some(Boolean)) lines.push(renderTableRow([date, ...cells.map(formatDailyCell)]))
    await context.yieldIfDue()
  }
  return lines.join("\n")
}

function createAiSummaryWriter(context: WriterContext): Writer {
  const formatTimestamp = createTimestampFormatter(context.timeZone)
  const ecgRows: string[][] = []

  return {
    writeSamples(samples, { kind }) {
      if (kind !== "ecg") return
      for (const sample of samples) {
        const time = formatTimestamp(sample.start)
        const heartRate = String(sample.value ?? "")
        ecgRows.push([time, getEcgLabel(sample) ?? "", heartRate, describeSymptoms(sample)])
      }
    },
    async finish(results) {
      const blocks = await renderPreamble("summary", results, context)
      if (ecgRows.length > 0) blocks.push("## ECG results", renderTable(ECG_HEADERS, ecgRows))
      blocks.push("## Daily values", DAILY_NOTE, await renderDailyTable(results, context))
      await writeMarkdown(blocks, context)
    },
  }
}

function estimateDailyBytes(scope: ScopeSize): number {
  const rowCount = Math.min(scope.dayCount, countScopeSamples(scope))
  const columnSizes = scope.metrics.map(({ metric, sampleCount }) => {
    // A day with one sample prints one number, and a day with more prints three.
    const numberCount = sampleCount > rowCount ? 3 * rowCount : sampleCount
    const numberBytes = 2 * metric.decimals + 1.4
    return VALUE_SERIES[metric.kind].length * numberCount * numberBytes
  })
  return rowCount * DATE_CELL_BYTES + sumValues(columnSizes)
}

export const aiSummaryFormat: WriterDefinition = {
  createWriter: createAiSummaryWriter,
  estimateBytes: (scope) =>
    estimatePreambleBytes(scope) +
    ECG_ROW_BYTES * countScopeSamples(scope, "ecg") +
    estimateDailyBytes(scope),
}
