import { getMetric, type MetricKey } from "@/constants/metrics"
import { type HealthSource, PAGE_SIZE } from "@/services/health/healthSource"
import { findFirstIndexFrom, takePage } from "@/services/health/pageBoundary"
import type { EcgTrace, Sample } from "@/services/health/sample"

/** Creates a store that holds exactly `samples`, and the ECG traces in `traces` by uuid. */
export function createFixedSource(
  samples: readonly Sample[],
  traces: ReadonlyMap<string, EcgTrace> = new Map(),
): HealthSource {
  const samplesByMetric = new Map<MetricKey, Sample[]>()

  function getSamples(metricKey: MetricKey): Sample[] {
    const sorted =
      samplesByMetric.get(metricKey) ??
      samples
        .filter((sample) => sample.metricKey === metricKey)
        .sort((left, right) => left.start - right.start)
    samplesByMetric.set(metricKey, sorted)
    return sorted
  }

  function selectSamples(metricKey: MetricKey, start: number, end: number): Sample[] {
    const sorted = getSamples(metricKey)
    return sorted.slice(findFirstIndexFrom(sorted, start), findFirstIndexFrom(sorted, end))
  }

  return {
    storeName: "Apple Health",
    isAvailable: async () => true,
    getUnavailableReason: async () => "unsupported",
    describeMetric: getMetric,
    requestRead: async () => {},
    getHistoryLimit: async () => null,
    count: async (metricKey, start, end) => selectSamples(metricKey, start, end).length,
    latest: async (metricKey) => getSamples(metricKey).slice(-1)[0] ?? null,
    readPage: async (metricKey, start, end, cursor, pageSize = PAGE_SIZE) =>
      takePage(selectSamples(metricKey, cursor?.position ?? start, end), pageSize),
    async readEcgTrace({ uuid }) {
      const trace = traces.get(uuid)
      if (!trace) throw new Error(`No ECG trace is stored for uuid ${uuid}`)
      return trace
    },
  }
}

/** Creates a store that hides a denial as HealthKit does, by returning empty pages. */
export function createRefusingSource(): HealthSource {
  return createFixedSource([])
}
