import type { MetricDef } from "@/constants/metrics"
import type { Provenance } from "@/services/health/provenance"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { memoizeByKey } from "@/utils/memoize"
import { createTimestampFormatter } from "@/utils/timestamps"

import { countScopeSamples } from "../scopeSize"
import type { Writer, WriterContext, WriterDefinition } from "../writer"

const HEADER = "metric,start,end,value,systolic,diastolic,unit,source,device,ecg_classification\r\n"
const ROW_BYTES = 115

/** Quotes as RFC 4180 requires, and keeps a spreadsheet from running the text as a formula. */
function escapeField(text: string): string {
  const inertText = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text
  return /[",\r\n]/.test(inertText) ? `"${inertText.replace(/"/g, '""')}"` : inertText
}

function formatSourceFields({ sourceName, deviceName }: Provenance): string {
  return `${escapeField(sourceName)},${escapeField(deviceName ?? "")}`
}

async function createCsvWriter(context: WriterContext): Promise<Writer> {
  const file = await context.fileSystem.openFile(context.outputPath)
  const formatTimestamp = createTimestampFormatter(context.timeZone)
  const getSourceFields = memoizeByKey(formatSourceFields)

  function formatRow(sample: Sample, { key, unit }: MetricDef): string {
    const start = formatTimestamp(sample.start)
    const end = sample.end === sample.start ? start : formatTimestamp(sample.end)
    const source = getSourceFields(sample.provenance)
    const label = sample.ecg ? getEcgLabel(sample) : ""
    return `${key},${start},${end},${sample.value ?? ""},${sample.systolic ?? ""},${sample.diastolic ?? ""},${unit},${source},${label}\r\n`
  }

  await file.write(HEADER)
  return {
    ignoresStats: true,
    writeSamples: (samples, metric) =>
      file.write(samples.map((sample) => formatRow(sample, metric)).join("")),
    finish: () => file.close(),
  }
}

export const csvFormat: WriterDefinition = {
  createWriter: createCsvWriter,
  estimateBytes: (scope) => HEADER.length + ROW_BYTES * countScopeSamples(scope),
}
