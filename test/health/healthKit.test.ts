import { ECG_CLASSIFICATIONS } from "@/constants/ecgLabels"
import type { MetricKey } from "@/constants/metrics"
import { DIASTOLIC_IDENTIFIER, SYSTOLIC_IDENTIFIER } from "@/services/health/healthKitValues"
import type { HealthSource } from "@/services/health/healthSource"
import { createPageReader, readAllSamples } from "@/services/health/paging"
import { applyQueryPolicy } from "@/services/health/queryPolicy"
import { getEcgLabel } from "@/services/health/sample"

import { HealthKitModel } from "../support/healthKitModel"
import { connectHealthKit } from "../support/modelSources"

const HEART_RATE = "HKQuantityTypeIdentifierHeartRate"
const START = Date.UTC(2025, 0, 1)
const RANGE = { start: START, end: START + 60_000 }

let model: HealthKitModel
let source: HealthSource

beforeEach(async () => {
  model = new HealthKitModel()
  source = await connectHealthKit(model)
})

function buildReading(offsetMs: number, value: number) {
  return { start: START + offsetMs, end: START + offsetMs, value }
}

async function readPressures(pageSize?: number) {
  const samples = await readAllSamples(source, "bloodPressure", RANGE, pageSize)
  return samples.map(({ systolic, diastolic }) => [systolic, diastolic])
}

test.each<[MetricKey, string, number, number, string]>([
  ["heartRate", "HeartRate", 62.00000000000001, 62, "count/min"],
  ["restingHeartRate", "RestingHeartRate", 51, 51, "count/min"],
  ["walkingHeartRate", "WalkingHeartRateAverage", 98.5, 98.5, "count/min"],
  ["heartRateRecovery", "HeartRateRecoveryOneMinute", 27.25, 27.25, "count/min"],
  ["heartRateVariability", "HeartRateVariabilitySDNN", 38.7654, 38.7654, "ms"],
  ["vo2Max", "VO2Max", 44.12, 44.12, "mL/(kg·min)"],
  ["bloodOxygen", "OxygenSaturation", 0.57, 57, "%"],
  ["respiratoryRate", "RespiratoryRate", 14.5, 14.5, "count/min"],
  ["wristTemperature", "AppleSleepingWristTemperature", 35.71, 35.71, "°C"],
])(
  "%s reads %s, and a stored %d becomes %d %s",
  async (metricKey, typeName, stored, value, unit) => {
    model.addQuantity(`HKQuantityTypeIdentifier${typeName}`, [buildReading(0, stored)])
    expect(await readAllSamples(source, metricKey, RANGE)).toMatchObject([{ value, unit }])
  },
)

test("provenance comes from the source, the device and the stored metadata keys", async () => {
  model.addQuantity(HEART_RATE, [buildReading(0, 60)], {
    sourceRevision: {
      source: { name: "Run Log", bundleIdentifier: "com.example.run" },
      version: "4.1",
      operatingSystemVersion: "18",
    },
    device: { name: "Strap", manufacturer: "Example", model: "S1" },
    metadata: {
      HKTimeZone: "Asia/Tokyo",
      HKWasUserEntered: true,
      HKMetadataKeyHeartRateMotionContext: 2,
    },
  })
  expect((await source.latest("heartRate"))?.provenance).toEqual({
    sourceName: "Run Log",
    sourceBundleId: "com.example.run",
    sourceVersion: "4.1",
    deviceName: "Strap",
    deviceManufacturer: "Example",
    deviceModel: "S1",
    timeZone: "Asia/Tokyo",
    wasUserEntered: true,
    motionContext: "active",
    measurementMethod: null,
  })
})

test("a series across both range edges gives its inner readings, with ids from the parent's", async () => {
  const { uuid } = model.addQuantity(HEART_RATE, [
    buildReading(-5000, 100),
    buildReading(0, 101),
    buildReading(59_999, 102),
    buildReading(60_000, 103),
  ])
  expect(await readAllSamples(source, "heartRate", RANGE)).toMatchObject([
    { uuid: `${uuid}:1`, start: START, value: 101 },
    { uuid: `${uuid}:2`, start: START + 59_999, value: 102 },
  ])
})

