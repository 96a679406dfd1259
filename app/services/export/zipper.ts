import JSZip from "jszip"

import { throwIfAborted } from "@/utils/cancellation"
import { sumValues } from "@/utils/numbers"
import type { YieldIfDue } from "@/utils/scheduling"

import { type FileSystem, ZIP_COMPRESSION_LEVEL, type Zipper } from "./ports"
import { writeFile } from "./writeFile"

/** JSZip holds its input in memory and deflates far slower than native code. */
const MAX_JSZIP_INPUT_BYTES = 2_000_000

function waitForImmediate(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve))
}

/**
 * JSZip schedules each 16 kB chunk with `setImmediate`, which React Native runs as a microtask, so
 * `generateAsync` would block the thread throughout. Pausing between chunks lets events through.
 */
async function generateZip(
  zip: JSZip,
  yieldIfDue: YieldIfDue,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: ZIP_COMPRESSION_LEVEL },
  })
  const result = stream.accumulate()
  let isSettled = false
  const markSettled = (): void => {
    isSettled = true
  }
  result.then(markSettled, markSettled)

  while (!isSettled) {
    // Resuming takes one turn of the queue, and deflating a chunk takes the next.
    await waitForImmediate()
    await waitForImmediate()
    stream.pause()
    await yieldIfDue()
    throwIfAborted(signal)
    stream.resume()
  }
  return result
}

/** Creates the zip port: JSZip for small input, and `nativeZipper` for the rest. */
export function createZipper(
  fileSystem: FileSystem,
  nativeZipper: Zipper,
  yieldIfDue: YieldIfDue,
): Zipper {
  return {
    async zipDirectory(sourceDirectory, targetPath, signal) {
      const entries = await fileSystem.listFiles(sourceDirectory)
      if (sumValues(entries.map(({ sizeBytes }) => sizeBytes)) > MAX_JSZIP_INPUT_BYTES) {
        return nativeZipper.zipDirectory(sourceDirectory, targetPath, signal)
      }

      const zip = new JSZip()
      for (const { relativePath } of entries) {
        const bytes = await fileSystem.readBytes(`${sourceDirectory}/${relativePath}`)
        zip.file(relativePath, bytes, { createFolders: false })
      }
      await writeFile(fileSystem, targetPath, await generateZip(zip, yieldIfDue, signal))
    },
  }
}
