import JSZip from "jszip"
import { SaxesParser } from "saxes"

// Reads workbooks with a strict XML parser, independently of SheetJS, which writes them.

export type SheetRows = (string | number | null)[][]

function decodeEscapes(text: string): string {
  return text.replace(/_x([0-9A-F]{4})_/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  )
}

function getColumnIndex(reference: string): number {
  const letters = [...reference.replace(/\d+$/, "")]
  return letters.reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0) - 1
}

/** An empty cell before the last one in its row is null. */
export function parseSheetXml(sheetXml: string): SheetRows {
  const rows: SheetRows = []
  let isText = false
  const parser = new SaxesParser({ xmlns: false })
  parser.on("opentag", ({ name, attributes }) => {
    if (name === "row") rows.push([])
    if (name !== "c") return
    if (Number(attributes.r.replace(/^\D+/, "")) !== rows.length) {
      throw new Error(`Cell ${attributes.r} is in row ${rows.length}`)
    }
    const row = rows[rows.length - 1]
    while (row.length <= getColumnIndex(attributes.r)) row.push(null)
    isText = attributes.t === "inlineStr" || attributes.t === "str"
  })
  parser.on("text", (text) => {
    const row = rows.at(-1)
    if (row) row[row.length - 1] = isText ? decodeEscapes(text) : Number(text)
  })
  parser.write(sheetXml).close()
  return rows
}

/** Resolves to each sheet's XML by name, in the workbook's order. */
export async function readSheetXmls(bytes: Uint8Array): Promise<Record<string, string>> {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true })
  const workbookXml = await files["xl/workbook.xml"].async("string")
  const sheets: Record<string, string> = {}
  for (const [, name, id] of workbookXml.matchAll(/<sheet name="([^"]*)" sheetId="(\d+)"/g)) {
    sheets[name] = await files[`xl/worksheets/sheet${id}.xml`].async("string")
  }
  return sheets
}

export async function readWorkbook(bytes: Uint8Array): Promise<Record<string, SheetRows>> {
  const sheets = Object.entries(await readSheetXmls(bytes))
  return Object.fromEntries(sheets.map(([name, sheetXml]) => [name, parseSheetXml(sheetXml)]))
}
