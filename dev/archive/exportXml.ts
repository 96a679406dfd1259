import { SaxesParser } from "saxes"

import { getErrorMessage } from "@/utils/errors"

import { type ArchiveFile, createTextReader } from "./archiveFiles"

/** A top-level Record or Correlation. */
export interface XmlRecord {
  attributes: Record<string, string | undefined>
  metadata: Record<string, string>
  members: XmlRecord[]
}

const ROOT_PATTERN = /<HealthData[\s/>]/
const MAX_PROLOGUE_LENGTH = 200_000
const RECORD_TAGS = ["Record", "Correlation"]

function createRecordParser(onRecord: (record: XmlRecord) => void): SaxesParser<{ xmlns: false }> {
  const parser = new SaxesParser({ position: false, xmlns: false })
  const openRecords: XmlRecord[] = []
  parser.on("opentag", ({ name, attributes }) => {
    const parent = openRecords.at(-1)
    if (RECORD_TAGS.includes(name)) openRecords.push({ attributes, metadata: {}, members: [] })
    else if (name === "MetadataEntry" && parent) parent.metadata[attributes.key] = attributes.value
  })
  parser.on("closetag", ({ name }) => {
    const record = RECORD_TAGS.includes(name) && openRecords.pop()
    if (!record) return
    if (openRecords.length > 0) openRecords[openRecords.length - 1].members.push(record)
    else onRecord(record)
  })
  return parser
}

/** Streams the records of `file` to `onRecord`. Resolves to false if its root is not HealthData. */
export async function readExportXml(
  file: ArchiveFile,
  onRecord: (record: XmlRecord) => void,
): Promise<boolean> {
  const readText = createTextReader(file)

  // Some iOS versions write a malformed DTD, so parsing starts at the root element.
  let prologue = ""
  while (!ROOT_PATTERN.test(prologue)) {
    const text = await readText()
    if (text === null || prologue.length > MAX_PROLOGUE_LENGTH) return false
    prologue += text
  }
  const rootIndex = prologue.search(ROOT_PATTERN)
  const skippedLineCount = prologue.slice(0, rootIndex).split("\n").length - 1

  const parser = createRecordParser(onRecord)
  try {
    parser.write(prologue.slice(rootIndex))
    for (let text = await readText(); text !== null; text = await readText()) parser.write(text)
  } catch (error) {
    throw new Error(`line ${skippedLineCount + parser.line}: ${getErrorMessage(error)}`)
  }
  try {
    parser.close()
  } catch (error) {
    throw new Error(`the file is cut off (${getErrorMessage(error)})`)
  }
  return true
}
