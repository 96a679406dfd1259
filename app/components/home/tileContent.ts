import type { MetricDef } from "@/constants/metrics"
import { describeUnsupported, NO_DATA_OR_ACCESS } from "@/constants/notices"
import type { MetricOverview } from "@/services/health/metricOverview"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { VALUE_SERIES } from "@/services/stats/statsRow"
import type { DisplayFormat } from "@/utils/displayFormat"

export interface ValueContent {
  kind: "value"
  value: string
  unit: string
  classification: string | null
  date: string
  /** Null while it is being counted. */
  count: string | null
  dailyMeans: readonly (number | null)[]
}

export type TileContent =
  { kind: "loading" } | { kind: "message"; title: string; lines: string[] } | ValueContent

/** Formats a reading's value, or both values of a blood pressure. A missing one is a dash. */
function formatSampleValue(sample: Sample, metric: MetricDef, format: DisplayFormat): string {
  return VALUE_SERIES[metric.kind]
    .map(({ field }) => sample[field])
    .map((value) => (value === null ? "–" : format.formatNumber(value, metric.decimals)))
    .join("/")
}

/** `metric` is null if the store does not hold it. */
export function buildTileContent(
  metric: MetricDef | null,
  { latest, yearCount, dailyMeans = [], errorMessage }: MetricOverview,
  storeName: string,
  format: DisplayFormat,
): TileContent {
  if (!metric)
    return { kind: "message", title: "Not available", lines: [describeUnsupported(storeName)] }
  if (errorMessage)
    return { kind: "message", title: "Couldn't be read", lines: ["Pull down to try again"] }
  if (latest === undefined) return { kind: "loading" }
  if (latest === null) {
    return {
      kind: "message",
      title: "No data found",
      lines: [NO_DATA_OR_ACCESS, "Check the health settings"],
    }
  }

  const value = formatSampleValue(latest, metric, format)
  const classification = getEcgLabel(latest)
  const date = format.formatInstant(latest.start, "date")
  if (yearCount === 0) {
    const reading = classification ?? `${value} ${metric.unit}`
    return {
      kind: "message",
      title: "No data found",
      lines: ["None in the last year", `Latest: ${reading}, ${date}`],
    }
  }
  const count = yearCount === undefined ? null : format.formatSampleCount(yearCount)
  return { kind: "value", value, unit: metric.unit, classification, date, count, dailyMeans }
}

export function describeTileContent(content: TileContent): string {
  if (content.kind === "loading") return "Loading"
  if (content.kind === "message") return [content.title, ...content.lines].join(", ")
  const { value, unit, classification, date, count } = content
  return [`${value} ${unit}`, classification, date, count && `${count} in the last year`]
    .filter(Boolean)
    .join(", ")
}
