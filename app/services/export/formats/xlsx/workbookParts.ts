import JSZip from "jszip"
import { type CellObject, SSF, utils, write } from "xlsx"

import { APP_NAME } from "@/constants/notices"

import { writeFile } from "../../writeFile"
import type { WriterContext } from "../../writer"

import { appendHeaderStyle, NUMBER_FORMATS } from "./cellStyles"
import { type Cell, renderSheetStart } from "./sheetXml"
import { STATS_COLUMNS } from "./statsSheets"

export interface WorkbookOutline {
  /** The directory that holds the streamed sheets, and receives the other parts. */
  directory: string
  sheetNames: readonly string[]
  /** The rows of the first sheet, or null if the workbook has no Summary. */
  summaryRows: readonly Cell[][] | null
}

export const SHEETS_DIRECTORY = "xl/worksheets"

/** SheetJS would pick ids below this, which readers such as readxl take for built-in formats. */
const FIRST_CUSTOM_FORMAT_ID = 164

export function getSheetPart(sheetIndex: number): string {
  return `${SHEETS_DIRECTORY}/sheet${sheetIndex + 1}.xml`
}

function toSheetJsCell(cell: Cell): CellObject | string | null {
  if (cell === null || typeof cell === "string") return cell
  return { t: "n", v: cell.value, z: NUMBER_FORMATS[cell.style - 1] }
}

/** Builds a workbook in which only Summary has rows. */
function buildWorkbook({ sheetNames, summaryRows }: WorkbookOutline): ArrayBuffer {
  NUMBER_FORMATS.forEach((format, index) => SSF.load(format, FIRST_CUSTOM_FORMAT_ID + index))
  // SheetJS numbers styles by first use. Row 1, which the header replaces, fixes that order.
  const styleRow = NUMBER_FORMATS.map((_, index) => ({ value: 0, style: index + 1 }))
  const rows = [styleRow, ...(summaryRows ?? [])].map((cells) => cells.map(toSheetJsCell))
  const workbook = utils.book_new()
  workbook.Props = { Title: "Heart data", Author: APP_NAME }
  sheetNames.forEach((name, index) => {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(index === 0 ? rows : []), name)
  })
  return write(workbook, { type: "array", bookType: "xlsx" })
}

/** Gives Summary the frozen header of the other sheets, which SheetJS cannot write. */
function replaceSummaryHeader(sheetXml: string): string {
  const secondRowIndex = sheetXml.indexOf("</row>") + "</row>".length
  return renderSheetStart(STATS_COLUMNS) + sheetXml.slice(secondRowIndex)
}

/** Has SheetJS write the workbook, and unpacks every part but the sheets that were streamed. */
export async function writeWorkbookParts(
  outline: WorkbookOutline,
  { fileSystem, yieldIfDue }: WriterContext,
): Promise<void> {
  await yieldIfDue()
  const workbookBytes = buildWorkbook(outline)
  await yieldIfDue()
  const archive = await JSZip.loadAsync(workbookBytes)

  for (const part of Object.values(archive.files)) {
    const isSummary = outline.summaryRows !== null && part.name === getSheetPart(0)
    if (part.dir || (part.name.startsWith(SHEETS_DIRECTORY) && !isSummary)) continue

    let content: string | Uint8Array
    if (isSummary) content = replaceSummaryHeader(await part.async("string"))
    else if (part.name === "xl/styles.xml") content = appendHeaderStyle(await part.async("string"))
    else content = await part.async("uint8array")

    const path = `${outline.directory}/${part.name}`
    await fileSystem.createDirectory(path.slice(0, path.lastIndexOf("/")))
    await writeFile(fileSystem, path, content)
    await yieldIfDue()
  }
}
