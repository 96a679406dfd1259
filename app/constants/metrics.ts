export type MetricKind = "quantity" | "bloodPressure" | "ecg"

interface CatalogueEntry {
  /** The identifier in the health store in use. The catalogue holds HealthKit's. */
  healthKitId: string
  displayName: string
  unit: string
  definition: string
  /** The name of the calculation, where stores use different ones for the same metric. */
  method?: string
  kind: MetricKind
  /** Decimal places of statistics and displayed values. Readings are never rounded. */
  decimals: number
}

const CATALOGUE = {
  heartRate: {
    healthKitId: "HKQuantityTypeIdentifierHeartRate",
    displayName: "Heart rate",
    unit: "count/min",
    definition: "The number of heartbeats per minute at the time of the reading.",
    kind: "quantity",
    decimals: 1,
  },
  restingHeartRate: {
    healthKitId: "HKQuantityTypeIdentifierRestingHeartRate",
    displayName: "Resting heart rate",
    unit: "count/min",
    definition: "The device's estimate of heartbeats per minute while at rest.",
    kind: "quantity",
    decimals: 1,
  },
  walkingHeartRate: {
    healthKitId: "HKQuantityTypeIdentifierWalkingHeartRateAverage",
    displayName: "Walking heart rate",
    unit: "count/min",
    definition: "The average number of heartbeats per minute while walking, over one day.",
    kind: "quantity",
    decimals: 1,
  },
  heartRateRecovery: {
    healthKitId: "HKQuantityTypeIdentifierHeartRateRecoveryOneMinute",
    displayName: "Heart rate recovery",
    unit: "count/min",
    definition:
      "How far the heart rate fell in the minute after exercise ended. It is a difference, not a pulse.",
    kind: "quantity",
    decimals: 1,
  },
  heartRateVariability: {
    healthKitId: "HKQuantityTypeIdentifierHeartRateVariabilitySDNN",
    displayName: "Heart rate variability",
    unit: "ms",
    definition:
      "How much the time between heartbeats varies, as the standard deviation of those intervals (SDNN).",
    method: "SDNN",
    kind: "quantity",
    decimals: 2,
  },
  vo2Max: {
    healthKitId: "HKQuantityTypeIdentifierVO2Max",
    displayName: "VO₂ max",
    unit: "mL/(kg·min)",
    definition:
      "The most oxygen the body can use during exercise, per kilogram of body weight per minute, as estimated or measured.",
    kind: "quantity",
    decimals: 1,
  },
  ecg: {
    healthKitId: "HKDataTypeIdentifierElectrocardiogram",
    displayName: "ECG",
    unit: "count/min",
    definition:
      "A single-lead recording of the heart's electrical activity, with the rhythm classification that the device gave it. The value is the average heart rate during the recording.",
    kind: "ecg",
    decimals: 1,
  },
  bloodOxygen: {
    healthKitId: "HKQuantityTypeIdentifierOxygenSaturation",
    displayName: "Blood oxygen",
    unit: "%",
    definition: "The percentage of the blood's haemoglobin that is carrying oxygen (SpO₂).",
    kind: "quantity",
    decimals: 1,
  },
  bloodPressure: {
    healthKitId: "HKCorrelationTypeIdentifierBloodPressure",
    displayName: "Blood pressure",
    unit: "mmHg",
    definition:
      "The pressure in the arteries while the heart beats (systolic) and between beats (diastolic).",
    kind: "bloodPressure",
    decimals: 1,
  },
  respiratoryRate: {
    healthKitId: "HKQuantityTypeIdentifierRespiratoryRate",
    displayName: "Respiratory rate",
    unit: "count/min",
    definition: "The number of breaths per minute at the time of the reading.",
    kind: "quantity",
    decimals: 1,
  },
  wristTemperature: {
    healthKitId: "HKQuantityTypeIdentifierAppleSleepingWristTemperature",
    displayName: "Wrist temperature",
    unit: "°C",
    definition:
      "The skin temperature at the wrist over a night's sleep. It is the temperature itself, not a change from a baseline.",
    kind: "quantity",
    decimals: 2,
  },
} satisfies Record<string, CatalogueEntry>

export type MetricKey = keyof typeof CATALOGUE

export interface MetricDef extends CatalogueEntry {
  key: MetricKey
}

/** Every metric key, in the order in which files and screens list them. */
export const METRIC_KEYS = Object.keys(CATALOGUE) as readonly MetricKey[]

export function getMetric(key: MetricKey): MetricDef {
  return { key, ...CATALOGUE[key] }
}

export function isMetricKey(text: string): text is MetricKey {
  return METRIC_KEYS.some((key) => key === text)
}
