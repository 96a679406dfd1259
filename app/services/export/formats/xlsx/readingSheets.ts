import type { MetricDef } from "@/constants/metrics"
import type { Sample } from "@/services/health/sample"
import { concatTexts } from "@/utils/concatTexts"
import type { TimeZone } from "@/utils/timeZone"

import type { FileHandle } from "../../ports"

import { createReadingRowRenderer, listReadingColumns } from "./readingRows"
import type { Column } from "./sheetXml"

/** Adds a sheet with its header row. Closing the handle ends the sheet. */
export type SheetOpener = (name: string, columns: readonly Column[]) => Promise<FileHandle>

export interface ReadingSheets {
  writeSamples(samples: readonly Sample[]): Promise<void>
  close(): Promise<void>
}

/** Excel's limit, including the header row. */
const MAX_ROW_COUNT = 1_048_576

/** Opens a metric's sheet, which continues on "Name (2)" and so on when it is full. */
export async function openReadingSheets(
  metric: MetricDef,
  timeZone: TimeZone,
  openSheet: SheetOpener,
): Promise<ReadingSheets> {
  const columns = listReadingColumns(metric)
  const renderReadingRow = createReadingRowRenderer(metric, timeZone)
  let sheet = await openSheet(metric.displayName, columns)
  let sheetCount = 1
  let rowCount = 1

  async function writeSamples(samples: readonly Sample[]): Promise<void> {
    const fitting = samples.slice(0, MAX_ROW_COUNT - rowCount)
    await sheet.write(concatTexts(fitting.map((sample) => renderReadingRow(sample, ++rowCount))))
    if (fitting.length === samples.length) return

    await sheet.close()
    sheet = await openSheet(`${metric.displayName} (${++sheetCount})`, columns)
    rowCount = 1
    await writeSamples(samples.slice(fitting.length))
  }

  return { writeSamples, close: () => sheet.close() }
}
