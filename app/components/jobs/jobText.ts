import { AI_DEPTH_LABELS, FORMAT_LABELS, REPORT_LABELS } from "@/constants/labels"
import { getMetric, METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import type { ExportJob, JobState, OutputSelection } from "@/services/export/job"

export const STATE_LABELS: Record<JobState, string> = {
  queued: "Queued",
  reading: "Reading",
  writing: "Writing",
  done: "Done",
  failed: "Failed",
  cancelled: "Cancelled",
}

export const FILE_REMOVED = "File removed"

export function getOutputTitle(output: OutputSelection): string {
  switch (output.kind) {
    case "data":
      return "Data export"
    case "report":
      return REPORT_LABELS[output.reportType]
    case "ai":
      return `AI dataset: ${AI_DEPTH_LABELS[output.aiDepth]}`
    case "backup":
      return "Backup"
  }
}

export function joinMetricNames(metricKeys: readonly MetricKey[]): string {
  return metricKeys.map((key) => getMetric(key).displayName).join(", ")
}

export function describeMetrics({ metricKeys }: ExportJob): string {
  if (metricKeys.length === METRIC_KEYS.length) return "All metrics"
  return metricKeys.length > 2 ? `${metricKeys.length} metrics` : joinMetricNames(metricKeys)
}

export function describeFormats({ formats }: ExportJob): string {
  return formats.map((format) => FORMAT_LABELS[format]).join(", ")
}
