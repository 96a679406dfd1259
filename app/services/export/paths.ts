import type { ExportJob } from "./job"

/** Holds one directory per job. */
export const EXPORTS_DIRECTORY = "exports"

export function getJobDirectory(jobId: string): string {
  return `${EXPORTS_DIRECTORY}/${jobId}`
}

export function getOutputDirectory(jobId: string): string {
  return `${getJobDirectory(jobId)}/files`
}

export function getTemporaryDirectory(jobId: string): string {
  return `${getJobDirectory(jobId)}/tmp`
}

/** The job and its files as JSON, written last. History is rebuilt from these if it is damaged. */
export function getJobRecordPath(jobId: string): string {
  return `${getJobDirectory(jobId)}/job.json`
}

export function buildFileName(job: ExportJob, name: string, extension: string): string {
  return `heart-${name}-${job.rangeStart}_${job.rangeEnd}.${extension}`
}
