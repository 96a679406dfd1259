import type { SamplePage } from "./healthSource"
import type { Sample } from "./sample"

/** Returns the index of the first of the ascending `samples` that starts at or after `instant`. */
export function findFirstIndexFrom(samples: readonly Sample[], instant: number): number {
  let lowerBound = 0
  let upperBound = samples.length
  while (lowerBound < upperBound) {
    const middle = (lowerBound + upperBound) >>> 1
    if (samples[middle].start < instant) lowerBound = middle + 1
    else upperBound = middle
  }
  return lowerBound
}

/** Takes a page from the front of the ascending `samples`, without separating equal starts. */
export function takePage(samples: readonly Sample[], pageSize: number): SamplePage {
  if (samples.length <= pageSize) return { samples, nextCursor: null }
  const position = Math.max(samples[pageSize].start, samples[0].start + 1)
  const endIndex = findFirstIndexFrom(samples, position)
  return {
    samples: samples.slice(0, endIndex),
    nextCursor: endIndex < samples.length ? { position } : null,
  }
}
