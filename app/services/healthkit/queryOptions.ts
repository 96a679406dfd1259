import type {
  QuantityTypeIdentifier,
  QueryOptionsWithSortOrder,
} from "@kingstinct/react-native-healthkit"

import type { MetricDef } from "@/constants/metrics"

/**
 * The store keeps finer times than the whole milliseconds that reach JavaScript, so queries are
 * widened.
 */
export const TIME_MARGIN_MS = 2

export const NO_LIMIT = 0

export const NEWEST_ROW_OPTIONS: QueryOptionsWithSortOrder = { limit: 1, ascending: false }

/** The exported units that HealthKit spells differently. */
const UNIT_SPELLINGS: Record<string, string | undefined> = {
  "mL/(kg·min)": "ml/(kg*min)",
  "°C": "degC",
}

/** Without an explicit unit, the library converts to the user's preferred one. */
export function getQuantityType(metric: MetricDef): {
  identifier: QuantityTypeIdentifier
  unit: string
} {
  return {
    identifier: metric.healthKitId as QuantityTypeIdentifier,
    unit: UNIT_SPELLINGS[metric.unit] ?? metric.unit,
  }
}

function buildOptions(
  start: number,
  end: number,
  limit: number,
  strictStartDate: boolean,
): QueryOptionsWithSortOrder {
  const startDate = new Date(start - TIME_MARGIN_MS)
  const endDate = new Date(end + TIME_MARGIN_MS)
  return { limit, ascending: true, filter: { date: { startDate, endDate, strictStartDate } } }
}

/** Selects rows that start within an interval, oldest first. */
export function selectStartingWithin(
  start: number,
  end: number,
  limit: number,
): QueryOptionsWithSortOrder {
  return buildOptions(start, end, limit, true)
}

/** Selects rows that overlap an interval, oldest first. */
export function selectOverlapping(
  start: number,
  end: number,
  limit: number,
): QueryOptionsWithSortOrder {
  return buildOptions(start, end, limit, false)
}

/** Returns the instant before which a query with this `limit` has returned every row. */
export function getCompleteBefore(rows: readonly { startDate: Date }[], limit: number): number {
  return rows.length < limit ? Infinity : rows[rows.length - 1].startDate.getTime()
}
