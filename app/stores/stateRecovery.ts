import { EXPORTS_DIRECTORY, getJobRecordPath } from "@/services/export/paths"
import type { FileSystem } from "@/services/export/ports"

import { EMPTY_STORED_STATE, parseStoredState, type StoredState } from "./storedState"

/**
 * Resolves to the job and files that a finished job recorded, or to null if there is no readable
 * record.
 */
export function readJobRecord(jobId: string, fileSystem: FileSystem): Promise<StoredState | null> {
  return fileSystem
    .readText(getJobRecordPath(jobId))
    .then(parseStoredState)
    .catch(() => null)
}

/** Rebuilds the finished jobs from their records. The files of a job without one stay on disk. */
export async function recoverStoredState(fileSystem: FileSystem): Promise<StoredState> {
  await fileSystem.createDirectory(EXPORTS_DIRECTORY)
  const entries = await fileSystem.listFiles(EXPORTS_DIRECTORY)
  const records: StoredState[] = []
  for (const jobId of new Set(entries.map(({ relativePath }) => relativePath.split("/")[0]))) {
    const record = await readJobRecord(jobId, fileSystem)
    if (record) records.push(record)
  }

  const jobs = records.flatMap((record) => record.jobs)
  return {
    ...EMPTY_STORED_STATE,
    jobs: jobs.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
    files: records.flatMap((record) => record.files),
  }
}
