import type { MetricKey } from "@/constants/metrics"
import type { HealthSource } from "@/services/health/healthSource"
import { wrapQueries } from "@/services/health/queryPolicy"
import { DAY_MS } from "@/utils/calendar"
import { createYieldIfDue, waitForTimeout } from "@/utils/scheduling"

import { createRefusingSource } from "../../test/support/fixedSource"
import { createKnownSource } from "../../test/support/knownSource"
import { createGeneratedSource } from "../sample/generatedSource"

export interface Scenario {
  label: string
  createSource(): HealthSource
  /** Replaces the browser's storage quota. */
  freeBytes?: number
}

const SLOW_QUERY_MS = 400
const UNSUPPORTED_ON_ANDROID: MetricKey[] = ["ecg", "walkingHeartRate", "heartRateRecovery"]

function createSampleSource(yearCount = 3): HealthSource {
  const now = Date.now()
  return createGeneratedSource(
    { start: now - yearCount * 365 * DAY_MS, end: now },
    createYieldIfDue(),
  )
}

function createSourceWithout(emptyKey: MetricKey): HealthSource {
  const source = createSampleSource()
  const selectSource = (key: MetricKey): HealthSource =>
    key === emptyKey ? createRefusingSource() : source
  return {
    ...source,
    count: (key, ...args) => selectSource(key).count(key, ...args),
    latest: (key) => selectSource(key).latest(key),
    readPage: (key, ...args) => selectSource(key).readPage(key, ...args),
  }
}

/** Fails once, on the second page of a read longer than Home's 30 days, so that Retry succeeds. */
function createFailingSource(): HealthSource {
  const source = createSampleSource()
  let hasFailed = false
  return {
    ...source,
    async readPage(key, start, end, cursor, pageSize) {
      if (!hasFailed && cursor && end - start > 30 * DAY_MS) {
        hasFailed = true
        throw new Error("The connection to the health store was interrupted.")
      }
      return source.readPage(key, start, end, cursor, pageSize)
    },
  }
}

/**
 * Resembles Health Connect. The history permission is declined at first, and granted when asked
 * again.
 */
function createLimitedSource(): HealthSource {
  const source = createSampleSource()
  let historyLimit: number | null = Date.now() - 45 * DAY_MS
  let wasLimitRead = false
  return {
    ...source,
    storeName: "Health Connect",
    describeMetric: (key) =>
      UNSUPPORTED_ON_ANDROID.includes(key) ? null : source.describeMetric(key),
    async getHistoryLimit() {
      wasLimitRead = true
      return historyLimit
    },
    async requestRead() {
      if (wasLimitRead) historyLimit = null
    },
  }
}

function createUnavailableSource(): HealthSource {
  return { ...createRefusingSource(), isAvailable: async () => false }
}

/** Keyed by the value of the `scenario` URL parameter. */
export const SCENARIOS: Record<string, Scenario> = {
  "everyday": { label: "Everyday", createSource: createSampleSource },
  "no-blood-pressure": {
    label: "No blood pressure",
    createSource: () => createSourceWithout("bloodPressure"),
  },
  "refused": { label: "Refused", createSource: createRefusingSource },
  "unavailable": { label: "Unavailable", createSource: createUnavailableSource },
  "needs-update": {
    label: "Store needs an update",
    createSource: () => ({
      ...createUnavailableSource(),
      storeName: "Health Connect",
      getUnavailableReason: async () => "needsUpdate",
    }),
  },
  "slow": {
    label: "Slow",
    createSource: () =>
      wrapQueries(createSampleSource(), (query) => waitForTimeout(SLOW_QUERY_MS).then(query)),
  },
  "failing": { label: "Failing mid-read (export a year)", createSource: createFailingSource },
  "storage-full": {
    label: "Storage nearly full",
    createSource: createSampleSource,
    freeBytes: 2_000_000,
  },
  "one-week": { label: "One week", createSource: () => createSampleSource(7 / 365) },
  "one-year": { label: "One year", createSource: () => createSampleSource(1) },
  "ten-years": { label: "Ten years", createSource: () => createSampleSource(10) },
  "limited-history": { label: "Limited history", createSource: createLimitedSource },
  "known": {
    label: "Heart rates 60, 70 and 80",
    createSource: () => createKnownSource(Date.now() - DAY_MS),
  },
}
