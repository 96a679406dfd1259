import { Directory, File, Paths } from "expo-file-system"
import { printToFileAsync } from "expo-print"

import type { Printer } from "@/services/export/ports"

import { resolveFile } from "./deviceFileSystem"

/** Deletes any PDF that a failed or interrupted print left in expo-print's cache directory. */
export function clearPrintCache(): void {
  const directory = new Directory(Paths.cache, "Print")
  if (directory.exists) directory.delete()
}

export const devicePrinter: Printer = {
  async printToPdf({ html, widthPoints, heightPoints }, targetPath) {
    try {
      // Without textZoom, Android scales the report's text by the system font size.
      const options = { html, width: widthPoints, height: heightPoints, textZoom: 100 }
      const { uri } = await printToFileAsync(options)
      await new File(uri).move(resolveFile(targetPath))
    } finally {
      clearPrintCache()
    }
  },
}
