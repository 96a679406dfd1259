import initSqlJs from "sql.js"
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm"

import type { FileSystem, Sqlite } from "@/services/export/ports"
import { writeFile } from "@/services/export/writeFile"

/** Stands in for expo-sqlite. sql.js keeps the database in memory, and it is saved on close. */
export function createBrowserSqlite(fileSystem: FileSystem): Sqlite {
  return {
    async openDatabase(path) {
      const { Database } = await initSqlJs({ locateFile: () => wasmUrl })
      const database = new Database()
      return {
        async executeScript(sql) {
          database.exec(sql)
        },
        async runStatement(sql, parameters) {
          database.run(sql, [...parameters])
        },
        async close() {
          const bytes = database.export()
          database.close()
          await writeFile(fileSystem, path, bytes)
        },
      }
    },
  }
}
