import type { RecordResult, RecordType } from "react-native-health-connect"

import { getMetric, type MetricDef, type MetricKey } from "@/constants/metrics"

export interface Reading {
  time: string
  value: number | null
  pressure?: { systolic: number; diastolic: number }
}

/** What a record holds, whatever its type. */
export interface RecordContent {
  readings: Reading[]
  /** Set for a series, whose readings share the record's id. */
  series?: { startTime: string; endTime: string }
  measurementMethod?: string
}

export interface RecordMapping<T extends RecordType = RecordType> {
  recordType: T
  isSeries?: boolean
  /** Where Health Connect's metric differs from the catalogue's. */
  overrides?: Partial<Pick<MetricDef, "unit" | "definition" | "method">>
  getContent(record: RecordResult<T>): RecordContent
}

/** Indexed by the constants of Vo2MaxRecord and SkinTemperatureRecord. */
const VO2_MAX_METHODS = [
  "other",
  "metabolicCart",
  "heartRateRatio",
  "cooperTest",
  "multistageFitnessTest",
  "rockportFitnessTest",
]
const SKIN_LOCATIONS = [undefined, "finger", "toe", "wrist"]

/** Checks `getContent` against the library's type for `recordType`. */
function defineMapping<T extends RecordType>(mapping: RecordMapping<T>): RecordMapping {
  return mapping as unknown as RecordMapping
}

const RECORD_MAPPINGS: Partial<Record<MetricKey, RecordMapping>> = {
  heartRate: defineMapping({
    recordType: "HeartRate",
    isSeries: true,
    getContent: (record) => ({
      series: record,
      readings: record.samples.map(({ time, beatsPerMinute }) => ({ time, value: beatsPerMinute })),
    }),
  }),
  restingHeartRate: defineMapping({
    recordType: "RestingHeartRate",
    getContent: ({ time, beatsPerMinute }) => ({ readings: [{ time, value: beatsPerMinute }] }),
  }),
  heartRateVariability: defineMapping({
    recordType: "HeartRateVariabilityRmssd",
    overrides: {
      definition:
        "How much the time between heartbeats varies, as the root mean square of successive differences (RMSSD).",
      method: "RMSSD",
    },
    getContent: ({ time, heartRateVariabilityMillis }) => ({
      readings: [{ time, value: heartRateVariabilityMillis }],
    }),
  }),
  vo2Max: defineMapping({
    recordType: "Vo2Max",
    getContent: ({ time, vo2MillilitersPerMinuteKilogram, measurementMethod }) => ({
      readings: [{ time, value: vo2MillilitersPerMinuteKilogram }],
      measurementMethod: VO2_MAX_METHODS[measurementMethod],
    }),
  }),
  bloodOxygen: defineMapping({
    recordType: "OxygenSaturation",
    getContent: ({ time, percentage }) => ({ readings: [{ time, value: percentage }] }),
  }),
  bloodPressure: defineMapping({
    recordType: "BloodPressure",
    getContent({ time, systolic, diastolic }) {
      const pressure = {
        systolic: systolic.inMillimetersOfMercury,
        diastolic: diastolic.inMillimetersOfMercury,
      }
      return { readings: [{ time, value: null, pressure }] }
    },
  }),
  respiratoryRate: defineMapping({
    recordType: "RespiratoryRate",
    getContent: ({ time, rate }) => ({ readings: [{ time, value: rate }] }),
  }),
  wristTemperature: defineMapping({
    recordType: "SkinTemperature",
    isSeries: true,
    overrides: {
      unit: "°C deviation",
      definition:
        "The difference between the skin temperature and the baseline that the device keeps. It may be measured at the wrist, a finger or a toe.",
    },
    getContent: (record) => ({
      series: record,
      readings: record.deltas.map(({ time, delta }) => ({ time, value: delta.inCelsius })),
      measurementMethod: SKIN_LOCATIONS[record.measurementLocation ?? 0],
    }),
  }),
}

export interface StoredMetric {
  metric: MetricDef
  mapping: RecordMapping
}

/** Returns null for a metric that Health Connect does not hold. */
export function findStoredMetric(metricKey: MetricKey): StoredMetric | null {
  const mapping = RECORD_MAPPINGS[metricKey]
  if (!mapping) return null
  const healthKitId = `androidx.health.connect.client.records.${mapping.recordType}Record`
  return { mapping, metric: { ...getMetric(metricKey), healthKitId, ...mapping.overrides } }
}

export function listRecordTypes(metricKeys: readonly MetricKey[]): RecordType[] {
  return metricKeys.flatMap((key) => RECORD_MAPPINGS[key]?.recordType ?? [])
}
