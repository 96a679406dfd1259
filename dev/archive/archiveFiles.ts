import { BlobReader, ZipReader } from "@zip.js/zip.js"

/** One file of an Apple Health export, on disk or inside the zip. */
export interface ArchiveFile {
  path: string
  openStream(): ReadableStream<BufferSource>
}

async function listZipFiles(zip: Blob): Promise<ArchiveFile[]> {
  const reader = new ZipReader(new BlobReader(zip), { useWebWorkers: false, checkSignature: true })
  const entries = await reader.getEntries()
  return entries
    .filter((entry) => !entry.directory)
    .map((entry) => ({
      path: entry.filename,
      openStream() {
        let failStream: (error: unknown) => void
        const { readable, writable } = new TransformStream({
          start(controller) {
            failStream = (error) => controller.error(error)
          },
        })
        entry.getData(writable).catch((error: unknown) => failStream(error))
        return readable
      },
    }))
}

/** Lists the files of a zip, or returns any other file as it is. */
export async function listBlobFiles(name: string, blob: Blob): Promise<ArchiveFile[]> {
  if (!/\.zip$/i.test(name)) return [{ path: name, openStream: () => blob.stream() }]
  return listZipFiles(blob).catch((error: Error) => {
    throw new Error(`${name} is not a complete zip file: ${error.message}`)
  })
}

/** Resolves to the next piece of the file's text, or to null at its end. */
export function createTextReader(file: ArchiveFile): () => Promise<string | null> {
  const decoder = new TextDecoderStream("utf-8", { fatal: true })
  const reader = file.openStream().pipeThrough(decoder).getReader()
  return async () => (await reader.read()).value ?? null
}
