import AsyncStorage from "@react-native-async-storage/async-storage"
import { setStringAsync } from "expo-clipboard"

import type { Printer } from "@/services/export/ports"
import { writeFile } from "@/services/export/writeFile"
import { createZipper } from "@/services/export/zipper"
import type { Services } from "@/services/services"
import { createYieldIfDue } from "@/utils/scheduling"

import { createDevEnvironment } from "../environment"
import { getPrintPort } from "../printPort"
import { createStreamingZipper } from "../streamingZipper"

import { createBrowserSqlite } from "./browserSqlite"
import { FramePreview } from "./FramePreview"
import { openOpfsFile, opfsFileSystem } from "./opfsFileSystem"
import type { Scenario } from "./scenarios"

const printer: Printer = {
  async printToPdf(request, targetPath) {
    const url = `http://127.0.0.1:${getPrintPort(Number(location.port))}`
    const response = await fetch(url, { method: "POST", body: JSON.stringify(request) })
    if (!response.ok) throw new Error(await response.text())
    await writeFile(opfsFileSystem, targetPath, new Uint8Array(await response.arrayBuffer()))
  },
}

async function downloadFile(path: string): Promise<void> {
  const file = await openOpfsFile(path)
  const link = document.createElement("a")
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
}

/** `logEvent` reports the system calls that have no counterpart in a browser. */
export function createBrowserServices(
  { createSource, freeBytes }: Scenario,
  logEvent: (message: string) => void,
): Services {
  const yieldIfDue = createYieldIfDue()
  const fileSystem =
    freeBytes === undefined
      ? opfsFileSystem
      : { ...opfsFileSystem, getFreeBytes: async () => freeBytes }
  return {
    health: createSource(),
    fileSystem,
    sqlite: createBrowserSqlite(fileSystem),
    zipper: createZipper(fileSystem, createStreamingZipper(fileSystem, openOpfsFile), yieldIfDue),
    printer,
    environment: createDevEnvironment(new Intl.Locale(navigator.language).region ?? null),
    yieldIfDue,
    storage: AsyncStorage,
    system: {
      shareFile: downloadFile,
      copyText: async (text) => void (await setStringAsync(text)),
      openHealthSettings: async () => logEvent("The app asked to open the health settings."),
      acquireWakeLock: () => () => {},
      subscribeToPrivacyRequests(listener) {
        if (location.hash === "#privacy") listener()
        return () => {}
      },
    },
    ReportPreview: FramePreview,
  }
}
