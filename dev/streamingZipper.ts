import { BlobReader, ZipWriter } from "@zip.js/zip.js"

import type { FileSystem, Zipper } from "@/services/export/ports"

/** Stands in for the native zip library, in Node and in the browser. */
export function createStreamingZipper(
  fileSystem: FileSystem,
  openBlob: (path: string) => Promise<Blob>,
): Zipper {
  return {
    async zipDirectory(sourceDirectory, targetPath, signal) {
      const entries = await fileSystem.listFiles(sourceDirectory)
      const target = await fileSystem.openFile(targetPath)
      try {
        const output = new WritableStream<Uint8Array>({ write: (chunk) => target.write(chunk) })
        const zip = new ZipWriter(output, { useWebWorkers: false, signal })
        for (const { relativePath } of entries) {
          await zip.add(
            relativePath,
            new BlobReader(await openBlob(`${sourceDirectory}/${relativePath}`)),
          )
        }
        await zip.close()
      } finally {
        await target.close()
      }
    },
  }
}
