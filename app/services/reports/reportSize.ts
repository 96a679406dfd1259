import { estimateStatsRowCount, type ScopeSize } from "@/services/export/scopeSize"

/** Mostly embedded fonts. PDF sizes vary with the phone's print engine. */
export const PDF_BASE_BYTES = 45_000

const METRIC_BYTES = 1500

export function estimateChartReportBytes(scope: ScopeSize, bytesPerMonthlyRow: number): number {
  return (
    PDF_BASE_BYTES +
    METRIC_BYTES * scope.metrics.length +
    bytesPerMonthlyRow * estimateStatsRowCount(scope, "month")
  )
}
