import { describeSymptoms } from "@/services/export/resultText"
import type { MetricResult } from "@/services/export/writer"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { isCountOnly } from "@/services/stats/statsRow"
import { roundToDecimals } from "@/utils/numbers"
import type { TimeZone } from "@/utils/timeZone"

import { type Block, createHeading, stackBlocks } from "./pageFlow"
import { formatCount, formatCountedNoun, formatDateTime } from "./reportText"
import { createTable, type TableColumn } from "./table"

export const RECENT_ECG_COUNT = 10

export const ECG_ATTRIBUTION = "Classifications were made by the recording device."

const HISTORY_COLUMNS: TableColumn[] = [
  { header: "Time", weight: 36 },
  { header: "Device classification", weight: 70 },
  { header: "Average heart rate", weight: 36, isRightAligned: true },
  { header: "Symptoms logged", weight: 34, isRightAligned: true },
]

const COUNT_COLUMNS: TableColumn[] = [
  { header: "Device classification", weight: 4 },
  { header: "Recordings", weight: 1, isRightAligned: true },
]

/** Returns the ECG result if the job has any recordings. */
export function findEcgResult(results: readonly MetricResult[]): MetricResult | undefined {
  return results.find(({ metric, sampleCount }) => metric.kind === "ecg" && sampleCount > 0)
}

export function formatAverageHeartRate({ value, unit }: Sample): string {
  return value === null ? "Not recorded" : `${roundToDecimals(value, 1)} ${unit}`
}

/** `recordings` ascend by time, and are listed newest first. */
export function createEcgHistoryTable(
  recordings: readonly Sample[],
  { sampleCount, stats }: MetricResult,
  timeZone: TimeZone,
  width: number,
): Block {
  const rows = recordings.map((sample) => [
    formatDateTime(sample.start, timeZone),
    getEcgLabel(sample) ?? "",
    formatAverageHeartRate(sample),
    describeSymptoms(sample),
  ])
  const counts = stats.all.filter(isCountOnly)
  const countsText = counts.map(({ series, count }) => `${series} ${formatCount(count)}`).join("; ")
  const caption = `The newest ${rows.length} of ${formatCountedNoun(sampleCount, "recording")}. ${ECG_ATTRIBUTION}\nWhole range: ${countsText}.`
  return stackBlocks([
    createHeading("Recent ECGs", caption, width),
    createTable(HISTORY_COLUMNS, rows.reverse(), width),
  ])
}

export function createEcgCountTable({ sampleCount, stats }: MetricResult, width: number): Block {
  const rows = stats.all
    .filter(isCountOnly)
    .map(({ series, count }) => [series, formatCount(count)])
  const caption = `${formatCountedNoun(sampleCount, "recording")}. ${ECG_ATTRIBUTION}`
  return stackBlocks([
    createHeading("ECGs", caption, width),
    createTable(COUNT_COLUMNS, rows, width),
  ])
}
