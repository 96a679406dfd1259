import { getMetric } from "@/constants/metrics"
import { DIASTOLIC_IDENTIFIER, SYSTOLIC_IDENTIFIER } from "@/services/health/healthKitValues"
import type { HealthSource } from "@/services/health/healthSource"
import type { Sample } from "@/services/health/sample"

import { loadArchiveSource } from "../../dev/archive/archiveSource"

export function buildRecordXml(
  type: string,
  time: string | number,
  value: string | number | null,
  unit: string,
  attributes = "",
): string {
  const date = `${new Date(time).toISOString().slice(0, 19).replace("T", " ")} +0000`
  return `<Record type="${type}" unit="${unit}" startDate="${date}" endDate="${date}" value="${value}" ${attributes}/>`
}

export function buildExportXml(records: readonly string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_GB">\n${records.join("\n")}\n</HealthData>\n`
}

/**
 * Blood pressure halves appear both in their Correlation and at the top level, as in a real export.
 */
export function buildSampleXml({
  metricKey,
  start,
  value,
  systolic,
  diastolic,
  unit,
}: Sample): string {
  const { healthKitId, kind } = getMetric(metricKey)
  if (kind !== "bloodPressure") return buildRecordXml(healthKitId, start, value, unit)
  const halves =
    buildRecordXml(DIASTOLIC_IDENTIFIER, start, diastolic, unit) +
    buildRecordXml(SYSTOLIC_IDENTIFIER, start, systolic, unit)
  return `${halves}<Correlation type="${healthKitId}">${halves}</Correlation>`
}

export function loadArchiveTexts(textsByPath: Record<string, string>): Promise<HealthSource> {
  return loadArchiveSource(
    Object.entries(textsByPath).map(([path, text]) => ({
      path,
      openStream: () => new Blob([text]).stream(),
    })),
  )
}
