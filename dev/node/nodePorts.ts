import { openAsBlob } from "node:fs"
import { join } from "node:path"

import BetterSqlite from "better-sqlite3"

import type { Environment, JobPorts, Sqlite } from "@/services/export/ports"
import { writeFile } from "@/services/export/writeFile"
import { createZipper } from "@/services/export/zipper"
import type { HealthSource } from "@/services/health/healthSource"
import { createYieldIfDue } from "@/utils/scheduling"

import { createStreamingZipper } from "../streamingZipper"

import { renderPdf } from "./chromium"
import { createNodeFileSystem } from "./nodeFileSystem"

function createNodeSqlite(rootDirectory: string): Sqlite {
  return {
    async openDatabase(path) {
      const database = new BetterSqlite(join(rootDirectory, path))
      return {
        async executeScript(sql) {
          database.exec(sql)
        },
        async runStatement(sql, parameters) {
          database.prepare(sql).run(...parameters)
        },
        async close() {
          database.close()
        },
      }
    },
  }
}

export function createNodePorts(
  rootDirectory: string,
  health: HealthSource,
  environment: Environment,
): JobPorts {
  const fileSystem = createNodeFileSystem(rootDirectory)
  const yieldIfDue = createYieldIfDue()
  const streamingZipper = createStreamingZipper(fileSystem, (path) =>
    openAsBlob(join(rootDirectory, path)),
  )
  return {
    health,
    environment,
    fileSystem,
    yieldIfDue,
    sqlite: createNodeSqlite(rootDirectory),
    zipper: createZipper(fileSystem, streamingZipper, yieldIfDue),
    printer: {
      printToPdf: async (request, targetPath) =>
        writeFile(fileSystem, targetPath, await renderPdf(request)),
    },
  }
}
