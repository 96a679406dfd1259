import { utils } from "xlsx"

import type { EpochDay } from "@/utils/calendar"
import { escapeMarkup } from "@/utils/markup"
import { memoizeByKey } from "@/utils/memoize"

import { GENERAL_STYLE, HEADER_STYLE } from "./cellStyles"

export interface Column {
  header: string
  /** In characters. */
  width: number
}

export type Cell = string | { value: number; style: number } | null

/** Excel's serial number for 1970-01-01. */
const EPOCH_SERIAL = 25_569
const HEADER_LINE_POINTS = 17

/** What XML cannot hold or would normalize, and an underscore that would read as an escape. */
const UNSAFE_CHARACTERS = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9a-f]{1,4})/gi
/** Surrogate pairs are left as they are, since some readers misread a reference above U+FFFF. */
const NON_ASCII_CHARACTERS = /[\x80-\ud7ff\ue000-\uffff]/g

export const getColumnName = memoizeByKey(utils.encode_col)

export function toDateSerial(day: EpochDay): number {
  return day + EPOCH_SERIAL
}

function encodeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`
}

/**
 * One non-ASCII character would make Hermes store a whole slice of rows at two bytes per character.
 */
function toAsciiXml(text: string): string {
  return escapeMarkup(text).replace(
    NON_ASCII_CHARACTERS,
    (character) => `&#${character.charCodeAt(0)};`,
  )
}

/** Renders a text cell from the quote that closes its reference, so that it can be cached. */
export function renderTextCellTail(text: string, style: number = GENERAL_STYLE): string {
  if (text === "") return '"/>'
  const escapedText = toAsciiXml(text.replace(UNSAFE_CHARACTERS, encodeCharacter))
  const styleAttribute = style === GENERAL_STYLE ? "" : ` s="${style}"`
  const spaceAttribute = /^\s|\s$|[\t\n]/.test(text) ? ' xml:space="preserve"' : ""
  return `"${styleAttribute} t="inlineStr"><is><t${spaceAttribute}>${escapedText}</t></is></c>`
}

export function renderRow(cells: readonly Cell[], rowNumber: number, textStyle?: number): string {
  const cellsXml = cells.map((cell, index) => {
    if (cell === null) return ""
    const head = `<c r="${getColumnName(index)}${rowNumber}`
    return typeof cell === "string"
      ? head + renderTextCellTail(cell, textStyle)
      : `${head}" s="${cell.style}"><v>${cell.value}</v></c>`
  })
  return `<row r="${rowNumber}">${cellsXml.join("")}</row>`
}

/** Renders everything before the second row: the frozen pane, the widths and the header. */
export function renderSheetStart(columns: readonly Column[]): string {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  )
  const lineCount = Math.max(
    ...columns.map(({ header, width }) => Math.ceil(header.length / (width - 4))),
  )
  const headers = columns.map(({ header }) => header)
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n',
    '<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    '<sheetViews><sheetView workbookViewId="0">',
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    `</sheetView></sheetViews><cols>${widths.join("")}</cols><sheetData>`,
    renderRow(headers, 1, HEADER_STYLE).replace(
      ">",
      ` ht="${lineCount * HEADER_LINE_POINTS}" customHeight="1">`,
    ),
  ].join("")
}

export const SHEET_END = "</sheetData></worksheet>"
