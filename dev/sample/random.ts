export type Random = () => number

/** Mixes integers into an unsigned 32-bit hash. */
export function hashIntegers(first: number, second: number): number {
  let hash = Math.imul(first ^ 0x5bd1e995, 0x2c1b3c6d) + Math.imul(second + 1, 0x297a2d39)
  hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97)
  hash = Math.imul(hash ^ (hash >>> 13), 0x61c88647)
  return (hash ^ (hash >>> 16)) >>> 0
}

/** Creates a sequence in [0, 1) that depends only on `seed` and `stream`. */
export function createRandom(seed: number, stream: number): Random {
  const base = hashIntegers(seed, stream)
  let index = 0
  return () => hashIntegers(base, index++) / 2 ** 32
}

/** Returns a value from -`spread` to `spread`, most often near zero. */
export function drawNoise(random: Random, spread: number): number {
  return (random() + random() - 1) * spread
}

const HEX_GROUPS = Array.from({ length: 4096 }, (_, index) =>
  (index * 16 + (hashIntegers(index, 0) % 16)).toString(16).toUpperCase().padStart(4, "0"),
)

export function drawUuid(random: Random): string {
  const drawGroup = (): string => HEX_GROUPS[(random() * HEX_GROUPS.length) | 0]
  return `${drawGroup()}${drawGroup()}-${drawGroup()}-${drawGroup()}-${drawGroup()}-${drawGroup()}${drawGroup()}${drawGroup()}`
}
