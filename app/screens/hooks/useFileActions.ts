import { useEffect, useRef } from "react"

import { useServices } from "@/context/ServicesContext"
import type { ExportFile, ExportJob, FileFormat } from "@/services/export/job"
import { zipJobFiles } from "@/services/export/zipJobFiles"
import { useStores } from "@/stores/stores"

export interface FileActions {
  shareFile(file: ExportFile): void
  copyFile(file: ExportFile): Promise<void>
  deleteFile(file: ExportFile): Promise<void>
  /** Resolves once the zip is built, without waiting for the share sheet. */
  shareAllFiles(job: ExportJob): Promise<void>
}

const MIME_TYPES: Record<FileFormat | "zip", string> = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  json: "application/json",
  md: "text/markdown",
  sqlite: "application/vnd.sqlite3",
  pdf: "application/pdf",
  zip: "application/zip",
}

export function useFileActions(): FileActions {
  const services = useServices()
  const { history, toast } = useStores()
  const { showMessage, reportFailure } = toast.getState()
  const zipController = useRef<AbortController>(null)

  // Leaving the screen cancels a zip that is being built.
  useEffect(() => () => zipController.current?.abort(), [])

  function openShareSheet(path: string, mimeType: string): void {
    void reportFailure("The file couldn't be shared.", services.system.shareFile(path, mimeType))
  }

  async function copyText({ path }: ExportFile): Promise<void> {
    await services.system.copyText(await services.fileSystem.readText(path))
    showMessage("Copied")
  }

  async function shareZip(job: ExportJob): Promise<void> {
    zipController.current = new AbortController()
    const { signal } = zipController.current
    try {
      openShareSheet(await zipJobFiles(job, services, signal), MIME_TYPES.zip)
    } catch (error) {
      if (!signal.aborted) throw error
    }
  }

  return {
    shareFile: ({ path, format }) => openShareSheet(path, MIME_TYPES[format]),
    copyFile: (file) => reportFailure("The text couldn't be copied.", copyText(file)),
    shareAllFiles: (job) => reportFailure("The zip couldn't be made.", shareZip(job)),
    deleteFile(file) {
      zipController.current?.abort()
      return reportFailure("The file couldn't be deleted.", history.getState().deleteFile(file))
    },
  }
}
