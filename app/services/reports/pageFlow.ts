import { drawText, FONT_SIZE, GRAYSCALE, type TextStyle, translateDown } from "./svg"
import { wrapText } from "./textLayout"

/** SVG content with its origin at the top left. A block is never split across pages. */
export interface Block {
  height: number
  svg: string
}

/** Stacks blocks down explicit pages. */
export interface PageFlow {
  readonly width: number
  readonly pages: readonly string[][]
  getRemainingHeight(): number
  /** Starts a page first if `block` does not fit. */
  addBlock(block: Block): void
  /** Ends the page. The next one starts only when a block is added, so that none is blank. */
  breakPage(): void
}

const LINE_SPACING = 1.4

export const CAPTION_STYLE: TextStyle = { size: FONT_SIZE.small, color: GRAYSCALE.dark }

export function createPageFlow(width: number, height: number): PageFlow {
  const pages: string[][] = []
  let usedHeight = 0
  let isPageOpen = false

  function breakPage(): void {
    usedHeight = 0
    isPageOpen = false
  }

  return {
    width,
    pages,
    breakPage,
    getRemainingHeight: () => height - usedHeight,
    addBlock(block) {
      if (usedHeight + block.height > height) breakPage()
      if (!isPageOpen) pages.push([])
      isPageOpen = true
      pages[pages.length - 1].push(translateDown(usedHeight, block.svg))
      usedHeight += block.height
    },
  }
}

/** Joins blocks into one, so that they stay on the same page. */
export function stackBlocks(blocks: readonly Block[]): Block {
  let height = 0
  const parts = blocks.map((block) => {
    const part = translateDown(height, block.svg)
    height += block.height
    return part
  })
  return { height, svg: parts.join("") }
}

export function createSpacer(height: number): Block {
  return { height, svg: "" }
}

export function createParagraph(text: string, width: number, style: TextStyle = {}): Block {
  const size = style.size ?? FONT_SIZE.body
  const lines = wrapText(text, width, size)
  return {
    height: lines.length * size * LINE_SPACING,
    svg: lines
      .map((line, index) => drawText(0, size * (1 + index * LINE_SPACING), line, style))
      .join(""),
  }
}

export function createHeading(title: string, caption: string, width: number): Block {
  return stackBlocks([
    createSpacer(5),
    createParagraph(title, width, { size: FONT_SIZE.heading, isBold: true }),
    createParagraph(caption, width, CAPTION_STYLE),
    createSpacer(1),
  ])
}
