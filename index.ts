import AsyncStorage from "@react-native-async-storage/async-storage"
import { registerRootComponent } from "expo"
import { createElement } from "react"
import { Platform } from "react-native"

import { App } from "@/App"
import { deviceEnvironment } from "@/services/device/deviceEnvironment"
import { deviceFileSystem } from "@/services/device/deviceFileSystem"
import { clearPrintCache, devicePrinter } from "@/services/device/devicePrinter"
import { deviceSqlite } from "@/services/device/deviceSqlite"
import {
  acquireWakeLock,
  copyText,
  shareFile,
  waitForForeground,
} from "@/services/device/deviceSystem"
import { nativeZipper } from "@/services/device/nativeZipper"
import { WebViewPreview } from "@/services/device/WebViewPreview"
import { createZipper } from "@/services/export/zipper"
import { applyQueryPolicy } from "@/services/health/queryPolicy"
import { createHealthConnectPlatform } from "@/services/healthconnect"
import { createHealthKitPlatform } from "@/services/healthkit"
import type { Services } from "@/services/services"
import { createYieldIfDue, waitForTimeout } from "@/utils/scheduling"

const yieldIfDue = createYieldIfDue()

const { source, openHealthSettings, subscribeToPrivacyRequests } =
  Platform.OS === "ios"
    ? createHealthKitPlatform(yieldIfDue)
    : createHealthConnectPlatform(AsyncStorage, yieldIfDue)

const services: Services = {
  health: applyQueryPolicy(source, { waitForForeground, waitForTimeout }),
  fileSystem: deviceFileSystem,
  sqlite: deviceSqlite,
  zipper: createZipper(deviceFileSystem, nativeZipper, yieldIfDue),
  printer: devicePrinter,
  environment: deviceEnvironment,
  yieldIfDue,
  storage: AsyncStorage,
  system: { shareFile, copyText, acquireWakeLock, openHealthSettings, subscribeToPrivacyRequests },
  ReportPreview: WebViewPreview,
}

clearPrintCache()
registerRootComponent(() => createElement(App, { services }))
