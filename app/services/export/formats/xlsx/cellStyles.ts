/**
 * A cell's style is its index in styles.xml. Index 0 is General, and these formats follow in order.
 */
export const NUMBER_FORMATS = ["yyyy-mm-dd", "yyyy-mm-dd hh:mm:ss", "0.0", "0.00"]

export const GENERAL_STYLE = 0
export const DATE_STYLE = 1
export const DATE_TIME_STYLE = 2
export const HEADER_STYLE = NUMBER_FORMATS.length + 1

const BOLD_FONT = '<font><b/><sz val="12"/><name val="Calibri"/><family val="2"/></font>'
const HEADER_FORMAT =
  '<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1"><alignment horizontal="center" vertical="center" wrapText="1"/></xf>'

/** Returns the style that shows `decimals` places, or General if there is none. */
export function getDecimalStyle(decimals: number): number {
  return NUMBER_FORMATS.indexOf((0).toFixed(decimals)) + 1
}

/** Appends HEADER_STYLE to SheetJS's styles.xml. Its open-source edition writes no fonts. */
export function appendHeaderStyle(stylesXml: string): string {
  return stylesXml
    .replace('<fonts count="1">', '<fonts count="2">')
    .replace("</fonts>", `${BOLD_FONT}</fonts>`)
    .replace(`<cellXfs count="${HEADER_STYLE}">`, `<cellXfs count="${HEADER_STYLE + 1}">`)
    .replace("</cellXfs>", `${HEADER_FORMAT}</cellXfs>`)
}
