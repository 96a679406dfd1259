import type { BaseSample } from "@kingstinct/react-native-healthkit"

import type { MetricDef } from "@/constants/metrics"
import { type HealthKitObject, toHealthKitProvenance } from "@/services/health/healthKitValues"
import { createSample, type Sample } from "@/services/health/sample"

import type { HealthKitClient } from "./healthKitClient"

export function toSample(
  row: HealthKitObject & Pick<BaseSample, "uuid" | "startDate" | "endDate">,
  value: number | null,
  metric: MetricDef,
  client: HealthKitClient,
): Sample {
  const provenance = client.internProvenance(toHealthKitProvenance(row))
  return createSample(
    metric,
    row.uuid,
    row.startDate.getTime(),
    row.endDate.getTime(),
    value,
    provenance,
  )
}
