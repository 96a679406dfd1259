import { createStore, type StoreApi } from "zustand"

import {
  createJob,
  type ExportJob,
  hasSameDates,
  type JobRequest,
  type ReportOptions,
} from "@/services/export/job"
import type { PrintRequest } from "@/services/export/ports"
import type { JobProgress } from "@/services/export/produceFiles"
import { INITIAL_PROGRESS, runJob } from "@/services/export/runJob"
import type { SampleCounter } from "@/services/health/sampleCounter"
import type { Services } from "@/services/services"

import type { HistoryState } from "./historyStore"

/**
 * The one running job. Its progress is kept in memory, so that a tick writes nothing to storage.
 */
export interface RunnerState extends JobProgress {
  activeJobId: string | null
  isCancelling: boolean
  /**
   * Page 1 of each report made since launch, by job id. It holds health values, so it is never
   * stored.
   */
  previews: Readonly<Record<string, PrintRequest | null | undefined>>
  /** Returns the new job's id, or null if a job is already running. */
  startJob(request: JobRequest, reportOptions?: ReportOptions): string | null
  /**
   * Returns whether a retry would produce what was requested. A relaunch discards a report's
   * options, and a change of time zone can move the range onto other dates.
   */
  canRetryJob(job: ExportJob): boolean
  /** Returns false if a job is already running. */
  retryJob(job: ExportJob): boolean
  cancelJob(): void
  /** Known only for jobs started since launch. */
  getReportOptions(jobId: string): ReportOptions | undefined
  /** Deletes a job and its files, cancelling it first if it is running. */
  deleteJob(jobId: string): Promise<void>
}

export function createRunnerStore(
  services: Services,
  counter: SampleCounter,
  history: StoreApi<HistoryState>,
): StoreApi<RunnerState> {
  const reportOptionsByJob = new Map<string, ReportOptions | undefined>()
  let controller = new AbortController()
  let completion = Promise.resolve()

  return createStore<RunnerState>((set, get) => {
    async function executeJob(job: ExportJob): Promise<void> {
      controller = new AbortController()
      set({ ...INITIAL_PROGRESS, activeJobId: job.id, isCancelling: false })
      history.getState().saveJob(job)

      const releaseWakeLock = services.system.acquireWakeLock()
      const outcome = await runJob(job, services, {
        signal: controller.signal,
        counter,
        reportOptions: reportOptionsByJob.get(job.id),
        onProgress(progress) {
          if (progress.state !== get().state)
            history.getState().saveJob({ ...job, state: progress.state })
          set(progress)
        },
      })
      releaseWakeLock()

      set({ activeJobId: null, previews: { ...get().previews, [job.id]: outcome.preview } })
      history.getState().saveJob(outcome.job, outcome.files)
    }

    return {
      ...INITIAL_PROGRESS,
      activeJobId: null,
      isCancelling: false,
      previews: {},

      startJob(request, reportOptions) {
        if (get().activeJobId) return null
        const job = createJob(request, services.environment)
        reportOptionsByJob.set(job.id, reportOptions)
        completion = executeJob(job)
        return job.id
      },

      canRetryJob: (job) =>
        (job.kind !== "report" || reportOptionsByJob.has(job.id)) &&
        hasSameDates(job, services.environment.getTimeZone()),

      retryJob(job) {
        if (get().activeJobId) return false
        completion = executeJob({
          ...job,
          state: "queued",
          progress: 0,
          failedStep: null,
          errorMessage: null,
        })
        return true
      },

      getReportOptions: (jobId) => reportOptionsByJob.get(jobId),

      cancelJob() {
        set({ isCancelling: true })
        controller.abort()
      },

      async deleteJob(jobId) {
        if (get().activeJobId === jobId) {
          get().cancelJob()
          await completion
        }
        await history.getState().removeJob(jobId)
        reportOptionsByJob.delete(jobId)
        set({ previews: { ...get().previews, [jobId]: null } })
      },
    }
  })
}
