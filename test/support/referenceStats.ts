import type { Figures } from "@/services/stats/statsRow"

/** Rounds half away from zero in decimal digits, independently of the app's rounding. */
function roundDecimal(value: number, decimals: number): number {
  const magnitude = Math.round(Number(`${Math.abs(value).toFixed(10)}e${decimals}`))
  return (Math.sign(value) * magnitude) / 10 ** decimals || 0
}

/** The specification's formulas, written the plain way. */
export function computeReferenceFigures(values: readonly number[], decimals: number): Figures {
  const sorted = [...values].sort((left, right) => left - right)
  const count = sorted.length
  const mean = sorted.reduce((sum, value) => sum + value, 0) / count
  const median = (sorted[Math.floor((count - 1) / 2)] + sorted[Math.floor(count / 2)]) / 2
  const variance = sorted.reduce((sum, value) => sum + (value - mean) ** 2, 0) / (count - 1)
  return {
    count,
    mean: roundDecimal(mean, decimals),
    median: roundDecimal(median, decimals),
    min: roundDecimal(sorted[0], decimals),
    max: roundDecimal(sorted[count - 1], decimals),
    stdDev: count < 2 ? null : roundDecimal(Math.sqrt(variance), decimals),
  }
}
