import type { Sample } from "./sample"

/** What Home shows of a metric. A field is undefined until it has been read. */
export interface MetricOverview {
  latest?: Sample | null
  yearCount?: number
  dailyMeans?: (number | null)[]
  errorMessage?: string
}
