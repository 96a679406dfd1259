import { createSampleCounter, type SampleCounter } from "@/services/health/sampleCounter"
import { throwIfAborted } from "@/utils/cancellation"

import { createHandleTracker } from "./handleTracker"
import {
  DEFAULT_REPORT_OPTIONS,
  type ExportFile,
  type ExportJob,
  type ReportOptions,
  STORAGE_FORMAT_VERSION,
} from "./job"
import { runStep, toStepError } from "./jobStep"
import { getJobDirectory, getJobRecordPath, getTemporaryDirectory } from "./paths"
import type { FileSystem, JobPorts, PrintRequest } from "./ports"
import { type JobContext, type JobProgress, produceFiles } from "./produceFiles"
import { describeFailure } from "./storageSpace"
import { writeFile } from "./writeFile"

export interface RunOptions {
  signal: AbortSignal
  /** Supplies counts that are already known. */
  counter?: SampleCounter
  reportOptions?: ReportOptions
  onProgress?(progress: JobProgress): void
}

export interface JobOutcome {
  /** The job in its final state: done, failed or cancelled. */
  job: ExportJob
  files: ExportFile[]
  /** Page 1 of the job's report, if it has one. */
  preview: PrintRequest | null
}

export const INITIAL_PROGRESS: JobProgress = {
  state: "queued",
  step: "Preparing",
  progress: 0,
  sampleCount: 0,
}

async function commitJob(
  job: ExportJob,
  files: ExportFile[],
  fileSystem: FileSystem,
): Promise<void> {
  await fileSystem.deletePath(getTemporaryDirectory(job.id))
  const record = JSON.stringify({ version: STORAGE_FORMAT_VERSION, state: { jobs: [job], files } })
  await writeFile(fileSystem, getJobRecordPath(job.id), record)
}

/** Runs or retries `job`. Never rejects: a job that fails or is cancelled leaves no files. */
export async function runJob(
  job: ExportJob,
  ports: JobPorts,
  options: RunOptions,
): Promise<JobOutcome> {
  const { signal } = options
  const { fileSystem, sqlite, closeOpenHandles } = createHandleTracker(
    ports.fileSystem,
    ports.sqlite,
  )
  let current = INITIAL_PROGRESS
  let preview: PrintRequest | null = null

  function buildFinalJob(change: Partial<ExportJob>): ExportJob {
    const { progress, sampleCount } = current
    return { ...job, progress, sampleCount, failedStep: null, errorMessage: null, ...change }
  }

  const context: JobContext = {
    ...ports,
    fileSystem,
    sqlite,
    job,
    signal,
    timeZone: ports.environment.getTimeZone(),
    counter: options.counter ?? createSampleCounter(ports.health),
    reportOptions: options.reportOptions ?? DEFAULT_REPORT_OPTIONS,
    // Every yield point is also a cancellation point.
    yieldIfDue: () => ports.yieldIfDue().then(() => throwIfAborted(signal)),
    reportProgress(change) {
      current = { ...current, ...change }
      options.onProgress?.(current)
    },
    setPreview(firstPage) {
      preview = firstPage
    },
  }

  try {
    await fileSystem.deletePath(getJobDirectory(job.id))
    const { files, results } = await produceFiles(context)
    const refusedResults = results.filter(({ status }) => status === "refused")
    const refusedMetricKeys = refusedResults.map(({ metric }) => metric.key)
    const doneJob = buildFinalJob({ state: "done", progress: 1, refusedMetricKeys })
    await runStep("Finishing", () => commitJob(doneJob, files, fileSystem))
    throwIfAborted(signal)
    return { job: doneJob, files, preview }
  } catch (error) {
    const change: Partial<ExportJob> = signal.aborted
      ? { state: "cancelled" }
      : {
          state: "failed",
          failedStep: toStepError(current.step, error).step,
          errorMessage: await describeFailure(error, fileSystem),
        }
    await closeOpenHandles()
    // If this fails too, the next launch deletes the directory of every job that is not done.
    await fileSystem.deletePath(getJobDirectory(job.id)).catch(() => {})
    return { job: buildFinalJob({ ...change, sampleCount: 0 }), files: [], preview: null }
  }
}
