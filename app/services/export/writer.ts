import type { MetricDef } from "@/constants/metrics"
import type { HealthSource } from "@/services/health/healthSource"
import type { Sample } from "@/services/health/sample"
import type { MetricStats } from "@/services/stats/statsRow"
import type { TimeZone } from "@/utils/timeZone"

import type { ExportJob, ReportOptions } from "./job"
import type { JobPorts, PrintRequest } from "./ports"
import type { ScopeSize } from "./scopeSize"

/** "unsupported" means that the store has no such type. Only a "read" metric can have samples. */
export type MetricStatus = "read" | "refused" | "unsupported"

export interface MetricResult {
  metric: MetricDef
  status: MetricStatus
  sampleCount: number
  /** Empty if every writer sets `ignoresStats`. */
  stats: MetricStats
}

export interface WriterContext extends Omit<JobPorts, "health"> {
  job: ExportJob
  reportOptions: ReportOptions
  /** Samples come only from the job's one pass, so writers cannot read pages. */
  health: Pick<HealthSource, "storeName" | "readEcgTrace">
  timeZone: TimeZone
  signal: AbortSignal
  /** The one file that this writer produces. Its directory exists. */
  outputPath: string
  /** The job's earlier files, which are complete by the time this writer's `finish` is called. */
  precedingFiles: readonly { fileName: string; path: string }[]
  /** An existing directory that the job's writers share, and that the runner deletes. */
  temporaryDirectory: string
  /** Gives page 1 of a report to the Result screen. It is held in memory only. */
  setPreview(firstPage: PrintRequest): void
}

/**
 * Receives a job's one pass over the store. Calls never overlap, and every metric of the job is
 * begun and ended, even one without samples. On failure or cancellation the runner aborts all
 * writers alike: it closes what they opened through the context and deletes the job's directory.
 */
export interface Writer {
  beginMetric?(metric: MetricDef): Promise<void> | void
  /** Takes a non-empty slice of a page, small enough to process without yielding. */
  writeSamples?(samples: readonly Sample[], metric: MetricDef): Promise<void> | void
  endMetric?(result: MetricResult): Promise<void> | void
  finish(results: readonly MetricResult[]): Promise<void>
  /** If any writer sets this, every ECG arrives with `ecg.trace` attached. */
  needsEcgTraces?: boolean
  /** If every writer sets this, no statistics are computed. */
  ignoresStats?: boolean
}

/** One kind of output file. */
export interface WriterDefinition {
  createWriter(context: WriterContext): Promise<Writer> | Writer
  estimateBytes(scope: ScopeSize, includeStats: boolean): number
  /** Disk space that is needed only while the file is being written. */
  estimateTemporaryBytes?(scope: ScopeSize): number
}
