import { createStore, type StoreApi } from "zustand"
import { persist } from "zustand/middleware"

import {
  type ExportFile,
  type ExportJob,
  isJobActive,
  STORAGE_FORMAT_VERSION,
} from "@/services/export/job"
import { getJobDirectory, getTemporaryDirectory } from "@/services/export/paths"
import type { Services } from "@/services/services"

import { readJobRecord } from "./stateRecovery"
import { createStateStorage } from "./stateStorage"
import { EMPTY_STORED_STATE, type Settings, type StoredState } from "./storedState"

/** The persisted jobs, files and settings. */
export interface HistoryState extends StoredState {
  missingFileIds: ReadonlySet<string>
  /** Loads the stored state. A job that the last launch left unfinished becomes failed. */
  loadHistory(): Promise<void>
  /** Deletes the partial files of unfinished jobs, and earlier "Share all" zips. */
  deleteTemporaryFiles(): Promise<void>
  saveJob(job: ExportJob, files?: readonly ExportFile[]): void
  removeJob(jobId: string): Promise<void>
  deleteFile(file: ExportFile): Promise<void>
  checkFilesExist(): Promise<void>
  updateSettings(change: Partial<Settings>): void
}

const STORAGE_KEY = "heartsheet.state"

function markInterrupted(job: ExportJob): ExportJob {
  const errorMessage = "The app was closed before this export finished."
  return { ...job, state: "failed", failedStep: "Exporting", errorMessage }
}

export function createHistoryStore(
  services: Pick<Services, "storage" | "fileSystem" | "yieldIfDue">,
  showMessage: (message: string) => void,
): StoreApi<HistoryState> {
  const { fileSystem, yieldIfDue } = services

  const store = createStore<HistoryState>()(
    persist(
      (set, get) => ({
        ...EMPTY_STORED_STATE,
        missingFileIds: new Set(),

        async loadHistory(): Promise<void> {
          await store.persist.rehydrate()
          // Saves state that was rebuilt, so that the next launch need not rebuild it again.
          set({})
          for (const job of get().jobs.filter(isJobActive)) {
            // A job that has a record did finish, and only saving that failed.
            const record = await readJobRecord(job.id, fileSystem)
            get().saveJob(record?.jobs[0] ?? markInterrupted(job), record?.files)
          }
        },

        async deleteTemporaryFiles() {
          for (const { id, state } of get().jobs) {
            await fileSystem.deletePath(
              state === "done" ? getTemporaryDirectory(id) : getJobDirectory(id),
            )
            await yieldIfDue()
          }
        },

        saveJob(job, files = []) {
          const { jobs } = get()
          const isNew = !jobs.some(({ id }) => id === job.id)
          set({
            jobs: isNew ? [job, ...jobs] : jobs.map((other) => (other.id === job.id ? job : other)),
            files: [...get().files.filter(({ jobId }) => jobId !== job.id), ...files],
          })
        },

        async removeJob(jobId) {
          await fileSystem.deletePath(getJobDirectory(jobId))
          set({
            jobs: get().jobs.filter(({ id }) => id !== jobId),
            files: get().files.filter((file) => file.jobId !== jobId),
          })
        },

        async deleteFile(file) {
          // A "Share all" zip holds a copy of the file.
          await fileSystem.deletePath(getTemporaryDirectory(file.jobId))
          await fileSystem.deletePath(file.path)
          set({ missingFileIds: new Set([...get().missingFileIds, file.id]) })
        },

        async checkFilesExist() {
          const missingIds: string[] = []
          for (const { id, path } of get().files) {
            if ((await fileSystem.getFileSize(path)) === null) missingIds.push(id)
            await yieldIfDue()
          }
          set({ missingFileIds: new Set([...get().missingFileIds, ...missingIds]) })
        },

        updateSettings(change) {
          set({ settings: { ...get().settings, ...change } })
        },
      }),
      {
        name: STORAGE_KEY,
        version: STORAGE_FORMAT_VERSION,
        storage: createStateStorage(services, showMessage),
        partialize: ({ jobs, files, settings }) => ({ jobs, files, settings }),
        skipHydration: true,
      },
    ),
  )
  return store
}
