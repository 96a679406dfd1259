import { sumValues } from "@/utils/numbers"

import { type Block, type PageFlow, stackBlocks } from "./pageFlow"
import { drawHorizontalLine, drawText, FONT_SIZE, HAIRLINE, RULE } from "./svg"

export interface TableColumn {
  header: string
  /** The column's share of the page width, relative to the others. */
  weight: number
  isRightAligned?: boolean
}

export type RowAppender = (cells: readonly string[], hasDivider?: boolean) => void

const ROW_HEIGHT = 5.4
const BASELINE_OFFSET = 3.8

function drawCells(
  columns: readonly TableColumn[],
  cells: readonly string[],
  width: number,
  isHeader: boolean,
): string {
  const unitWidth = width / sumValues(columns.map(({ weight }) => weight))
  const style = isHeader ? { size: FONT_SIZE.small, isBold: true } : {}
  let right = 0
  const texts = columns.map(({ weight, isRightAligned }, index) => {
    const left = right
    right += weight * unitWidth
    if (!cells[index]) return ""
    const anchor = isRightAligned ? "end" : "start"
    return drawText(isRightAligned ? right : left, BASELINE_OFFSET, cells[index], {
      ...style,
      anchor,
    })
  })
  return texts.join("")
}

function createHeaderRow(columns: readonly TableColumn[], width: number): Block {
  const headers = columns.map(({ header }) => header)
  const rule = drawHorizontalLine(0, ROW_HEIGHT, width, RULE)
  return { height: ROW_HEIGHT, svg: drawCells(columns, headers, width, true) + rule }
}

function createBodyRow(
  columns: readonly TableColumn[],
  cells: readonly string[],
  width: number,
  hasDivider: boolean,
): Block {
  const divider = hasDivider ? drawHorizontalLine(0, ROW_HEIGHT, width, HAIRLINE) : ""
  return { height: ROW_HEIGHT, svg: drawCells(columns, cells, width, false) + divider }
}

/** Creates a table that is short enough to stay on one page. */
export function createTable(
  columns: readonly TableColumn[],
  rows: readonly string[][],
  width: number,
): Block {
  const bodyRows = rows.map((cells) => createBodyRow(columns, cells, width, true))
  return stackBlocks([createHeaderRow(columns, width), ...bodyRows])
}

/** Starts a table that continues across pages, repeating its header on each. */
export function startLongTable(
  flow: PageFlow,
  heading: Block,
  columns: readonly TableColumn[],
): RowAppender {
  const header = createHeaderRow(columns, flow.width)
  if (flow.getRemainingHeight() < heading.height + 4 * ROW_HEIGHT) flow.breakPage()
  flow.addBlock(stackBlocks([heading, header]))

  return (cells, hasDivider = true) => {
    if (flow.getRemainingHeight() <= ROW_HEIGHT) {
      flow.breakPage()
      flow.addBlock(header)
    }
    flow.addBlock(createBodyRow(columns, cells, flow.width, hasDivider))
  }
}
