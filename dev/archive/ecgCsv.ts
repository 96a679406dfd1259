import { parse } from "papaparse"

import type { EcgClassification } from "@/constants/ecgLabels"
import { getMetric } from "@/constants/metrics"
import { EMPTY_PROVENANCE } from "@/services/health/provenance"
import { createSample, type EcgTrace, type Sample } from "@/services/health/sample"

import { parseNumber, parseTimestamp } from "./archiveValues"

const LABEL_PATTERNS: [RegExp, EcgClassification][] = [
  [/^Sinus Rhythm$/i, "sinusRhythm"],
  [/^Atrial Fibrillation$/i, "atrialFibrillation"],
  [/^Inconclusive$/i, "inconclusiveOther"],
  [/^Poor Recording$/i, "inconclusivePoorReading"],
  [/^Heart Rate Over \d+$/i, "inconclusiveHighHeartRate"],
  [/^(Heart Rate )?(Under|Below) \d+$/i, "inconclusiveLowHeartRate"],
  [/^$/, "notSet"],
]

function parseClassification(label: string): EcgClassification {
  const entry = LABEL_PATTERNS.find(([pattern]) => pattern.test(label))
  if (!entry) throw new Error(`Classification "${label}" is not a known English ECG label`)
  return entry[1]
}

/** Joining the cells makes a decimal comma an error instead of a truncated value. */
function joinCells(cells: readonly string[]): string {
  return cells.filter(Boolean).join(",")
}

/** Parses a file under electrocardiograms/: header rows up to "Unit", then one voltage per row. */
export function parseEcgCsv(text: string, uuid: string): { sample: Sample; trace: EcgTrace } {
  const { data: rows, errors } = parse<string[]>(text.replace(/\r\n?/g, "\n"), {
    skipEmptyLines: "greedy",
    transform: (cell) => cell.trim(),
  })
  const quoteError = errors.find(({ type }) => type === "Quotes")
  if (quoteError) throw new Error(quoteError.message)
  const headerCount = rows.findIndex(([name]) => name === "Unit") + 1
  const headers = new Map(
    rows.slice(0, headerCount).map(([name, ...cells]) => [name, joinCells(cells)]),
  )

  function getHeader(name: string): string {
    const value = headers.get(name)
    if (value === undefined) throw new Error(`no "${name}" row: expected an ECG export in English`)
    return value
  }

  if (!/^[µμu]V$/.test(getHeader("Unit")))
    throw new Error(`Unit is "${getHeader("Unit")}": expected µV`)
  const samplingRateHz = parseNumber(
    getHeader("Sample Rate").replace(/\s*(hertz|Hz)$/i, ""),
    "Sample Rate",
  )
  if (samplingRateHz <= 0)
    throw new Error(`Sample Rate is ${samplingRateHz}: expected a positive number`)
  const microvolts = rows
    .slice(headerCount)
    .map((cells, index) => parseNumber(joinCells(cells), `voltage ${index + 1}`))
  if (microvolts.length === 0) throw new Error("the file is cut off: it has no voltages")

  const start = parseTimestamp(getHeader("Recorded Date"), "Recorded Date")
  const end = start + Math.round((1000 * microvolts.length) / samplingRateHz)
  const provenance = {
    ...EMPTY_PROVENANCE,
    sourceVersion: headers.get("Software Version") ?? null,
    deviceName: headers.get("Device") ?? null,
  }
  const symptoms = headers.get("Symptoms")
  const ecg = {
    classification: parseClassification(getHeader("Classification")),
    hasSymptoms: symptoms === undefined ? null : !/^(None)?$/i.test(symptoms),
  }
  return {
    sample: { ...createSample(getMetric("ecg"), uuid, start, end, null, provenance), ecg },
    trace: { samplingRateHz, microvolts },
  }
}
