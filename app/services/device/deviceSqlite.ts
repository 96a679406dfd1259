import { openDatabaseAsync } from "expo-sqlite"

import type { Sqlite } from "@/services/export/ports"

import { resolveFile } from "./deviceFileSystem"

export const deviceSqlite: Sqlite = {
  async openDatabase(path) {
    const { name, parentDirectory } = resolveFile(path)
    // Connections are cached by path, and a retry reuses the path of a deleted file.
    const database = await openDatabaseAsync(name, { useNewConnection: true }, parentDirectory.uri)
    return {
      executeScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters) {
        await database.runAsync(sql, [...parameters])
      },
      close: () => database.closeAsync(),
    }
  },
}
