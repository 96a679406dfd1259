import type { Provenance } from "@/services/health/provenance"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { listExportedRows } from "@/services/stats/statsRow"
import { memoizeByKey } from "@/utils/memoize"
import { createTimestampFormatter } from "@/utils/timestamps"

import { countScopeSamples, ECG_TRACE_BYTES, estimateStatsRowCount } from "../scopeSize"
import type { Writer, WriterContext, WriterDefinition } from "../writer"

import {
  CREATE_SCHEMA,
  INSERT_METRIC,
  INSERT_SAMPLES,
  INSERT_STATS,
  INSERT_VOLTAGES,
} from "./sqliteSchema"

const EMPTY_DATABASE_BYTES = 32_768
const SAMPLE_BYTES = 208
const STATS_ROW_BYTES = 80

function serializeSourceColumns({ sourceName, deviceName }: Provenance): string {
  return `${JSON.stringify(sourceName)},${JSON.stringify(deviceName)}`
}

async function createSqliteWriter(context: WriterContext): Promise<Writer> {
  const database = await context.sqlite.openDatabase(context.outputPath)
  const formatTimestamp = createTimestampFormatter(context.timeZone)
  const getSourceColumns = memoizeByKey(serializeSourceColumns)

  function serializeRow(sample: Sample): string {
    const uuid = JSON.stringify(sample.uuid)
    const start = formatTimestamp(sample.start)
    const end = sample.end === sample.start ? start : formatTimestamp(sample.end)
    const source = getSourceColumns(sample.provenance)
    const label = sample.ecg ? JSON.stringify(getEcgLabel(sample)) : "null"
    return `[${uuid},"${start}","${end}",${sample.value},${sample.systolic},${sample.diastolic},${source},${label}]`
  }

  async function insertVoltages(samples: readonly Sample[]): Promise<void> {
    for (const { uuid, ecg } of samples) {
      if (!ecg?.trace) continue
      const { samplingRateHz, microvolts } = ecg.trace
      const parameters = [uuid, samplingRateHz, microvolts.length, JSON.stringify(microvolts)]
      await database.runStatement(INSERT_VOLTAGES, parameters)
    }
  }

  await database.executeScript(CREATE_SCHEMA)
  return {
    needsEcgTraces: true,
    ignoresStats: !context.job.includeStats,
    beginMetric: ({ key, healthKitId, unit, definition }) =>
      database.runStatement(INSERT_METRIC, [key, healthKitId, unit, definition]),
    async writeSamples(samples, { key, unit, kind }) {
      const rows = `[${samples.map(serializeRow).join(",")}]`
      await database.runStatement(INSERT_SAMPLES, [key, unit, rows])
      if (kind === "ecg") await insertVoltages(samples)
    },
    async endMetric({ stats }) {
      if (!context.job.includeStats) return
      await database.runStatement(INSERT_STATS, [JSON.stringify(listExportedRows(stats))])
    },
    async finish() {
      await database.executeScript("COMMIT")
      await database.close()
    },
  }
}

export const sqliteFormat: WriterDefinition = {
  createWriter: createSqliteWriter,
  estimateBytes: (scope, includeStats) =>
    EMPTY_DATABASE_BYTES +
    SAMPLE_BYTES * countScopeSamples(scope) +
    ECG_TRACE_BYTES * countScopeSamples(scope, "ecg") +
    (includeStats ? STATS_ROW_BYTES * estimateStatsRowCount(scope, "all", "week", "month") : 0),
}
