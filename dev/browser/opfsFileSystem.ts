import { md5 } from "@noble/hashes/legacy"
import { bytesToHex } from "@noble/hashes/utils"

import type { FileEntry, FileSystem } from "@/services/export/ports"

// Stands in for expo-file-system, with the browser's origin private file system as the document
// directory.

async function openDirectory(
  segments: readonly string[],
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory()
  for (const segment of segments)
    directory = await directory.getDirectoryHandle(segment, { create })
  return directory
}

async function openParent(
  path: string,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const segments = path.split("/")
  return { parent: await openDirectory(segments.slice(0, -1)), name: segments[segments.length - 1] }
}

export async function openOpfsFile(path: string): Promise<File> {
  const { parent, name } = await openParent(path)
  return (await parent.getFileHandle(name)).getFile()
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === "NotFoundError") return null
  throw error
}

async function listEntries(
  directory: FileSystemDirectoryHandle,
  prefix: string,
): Promise<FileEntry[]> {
  const entries: FileEntry[] = []
  for await (const handle of directory.values()) {
    const relativePath = prefix + handle.name
    if (handle.kind === "directory")
      entries.push(...(await listEntries(handle, `${relativePath}/`)))
    else entries.push({ relativePath, sizeBytes: (await handle.getFile()).size })
  }
  return entries
}

export const opfsFileSystem: FileSystem = {
  async createDirectory(path) {
    await openDirectory(path.split("/"), true)
  },
  async openFile(path) {
    const { parent, name } = await openParent(path)
    const stream = await (await parent.getFileHandle(name, { create: true })).createWritable()
    return {
      write: (data) => stream.write(data as FileSystemWriteChunkType),
      close: () => stream.close(),
    }
  },
  readBytes: async (path) => new Uint8Array(await (await openOpfsFile(path)).arrayBuffer()),
  readText: async (path) => (await openOpfsFile(path)).text(),
  listFiles: async (path) => listEntries(await openDirectory(path.split("/")), ""),
  getFileSize: (path) => openOpfsFile(path).then(({ size }) => size, ignoreNotFound),
  async computeMd5(path) {
    const hash = md5.create()
    const file = await openOpfsFile(path)
    await file.stream().pipeTo(new WritableStream({ write: (chunk) => void hash.update(chunk) }))
    return bytesToHex(hash.digest())
  },
  async deletePath(path) {
    await openParent(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound)
  },
  async getFreeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate()
    return quota === undefined ? null : quota - usage
  },
}
