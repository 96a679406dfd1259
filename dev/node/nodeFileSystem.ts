import { createHash } from "node:crypto"
import * as fs from "node:fs"
import { join, sep } from "node:path"
import { pipeline } from "node:stream/promises"

import type { FileSystem } from "@/services/export/ports"

/** Stands in for expo-file-system, with `rootDirectory` as the document directory. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string): string => join(rootDirectory, path)

  return {
    async createDirectory(path) {
      fs.mkdirSync(resolvePath(path), { recursive: true })
    },
    async openFile(path) {
      const descriptor = fs.openSync(resolvePath(path), "w")
      return {
        write: async (data) => fs.writeFileSync(descriptor, data),
        close: async () => fs.closeSync(descriptor),
      }
    },
    readBytes: async (path) => fs.readFileSync(resolvePath(path)),
    readText: async (path) => fs.readFileSync(resolvePath(path), "utf8"),
    listFiles: async (path) =>
      fs.readdirSync(resolvePath(path), { recursive: true, encoding: "utf8" }).flatMap((name) => {
        const stats = fs.statSync(join(resolvePath(path), name))
        return stats.isFile()
          ? [{ relativePath: name.replaceAll(sep, "/"), sizeBytes: stats.size }]
          : []
      }),
    getFileSize: async (path) =>
      fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    async computeMd5(path) {
      const hash = createHash("md5")
      await pipeline(fs.createReadStream(resolvePath(path)), hash)
      return hash.digest("hex")
    },
    deletePath: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory)
      return bavail * bsize
    },
  }
}
