/** A point this close to the straight line past it is dropped. It is 0.02 mm on paper. */
const TOLERANCE_MICROVOLTS = 2
const MAX_SKIPPED_COUNT = 4

/**
 * Returns the indexes from `firstIndex` to `lastIndex` that the printed line needs: both ends,
 * every peak and trough, and every point that bends the line visibly.
 */
export function downsampleTrace(
  microvolts: readonly number[],
  firstIndex: number,
  lastIndex: number,
): number[] {
  const keptIndexes = [firstIndex]
  let keptIndex = firstIndex
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const value = microvolts[index]
    const nextValue = microvolts[index + 1]
    const isTurningPoint = Math.sign(value - microvolts[index - 1]) !== Math.sign(nextValue - value)
    const distance = index - keptIndex
    const valueOnLine = (microvolts[keptIndex] + nextValue * distance) / (distance + 1)
    const bendsLine = Math.abs(value - valueOnLine) > TOLERANCE_MICROVOLTS
    if (isTurningPoint || bendsLine || distance > MAX_SKIPPED_COUNT) {
      keptIndexes.push(index)
      keptIndex = index
    }
  }
  if (lastIndex > firstIndex) keptIndexes.push(lastIndex)
  return keptIndexes
}
