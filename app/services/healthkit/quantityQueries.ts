import type { MetricDef } from "@/constants/metrics"
import { toExportedValue } from "@/services/health/healthKitValues"
import type { RecordBatch, RecordQueries } from "@/services/health/recordPaging"
import { createSample, type Sample } from "@/services/health/sample"
import { splitIntoChunks } from "@/utils/collections"

import type { QuantitySeries } from "../../../modules/heartsheet-native"

import type { HealthKitClient } from "./healthKitClient"
import {
  getCompleteBefore,
  getQuantityType,
  NEWEST_ROW_OPTIONS,
  selectOverlapping,
  selectStartingWithin,
  TIME_MARGIN_MS,
} from "./queryOptions"
import { toSample } from "./toSample"

const ROWS_PER_YIELD = 1000

/**
 * Reads a quantity type. A row that is a condensed series is replaced by the readings inside it.
 */
export function createQuantityQueries(metric: MetricDef, client: HealthKitClient): RecordQueries {
  const { library, seriesModule } = client
  const { identifier, unit } = getQuantityType(metric)

  function addSeries(
    batch: RecordBatch,
    parent: Sample,
    { starts, ends, values }: QuantitySeries,
  ): void {
    values.forEach((quantity, index) => {
      const value = toExportedValue(quantity, unit)
      const uuid = `${parent.uuid}:${index}`
      batch.samples.push(
        createSample(metric, uuid, starts[index], ends[index], value, parent.provenance),
      )
    })
    batch.seriesSpans.push({ start: parent.start, lastReadingStart: starts[starts.length - 1] })
  }

  return {
    async queryBatch(start, end, limit) {
      const options = { ...selectStartingWithin(start, end, limit), unit }
      const rows = await library.queryQuantitySamples(identifier, options)
      const rowsCompleteBefore = getCompleteBefore(rows, limit)
      const { series, nextStart } = await seriesModule.readSeries(
        identifier,
        unit,
        start - TIME_MARGIN_MS,
        Math.min(end, rowsCompleteBefore) + TIME_MARGIN_MS,
        limit,
      )
      const completeBefore = Math.min(rowsCompleteBefore, nextStart ?? Infinity)

      const seriesByUuid = new Map(series.map((entry) => [entry.uuid, entry]))
      const batch: RecordBatch = { samples: [], seriesSpans: [], completeBefore }
      for (const chunk of splitIntoChunks(rows, ROWS_PER_YIELD)) {
        await client.yieldIfDue()
        for (const row of chunk) {
          const sample = toSample(row, toExportedValue(row.quantity, unit), metric, client)
          if (sample.start >= completeBefore) return batch
          const innerReadings = seriesByUuid.get(row.uuid)
          if (innerReadings) addSeries(batch, sample, innerReadings)
          else batch.samples.push(sample)
        }
      }
      return batch
    },

    async findNewestStart() {
      const rows = await library.queryQuantitySamples(identifier, { ...NEWEST_ROW_OPTIONS, unit })
      return rows.length > 0 ? rows[0].startDate.getTime() : null
    },

    async findSeriesStart(instant) {
      const options = { ...selectOverlapping(instant, instant, 1), unit }
      const rows = await library.queryQuantitySamples(identifier, options)
      return Math.min(instant, ...rows.map(({ startDate }) => startDate.getTime()))
    },
  }
}
