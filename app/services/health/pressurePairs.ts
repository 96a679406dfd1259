import { groupBy } from "@/utils/collections"

import type { Sample } from "./sample"

/** Moves the value of a systolic or diastolic quantity into the field of that name. */
export function toPressureHalf(sample: Sample, field: "systolic" | "diastolic"): Sample {
  return { ...sample, value: null, [field]: sample.value }
}

function hasOneDistinctValue(values: readonly (number | null)[]): boolean {
  return new Set(values).size === 1
}

function pairSimultaneousHalves(halves: readonly Sample[]): readonly Sample[] {
  const systolicHalves = halves.filter(({ systolic }) => systolic !== null)
  const diastolicValues = halves.map(({ diastolic }) => diastolic).filter((value) => value !== null)
  const isUnambiguous =
    systolicHalves.length === diastolicValues.length &&
    (hasOneDistinctValue(diastolicValues) ||
      hasOneDistinctValue(systolicHalves.map(({ systolic }) => systolic)))
  if (!isUnambiguous) return halves
  return systolicHalves.map((half, index) => ({ ...half, diastolic: diastolicValues[index] }))
}

/**
 * Pairs halves that have no correlation, if one source saved them at one instant. Where a pairing
 * would be a guess, each half stays a row of its own.
 */
export function pairPressureHalves(halves: readonly Sample[]): Sample[] {
  const groups = groupBy(halves, ({ start, provenance }) =>
    JSON.stringify([start, provenance.sourceBundleId, provenance.sourceName]),
  )
  return [...groups.values()].flatMap(pairSimultaneousHalves)
}
