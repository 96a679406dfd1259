import { getInstallationTimeAsync } from "expo-application"
import { startActivityAsync } from "expo-intent-launcher"
import { type Permission, PermissionsAndroid, Platform } from "react-native"
import * as HealthConnect from "react-native-health-connect"

import type { YieldIfDue } from "@/utils/scheduling"

import { loadAndroidModule } from "../../../modules/heartsheet-native"
import type { HealthPlatform } from "../healthPlatform"
import type { KeyValueStorage } from "../services"

import { SDK_STATUS } from "./healthConnectClient"
import { createHealthConnectSource } from "./healthConnectSource"

/** From Android 14, Health Connect is part of the system. Before that it is an app. */
const ANDROID_14_API_LEVEL = 34

// React Native's Permission type lists no health permissions, but `check` accepts any name.
const HISTORY_PERMISSION = "android.permission.health.READ_HEALTH_DATA_HISTORY" as Permission

const STORE_LISTING_URI = "market://details?id=com.google.android.apps.healthdata"

const PRIVACY_ACTIONS = [
  "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
  "android.intent.action.VIEW_PERMISSION_USAGE",
]

async function openHealthSettings(): Promise<void> {
  if ((await HealthConnect.getSdkStatus()) !== SDK_STATUS.available) {
    await startActivityAsync("android.intent.action.VIEW", { data: STORE_LISTING_URI })
  } else if (Number(Platform.Version) >= ANDROID_14_API_LEVEL) {
    await startActivityAsync("android.health.connect.action.HEALTH_HOME_SETTINGS")
  } else {
    await startActivityAsync("androidx.health.ACTION_HEALTH_CONNECT_SETTINGS")
  }
}

function subscribeToPrivacyRequests(listener: () => void): () => void {
  function handleAction(action: string | null): void {
    if (action && PRIVACY_ACTIONS.includes(action)) listener()
  }
  const nativeModule = loadAndroidModule()
  handleAction(nativeModule.getLaunchAction())
  const subscription = nativeModule.addListener("onNewIntent", ({ action }) => handleAction(action))
  return () => subscription.remove()
}

export function createHealthConnectPlatform(
  storage: KeyValueStorage,
  yieldIfDue: YieldIfDue,
): HealthPlatform {
  const historyDependencies = {
    storage,
    getCurrentTime: Date.now,
    getInstallTime: async () => (await getInstallationTimeAsync()).getTime(),
    hasHistoryPermission: () => PermissionsAndroid.check(HISTORY_PERMISSION),
  }
  return {
    source: createHealthConnectSource(HealthConnect, historyDependencies, yieldIfDue),
    openHealthSettings,
    subscribeToPrivacyRequests,
  }
}
