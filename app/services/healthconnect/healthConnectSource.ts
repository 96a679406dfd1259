import type { MetricKey } from "@/constants/metrics"
import type { HealthSource } from "@/services/health/healthSource"
import { createProvenanceInterner } from "@/services/health/provenance"
import { createRecordReads, type RecordQueries } from "@/services/health/recordPaging"
import type { YieldIfDue } from "@/utils/scheduling"

import {
  createHealthConnectClient,
  type HealthConnectLibrary,
  SDK_STATUS,
} from "./healthConnectClient"
import { findHistoryLimit, type HistoryDependencies, updateFirstGrantTime } from "./historyLimit"
import { createRecordQueries } from "./recordQueries"
import { findStoredMetric, listRecordTypes } from "./recordTypes"

export function createHealthConnectSource(
  library: HealthConnectLibrary,
  historyDependencies: HistoryDependencies,
  yieldIfDue: YieldIfDue,
): HealthSource {
  const client = createHealthConnectClient(library)
  const internProvenance = createProvenanceInterner()

  function createQueries(metricKey: MetricKey): RecordQueries {
    const storedMetric = findStoredMetric(metricKey)
    if (!storedMetric)
      throw new Error(`Health Connect has no record type for metricKey ${metricKey}`)
    return createRecordQueries(storedMetric, client, internProvenance, yieldIfDue)
  }

  const reads = createRecordReads(createQueries)
  return {
    ...reads,
    storeName: "Health Connect",
    isAvailable: async () => (await library.getSdkStatus()) === SDK_STATUS.available,
    getUnavailableReason: async () =>
      (await library.getSdkStatus()) === SDK_STATUS.needsUpdate ? "needsUpdate" : "unsupported",
    describeMetric: (metricKey) => findStoredMetric(metricKey)?.metric ?? null,
    async requestRead(metricKeys) {
      await client.requestPermissions(listRecordTypes(metricKeys))
      await updateFirstGrantTime(await client.listGrantedTypes(), historyDependencies)
    },
    getHistoryLimit: () => findHistoryLimit(client, historyDependencies),

    count: (metricKey, start, end) =>
      findStoredMetric(metricKey)?.mapping.recordType === "HeartRate"
        ? client.countHeartRates({ start, end })
        : reads.count(metricKey, start, end),

    async readEcgTrace({ uuid }) {
      throw new Error(`Health Connect holds no ECGs, so uuid ${uuid} has no trace`)
    },
  }
}
