const SIGNIFICANT_DIGITS = 12

/** Removes the binary error of a unit conversion: 0.58 × 100 gives 58, not 57.99999999999999. */
export function trimConversionNoise(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS))
}

/** A decimal tie can be stored just below its true value: 1.005 × 100 is 100.49999999999999. */
const TIE_TOLERANCE = 1e-9

/** Rounds half away from zero. Never returns negative zero. */
export function roundToDecimals(value: number, decimals: number): number {
  const scale = 10 ** decimals
  const magnitude = Math.round(Math.abs(value) * scale + TIE_TOLERANCE) / scale
  return value < 0 && magnitude > 0 ? -magnitude : magnitude
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}
