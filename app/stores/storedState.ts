import { z } from "zod"

import { METRIC_KEYS } from "@/constants/metrics"
import {
  AI_DEPTHS,
  DATA_FORMATS,
  type ExportFile,
  type ExportJob,
  FILE_FORMATS,
  JOB_KINDS,
  JOB_STATES,
  REPORT_TYPES,
  STORAGE_FORMAT_VERSION,
} from "@/services/export/job"
import { getOutputDirectory } from "@/services/export/paths"
import { RANGE_PRESETS } from "@/utils/ranges"

/**
 * Ids and file names become paths that get deleted, so a damaged one must not name another entry.
 */
const pathSegmentSchema = z.string().regex(/^\w[\w.-]*$/)
const timestampSchema = z.iso.datetime({ offset: true })
const metricKeysSchema = z.array(z.enum(METRIC_KEYS))

const jobSchema: z.ZodType<ExportJob> = z.object({
  id: pathSegmentSchema,
  createdAt: timestampSchema,
  kind: z.enum(JOB_KINDS),
  reportType: z.enum(REPORT_TYPES).nullable(),
  aiDepth: z.enum(AI_DEPTHS).nullable(),
  rangePreset: z.enum(RANGE_PRESETS),
  rangeStart: z.iso.date(),
  rangeEnd: z.iso.date(),
  range: z.object({ start: z.number(), end: z.number() }),
  metricKeys: metricKeysSchema,
  formats: z.array(z.enum(FILE_FORMATS)),
  includeStats: z.boolean(),
  state: z.enum(JOB_STATES),
  progress: z.number(),
  failedStep: z.string().nullable(),
  errorMessage: z.string().nullable(),
  sampleCount: z.number(),
  refusedMetricKeys: metricKeysSchema,
})

const fileSchema: z.ZodType<ExportFile> = z
  .object({
    id: z.string(),
    jobId: pathSegmentSchema,
    fileName: pathSegmentSchema,
    format: z.enum(FILE_FORMATS),
    path: z.string(),
    sizeBytes: z.number(),
    createdAt: timestampSchema,
  })
  .refine(({ jobId, fileName, path }) => path === `${getOutputDirectory(jobId)}/${fileName}`)

const settingsSchema = z.object({
  hasSeenWelcome: z.boolean(),
  lastRangePreset: z.enum(RANGE_PRESETS).exclude(["calendarYear"]),
  lastCustomDates: z.object({ startDate: z.iso.date(), endDate: z.iso.date() }).nullable(),
  lastMetricKeys: metricKeysSchema,
  lastFormats: z.array(z.enum(DATA_FORMATS)),
})

export type Settings = z.infer<typeof settingsSchema>

const DEFAULT_SETTINGS: Settings = {
  hasSeenWelcome: false,
  lastRangePreset: "month",
  lastCustomDates: null,
  lastMetricKeys: [...METRIC_KEYS],
  lastFormats: ["csv"],
}

const stateSchema = z.object({
  /** Newest first. */
  jobs: z.array(jobSchema),
  files: z.array(fileSchema),
  /** Absent from the record in a job's directory. */
  settings: settingsSchema.default(DEFAULT_SETTINGS),
})

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), state: stateSchema })

export type StoredState = z.infer<typeof stateSchema>

export const EMPTY_STORED_STATE: StoredState = { jobs: [], files: [], settings: DEFAULT_SETTINGS }

/** Throws if `text` is damaged or has another format version. */
export function parseStoredState(text: string): StoredState {
  return envelopeSchema.parse(JSON.parse(text)).state
}
