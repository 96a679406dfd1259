import type { Metadata } from "react-native-health-connect"

import type { Provenance } from "@/services/health/provenance"
import { formatOffset } from "@/utils/timestamps"

interface ZoneOffset {
  totalSeconds: number
}

/** The native side sends null for what is absent, and `startZoneOffset`, which its types omit. */
export interface RecordBase {
  metadata?: Metadata
  zoneOffset?: ZoneOffset | null
  startZoneOffset?: ZoneOffset | null
}

const MANUAL_ENTRY_METHOD: number = 3

/** Health Connect knows a source only by its package name. */
export function toRecordProvenance(
  record: RecordBase,
  measurementMethod: string | null,
): Provenance {
  const { dataOrigin = "", device, recordingMethod } = record.metadata ?? {}
  const zoneOffset = record.zoneOffset ?? record.startZoneOffset
  return {
    sourceName: dataOrigin,
    sourceBundleId: dataOrigin,
    sourceVersion: null,
    deviceName: device?.model || device?.manufacturer || null,
    deviceManufacturer: device?.manufacturer ?? null,
    deviceModel: device?.model ?? null,
    timeZone: zoneOffset ? formatOffset(Math.round(zoneOffset.totalSeconds / 60)) : null,
    wasUserEntered: recordingMethod ? recordingMethod === MANUAL_ENTRY_METHOD : null,
    motionContext: null,
    measurementMethod,
  }
}
