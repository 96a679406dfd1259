import { APP_NAME, NOT_MEDICAL_ADVICE } from "@/constants/notices"
import type { WriterContext } from "@/services/export/writer"

import {
  type Block,
  CAPTION_STYLE,
  createPageFlow,
  createParagraph,
  createSpacer,
  type PageFlow,
  stackBlocks,
} from "./pageFlow"
import { type Orientation, selectPaper, toMillimetres } from "./paper"
import { formatDate } from "./reportText"
import { drawHorizontalLine, drawText, FONT_SIZE, HAIRLINE, GRAYSCALE } from "./svg"
import { truncateText, wrapText } from "./textLayout"

export interface ReportContent {
  title: string
  orientation: Orientation
  /** Adds everything below the title. */
  addBody(flow: PageFlow): Promise<void>
}

const BODY_WIDTHS: Record<Orientation, number> = { portrait: 178, landscape: 260 }
const TOP_MARGIN = 15
const BOTTOM_MARGIN = 19
/** A page that is exactly as high as the paper can overflow by rounding and add a blank page. */
const HEIGHT_TOLERANCE = 3
const MAX_NOTE_LINE_COUNT = 8

function formatRange({ job }: WriterContext): string {
  return `${formatDate(job.rangeStart)} to ${formatDate(job.rangeEnd)}`
}

function createNoteBlock(note: string, width: number): Block {
  if (note.trim() === "") return createSpacer(0)
  const text = `Note: ${note.trim()}`
  const hasTooManyLines = wrapText(text, width, FONT_SIZE.body).length > MAX_NOTE_LINE_COUNT
  const fittedText = hasTooManyLines ? text.replace(/[\r\n]+/g, " / ") : text
  return stackBlocks([createSpacer(1.5), createParagraph(fittedText, width)])
}

function createTitleBlock(title: string, width: number, context: WriterContext): Block {
  const { name, note } = context.reportOptions
  const facts = `${formatRange(context)} · From ${context.health.storeName} · Times in ${context.timeZone.name}`
  return stackBlocks([
    createParagraph(title, width, { size: FONT_SIZE.title, isBold: true }),
    createParagraph(name.replace(/\s+/g, " "), width, { size: FONT_SIZE.heading }),
    createParagraph(facts, width, { color: GRAYSCALE.dark }),
    createNoteBlock(note, width),
  ])
}

function drawFooter(pageLabel: string, y: number, width: number, context: WriterContext): string {
  const generatedOn = formatDate(context.job.createdAt)
  const facts = `Generated ${generatedOn} by ${APP_NAME} · ${formatRange(context)} · ${NOT_MEDICAL_ADVICE}`
  return [
    drawHorizontalLine(0, y + 3, width, HAIRLINE),
    drawText(0, y + 7.5, facts, CAPTION_STYLE),
    drawText(width, y + 7.5, pageLabel, { ...CAPTION_STYLE, anchor: "end" }),
  ].join("")
}

function renderHtml(title: string, pages: readonly string[]): string {
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@page { margin: 0 }
body { margin: 0; background: #fff; font-family: Helvetica, Arial, sans-serif }
svg { display: block; width: 100%; height: auto; text-rendering: geometricPrecision; font-variant-ligatures: none }
section + section { page-break-before: always }
</style></head><body>${pages.join("")}</body></html>`
}

/**
 * Lays out and prints a report. Each page is one SVG in millimetres that spans the paper's width,
 * so lengths print true whatever pixel scale the phone's print engine uses.
 */
export async function printReport(content: ReportContent, context: WriterContext): Promise<void> {
  const { title, orientation } = content
  const paper = selectPaper(context.environment.getRegion(), orientation)
  const paperWidth = toMillimetres(paper.widthPoints)
  const paperHeight = toMillimetres(paper.heightPoints)
  const sideMargin = (paperWidth - BODY_WIDTHS[orientation]) / 2
  const bodyHeight = paperHeight - TOP_MARGIN - BOTTOM_MARGIN
  const flow = createPageFlow(BODY_WIDTHS[orientation], bodyHeight)

  flow.addBlock(createTitleBlock(title, flow.width, context))
  await content.addBody(flow)

  const viewBox = `${-sideMargin} ${-TOP_MARGIN} ${paperWidth} ${paperHeight - HEIGHT_TOLERANCE}`
  const headerText = [title, context.reportOptions.name.trim()].filter(Boolean).join(" · ")
  const header = drawText(
    0,
    -3,
    truncateText(headerText, flow.width, FONT_SIZE.small),
    CAPTION_STYLE,
  )
  const pages: string[] = []
  for (const [index, blocks] of flow.pages.entries()) {
    const footer = drawFooter(
      `Page ${index + 1} of ${flow.pages.length}`,
      bodyHeight,
      flow.width,
      context,
    )
    const body = (index > 0 ? header : "") + blocks.join("") + footer
    pages.push(`<section><svg viewBox="${viewBox}">${body}</svg></section>`)
    await context.yieldIfDue()
  }

  context.setPreview({ ...paper, html: renderHtml(title, pages.slice(0, 1)) })
  await context.printer.printToPdf({ ...paper, html: renderHtml(title, pages) }, context.outputPath)
}
