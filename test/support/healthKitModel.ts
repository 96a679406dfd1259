import type {
  BaseSample,
  CorrelationSample,
  QuantitySample,
  QuantityTypeIdentifier,
  QueryOptionsWithSortOrder,
} from "@kingstinct/react-native-healthkit"

import type { HealthKitLibrary, SeriesModule } from "@/services/healthkit/healthKitClient"

type ElectrocardiogramSample = Awaited<
  ReturnType<HealthKitLibrary["queryElectrocardiogramSamples"]>
>[number]

/** Stored times can have fractions of a millisecond, which are cut on the way to JavaScript. */
export interface StoredReading {
  start: number
  end: number
  value: number
}

interface StoredRow {
  identifier: string
  uuid: string
  start: number
  end: number
  /** More than one makes the row a series. */
  readings: StoredReading[]
  members: StoredRow[]
  fields: Partial<ElectrocardiogramSample>
}

const CORRELATION = "HKCorrelationTypeIdentifierBloodPressure"
const ECG = "HKElectrocardiogramType"

/** The unit string that HealthKit accepts for each type whose unit is not count/min. */
const UNITS: Record<string, string> = {
  HeartRateVariabilitySDNN: "ms",
  VO2Max: "ml/(kg*min)",
  OxygenSaturation: "%",
  BloodPressureSystolic: "mmHg",
  BloodPressureDiastolic: "mmHg",
  AppleSleepingWristTemperature: "degC",
}

function createStoreError(code: number, text: string): Error {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`)
}

function assertUnit(identifier: string, unit: string | undefined): void {
  const expectedUnit = UNITS[identifier.replace("HKQuantityTypeIdentifier", "")] ?? "count/min"
  if (unit !== expectedUnit) throw new Error(`unit is ${unit}: expected ${expectedUnit}`)
}

function toBaseSample({ identifier, uuid, start, end, fields }: StoredRow): BaseSample {
  return {
    uuid,
    startDate: new Date(Math.floor(start)),
    endDate: new Date(Math.floor(end)),
    hasUndeterminedDuration: false,
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    sourceRevision: {
      source: { name: "Watch", bundleIdentifier: "com.example.watch" },
      operatingSystemVersion: "11.0",
    },
    metadata: {},
    ...fields,
  }
}

/** The library returns a series as one row, with its average. */
function toQuantitySample(row: StoredRow, unit: string, factor = 1): QuantitySample {
  const average = row.readings.reduce((sum, { value }) => sum + value, 0) / row.readings.length
  return {
    ...toBaseSample(row),
    quantityType: row.identifier as QuantityTypeIdentifier,
    quantity: average * factor,
    unit,
  }
}

/** Models the documented behaviour of HealthKit, its library and the local module. */
export class HealthKitModel {
  isLocked = false
  requestedTypes: readonly string[] = []
  /** A denied read is empty. */
  deniedTypes: string[] = []
  earliestDates: Record<string, Date> = {}
  private readonly rows: StoredRow[] = []

  addQuantity(
    identifier: string,
    readings: StoredReading[],
    fields: StoredRow["fields"] = {},
  ): StoredRow {
    const end = Math.max(...readings.map((reading) => reading.end))
    const row = {
      identifier,
      uuid: `uuid-${this.rows.length}`,
      start: readings[0].start,
      end,
      readings,
      members: [],
      fields,
    }
    this.rows.push(row)
    return row
  }

  addCorrelation(members: StoredRow[]): void {
    this.addQuantity(CORRELATION, members[0].readings).members = members
  }

  addEcg(start: number, fields: StoredRow["fields"]): void {
    this.addQuantity(ECG, [{ start, end: start + 30_000, value: 0 }], fields)
  }

  private selectRows(
    identifier: string,
    { limit, ascending, filter }: QueryOptionsWithSortOrder,
  ): StoredRow[] {
    if (this.isLocked) throw createStoreError(6, "Protected health data is inaccessible")
    if (identifier !== CORRELATION && !this.requestedTypes.includes(identifier)) {
      throw createStoreError(5, "Authorization not determined")
    }
    const start = filter?.date?.startDate?.getTime() ?? -Infinity
    const end = filter?.date?.endDate?.getTime() ?? Infinity
    const uuids = filter?.uuid ? [filter.uuid] : filter?.uuids
    const rows = this.rows
      .filter((row) => row.identifier === identifier && !this.deniedTypes.includes(identifier))
      .filter(
        (row) => (filter?.date?.strictStartDate ? row.start : row.end) >= start && row.start < end,
      )
      .filter((row) => !uuids || uuids.includes(row.uuid))
    // Rows are sorted by start only, so the order of ties differs from one query to the next.
    this.rows.reverse()
    rows.sort((left, right) => (ascending ? left.start - right.start : right.start - left.start))
    return limit > 0 ? rows.slice(0, limit) : rows
  }

  readonly library: HealthKitLibrary = {
    isHealthDataAvailableAsync: async () => true,
    getEarliestAuthorizedSampleDates: async () => this.earliestDates,

    requestAuthorization: async ({ toRead = [], toShare }) => {
      if (toShare || toRead.includes(CORRELATION))
        throw new Error("Authorization for these types is disallowed")
      this.requestedTypes = toRead
      return true
    },

    queryQuantitySamples: (async (identifier, options): Promise<readonly QuantitySample[]> => {
      assertUnit(identifier, options.unit)
      return this.selectRows(identifier, options).map((row) =>
        toQuantitySample(row, String(options.unit)),
      )
    }) as HealthKitLibrary["queryQuantitySamples"],

    // Members come unordered and in the user's preferred unit.
    queryCorrelationSamples: async (identifier, options) =>
      this.selectRows(identifier, options).map((row): CorrelationSample => ({
        ...toBaseSample(row),
        correlationType: identifier,
        objects: row.members.reverse().map((member) => toQuantitySample(member, "kPa", 0.1333)),
      })),

    queryElectrocardiogramSamples: async (options) =>
      this.selectRows(ECG, options).map((row): ElectrocardiogramSample => ({
        classification: "notSet",
        symptomsStatus: "notSet",
        numberOfVoltageMeasurements: row.fields.voltages?.length ?? 0,
        ...toBaseSample(row),
        voltages: options.includeVoltages ? row.fields.voltages : undefined,
      })),
  }

  readonly seriesModule: SeriesModule = {
    readSeries: async (identifier, unit, start, end, readingLimit) => {
      assertUnit(identifier, unit)
      const date = { startDate: new Date(start), endDate: new Date(end), strictStartDate: true }
      const rows = this.selectRows(identifier, { limit: 0, ascending: true, filter: { date } })
      const series = []
      let readingCount = 0
      for (const { uuid, readings } of rows.filter((row) => row.readings.length > 1)) {
        const starts = readings.map((reading) => Math.floor(reading.start))
        if (readingCount >= readingLimit) return { series, nextStart: starts[0] }
        const ends = readings.map((reading) => Math.floor(reading.end))
        series.push({ uuid, starts, ends, values: readings.map(({ value }) => value) })
        readingCount += readings.length
      }
      return { series, nextStart: null }
    },

    countReadings: async (identifier, start, end) =>
      this.selectRows(identifier, { limit: 0 })
        .flatMap(({ readings }) => readings)
        .filter((reading) => Math.floor(reading.start) >= start && Math.floor(reading.start) < end)
        .length,
  }
}
