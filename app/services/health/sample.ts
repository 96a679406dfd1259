import { ECG_LABELS, type EcgClassification } from "@/constants/ecgLabels"
import type { MetricDef, MetricKey } from "@/constants/metrics"

import type { Provenance } from "./provenance"

export interface EcgTrace {
  samplingRateHz: number | null
  microvolts: readonly number[]
}

export interface EcgDetails {
  /** The platform's value. `ECG_LABELS` maps it to text. */
  classification: EcgClassification
  /** Null if the store does not say whether symptoms were logged. */
  hasSymptoms: boolean | null
  /** Attached by the job, never by a source, and only if a writer asks for it. */
  trace?: EcgTrace
}

/** One reading. Times are whole epoch milliseconds, and numbers are finite and in `unit`. */
export interface Sample {
  metricKey: MetricKey
  uuid: string
  start: number
  end: number
  /** Null for blood pressure. For an ECG, the average heart rate if the device gave one. */
  value: number | null
  systolic: number | null
  diastolic: number | null
  unit: string
  provenance: Provenance
  ecg: EcgDetails | null
}

export type ValueField = "value" | "systolic" | "diastolic"

/**
 * Creates a sample without pressure or ECG fields. Positional parameters save an object per row.
 */
export function createSample(
  metric: MetricDef,
  uuid: string,
  start: number,
  end: number,
  value: number | null,
  provenance: Provenance,
): Sample {
  return {
    metricKey: metric.key,
    uuid,
    start,
    end,
    value,
    systolic: null,
    diastolic: null,
    unit: metric.unit,
    provenance,
    ecg: null,
  }
}

/** Returns the device's classification as text, or null if the sample is not an ECG. */
export function getEcgLabel({ ecg }: Sample): string | null {
  return ecg && ECG_LABELS[ecg.classification]
}
