import { describeUnsupported, NO_DATA_OR_ACCESS } from "@/constants/notices"
import type { Sample } from "@/services/health/sample"
import { type Figures, listFigures } from "@/services/stats/statsRow"

import type { MetricResult } from "./writer"

// Wording that Markdown files and reports share.

/** Says why a metric has no samples. */
export function describeAbsence({ status }: MetricResult, storeName: string): string {
  if (status === "unsupported") return describeUnsupported(storeName)
  return status === "refused" ? "Access not allowed" : NO_DATA_OR_ACCESS
}

export function describeSymptoms({ ecg }: Sample): string {
  if (!ecg || ecg.hasSymptoms === null) return "Not recorded"
  return ecg.hasSymptoms ? "Yes" : "No"
}

/** Formats mean, median, min, max and SD. A figure that does not exist is blank. */
export function formatFigures(figures: Figures, decimals: number): string[] {
  return listFigures(figures).map((figure) => figure?.toFixed(decimals) ?? "")
}
