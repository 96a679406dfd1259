import type { MetricDef } from "@/constants/metrics"
import type { RecordQueries } from "@/services/health/recordPaging"
import type { EcgTrace, Sample } from "@/services/health/sample"
import { splitIntoChunks } from "@/utils/collections"
import { trimConversionNoise } from "@/utils/numbers"

import type { HealthKitClient } from "./healthKitClient"
import { getCompleteBefore, NEWEST_ROW_OPTIONS, selectStartingWithin } from "./queryOptions"
import { toSample } from "./toSample"

const HAS_SYMPTOMS = { notSet: null, none: false, present: true }
const MICROVOLTS_PER_VOLT = 1e6
const VOLTAGES_PER_YIELD = 2000

export function createEcgQueries(metric: MetricDef, client: HealthKitClient): RecordQueries {
  return {
    async queryBatch(start, end, limit) {
      const rows = await client.library.queryElectrocardiogramSamples(
        selectStartingWithin(start, end, limit),
      )
      const samples = rows.map((row): Sample => {
        const { averageHeartRateBpm, classification, symptomsStatus } = row
        const value =
          averageHeartRateBpm === undefined ? null : trimConversionNoise(averageHeartRateBpm)
        const ecg = { classification, hasSymptoms: HAS_SYMPTOMS[symptomsStatus] }
        return { ...toSample(row, value, metric, client), ecg }
      })
      return { samples, seriesSpans: [], completeBefore: getCompleteBefore(rows, limit) }
    },

    async findNewestStart() {
      const rows = await client.library.queryElectrocardiogramSamples(NEWEST_ROW_OPTIONS)
      return rows.length > 0 ? rows[0].startDate.getTime() : null
    },
  }
}

export async function queryEcgTrace(uuid: string, client: HealthKitClient): Promise<EcgTrace> {
  const options = { limit: 1, filter: { uuid }, includeVoltages: true }
  const rows = await client.library.queryElectrocardiogramSamples(options)
  if (rows.length === 0) throw new Error(`The ECG with uuid ${uuid} is no longer in the store`)

  const { voltages = [], samplingFrequencyHz } = rows[0]
  const microvolts: number[] = []
  for (const chunk of splitIntoChunks(voltages, VOLTAGES_PER_YIELD)) {
    await client.yieldIfDue()
    for (const { voltage } of chunk)
      microvolts.push(trimConversionNoise(voltage * MICROVOLTS_PER_VOLT))
  }
  return { samplingRateHz: samplingFrequencyHz ?? null, microvolts }
}
