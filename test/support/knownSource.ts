import type { HealthSource } from "@/services/health/healthSource"
import { MINUTE_MS } from "@/utils/calendar"

import { createFixedSource } from "./fixedSource"
import { buildSample } from "./sampleBuilders"

/** Creates a store with heart rates of 60, 70 and 80, a minute apart from `start`. */
export function createKnownSource(start: number): HealthSource {
  return createFixedSource(
    [60, 70, 80].map((value, index) => buildSample("heartRate", start + index * MINUTE_MS, value)),
  )
}