describe("blood pressure", () => {
  test("halves saved together without a correlation are paired", async () => {
    model.addQuantity(SYSTOLIC_IDENTIFIER, [buildReading(0, 117)])
    model.addQuantity(DIASTOLIC_IDENTIFIER, [buildReading(0, 75)])
    expect(await readPressures()).toEqual([[117, 75]])
  })

  test("a lone half is a row with the other half empty", async () => {
    model.addQuantity(SYSTOLIC_IDENTIFIER, [buildReading(0, 131)])
    model.addQuantity(DIASTOLIC_IDENTIFIER, [buildReading(9000, 84)])
    expect(await readPressures()).toEqual([
      [131, null],
      [null, 84],
    ])
  })

  test("ambiguous halves are not paired by guessing", async () => {
    for (const value of [120, 140]) model.addQuantity(SYSTOLIC_IDENTIFIER, [buildReading(0, value)])
    for (const value of [70, 90]) model.addQuantity(DIASTOLIC_IDENTIFIER, [buildReading(0, value)])
    expect((await readPressures()).sort()).toEqual([
      [null, 70],
      [null, 90],
      [120, null],
      [140, null],
    ])
  })

  test("correlated halves with different times stay one row across page and range edges", async () => {
    for (const [offsetMs, systolic] of [
      [0, 120],
      [10, 121],
      [59_990, 122],
    ]) {
      model.addCorrelation([
        model.addQuantity(SYSTOLIC_IDENTIFIER, [buildReading(offsetMs, systolic)]),
        model.addQuantity(DIASTOLIC_IDENTIFIER, [buildReading(offsetMs + 500, systolic - 40)]),
      ])
    }
    expect(await readPressures(1)).toEqual([
      [120, 80],
      [121, 81],
      [122, 82],
    ])
  })
})

describe("ECG", () => {
  test("the seven classifications map to seven labels", async () => {
    ECG_CLASSIFICATIONS.forEach((classification, index) =>
      model.addEcg(START + index, { classification }),
    )
    expect((await readAllSamples(source, "ecg", RANGE, 2)).map(getEcgLabel)).toEqual([
      "Sinus rhythm",
      "Atrial fibrillation",
      "Inconclusive",
      "Inconclusive (heart rate over device limit)",
      "Inconclusive (heart rate under device limit)",
      "Inconclusive (poor recording)",
      "Not classified",
    ])
  })

  test("the value is the average heart rate, or null", async () => {
    model.addEcg(START, { averageHeartRateBpm: 71, symptomsStatus: "present" })
    model.addEcg(START + 1, {})
    expect(await readAllSamples(source, "ecg", RANGE)).toMatchObject([
      { value: 71, ecg: { hasSymptoms: true } },
      { value: null, ecg: { hasSymptoms: null } },
    ])
  })

  test("a trace is converted from volts to microvolts", async () => {
    const voltages = [0.000123456, -0.0000571].map((voltage, index) => ({
      voltage,
      timeSinceSampleStart: index / 512,
      lead: "appleWatchSimilarToLeadI" as const,
    }))
    model.addEcg(START, { samplingFrequencyHz: 512.4, voltages })
    expect(await source.readEcgTrace((await source.latest("ecg"))!)).toEqual({
      samplingRateHz: 512.4,
      microvolts: [123.456, -57.1],
    })
  })
})

describe("access", () => {
  test("a denied type is empty", async () => {
    model.addQuantity(HEART_RATE, [buildReading(0, 60)])
    model.deniedTypes = [HEART_RATE]
    expect(await readAllSamples(source, "heartRate", RANGE)).toEqual([])
  })

  test("a type that the permission sheet left out is a refusal", async () => {
    model.requestedTypes = [HEART_RATE]
    await expect(readPressures()).rejects.toMatchObject({ code: "refused" })
  })

  test("a read that meets a locked phone goes on from the same cursor after it is unlocked", async () => {
    for (const index of [0, 1, 2, 3])
      model.addQuantity(HEART_RATE, [buildReading(index * 1000, 60 + index)])
    const unlockPhone = jest.fn(async () => void (model.isLocked = false))
    const retryingSource = applyQueryPolicy(source, {
      waitForForeground: async () => {},
      waitForTimeout: unlockPhone,
    })
    const readNextPage = createPageReader(retryingSource, "heartRate", RANGE, 3)

    const firstPage = await readNextPage()
    model.isLocked = true
    const secondPage = await readNextPage()

    expect(unlockPhone).toHaveBeenCalledTimes(1)
    expect([...firstPage!, ...secondPage!].map(({ value }) => value)).toEqual([60, 61, 62, 63])
  })

  test("the history limit is the latest of the types' earliest dates", async () => {
    model.earliestDates = {
      [HEART_RATE]: new Date(START),
      [SYSTOLIC_IDENTIFIER]: new Date(START - 1),
    }
    expect(await source.getHistoryLimit()).toBe(START)
  })
})
