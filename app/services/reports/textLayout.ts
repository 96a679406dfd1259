/** An upper estimate of a character's width in em, since SVG text cannot wrap or measure itself. */
function estimateCharacterWidth(character: string): number {
  if (/[ ijlft.,:;'!|()/]/.test(character)) return 0.34
  if (/[mwMW@%]/.test(character)) return 1.02
  if (/[A-Z&]/.test(character)) return 0.78
  if (character < "\u0080") return 0.59
  return character < "\u0800" ? 0.8 : 1.3
}

function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0
  for (const character of text) width += estimateCharacterWidth(character)
  return width * fontSize
}

function wrapParagraph(paragraph: string, maxWidth: number, fontSize: number): string[] {
  const words = paragraph.match(/\S+\s*/g) ?? []
  const tokens = words.flatMap((word) =>
    estimateTextWidth(word, fontSize) > maxWidth ? Array.from(word) : [word],
  )
  const lines: string[] = []
  let lineWidth = Infinity
  for (const token of tokens) {
    const tokenWidth = estimateTextWidth(token, fontSize)
    if (lineWidth + tokenWidth > maxWidth) {
      lines.push("")
      lineWidth = 0
    }
    lines[lines.length - 1] += token
    lineWidth += tokenWidth
  }
  return lines.map((line) => line.trimEnd())
}

/** Breaks at spaces and line breaks, and inside a word that is wider than a line. */
export function wrapText(text: string, maxWidth: number, fontSize: number): string[] {
  return text.split(/[\r\n]+/).flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, fontSize))
}

export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  const [firstLine = "", ...otherLines] = wrapParagraph(text, maxWidth - fontSize, fontSize)
  return otherLines.length > 0 ? `${firstLine}…` : firstLine
}
