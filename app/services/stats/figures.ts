import { roundToDecimals } from "@/utils/numbers"
import type { YieldIfDue } from "@/utils/scheduling"

import { findMedian } from "./median"
import type { Figures } from "./statsRow"
import type { ValueChunk } from "./valueChunk"

/** Combines one or more chunks into a period's rounded figures. */
export async function computeFigures(
  chunks: readonly ValueChunk[],
  decimals: number,
  yieldIfDue: YieldIfDue,
): Promise<Figures> {
  let count = 0
  let sum = 0
  let min = Infinity
  let max = -Infinity
  for (const chunk of chunks) {
    count += chunk.count
    sum += chunk.sum
    min = Math.min(min, chunk.min)
    max = Math.max(max, chunk.max)
  }

  // The total squared deviation is the part within chunks plus the part between their means.
  const mean = sum / count
  let squaredDeviationSum = 0
  for (const chunk of chunks) {
    const meanDifference = chunk.sum / chunk.count - mean
    squaredDeviationSum += chunk.squaredDeviationSum + chunk.count * meanDifference * meanDifference
  }
  const stdDev = Math.sqrt(squaredDeviationSum / (count - 1))
  const median = count <= 2 ? mean : await findMedian(chunks, { count, min, max }, yieldIfDue)

  return {
    count,
    mean: roundToDecimals(mean, decimals),
    median: roundToDecimals(median, decimals),
    min: roundToDecimals(min, decimals),
    max: roundToDecimals(max, decimals),
    stdDev: count < 2 ? null : roundToDecimals(stdDev, decimals),
  }
}
