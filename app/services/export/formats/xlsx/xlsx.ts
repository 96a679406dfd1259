import { splitIntoChunks } from "@/utils/collections"

import type { FileHandle } from "../../ports"
import { countScopeSamples, estimateStatsRowCount, type ScopeSize } from "../../scopeSize"
import type { MetricResult, Writer, WriterContext, WriterDefinition } from "../../writer"
import { buildDailyTable } from "../dailyTable"

import { openReadingSheets, type ReadingSheets } from "./readingSheets"
import { type Cell, type Column, renderRow, renderSheetStart, SHEET_END } from "./sheetXml"
import {
  createDailyCellLister,
  listDailyColumns,
  listStatsCells,
  STATS_COLUMNS,
} from "./statsSheets"
import { getSheetPart, SHEETS_DIRECTORY, writeWorkbookParts } from "./workbookParts"

const CELLS_PER_WRITE = 1000
const PERIOD_SHEETS = [
  { name: "Weekly", period: "week" },
  { name: "Monthly", period: "month" },
] as const

const WORKBOOK_BYTES = 7000
const SHEET_BYTES = 700
const COMPRESSED_ROW_BYTES = 33
const COMPRESSED_STATS_ROW_BYTES = 24
const XML_ROW_BYTES = 420

async function createXlsxWriter(context: WriterContext): Promise<Writer> {
  const { fileSystem, job, timeZone } = context
  const directory = `${context.temporaryDirectory}/xlsx`
  const sheetNames = job.includeStats ? ["Summary"] : []
  let readingSheets: ReadingSheets

  async function openSheet(name: string, columns: readonly Column[]): Promise<FileHandle> {
    const file = await fileSystem.openFile(`${directory}/${getSheetPart(sheetNames.length)}`)
    sheetNames.push(name)
    await file.write(renderSheetStart(columns))
    return {
      write: file.write,
      async close() {
        await file.write(SHEET_END)
        await file.close()
      },
    }
  }

  async function writeSheet<T>(
    name: string,
    columns: readonly Column[],
    items: readonly T[],
    listCells: (item: T) => Cell[],
  ): Promise<void> {
    const sheet = await openSheet(name, columns)
    let rowCount = 1
    for (const chunk of splitIntoChunks(items, Math.ceil(CELLS_PER_WRITE / columns.length))) {
      await context.yieldIfDue()
      await sheet.write(chunk.map((item) => renderRow(listCells(item), ++rowCount)).join(""))
    }
    await sheet.close()
  }

  async function writeStatsSheets(results: readonly MetricResult[]): Promise<void> {
    for (const { name, period } of PERIOD_SHEETS) {
      const items = results.flatMap(({ metric, stats }) =>
        stats[period].map((row) => ({ row, metric })),
      )
      await writeSheet(name, STATS_COLUMNS, items, ({ row, metric }) => listStatsCells(row, metric))
    }
    const table = await buildDailyTable(results, context)
    await writeSheet("Daily", listDailyColumns(table), table.rows, createDailyCellLister(table))
  }

  await fileSystem.createDirectory(`${directory}/${SHEETS_DIRECTORY}`)
  return {
    ignoresStats: !job.includeStats,
    async beginMetric(metric) {
      readingSheets = await openReadingSheets(metric, timeZone, openSheet)
    },
    writeSamples: (samples) => readingSheets.writeSamples(samples),
    endMetric: () => readingSheets.close(),
    async finish(results) {
      if (job.includeStats) await writeStatsSheets(results)
      const summaryRows = job.includeStats
        ? results.flatMap(({ metric, stats }) =>
            stats.all.map((row) => listStatsCells(row, metric)),
          )
        : null
      await writeWorkbookParts({ directory, sheetNames, summaryRows }, context)
      await context.zipper.zipDirectory(directory, context.outputPath, context.signal)
      await fileSystem.deletePath(directory)
    },
  }
}

function countStatsRows(scope: ScopeSize): number {
  return estimateStatsRowCount(scope, "all", "week", "month", "day")
}

export const xlsxFormat: WriterDefinition = {
  createWriter: createXlsxWriter,
  estimateBytes: (scope, includeStats) =>
    WORKBOOK_BYTES +
    SHEET_BYTES * scope.metrics.length +
    COMPRESSED_ROW_BYTES * countScopeSamples(scope) +
    (includeStats ? COMPRESSED_STATS_ROW_BYTES * countStatsRows(scope) : 0),
  estimateTemporaryBytes: (scope) =>
    XML_ROW_BYTES * (countScopeSamples(scope) + countStatsRows(scope)),
}
