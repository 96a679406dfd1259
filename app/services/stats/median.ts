import type { YieldIfDue } from "@/utils/scheduling"

import type { ValueChunk } from "./valueChunk"

const MAX_BUCKET_COUNT = 256
const VALUES_PER_YIELD = 20_000

/** Equal-width buckets over the closed interval from `min` to `max`. */
interface Histogram {
  min: number
  max: number
  counts: number[]
  bucketMins: number[]
  bucketMaxes: number[]
}

function createHistogram(min: number, max: number, bucketCount: number): Histogram {
  const counts = new Array<number>(bucketCount).fill(0)
  return { min, max, counts, bucketMins: counts.slice(), bucketMaxes: counts.slice() }
}

function addToHistogram(histogram: Histogram, { values, weights }: ValueChunk): void {
  const { min, max, counts, bucketMins, bucketMaxes } = histogram
  const lastBucket = counts.length - 1
  const { length } = values
  for (let index = 0; index < length; index++) {
    const value = values[index]
    if (value < min || value > max) continue
    const bucket = (((value - min) / (max - min)) * lastBucket) | 0
    const count = counts[bucket]
    if (count === 0 || value < bucketMins[bucket]) bucketMins[bucket] = value
    if (count === 0 || value > bucketMaxes[bucket]) bucketMaxes[bucket] = value
    counts[bucket] = count + (weights === null ? 1 : weights[index])
  }
}

/**
 * Finds the exact median without sorting or copying the values: each pass builds a histogram and
 * narrows the interval to the bucket that holds the middle rank.
 */
export async function findMedian(
  chunks: readonly ValueChunk[],
  totals: Pick<ValueChunk, "count" | "min" | "max">,
  yieldIfDue: YieldIfDue,
): Promise<number> {
  const hasTwoMiddleValues = totals.count % 2 === 0
  let { count, min, max } = totals
  let rank = Math.floor((count - 1) / 2)
  let valuesSinceYield = 0

  while (min < max) {
    const histogram = createHistogram(min, max, Math.min(count, MAX_BUCKET_COUNT))
    for (const chunk of chunks) {
      addToHistogram(histogram, chunk)
      valuesSinceYield += chunk.values.length
      if (valuesSinceYield >= VALUES_PER_YIELD) {
        valuesSinceYield = 0
        await yieldIfDue()
      }
    }

    const { counts, bucketMins, bucketMaxes } = histogram
    let bucket = 0
    while (rank >= counts[bucket]) rank -= counts[bucket++]
    count = counts[bucket]
    min = bucketMins[bucket]
    max = bucketMaxes[bucket]

    if (hasTwoMiddleValues && rank === count - 1) {
      let nextBucket = bucket + 1
      while (counts[nextBucket] === 0) nextBucket++
      return (max + bucketMins[nextBucket]) / 2
    }
  }
  return min
}
