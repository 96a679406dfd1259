import type { FileSystem, Sqlite } from "./ports"

interface Handle {
  close(): Promise<void>
}

export interface HandleTracker {
  fileSystem: FileSystem
  sqlite: Sqlite
  /** Closes every file and database that is still open. Never rejects. */
  closeOpenHandles(): Promise<void>
}

/** Wraps the ports that open handles, so that no writer needs abort logic of its own. */
export function createHandleTracker(fileSystem: FileSystem, sqlite: Sqlite): HandleTracker {
  const openHandles = new Set<Handle>()

  function trackHandle<T extends Handle>(handle: T): T {
    openHandles.add(handle)
    return {
      ...handle,
      close() {
        openHandles.delete(handle)
        return handle.close()
      },
    }
  }

  return {
    fileSystem: { ...fileSystem, openFile: (path) => fileSystem.openFile(path).then(trackHandle) },
    sqlite: { openDatabase: (path) => sqlite.openDatabase(path).then(trackHandle) },
    async closeOpenHandles() {
      // The job has already failed, and a close error must not replace that cause.
      for (const handle of openHandles) await handle.close().catch(() => {})
      openHandles.clear()
    },
  }
}
