import { EMPTY_PROVENANCE, type Provenance } from "@/services/health/provenance"

export const WATCH: Provenance = {
  ...EMPTY_PROVENANCE,
  sourceName: "Owner’s Apple Watch",
  sourceBundleId: "com.apple.health.6F1B0C52-7A43-4E0D-9B1E-2D5C8A47E913",
  sourceVersion: "11.2",
  deviceName: "Apple Watch",
  deviceManufacturer: "Apple Inc.",
  deviceModel: "Watch",
}

export const WATCH_SEDENTARY: Provenance = { ...WATCH, motionContext: "sedentary" }
export const WATCH_ACTIVE: Provenance = { ...WATCH, motionContext: "active" }
export const WATCH_ESTIMATE: Provenance = {
  ...WATCH,
  measurementMethod: "predictionSubMaxExercise",
}

export const CHEST_STRAP: Provenance = {
  ...EMPTY_PROVENANCE,
  sourceName: "Run Log",
  sourceBundleId: "com.example.runlog",
  sourceVersion: "4.8",
  deviceName: "Chest strap",
  timeZone: "Europe/London",
}

export const CUFF: Provenance = {
  ...EMPTY_PROVENANCE,
  sourceName: "Home Cuff",
  sourceBundleId: "com.example.homecuff",
  sourceVersion: "2.3",
  deviceName: "Upper arm monitor",
}

export const MANUAL_ENTRY: Provenance = {
  ...EMPTY_PROVENANCE,
  sourceName: "Health",
  sourceBundleId: "com.apple.Health",
  wasUserEntered: true,
}
