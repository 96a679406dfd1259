import type { HealthSource } from "@/services/health/healthSource"
import type { EcgTrace, Sample } from "@/services/health/sample"
import { getErrorMessage } from "@/utils/errors"

import { createFixedSource } from "../../test/support/fixedSource"

import { type ArchiveFile, createTextReader } from "./archiveFiles"
import { parseEcgCsv } from "./ecgCsv"
import { readExportXml } from "./exportXml"
import { createRecordCollector } from "./recordCollector"

const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/
const ECG_PATH_PATTERN = /(^|\/)electrocardiograms\/[^/]+\.csv$/i

async function readNamingFile<T>(file: ArchiveFile, read: () => Promise<T>): Promise<T> {
  try {
    return await read()
  } catch (error) {
    throw new Error(`Cannot read ${file.path}: ${getErrorMessage(error)}`)
  }
}

async function readWholeText(file: ArchiveFile): Promise<string> {
  const readText = createTextReader(file)
  let wholeText = ""
  for (let text = await readText(); text !== null; text = await readText()) wholeText += text
  return wholeText
}

/** The main file's name varies with the phone's language, so it is found by its root element. */
async function readRecords(files: readonly ArchiveFile[]): Promise<Sample[]> {
  const collector = createRecordCollector()
  const mainPaths: string[] = []
  for (const file of files.filter(({ path }) => /\.xml$/i.test(path))) {
    const isMainFile = await readNamingFile(file, () => readExportXml(file, collector.addRecord))
    if (isMainFile) mainPaths.push(file.path)
  }
  if (mainPaths.length === 0) {
    throw new Error("Not an Apple Health export: no XML file has the root element HealthData")
  }
  if (mainPaths.length > 1)
    throw new Error(`Found several exports (${mainPaths.join(", ")}): choose one`)
  return collector.listSamples()
}

/** Loads the heart data of an Apple Health export into memory. */
export async function loadArchiveSource(
  archiveFiles: readonly ArchiveFile[],
): Promise<HealthSource> {
  const files = archiveFiles
    .filter(({ path }) => !MACOS_METADATA_PATTERN.test(path))
    .sort((left, right) => left.path.localeCompare(right.path))
  const samples = await readRecords(files)

  const traces = new Map<string, EcgTrace>()
  for (const file of files.filter(({ path }) => ECG_PATH_PATTERN.test(path))) {
    const uuid = `ecg-${traces.size + 1}`
    const { sample, trace } = await readNamingFile(file, async () =>
      parseEcgCsv(await readWholeText(file), uuid),
    )
    samples.push(sample)
    traces.set(uuid, trace)
  }
  return createFixedSource(samples, traces)
}
