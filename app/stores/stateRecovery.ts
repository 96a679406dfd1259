import { EXPORTS_DIRECTORY, JOB_RECORD_FILE_NAME } from "@/services/export/paths"
import type { FileSystem } from "@/services/export/ports"

import { EMPTY_STORED_STATE, parseStoredState, type StoredState } from "./storedState"

/** Rebuilds the finished jobs from the records in their directories. It deletes nothing. */
export async function recoverStoredState(fileSystem: FileSystem): Promise<StoredState> {
  await fileSystem.createDirectory(EXPORTS_DIRECTORY)
  const entries = await fileSystem.listFiles(EXPORTS_DIRECTORY)
  const records: StoredState[] = []
  for (const { relativePath } of entries) {
    if (!relativePath.endsWith(`/${JOB_RECORD_FILE_NAME}`)) continue
    try {
      records.push(
        parseStoredState(await fileSystem.readText(`${EXPORTS_DIRECTORY}/${relativePath}`)),
      )
    } catch {
      // One unreadable record must not hide the others. Its files stay on disk.
    }
  }

  const jobs = records.flatMap((record) => record.jobs)
  return {
    ...EMPTY_STORED_STATE,
    jobs: jobs.sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
    files: records.flatMap((record) => record.files),
  }
}
