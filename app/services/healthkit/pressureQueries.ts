import type { QueryOptionsWithSortOrder } from "@kingstinct/react-native-healthkit"

import type { MetricDef } from "@/constants/metrics"
import { DIASTOLIC_IDENTIFIER, SYSTOLIC_IDENTIFIER } from "@/services/health/healthKitValues"
import { pairPressureHalves, toPressureHalf } from "@/services/health/pressurePairs"
import type { RecordQueries } from "@/services/health/recordPaging"
import type { Sample } from "@/services/health/sample"
import { HOUR_MS } from "@/utils/calendar"
import { trimConversionNoise } from "@/utils/numbers"

import type { HealthKitClient } from "./healthKitClient"
import {
  getCompleteBefore,
  NEWEST_ROW_OPTIONS,
  NO_LIMIT,
  selectOverlapping,
  selectStartingWithin,
} from "./queryOptions"
import { toSample } from "./toSample"

const IDENTIFIERS = { systolic: SYSTOLIC_IDENTIFIER, diastolic: DIASTOLIC_IDENTIFIER } as const

/** An app can give a correlation and each of its halves slightly different times. */
const CORRELATION_MARGIN_MS = HOUR_MS

/**
 * Reads blood pressure. Values come from the two quantity types, since a correlation query has no
 * unit option and misses halves saved alone. Correlations only say which halves belong together.
 */
export function createPressureQueries(metric: MetricDef, client: HealthKitClient): RecordQueries {
  const { library } = client

  async function queryHalves(
    field: keyof typeof IDENTIFIERS,
    options: QueryOptionsWithSortOrder,
  ): Promise<{ halves: Sample[]; completeBefore: number }> {
    const rows = await library.queryQuantitySamples(IDENTIFIERS[field], {
      ...options,
      unit: "mmHg",
    })
    const halves: Sample[] = []
    for (const row of rows) {
      halves.push(
        toPressureHalf(toSample(row, trimConversionNoise(row.quantity), metric, client), field),
      )
      await client.yieldIfDue()
    }
    return { halves, completeBefore: getCompleteBefore(rows, options.limit) }
  }

  /** Maps the uuid of each correlated systolic half to the uuid of its diastolic half. */
  async function queryPairedUuids(start: number, end: number): Promise<Map<string, string>> {
    const correlations = await library.queryCorrelationSamples(
      "HKCorrelationTypeIdentifierBloodPressure",
      selectOverlapping(start - CORRELATION_MARGIN_MS, end + CORRELATION_MARGIN_MS, NO_LIMIT),
    )
    const pairedUuids = new Map<string, string>()
    for (const { objects } of correlations) {
      const systolic = objects.find(
        ({ sampleType }) => sampleType.identifier === SYSTOLIC_IDENTIFIER,
      )
      const diastolic = objects.find(
        ({ sampleType }) => sampleType.identifier === DIASTOLIC_IDENTIFIER,
      )
      if (systolic && diastolic) pairedUuids.set(systolic.uuid, diastolic.uuid)
    }
    return pairedUuids
  }

  /** Maps uuids to diastolic values, fetching those that lie just outside the batch. */
  async function loadDiastolicValues(
    batchHalves: readonly Sample[],
    uuids: ReadonlySet<string>,
  ): Promise<Map<string, number | null>> {
    const values = new Map(batchHalves.map(({ uuid, diastolic }) => [uuid, diastolic]))
    const missingUuids = [...uuids].filter((uuid) => !values.has(uuid))
    if (missingUuids.length > 0) {
      const { halves } = await queryHalves("diastolic", {
        limit: missingUuids.length,
        filter: { uuids: missingUuids },
      })
      for (const { uuid, diastolic } of halves) values.set(uuid, diastolic)
    }
    return values
  }

  return {
    async queryBatch(start, end, limit) {
      const systolic = await queryHalves("systolic", selectStartingWithin(start, end, limit))
      const diastolic = await queryHalves("diastolic", selectStartingWithin(start, end, limit))
      const completeBefore = Math.min(systolic.completeBefore, diastolic.completeBefore)
      const pairedUuids = await queryPairedUuids(start, Math.min(end, completeBefore))
      const pairedDiastolicUuids = new Set(pairedUuids.values())
      const diastolicValues = await loadDiastolicValues(diastolic.halves, pairedDiastolicUuids)

      const pairs: Sample[] = []
      const uncorrelated = diastolic.halves.filter(({ uuid }) => !pairedDiastolicUuids.has(uuid))
      for (const half of systolic.halves) {
        const pairedUuid = pairedUuids.get(half.uuid)
        if (pairedUuid) pairs.push({ ...half, diastolic: diastolicValues.get(pairedUuid) ?? null })
        else uncorrelated.push(half)
        await client.yieldIfDue()
      }
      return {
        samples: pairs.concat(pairPressureHalves(uncorrelated)),
        seriesSpans: [],
        completeBefore,
      }
    },

    async findNewestStart() {
      const systolic = await queryHalves("systolic", NEWEST_ROW_OPTIONS)
      const diastolic = await queryHalves("diastolic", NEWEST_ROW_OPTIONS)
      const starts = [...systolic.halves, ...diastolic.halves].map(({ start }) => start)
      return starts.length > 0 ? Math.max(...starts) - CORRELATION_MARGIN_MS : null
    },
  }
}
