import type { MetricDef } from "@/constants/metrics"
import type { Provenance } from "@/services/health/provenance"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { listExportedRows } from "@/services/stats/statsRow"
import { concatTexts } from "@/utils/concatTexts"
import { memoizeByKey } from "@/utils/memoize"
import { createTimestampFormatter } from "@/utils/timestamps"
import type { TimeZone } from "@/utils/timeZone"

import { countScopeSamples, ECG_TRACE_BYTES, estimateStatsRowCount } from "../scopeSize"
import type { Writer, WriterContext, WriterDefinition } from "../writer"

import { buildFileHeader } from "./fileHeader"

const METRIC_BYTES = 280
const SAMPLE_BYTES = 485
const STATS_ROW_BYTES = 160

const NO_ECG_MEMBERS = '"ecgClassification":null,"ecgAverageHR":null'

/** Serializes an object without its braces, so that more members can be streamed around it. */
function serializeMembers(members: object): string {
  return JSON.stringify(members).slice(1, -1)
}

/** Source and device name are always present. Other keys appear only if the store recorded them. */
function serializeProvenance(provenance: Provenance): string {
  const { sourceName, sourceBundleId, sourceVersion, deviceName, ...optional } = provenance
  const recorded = Object.fromEntries(
    Object.entries(optional).filter(([, value]) => value !== null),
  )
  return serializeMembers({ sourceName, sourceBundleId, sourceVersion, deviceName, ...recorded })
}

function serializeEcg(sample: Sample): string {
  return serializeMembers({
    ecgClassification: getEcgLabel(sample),
    ecgAverageHR: sample.value,
    ecgRawClassification: sample.ecg?.classification,
    ecgSymptomsLogged: sample.ecg?.hasSymptoms,
    ecgSamplingRateHz: sample.ecg?.trace?.samplingRateHz,
    ecgVoltagesMicrovolts: sample.ecg?.trace?.microvolts,
  })
}

/** Creates the serializer of one metric's array elements. A plain quantity's tail is cached. */
function createSampleSerializer(
  { key, unit, kind }: MetricDef,
  timeZone: TimeZone,
): (sample: Sample) => string {
  const formatTimestamp = createTimestampFormatter(timeZone)
  const head = `\n{"metricKey":"${key}","uuid":`
  let sampleCount = 0

  function serializeTail(provenance: Provenance, sample?: Sample): string {
    const { systolic = null, diastolic = null } = sample ?? {}
    const ecg = sample?.ecg ? serializeEcg(sample) : NO_ECG_MEMBERS
    return `,${serializeMembers({ systolic, diastolic, unit })},${serializeProvenance(provenance)},${ecg}}`
  }
  const getQuantityTail = memoizeByKey(serializeTail)

  return (sample) => {
    const start = formatTimestamp(sample.start)
    const end = sample.end === sample.start ? start : formatTimestamp(sample.end)
    const tail =
      kind === "quantity"
        ? getQuantityTail(sample.provenance)
        : serializeTail(sample.provenance, sample)
    const separator = sampleCount++ === 0 ? "" : ","
    return `${separator}${head}${JSON.stringify(sample.uuid)},"start":"${start}","end":"${end}","value":${sample.value}${tail}`
  }
}

async function createJsonWriter(context: WriterContext): Promise<Writer> {
  const file = await context.fileSystem.openFile(context.outputPath)
  let serializeSample: (sample: Sample) => string
  let metricSeparator = "\n"

  await file.write(`{${serializeMembers(buildFileHeader(context))},"metrics":[`)
  return {
    needsEcgTraces: true,
    ignoresStats: !context.job.includeStats,
    async beginMetric(metric) {
      const { key, healthKitId, unit, definition } = metric
      const members = serializeMembers({ key, healthKitId, unit, definition })
      await file.write(`${metricSeparator}{${members},"samples":[`)
      metricSeparator = ",\n"
      serializeSample = createSampleSerializer(metric, context.timeZone)
    },
    async writeSamples(samples) {
      await file.write(concatTexts(samples.map(serializeSample)))
    },
    async endMetric({ stats }) {
      const rows = context.job.includeStats ? listExportedRows(stats) : null
      await file.write(`\n],"stats":${JSON.stringify(rows)}}`)
    },
    async finish() {
      await file.write("\n]}\n")
      await file.close()
    },
  }
}

export const jsonFormat: WriterDefinition = {
  createWriter: createJsonWriter,
  estimateBytes: (scope, includeStats) =>
    METRIC_BYTES * scope.metrics.length +
    SAMPLE_BYTES * countScopeSamples(scope) +
    ECG_TRACE_BYTES * countScopeSamples(scope, "ecg") +
    (includeStats ? STATS_ROW_BYTES * estimateStatsRowCount(scope, "all", "week", "month") : 0),
}
