import type { ObjectTypeIdentifier } from "@kingstinct/react-native-healthkit"

import { getMetric, METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import { HealthError, type HealthErrorCode } from "@/services/health/healthError"
import { DIASTOLIC_IDENTIFIER, SYSTOLIC_IDENTIFIER } from "@/services/health/healthKitValues"
import type { HealthSource } from "@/services/health/healthSource"
import { createProvenanceInterner } from "@/services/health/provenance"
import { wrapQueries } from "@/services/health/queryPolicy"
import { createRecordReads } from "@/services/health/recordPaging"
import { getErrorMessage } from "@/utils/errors"
import type { YieldIfDue } from "@/utils/scheduling"

import { createEcgQueries, queryEcgTrace } from "./ecgQueries"
import type { HealthKitLibrary, SeriesModule } from "./healthKitClient"
import { createPressureQueries } from "./pressureQueries"
import { createQuantityQueries } from "./quantityQueries"
import { getQuantityType } from "./queryOptions"

const QUERY_FACTORIES = {
  quantity: createQuantityQueries,
  bloodPressure: createPressureQueries,
  ecg: createEcgQueries,
}

/** HKError codes: authorization denied, authorization not determined, database inaccessible. */
const ERROR_CODES: Record<string, HealthErrorCode | undefined> = {
  4: "refused",
  5: "refused",
  6: "suspended",
}

/** An NSError reaches JavaScript only as its description. */
function rethrowAsHealthError(error: unknown): never {
  const message = getErrorMessage(error)
  const match = /com\.apple\.healthkit\b.*?\bCode=(\d+)/.exec(message)
  const code = match && ERROR_CODES[match[1]]
  throw code ? new HealthError(code, message) : error
}

/** Requesting the blood pressure correlation type would fail the whole request. */
function listReadTypes(metricKey: MetricKey): ObjectTypeIdentifier[] {
  const metric = getMetric(metricKey)
  if (metric.kind === "bloodPressure") return [SYSTOLIC_IDENTIFIER, DIASTOLIC_IDENTIFIER]
  return [metric.kind === "ecg" ? "HKElectrocardiogramType" : getQuantityType(metric).identifier]
}

export function createHealthKitSource(
  library: HealthKitLibrary,
  seriesModule: SeriesModule,
  yieldIfDue: YieldIfDue,
): HealthSource {
  const client = { library, seriesModule, yieldIfDue, internProvenance: createProvenanceInterner() }

  const reads = createRecordReads((metricKey) => {
    const metric = getMetric(metricKey)
    return QUERY_FACTORIES[metric.kind](metric, client)
  })

  const source: HealthSource = {
    ...reads,
    storeName: "Apple Health",
    isAvailable: () => library.isHealthDataAvailableAsync(),
    getUnavailableReason: async () => "unsupported",
    describeMetric: getMetric,

    async requestRead(metricKeys) {
      await library.requestAuthorization({ toRead: metricKeys.flatMap(listReadTypes) })
    },

    async getHistoryLimit() {
      const dates = await library.getEarliestAuthorizedSampleDates(
        METRIC_KEYS.flatMap(listReadTypes),
      )
      const limits = Object.values(dates).map((date) => date.getTime())
      return limits.length > 0 ? Math.max(...limits) : null
    },

    count(metricKey, start, end) {
      const metric = getMetric(metricKey)
      return metric.kind === "quantity"
        ? seriesModule.countReadings(metric.healthKitId, start, end)
        : reads.count(metricKey, start, end)
    },

    readEcgTrace: ({ uuid }) => queryEcgTrace(uuid, client),
  }

  return wrapQueries(source, (query) => query().catch(rethrowAsHealthError))
}
