import { Directory, File, FileMode, Paths } from "expo-file-system"
import { getInfoAsync } from "expo-file-system/legacy"
import { Platform } from "react-native"

import { EXPORTS_DIRECTORY } from "@/services/export/paths"
import type { FileEntry, FileSystem } from "@/services/export/ports"

import { loadAppleModule } from "../../../modules/heartsheet-native"

/**
 * The library's own joining leaves square brackets unencoded. Android rejects such a URI, and every
 * workbook has a part named [Content_Types].xml.
 */
function toUri(path: string): string {
  return `${Paths.document.uri.replace(/\/$/, "")}/${encodeURI(path)}`
}

export function resolveFile(path: string): File {
  return new File(toUri(path))
}

export function resolveDirectory(path: string): Directory {
  return new Directory(toUri(path))
}

function listEntries(directory: Directory, prefix: string): FileEntry[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listEntries(entry, `${prefix}${entry.name}/`)
        : { relativePath: prefix + entry.name, sizeBytes: entry.size },
    )
}

/**
 * `File.md5` blocks the JavaScript thread. The legacy call does not, and streams on Android, but on
 * iOS it would load the whole file into memory.
 */
async function readMd5(file: File): Promise<string | null | undefined> {
  if (Platform.OS === "ios") return file.md5
  const info = await getInfoAsync(file.uri, { md5: true })
  return info.exists ? info.md5 : null
}

export const deviceFileSystem: FileSystem = {
  async createDirectory(path) {
    resolveDirectory(path).create({ intermediates: true, idempotent: true })
    // This precedes every write. Android needs nothing here, since the manifest turns backup off.
    if (Platform.OS === "ios")
      loadAppleModule().excludeFromBackup(resolveDirectory(EXPORTS_DIRECTORY).uri)
  },

  async openFile(path) {
    const file = resolveFile(path)
    file.create({ overwrite: true })
    const handle = file.open(FileMode.WriteOnly)
    const encoder = new TextEncoder()
    return {
      write: async (data) =>
        handle.writeBytes(typeof data === "string" ? encoder.encode(data) : data),
      close: async () => handle.close(),
    }
  },

  readBytes: (path) => resolveFile(path).bytes(),
  readText: (path) => resolveFile(path).text(),
  listFiles: async (path) => listEntries(resolveDirectory(path), ""),

  async getFileSize(path) {
    const file = resolveFile(path)
    return file.exists ? file.size : null
  },

  async computeMd5(path) {
    const md5 = await readMd5(resolveFile(path))
    if (!md5) throw new Error(`The MD5 of ${path} could not be computed`)
    return md5
  },

  async deletePath(path) {
    // `exists` is true only if the entry has that type, and `delete` throws for a missing one.
    const entry = [resolveDirectory(path), resolveFile(path)].find(({ exists }) => exists)
    entry?.delete()
  },

  getFreeBytes: async () => Paths.availableDiskSpace ?? null,
}
