import type { MetricKey } from "@/constants/metrics"
import { DAY_MS } from "@/utils/calendar"

import { type Cursor, type HealthSource, PAGE_SIZE, type SamplePage } from "./healthSource"
import { findFirstIndexFrom, takePage } from "./pageBoundary"
import { createPageReader, forEachPage } from "./paging"
import type { Sample } from "./sample"

// Both stores sort records by start only, and a record can be a series of many later readings.

export interface SeriesSpan {
  start: number
  lastReadingStart: number
}

export interface RecordBatch {
  /** The readings of the batch's records, in any order. */
  samples: Sample[]
  seriesSpans: SeriesSpan[]
  /**
   * The batch has every record that starts before this instant. Infinity if the query was
   * exhausted.
   */
  completeBefore: number
}

/** What paging needs from a store, for one metric. */
export interface RecordQueries {
  /** Fetches about `limit` readings from the oldest records that start in the interval. */
  queryBatch(start: number, end: number, limit: number): Promise<RecordBatch>
  /**
   * Resolves to an instant at or shortly before the newest reading, or to null if there is none.
   */
  findNewestStart(): Promise<number | null>
  /**
   * Resolves to the start of the oldest series that is still running at `instant`, or to `instant`.
   */
  findSeriesStart?(instant: number): Promise<number>
}

/** How far after the newest record's start the newest reading is looked for. */
const LATEST_SEARCH_MS = 366 * DAY_MS

function sortByStart(samples: Sample[]): Sample[] {
  const isSorted = samples.every(
    (sample, index) => index === 0 || samples[index - 1].start <= sample.start,
  )
  return isSorted ? samples : samples.sort((left, right) => left.start - right.start)
}

/**
 * Reads one page without losing or repeating a reading. A batch can end inside a group of equal
 * starts, so only readings before that instant are returned, and the next page begins at it.
 */
async function readRecordPage(
  queries: RecordQueries,
  cursor: Cursor,
  end: number,
  pageSize: number,
): Promise<SamplePage> {
  const { position, seriesStart = position } = cursor
  let batch = await queries.queryBatch(seriesStart, end, pageSize)
  for (let limit = 2 * pageSize; batch.completeBefore <= position; limit *= 2) {
    batch = await queries.queryBatch(seriesStart, end, limit)
  }

  const boundary = Math.min(batch.completeBefore, end)
  const sorted = sortByStart(batch.samples)
  const complete = sorted.slice(
    findFirstIndexFrom(sorted, position),
    findFirstIndexFrom(sorted, boundary),
  )
  const { samples, nextCursor } = takePage(complete, pageSize)
  const nextPosition = nextCursor?.position ?? boundary
  if (nextPosition >= end) return { samples, nextCursor: null }

  const nextSeriesStart = batch.seriesSpans
    .filter(({ lastReadingStart }) => lastReadingStart >= nextPosition)
    .reduce((earliest, { start }) => Math.min(earliest, start), nextPosition)
  return { samples, nextCursor: { position: nextPosition, seriesStart: nextSeriesStart } }
}

/** Builds the three reading calls of a HealthSource on a store's record queries. */
export function createRecordReads(
  createQueries: (metricKey: MetricKey) => RecordQueries,
): Pick<HealthSource, "readPage" | "latest" | "count"> {
  const readPage: HealthSource["readPage"] = async (
    metricKey,
    start,
    end,
    cursor,
    pageSize = PAGE_SIZE,
  ) => {
    const queries = createQueries(metricKey)
    const pageCursor = cursor ?? {
      position: start,
      seriesStart: await queries.findSeriesStart?.(start),
    }
    return readRecordPage(queries, pageCursor, end, pageSize)
  }

  return {
    readPage,

    async latest(metricKey) {
      const start = await createQueries(metricKey).findNewestStart()
      if (start === null) return null
      // The newest reading can belong to a series that began before the newest record.
      const readNextPage = createPageReader({ readPage }, metricKey, {
        start,
        end: start + LATEST_SEARCH_MS,
      })
      let lastSample: Sample | null = null
      await forEachPage(readNextPage, (page) => {
        lastSample = page[page.length - 1] ?? lastSample
      })
      return lastSample
    },

    async count(metricKey, start, end) {
      const readNextPage = createPageReader({ readPage }, metricKey, { start, end })
      let count = 0
      await forEachPage(readNextPage, (page) => (count += page.length))
      return count
    },
  }
}
