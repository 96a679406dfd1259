import type { MetricDef, MetricKey } from "@/constants/metrics"

import type { EcgTrace, Sample } from "./sample"

export const PAGE_SIZE = 10_000

/** Where a read continues. It is a time, so samples added or removed meanwhile shift nothing. */
export interface Cursor {
  /** Every sample that starts before this instant has been returned. It grows with each page. */
  position: number
  /** The start of the earliest stored series that still has readings at or after `position`. */
  seriesStart?: number
}

export interface SamplePage {
  /** Ascending by start. It can be empty although `nextCursor` is set. */
  samples: readonly Sample[]
  nextCursor: Cursor | null
}

export type UnavailableReason = "unsupported" | "needsUpdate"

/**
 * The phone's health store. Ranges are half-open, in epoch milliseconds, and select by a sample's
 * start. A failed read rejects, with a HealthError where the cause is known; it is never empty.
 */
export interface HealthSource {
  /** The name that users know the store by, such as "Apple Health". */
  readonly storeName: string

  isAvailable(): Promise<boolean>
  /** Says why `isAvailable` returned false. */
  getUnavailableReason(): Promise<UnavailableReason>

  /** Returns the metric as this store defines it, or null if the store has no such type. */
  describeMetric(metricKey: MetricKey): MetricDef | null

  /** Asks for read access, and for the whole history where that is a separate permission. */
  requestRead(metricKeys: readonly MetricKey[]): Promise<void>
  /** Returns the instant before which the store may withhold data, or null if it withholds none. */
  getHistoryLimit(): Promise<number | null>

  count(metricKey: MetricKey, start: number, end: number): Promise<number>
  latest(metricKey: MetricKey): Promise<Sample | null>
  /**
   * Returns up to `pageSize` samples (default PAGE_SIZE). Samples with the same start stay on one
   * page, so a page is larger only if one instant holds more than that.
   */
  readPage(
    metricKey: MetricKey,
    start: number,
    end: number,
    cursor: Cursor | null,
    pageSize?: number,
  ): Promise<SamplePage>
  readEcgTrace(sample: Sample): Promise<EcgTrace>
}
