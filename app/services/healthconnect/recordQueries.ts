import type { ProvenanceInterner } from "@/services/health/provenance"
import type { RecordBatch, RecordQueries } from "@/services/health/recordPaging"
import { createSample } from "@/services/health/sample"
import { DAY_MS } from "@/utils/calendar"
import { splitIntoChunks } from "@/utils/collections"
import type { YieldIfDue } from "@/utils/scheduling"

import type { HealthConnectClient, StoredRecord } from "./healthConnectClient"
import { toRecordProvenance } from "./recordProvenance"
import type { RecordContent, StoredMetric } from "./recordTypes"

/**
 * Filters match a record's start, so a series that began this long before a range is looked for.
 */
const MAX_SERIES_DURATION_MS = 7 * DAY_MS
const ALL_TIME = { start: 0, end: Date.UTC(3000, 0) }

/** A series holds from one reading to thousands, so requests start small and adapt. */
const FIRST_SERIES_COUNT = 10
const MAX_GROWTH_FACTOR = 30
const LOOKBACK_RECORD_COUNT = 1000
const READINGS_PER_YIELD = 1000

function getRecordStart({ series, readings }: RecordContent): number {
  return Date.parse(series ? series.startTime : readings[0].time)
}

export function createRecordQueries(
  { metric, mapping }: StoredMetric,
  client: HealthConnectClient,
  internProvenance: ProvenanceInterner,
  yieldIfDue: YieldIfDue,
): RecordQueries {
  function addRecord(batch: RecordBatch, record: StoredRecord): void {
    const content = mapping.getContent(record)
    const id = record.metadata?.id
    if (!id) throw new Error(`A ${mapping.recordType} record has no metadata.id`)
    const provenance = internProvenance(
      toRecordProvenance(record, content.measurementMethod ?? null),
    )

    let lastReadingStart = -Infinity
    content.readings.forEach(({ time, value, pressure }, index) => {
      const start = Date.parse(time)
      const uuid = content.series ? `${id}:${index}` : id
      const sample = createSample(metric, uuid, start, start, value, provenance)
      batch.samples.push(pressure ? { ...sample, ...pressure } : sample)
      if (start > lastReadingStart) lastReadingStart = start
    })
    batch.completeBefore = getRecordStart(content)
    if (content.series) batch.seriesSpans.push({ start: batch.completeBefore, lastReadingStart })
  }

  return {
    async queryBatch(start, end, limit) {
      const readRecords = client.createRecordReader(mapping.recordType, { start, end }, true)
      const batch: RecordBatch = { samples: [], seriesSpans: [], completeBefore: start }
      let recordCount = 0
      let readingsPerRecord = mapping.isSeries ? Math.max(1, limit / FIRST_SERIES_COUNT) : 1

      while (batch.samples.length < limit) {
        const neededCount = Math.ceil((limit - batch.samples.length) / readingsPerRecord)
        const maxCount = recordCount > 0 ? recordCount * MAX_GROWTH_FACTOR : neededCount
        const records = await readRecords(Math.min(neededCount, maxCount))
        if (!records) return { ...batch, completeBefore: Infinity }
        for (const chunk of splitIntoChunks(
          records,
          Math.ceil(READINGS_PER_YIELD / readingsPerRecord),
        )) {
          await yieldIfDue()
          for (const record of chunk) addRecord(batch, record)
        }
        recordCount += records.length
        readingsPerRecord = Math.max(1, batch.samples.length / Math.max(1, recordCount))
      }
      return batch
    },

    async findNewestStart() {
      const readRecords = client.createRecordReader(mapping.recordType, ALL_TIME, false)
      for (
        let records = await readRecords(1);
        records;
        records = await readRecords(LOOKBACK_RECORD_COUNT)
      ) {
        const newest = records.map(mapping.getContent).find(({ readings }) => readings.length > 0)
        if (newest) return getRecordStart(newest)
      }
      return null
    },

    async findSeriesStart(instant) {
      if (!mapping.isSeries) return instant
      const range = { start: instant - MAX_SERIES_DURATION_MS, end: instant }
      const readRecords = client.createRecordReader(mapping.recordType, range, true)
      for (;;) {
        const records = await readRecords(LOOKBACK_RECORD_COUNT)
        if (!records) return instant
        for (const record of records) {
          const { series } = mapping.getContent(record)
          if (series && Date.parse(series.endTime) >= instant) return Date.parse(series.startTime)
          await yieldIfDue()
        }
      }
    },
  }
}
