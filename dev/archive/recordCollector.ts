import { getMetric, METRIC_KEYS, type MetricDef } from "@/constants/metrics"
import {
  DIASTOLIC_IDENTIFIER,
  SYSTOLIC_IDENTIFIER,
  toHealthKitProvenance,
} from "@/services/health/healthKitValues"
import { pairPressureHalves, toPressureHalf } from "@/services/health/pressurePairs"
import { createProvenanceInterner, type Provenance } from "@/services/health/provenance"
import { createSample, type Sample } from "@/services/health/sample"
import { groupBy } from "@/utils/collections"

import { convertQuantity, parseNumber, parseTimestamp } from "./archiveValues"
import type { XmlRecord } from "./exportXml"

export interface RecordCollector {
  addRecord(record: XmlRecord): void
  listSamples(): Sample[]
}

const PRESSURE_METRIC = getMetric("bloodPressure")
const METRICS_BY_IDENTIFIER = new Map(
  METRIC_KEYS.map(getMetric).map((metric) => [metric.healthKitId, metric]),
)
const PRESSURE_FIELDS = new Map<string | undefined, "systolic" | "diastolic">([
  [SYSTOLIC_IDENTIFIER, "systolic"],
  [DIASTOLIC_IDENTIFIER, "diastolic"],
])

const DEVICE_FIELD_SEPARATOR =
  /, (?=(?:name|manufacturer|model|hardware|firmware|software|localIdentifier|UDIDeviceIdentifier|creation date):)/

/** Reads a field of "<<HKDevice: 0x…>, name:Apple Watch, model:Watch, hardware:Watch6,2>". */
function getDeviceField(fields: readonly string[], name: string): string | undefined {
  return fields.find((field) => field.startsWith(`${name}:`))?.slice(name.length + 1)
}

function toProvenance({ attributes, metadata }: XmlRecord): Provenance {
  const fields = (attributes.device ?? "").replace(/>$/, "").split(DEVICE_FIELD_SEPARATOR)
  const source = { name: attributes.sourceName ?? "", bundleIdentifier: "" }
  return toHealthKitProvenance({
    sourceRevision: { source, version: attributes.sourceVersion },
    device: {
      name: getDeviceField(fields, "name"),
      manufacturer: getDeviceField(fields, "manufacturer"),
      model: getDeviceField(fields, "model"),
    },
    metadata,
  })
}

function getHalfKey({ start, systolic, diastolic, provenance }: Sample): string {
  return JSON.stringify([start, systolic, diastolic, provenance.sourceName])
}

/** A Correlation's records appear again at the top level, so one copy of each is removed there. */
function mergePressures(correlations: readonly Sample[][], halves: readonly Sample[]): Sample[] {
  const halvesByKey = groupBy(halves, getHalfKey)
  for (const member of correlations.flat()) halvesByKey.get(getHalfKey(member))?.pop()
  const pairs = correlations.map(([first, second]) => ({
    ...first,
    systolic: first.systolic ?? second?.systolic ?? null,
    diastolic: first.diastolic ?? second?.diastolic ?? null,
  }))
  return [...pairs, ...pairPressureHalves([...halvesByKey.values()].flat())]
}

/**
 * Maps heart records to samples and ignores the rest. Ids come from position, so duplicates
 * survive.
 */
export function createRecordCollector(): RecordCollector {
  const internProvenance = createProvenanceInterner()
  const samples: Sample[] = []
  const halves: Sample[] = []
  const correlations: Sample[][] = []
  let recordCount = 0

  function toSample(record: XmlRecord, metric: MetricDef): Sample {
    const { startDate, endDate, value, unit } = record.attributes
    return createSample(
      metric,
      `record-${++recordCount}`,
      parseTimestamp(startDate, "startDate"),
      parseTimestamp(endDate, "endDate"),
      convertQuantity(parseNumber(value, "value"), unit, metric.unit),
      internProvenance(toProvenance(record)),
    )
  }

  function toHalves(record: XmlRecord): Sample[] {
    const field = PRESSURE_FIELDS.get(record.attributes.type)
    return field ? [toPressureHalf(toSample(record, PRESSURE_METRIC), field)] : []
  }

  return {
    addRecord(record) {
      const metric = METRICS_BY_IDENTIFIER.get(record.attributes.type ?? "")
      const members = record.members.flatMap(toHalves)
      if (metric?.kind === "quantity") samples.push(toSample(record, metric))
      else if (members.length > 0) correlations.push(members)
      else halves.push(...toHalves(record))
    },
    listSamples: () => samples.concat(mergePressures(correlations, halves)),
  }
}
