/** Some of one day's values of one series. A period's figures are computed from its chunks. */
export interface ValueChunk {
  values: Float64Array
  /** How often each value occurs, or null if each occurs once. */
  weights: Uint32Array | null
  count: number
  sum: number
  min: number
  max: number
  /** The sum of squared differences from this chunk's own mean. */
  squaredDeviationSum: number
}

export function createValueChunk(
  values: readonly number[],
  weights: readonly number[] | null,
): ValueChunk {
  const { length } = values
  let count = 0
  let sum = 0
  let min = Infinity
  let max = -Infinity
  for (let index = 0; index < length; index++) {
    const value = values[index]
    const weight = weights === null ? 1 : weights[index]
    count += weight
    sum += value * weight
    if (value < min) min = value
    if (value > max) max = value
  }

  const mean = sum / count
  let squaredDeviationSum = 0
  for (let index = 0; index < length; index++) {
    const deviation = values[index] - mean
    squaredDeviationSum += deviation * deviation * (weights === null ? 1 : weights[index])
  }

  return {
    values: new Float64Array(values),
    weights: weights && new Uint32Array(weights),
    count,
    sum,
    min,
    max,
    squaredDeviationSum,
  }
}
