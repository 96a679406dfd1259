import { trimConversionNoise } from "@/utils/numbers"

import type { Provenance } from "./provenance"

// How HealthKit encodes values, whether they come from the store or from its export archive.

export const SYSTOLIC_IDENTIFIER = "HKQuantityTypeIdentifierBloodPressureSystolic"
export const DIASTOLIC_IDENTIFIER = "HKQuantityTypeIdentifierBloodPressureDiastolic"

/** Indexed by the raw value of HKHeartRateMotionContext. */
const MOTION_CONTEXTS = ["notSet", "sedentary", "active"] as const

/** Indexed by the raw value of HKVO2MaxTestType. */
const VO2_MAX_TEST_TYPES = [
  null,
  "maxExercise",
  "predictionSubMaxExercise",
  "predictionNonExercise",
  "predictionStepTest",
]

export interface HealthKitObject {
  sourceRevision: { source: { name: string; bundleIdentifier: string }; version?: string }
  device?: { name?: string; manufacturer?: string; model?: string }
  metadata: Readonly<Record<string, unknown>>
}

function lookUpEnum<T>(names: readonly T[], rawValue: unknown): T | null {
  return rawValue === undefined ? null : (names[Number(rawValue)] ?? null)
}

export function toHealthKitProvenance({
  sourceRevision,
  device,
  metadata,
}: HealthKitObject): Provenance {
  const { HKTimeZone, HKWasUserEntered } = metadata
  return {
    sourceName: sourceRevision.source.name,
    sourceBundleId: sourceRevision.source.bundleIdentifier,
    sourceVersion: sourceRevision.version ?? null,
    deviceName: device?.name ?? null,
    deviceManufacturer: device?.manufacturer ?? null,
    deviceModel: device?.model ?? null,
    timeZone: typeof HKTimeZone === "string" ? HKTimeZone : null,
    wasUserEntered: HKWasUserEntered === undefined ? null : Number(HKWasUserEntered) === 1,
    // The library passes stored keys through. Its types shorten this one, but the store does not.
    motionContext: lookUpEnum(MOTION_CONTEXTS, metadata.HKMetadataKeyHeartRateMotionContext),
    measurementMethod: lookUpEnum(VO2_MAX_TEST_TYPES, metadata.HKVO2MaxTestType),
  }
}

/** Converts a quantity in `unit` to the exported value. HealthKit's "%" is a fraction of 1. */
export function toExportedValue(quantity: number, unit: string): number {
  return trimConversionNoise(unit === "%" ? quantity * 100 : quantity)
}
