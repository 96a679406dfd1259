import type { Sample, ValueField } from "@/services/health/sample"
import type { EpochDay } from "@/utils/calendar"
import type { TimeZone } from "@/utils/timeZone"

import { createValueChunk, type ValueChunk } from "./valueChunk"

export interface DayChunk {
  day: EpochDay
  chunk: ValueChunk
}

export interface SeriesCollector {
  /** Samples must ascend by start, within a call and across calls. */
  addSamples(samples: readonly Sample[]): void
  getChunks(): readonly DayChunk[]
}

/** Whole numbers below this limit are tallied, so that a day of heart rates takes under 2 kB. */
const TALLY_SIZE = 512
const MAX_CHUNK_LENGTH = 8192

/** Collects one field of a metric's samples by local day, keeping what an exact median needs. */
export function createSeriesCollector(field: ValueField, timeZone: TimeZone): SeriesCollector {
  const chunks: DayChunk[] = []
  const tally = new Array<number>(TALLY_SIZE).fill(0)
  let talliedValues: number[] = []
  let otherValues: number[] = []
  let day = 0
  let segmentEnd = -Infinity

  function flushValues(): void {
    if (talliedValues.length > 0) {
      const weights = talliedValues.map((value) => tally[value])
      chunks.push({ day, chunk: createValueChunk(talliedValues, weights) })
      for (const value of talliedValues) tally[value] = 0
      talliedValues = []
    }
    if (otherValues.length > 0) {
      chunks.push({ day, chunk: createValueChunk(otherValues, null) })
      otherValues = []
    }
  }

  return {
    addSamples(samples) {
      for (const sample of samples) {
        if (sample.start >= segmentEnd) {
          flushValues()
          const segment = timeZone.getDaySegment(sample.start)
          day = segment.day
          segmentEnd = segment.end
        }
        const value = sample[field]
        if (value === null) continue
        const fitsTally = value >= 0 && value < TALLY_SIZE && (value | 0) === value
        if (!fitsTally) otherValues.push(value)
        else if (tally[value]++ === 0) talliedValues.push(value)
      }
      if (otherValues.length >= MAX_CHUNK_LENGTH) flushValues()
    },

    getChunks() {
      flushValues()
      return chunks
    },
  }
}
