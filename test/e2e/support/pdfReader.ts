export interface PdfPage {
  widthPoints: number
  heightPoints: number
  text: string
  /** The smallest distance, in millimetres, from any text to the paper's edge. */
  textMargin: number
  imageCount: number
  colors: string[]
  /** The size of each path on paper, in millimetres. */
  pathSizes: { width: number; height: number }[]
}

const MM_PER_POINT = 25.4 / 72

export async function readPdfPages(bytes: Buffer): Promise<PdfPage[]> {
  const { getDocument, OPS, Util } = await import("pdfjs-dist/legacy/build/pdf.mjs")
  const imageOperators = Object.entries(OPS).flatMap(([name, code]) =>
    /Image/.test(name) ? code : [],
  )
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise

  async function readPage(pageNumber: number): Promise<PdfPage> {
    const page = await document.getPage(pageNumber)
    const [, , widthPoints, heightPoints] = page.view
    const items = (await page.getTextContent()).items.filter((item) => item.str.trim())
    const margins = items.flatMap(({ transform: [, , , , x, y], width }) => [
      x,
      y,
      widthPoints - x - width,
      heightPoints - y,
    ])

    const { fnArray, argsArray } = await page.getOperatorList()
    const matrices = [[1, 0, 0, 1, 0, 0]]
    const pathSizes: PdfPage["pathSizes"] = []
    const colors: string[] = []
    fnArray.forEach((operator, index) => {
      const args = argsArray[index]
      const matrix = matrices.at(-1)!
      if (operator === OPS.save) matrices.push(matrix)
      if (operator === OPS.restore) matrices.pop()
      if (operator === OPS.transform) matrices[matrices.length - 1] = Util.transform(matrix, args)
      if (operator === OPS.setFillRGBColor || operator === OPS.setStrokeRGBColor)
        colors.push(args[0])
      if (operator === OPS.constructPath && args[2]) {
        const [minX, minY, maxX, maxY] = args[2]
        pathSizes.push({
          width: Math.abs((maxX - minX) * matrix[0]) * MM_PER_POINT,
          height: Math.abs((maxY - minY) * matrix[3]) * MM_PER_POINT,
        })
      }
    })

    return {
      widthPoints,
      heightPoints,
      text: items
        .map((item) => item.str)
        .join(" ")
        .normalize("NFKC"),
      textMargin: Math.min(...margins) * MM_PER_POINT,
      imageCount: fnArray.filter((operator) => imageOperators.includes(operator)).length,
      colors,
      pathSizes,
    }
  }

  return Promise.all(Array.from({ length: document.numPages }, (_, index) => readPage(index + 1)))
}
