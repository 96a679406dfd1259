import type { MetricDef } from "@/constants/metrics"
import type { Provenance } from "@/services/health/provenance"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { listExportedRows } from "@/services/stats/statsRow"
import { memoizeByKey } from "@/utils/memoize"
import { createTimestampFormatter } from "@/utils/timestamps"

import { countScopeSamples, ECG_TRACE_BYTES, estimateStatsRowCount } from "../scopeSize"
import type { Writer, WriterContext, WriterDefinition } from "../writer"

import { buildFileHeader } from "./fileHeader"

const METRIC_BYTES = 280
const SAMPLE_BYTES = 460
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

async function createJsonWriter(context: WriterContext): Promise<Writer> {
  const file = await context.fileSystem.openFile(context.outputPath)
  const formatTimestamp = createTimestampFormatter(context.timeZone)
  const getProvenanceMembers = memoizeByKey(serializeProvenance)
  let metricSeparator = "\n"
  let sampleSeparator = "\n"

  function serializeSample(sample: Sample, { key, unit }: MetricDef): string {
    const uuid = JSON.stringify(sample.uuid)
    const start = formatTimestamp(sample.start)
    const end = sample.end === sample.start ? start : formatTimestamp(sample.end)
    const provenance = getProvenanceMembers(sample.provenance)
    const ecg = sample.ecg ? serializeEcg(sample) : NO_ECG_MEMBERS
    return `{"metricKey":"${key}","uuid":${uuid},"start":"${start}","end":"${end}","value":${sample.value},"systolic":${sample.systolic},"diastolic":${sample.diastolic},"unit":"${unit}",${provenance},${ecg}}`
  }

  await file.write(`{${serializeMembers(buildFileHeader(context))},"metrics":[`)
  return {
    needsEcgTraces: true,
    async beginMetric({ key, healthKitId, unit, definition }) {
      const members = serializeMembers({ key, healthKitId, unit, definition })
      await file.write(`${metricSeparator}{${members},"samples":[`)
      metricSeparator = ",\n"
      sampleSeparator = "\n"
    },
    async writeSamples(samples, metric) {
      await file.write(sampleSeparator)
      await file.write(samples.map((sample) => serializeSample(sample, metric)).join(",\n"))
      sampleSeparator = ",\n"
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
