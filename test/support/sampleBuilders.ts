import type { EcgClassification } from "@/constants/ecgLabels"
import { getMetric, type MetricKey } from "@/constants/metrics"
import { EMPTY_PROVENANCE, type Provenance } from "@/services/health/provenance"
import { createSample, type Sample } from "@/services/health/sample"

export const WATCH_PROVENANCE: Provenance = {
  ...EMPTY_PROVENANCE,
  sourceName: "Test Watch",
  sourceBundleId: "com.example.watch",
  sourceVersion: "10.1",
  deviceName: "Apple Watch",
}

let builtCount = 0

/** Builds a sample with a unique uuid. `time` is epoch milliseconds or ISO 8601 with an offset. */
export function buildSample(
  metricKey: MetricKey,
  time: string | number,
  value: number | null,
  overrides: Partial<Sample> = {},
): Sample {
  const start = new Date(time).getTime()
  const uuid = `00000000-0000-4000-8000-${String(++builtCount).padStart(12, "0")}`
  const sample = createSample(getMetric(metricKey), uuid, start, start, value, WATCH_PROVENANCE)
  return { ...sample, ...overrides }
}

export function buildPressureSample(
  time: string | number,
  systolic: number | null,
  diastolic: number | null,
): Sample {
  return buildSample("bloodPressure", time, null, { systolic, diastolic })
}

export function buildEcgSample(
  time: string | number,
  classification: EcgClassification,
  averageHeartRate: number | null,
  hasSymptoms: boolean | null = false,
): Sample {
  return buildSample("ecg", time, averageHeartRate, {
    end: new Date(time).getTime() + 30_000,
    ecg: { classification, hasSymptoms },
  })
}
