import type { FileSystem } from "./ports"

/** Writes a whole small file. */
export async function writeFile(
  fileSystem: FileSystem,
  path: string,
  data: string | Uint8Array,
): Promise<void> {
  const file = await fileSystem.openFile(path)
  try {
    await file.write(data)
  } finally {
    await file.close()
  }
}
