import type { PersistStorage } from "zustand/middleware"

import { STORAGE_FORMAT_VERSION } from "@/services/export/job"
import type { Services } from "@/services/services"
import { getErrorMessage } from "@/utils/errors"

import { recoverStoredState } from "./stateRecovery"
import { parseStoredState, type StoredState } from "./storedState"

/** Connects zustand's persistence to key-value storage, with validation and recovery. */
export function createStateStorage(
  { storage, fileSystem }: Pick<Services, "storage" | "fileSystem">,
  showMessage: (message: string) => void,
): PersistStorage<StoredState> {
  // Nothing is written before a load has succeeded, so that unread state is never overwritten.
  let isLoaded = false
  // zustand saves after every change, including changes to fields that are not persisted.
  let savedText: string | null = null

  async function loadState(key: string): Promise<StoredState> {
    let text: string | null = null
    try {
      text = await storage.getItem(key)
      savedText = text
      if (text !== null) return parseStoredState(text)
    } catch {
      if (text !== null) await storage.setItem(`${key}.unreadable`, text)
      showMessage("History couldn't be read, so it was rebuilt. No files were deleted.")
    }
    return recoverStoredState(fileSystem)
  }

  return {
    async getItem(key) {
      try {
        const state = await loadState(key)
        isLoaded = true
        return { state, version: STORAGE_FORMAT_VERSION }
      } catch (error) {
        showMessage(`History couldn't be loaded. ${getErrorMessage(error)}`)
        return null
      }
    },
    async setItem(key, value) {
      if (!isLoaded) return
      const text = JSON.stringify(value)
      if (text === savedText) return
      savedText = text
      await storage.setItem(key, text).catch((error: unknown) => {
        savedText = null
        showMessage(`History couldn't be saved. ${getErrorMessage(error)}`)
      })
    },
    removeItem: (key) => storage.removeItem(key),
  }
}
