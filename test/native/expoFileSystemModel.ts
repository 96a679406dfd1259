import { createHash } from "node:crypto"
import * as fs from "node:fs"
import { basename, join } from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

import { createTestDirectory } from "../support/testDirectory"

// Models expo-file-system on the local disk, with the strictest rule of either platform.

class Entry {
  readonly uri: string

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (typeof segment === "string" ? segment : segment.uri))
      .join("/")
    if (/[[\] ]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`)
  }

  get path() {
    return fileURLToPath(this.uri)
  }

  get name() {
    return basename(this.path)
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false })
  }

  /** Throws if the entry does not exist. */
  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false
  }

  get size() {
    return this.stats?.size ?? 0
  }

  get md5() {
    return createHash("md5").update(fs.readFileSync(this.path)).digest("hex")
  }

  create({ overwrite }) {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" })
  }

  /** Needs an existing file, and does not truncate it. */
  open() {
    const descriptor = fs.openSync(this.path, "r+")
    return {
      writeBytes: (bytes) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    }
  }

  async bytes() {
    return fs.readFileSync(this.path)
  }

  async move(destination: File) {
    fs.renameSync(this.path, destination.path)
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false
  }

  create({ intermediates, idempotent }) {
    fs.mkdirSync(this.path, { recursive: intermediates && idempotent })
  }

  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = `file://${encodeURI(join(this.path, entry.name))}`
      return entry.isDirectory() ? new Directory(uri) : new File(uri)
    })
  }
}

export const FileMode = { WriteOnly: "w" }

export const Paths = {
  document: new Directory(`${pathToFileURL(createTestDirectory())}/`),
  cache: new Directory(`${pathToFileURL(createTestDirectory())}/`),
  availableDiskSpace: undefined,
}
