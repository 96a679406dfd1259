/**
 * Where a reading came from. Null, or an empty source field, means that the store recorded nothing.
 */
export interface Provenance {
  readonly sourceName: string
  readonly sourceBundleId: string
  readonly sourceVersion: string | null
  readonly deviceName: string | null
  readonly deviceManufacturer: string | null
  readonly deviceModel: string | null
  /** The zone stored with the reading: an IANA name or a ±HH:mm offset. */
  readonly timeZone: string | null
  readonly wasUserEntered: boolean | null
  readonly motionContext: "notSet" | "sedentary" | "active" | null
  /** How or where the value was measured, such as the type of a VO₂ max test. */
  readonly measurementMethod: string | null
}

export const EMPTY_PROVENANCE: Provenance = {
  sourceName: "",
  sourceBundleId: "",
  sourceVersion: null,
  deviceName: null,
  deviceManufacturer: null,
  deviceModel: null,
  timeZone: null,
  wasUserEntered: null,
  motionContext: null,
  measurementMethod: null,
}

export type ProvenanceInterner = (provenance: Provenance) => Provenance

function isSameProvenance(left: Provenance, right: Provenance): boolean {
  return (
    left.motionContext === right.motionContext &&
    left.sourceVersion === right.sourceVersion &&
    left.sourceName === right.sourceName &&
    left.sourceBundleId === right.sourceBundleId &&
    left.deviceName === right.deviceName &&
    left.deviceManufacturer === right.deviceManufacturer &&
    left.deviceModel === right.deviceModel &&
    left.timeZone === right.timeZone &&
    left.wasUserEntered === right.wasUserEntered &&
    left.measurementMethod === right.measurementMethod
  )
}

const MAX_INTERNED_COUNT = 64

/**
 * Creates a function that maps equal provenances to one shared object. Writers cache escaped text
 * by that object's identity, so interning affects speed only, never output.
 */
export function createProvenanceInterner(): ProvenanceInterner {
  const newestFirst: Provenance[] = []
  return (provenance) => {
    for (let index = 0; index < newestFirst.length; index++) {
      if (isSameProvenance(newestFirst[index], provenance)) return newestFirst[index]
    }
    newestFirst.unshift(provenance)
    if (newestFirst.length > MAX_INTERNED_COUNT) newestFirst.pop()
    return provenance
  }
}
