import { isMetricKey, METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import { formatIsoDate, type IsoDate } from "@/utils/calendar"
import { getRangeDays, type RangePreset, type TimeRange } from "@/utils/ranges"
import { createTimestampFormatter } from "@/utils/timestamps"
import type { TimeZone } from "@/utils/timeZone"

import type { Environment } from "./ports"

export const DATA_FORMATS = ["csv", "xlsx", "json", "md", "sqlite"] as const
export const FILE_FORMATS = [...DATA_FORMATS, "pdf"] as const
export const JOB_KINDS = ["data", "report", "ai", "backup"] as const
export const REPORT_TYPES = ["doctorVisit", "annual", "timeline", "ecg", "bloodPressure"] as const
export const AI_DEPTHS = ["summary", "complete"] as const
export const JOB_STATES = ["queued", "reading", "writing", "done", "failed", "cancelled"] as const

export type DataFormat = (typeof DATA_FORMATS)[number]
export type FileFormat = (typeof FILE_FORMATS)[number]
export type JobKind = (typeof JOB_KINDS)[number]
export type ReportType = (typeof REPORT_TYPES)[number]
export type AiDepth = (typeof AI_DEPTHS)[number]
export type JobState = (typeof JOB_STATES)[number]

/** What a job produces. */
export type OutputSelection =
  | { kind: "data"; formats: readonly DataFormat[]; includeStats: boolean }
  | { kind: "report"; reportType: ReportType }
  | { kind: "ai"; aiDepth: AiDepth }
  | { kind: "backup" }

export interface JobRequest {
  output: OutputSelection
  rangePreset: RangePreset
  range: TimeRange
  metricKeys: readonly MetricKey[]
}

/** Input that goes into a report's PDF and is never persisted. */
export interface ReportOptions {
  name: string
  note: string
  /** The recordings of an ECG Recordings report. Null selects the newest ten in the range. */
  ecgUuids: readonly string[] | null
}

/** The name and note must fit page 1. `ecgCount` bounds the HTML that is printed at once. */
export const REPORT_LIMITS = { nameLength: 60, noteLength: 400, ecgCount: 50 }

export const DEFAULT_REPORT_OPTIONS: ReportOptions = { name: "", note: "", ecgUuids: null }

export interface ExportJob {
  id: string
  createdAt: string
  kind: JobKind
  reportType: ReportType | null
  aiDepth: AiDepth | null
  rangePreset: RangePreset
  /** The first and last local dates of `range`, as they appear in file names. */
  rangeStart: IsoDate
  rangeEnd: IsoDate
  /** Frozen at creation, so that a retry reads the same samples. */
  range: TimeRange
  metricKeys: MetricKey[]
  formats: FileFormat[]
  includeStats: boolean
  state: JobState
  /** From 0 to 1. */
  progress: number
  /** The step at which the job failed, in the user's words, such as "Reading Heart rate". */
  failedStep: string | null
  errorMessage: string | null
  /** The rows written. */
  sampleCount: number
  /** The metrics to which the store refused access. */
  refusedMetricKeys: MetricKey[]
}

export interface ExportFile {
  id: string
  jobId: string
  fileName: string
  format: FileFormat
  /** Relative to the document directory, whose absolute path can change between launches. */
  path: string
  sizeBytes: number
  createdAt: string
}

/** The version of stored jobs, files and settings. Changing their shape needs a migration. */
export const STORAGE_FORMAT_VERSION = 1

function listFormats(output: OutputSelection): FileFormat[] {
  switch (output.kind) {
    case "data":
      return DATA_FORMATS.filter((format) => output.formats.includes(format))
    case "report":
      return ["pdf"]
    case "ai":
      return output.aiDepth === "complete" ? ["md", "json"] : ["md"]
    case "backup":
      return [...FILE_FORMATS]
  }
}

/** Returns the one metric of a report that has no choice of metrics, or null. */
export function getFixedMetricKey(output: OutputSelection): MetricKey | null {
  if (output.kind !== "report") return null
  return isMetricKey(output.reportType) ? output.reportType : null
}

export function includesStats(output: OutputSelection): boolean {
  return output.kind !== "data" || output.includeStats
}

function getRangeDates(
  range: TimeRange,
  timeZone: TimeZone,
): Pick<ExportJob, "rangeStart" | "rangeEnd"> {
  const { firstDay, lastDay } = getRangeDays(range, timeZone)
  return { rangeStart: formatIsoDate(firstDay), rangeEnd: formatIsoDate(lastDay) }
}

/** Returns whether the range of `job` falls on its stored dates in `timeZone`. */
export function hasSameDates(job: ExportJob, timeZone: TimeZone): boolean {
  const { rangeStart, rangeEnd } = getRangeDates(job.range, timeZone)
  return rangeStart === job.rangeStart && rangeEnd === job.rangeEnd
}

export function createJob(request: JobRequest, environment: Environment): ExportJob {
  const { output, range } = request
  const timeZone = environment.getTimeZone()
  const fixedMetricKey = getFixedMetricKey(output)
  const metricKeys = fixedMetricKey
    ? [fixedMetricKey]
    : METRIC_KEYS.filter((key) => request.metricKeys.includes(key))
  const formats = listFormats(output)
  if (metricKeys.length === 0) throw new RangeError("Choose at least one metric.")
  if (formats.length === 0) throw new RangeError("Choose at least one format.")

  return {
    id: environment.createId(),
    createdAt: createTimestampFormatter(timeZone)(environment.getCurrentTime()),
    kind: output.kind,
    reportType: output.kind === "report" ? output.reportType : null,
    aiDepth: output.kind === "ai" ? output.aiDepth : null,
    rangePreset: request.rangePreset,
    ...getRangeDates(range, timeZone),
    range,
    metricKeys,
    formats,
    includeStats: includesStats(output),
    state: "queued",
    progress: 0,
    failedStep: null,
    errorMessage: null,
    sampleCount: 0,
    refusedMetricKeys: [],
  }
}

/** Returns the selection from which `job` was created. */
export function getOutputSelection(job: ExportJob): OutputSelection {
  if (job.reportType) return { kind: "report", reportType: job.reportType }
  if (job.aiDepth) return { kind: "ai", aiDepth: job.aiDepth }
  if (job.kind === "backup") return { kind: "backup" }
  const formats = DATA_FORMATS.filter((format) => job.formats.includes(format))
  return { kind: "data", formats, includeStats: job.includeStats }
}

export function isJobActive(job: ExportJob): boolean {
  return job.state === "queued" || job.state === "reading" || job.state === "writing"
}
