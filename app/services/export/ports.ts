import type { HealthSource } from "@/services/health/healthSource"
import type { YieldIfDue } from "@/utils/scheduling"
import type { TimeZone } from "@/utils/timeZone"

// Every path in these ports is relative to the document directory, with "/" as the separator.

export interface FileHandle {
  /** Appends bytes, or text as UTF-8. */
  write(data: string | Uint8Array): Promise<void>
  close(): Promise<void>
}

export interface FileEntry {
  /** Relative to the directory that was listed. */
  relativePath: string
  sizeBytes: number
}

export interface FileSystem {
  /** Creates the directory and any missing parents. Succeeds if it exists. */
  createDirectory(path: string): Promise<void>
  /** Creates or truncates a file in an existing directory. */
  openFile(path: string): Promise<FileHandle>
  /** Reads a whole file into memory. For small files only, like `readText`. */
  readBytes(path: string): Promise<Uint8Array>
  readText(path: string): Promise<string>
  /** Lists the files of a directory, recursively. */
  listFiles(path: string): Promise<FileEntry[]>
  /** Resolves to null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>
  /** Resolves to the digest in lowercase hexadecimal. */
  computeMd5(path: string): Promise<string>
  /** Deletes a file, or a directory with its contents. Succeeds if it does not exist. */
  deletePath(path: string): Promise<void>
  /** Resolves to null if the system does not report it. */
  getFreeBytes(): Promise<number | null>
}

export interface Database {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>
  runStatement(sql: string, parameters: readonly (string | number | null)[]): Promise<void>
  /** Rolls back an open transaction. */
  close(): Promise<void>
}

export interface Sqlite {
  openDatabase(path: string): Promise<Database>
}

/** Three times as fast as zlib's default level on sheet XML, for about a tenth more bytes. */
export const ZIP_COMPRESSION_LEVEL = 3

export interface Zipper {
  /** Deflates the contents of `sourceDirectory`, with entry names relative to it. */
  zipDirectory(sourceDirectory: string, targetPath: string, signal: AbortSignal): Promise<void>
}

export interface PrintRequest {
  html: string
  widthPoints: number
  heightPoints: number
}

export interface Printer {
  printToPdf(request: PrintRequest, targetPath: string): Promise<void>
}

export interface Environment {
  readonly appVersion: string
  /** Returns epoch milliseconds. */
  getCurrentTime(): number
  /** Returns the phone's current zone; the same object for as long as the zone is unchanged. */
  getTimeZone(): TimeZone
  /** Returns the ISO 3166 region code, which decides the paper size. */
  getRegion(): string | null
  createId(): string
}

/** Everything outside pure code that a job uses. */
export interface JobPorts {
  health: HealthSource
  fileSystem: FileSystem
  sqlite: Sqlite
  zipper: Zipper
  printer: Printer
  environment: Environment
  /** Shared with the health adapter, so that reading and writing use one time budget. */
  yieldIfDue: YieldIfDue
}
