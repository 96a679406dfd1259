import * as HealthKit from "@kingstinct/react-native-healthkit"
import { Linking } from "react-native"

import type { YieldIfDue } from "@/utils/scheduling"

import { loadAppleModule } from "../../../modules/heartsheet-native"
import type { HealthPlatform } from "../healthPlatform"

import { createHealthKitSource } from "./healthKitSource"

export function createHealthKitPlatform(yieldIfDue: YieldIfDue): HealthPlatform {
  return {
    source: createHealthKitSource(HealthKit, loadAppleModule(), yieldIfDue),
    openHealthSettings: () => Linking.openSettings(),
    // iOS never asks an app to show its privacy statement.
    subscribeToPrivacyRequests: () => () => {},
  }
}
