import type * as HealthKit from "@kingstinct/react-native-healthkit"

import type { ProvenanceInterner } from "@/services/health/provenance"
import type { YieldIfDue } from "@/utils/scheduling"

import type { AppleModule } from "../../../modules/heartsheet-native"

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | "isHealthDataAvailableAsync"
  | "requestAuthorization"
  | "getEarliestAuthorizedSampleDates"
  | "queryQuantitySamples"
  | "queryCorrelationSamples"
  | "queryElectrocardiogramSamples"
>

export type SeriesModule = Pick<AppleModule, "readSeries" | "countReadings">

/** What every HealthKit reader uses. */
export interface HealthKitClient {
  library: HealthKitLibrary
  seriesModule: SeriesModule
  internProvenance: ProvenanceInterner
  yieldIfDue: YieldIfDue
}
