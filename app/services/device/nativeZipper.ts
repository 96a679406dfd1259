import { zip } from "react-native-zip-archive"

import { ZIP_COMPRESSION_LEVEL, type Zipper } from "@/services/export/ports"

import { resolveDirectory, resolveFile } from "./deviceFileSystem"

/** The library removes the "file://" prefix, but leaves percent-encoding in place. */
function toNativePath(uri: string): string {
  return decodeURIComponent(uri).replace(/\/$/, "")
}

export const nativeZipper: Zipper = {
  async zipDirectory(sourceDirectory, targetPath, signal) {
    const source = toNativePath(resolveDirectory(sourceDirectory).uri)
    await zip(source, toNativePath(resolveFile(targetPath).uri), {
      compressionLevel: ZIP_COMPRESSION_LEVEL,
      signal,
    })
  },
}
