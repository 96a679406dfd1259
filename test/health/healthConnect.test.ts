import { METRIC_KEYS } from "@/constants/metrics"
import { readAllSamples } from "@/services/health/paging"
import { applyQueryPolicy } from "@/services/health/queryPolicy"
import { DAY_MS } from "@/utils/calendar"

import { HealthConnectModel } from "../support/healthConnectModel"
import { connectHealthConnect } from "../support/modelSources"

const TIME = "2025-01-01T08:00:00Z"
const RANGE = { start: Date.parse(TIME), end: Date.parse(TIME) + DAY_MS }

let model: HealthConnectModel

beforeEach(() => {
  model = new HealthConnectModel()
})

test("three metrics are not held", async () => {
  const source = await connectHealthConnect(model)
  expect(METRIC_KEYS.filter((key) => !source.describeMetric(key))).toEqual([
    "walkingHeartRate",
    "heartRateRecovery",
    "ecg",
  ])
})

test("heart rate variability is described as RMSSD", async () => {
  expect((await connectHealthConnect(model)).describeMetric("heartRateVariability")).toMatchObject({
    healthKitId: "androidx.health.connect.client.records.HeartRateVariabilityRmssdRecord",
    definition: expect.stringContaining("RMSSD"),
  })
})

test.each([
  ["restingHeartRate", "RestingHeartRate", { beatsPerMinute: 52 }, 52, "count/min"],
  [
    "heartRateVariability",
    "HeartRateVariabilityRmssd",
    { heartRateVariabilityMillis: 33.3 },
    33.3,
    "ms",
  ],
  [
    "vo2Max",
    "Vo2Max",
    { vo2MillilitersPerMinuteKilogram: 45.5, measurementMethod: 3 },
    45.5,
    "mL/(kg·min)",
  ],
  ["bloodOxygen", "OxygenSaturation", { percentage: 96 }, 96, "%"],
  ["respiratoryRate", "RespiratoryRate", { rate: 13.5 }, 13.5, "count/min"],
  [
    "wristTemperature",
    "SkinTemperature",
    {
      startTime: TIME,
      endTime: TIME,
      baseline: { inCelsius: 33 },
      deltas: [{ time: TIME, delta: { inCelsius: -0.35 } }],
    },
    -0.35,
    "°C deviation",
  ],
])("%s reads %s", async (metricKey, recordType, fields, value, unit) => {
  model.addRecord(recordType, { time: TIME, ...fields })
  expect(await readAllSamples(await connectHealthConnect(model), metricKey, RANGE)).toMatchObject([
    { value, unit },
  ])
})

test("provenance comes from the record's metadata and zone offset", async () => {
  const metadata = {
    id: "abc",
    dataOrigin: "com.example.ring",
    recordingMethod: 3,
    device: { manufacturer: "Example", model: "Ring 2" },
  }
  model.addRecord("RestingHeartRate", {
    time: TIME,
    beatsPerMinute: 50,
    metadata,
    zoneOffset: { id: "+05:30", totalSeconds: 19_800 },
  })
  expect(await (await connectHealthConnect(model)).latest("restingHeartRate")).toMatchObject({
    uuid: "abc",
    provenance: {
      sourceName: "com.example.ring",
      deviceName: "Ring 2",
      timeZone: "+05:30",
      wasUserEntered: true,
    },
  })
})

test.each(["", undefined] as const)(
  "12,000 records are read once when the last token is %p",
  async (lastPageToken) => {
    model.lastPageToken = lastPageToken
    for (let index = 0; index < 12_000; index++)
      model.addRecord("RespiratoryRate", {
        time: new Date(RANGE.start + index).toISOString(),
        rate: 14,
      })
    expect(
      await readAllSamples(await connectHealthConnect(model), "respiratoryRate", RANGE),
    ).toHaveLength(12_000)
  },
)

test("latest skips a newer record that has no readings", async () => {
  model.addRecord("HeartRate", {
    startTime: TIME,
    endTime: TIME,
    samples: [{ time: TIME, beatsPerMinute: 64 }],
  })
  model.addRecord("HeartRate", {
    startTime: "2025-03-01T00:00:00Z",
    endTime: "2025-03-01T01:00:00Z",
    samples: [],
  })
  expect(await (await connectHealthConnect(model)).latest("heartRate")).toMatchObject({ value: 64 })
})

test.each([
  [1, "unsupported"],
  [2, "needsUpdate"],
])("SDK status %i is unavailable: %s", async (sdkStatus, reason) => {
  const source = await connectHealthConnect(model)
  model.sdkStatus = sdkStatus
  expect([await source.isAvailable(), await source.getUnavailableReason()]).toEqual([false, reason])
})

describe("errors", () => {
  test("a denied type is a refusal", async () => {
    model.deniedTypes = ["BloodPressure"]
    await expect((await connectHealthConnect(model)).latest("bloodPressure")).rejects.toMatchObject(
      { code: "refused" },
    )
  })

  test("a read from the background is not mistaken for a refusal", async () => {
    model.isInBackground = true
    await expect((await connectHealthConnect(model)).latest("bloodPressure")).rejects.toMatchObject(
      { code: "suspended" },
    )
  })

  test("an exceeded quota is retried with growing delays", async () => {
    model.addRecord("RestingHeartRate", { time: TIME, beatsPerMinute: 50 })
    model.quotaErrorCount = 3
    const waitForTimeout = jest.fn(async (_: number) => {})
    const source = applyQueryPolicy(await connectHealthConnect(model), {
      waitForForeground: async () => {},
      waitForTimeout,
    })
    expect(await readAllSamples(source, "restingHeartRate", RANGE)).toHaveLength(1)
    expect(waitForTimeout.mock.calls.flat()).toEqual([1000, 2000, 4000])
  })
})

describe("history limit", () => {
  test("there is none when the system reports the permission", async () => {
    expect(await (await connectHealthConnect(model)).getHistoryLimit()).toBeNull()
  })

  test("without the permission it stays 30 days before the first grant", async () => {
    model.grantsHistory = false
    model.addRecord("RestingHeartRate", { time: TIME, beatsPerMinute: 50 })
    const source = await connectHealthConnect(model)
    model.now += 100 * DAY_MS
    expect(await source.getHistoryLimit()).toBe(model.installTime - 30 * DAY_MS)
  })

  test("an older record proves the permission where the system cannot report it", async () => {
    model.reportsHistoryPermission = false
    model.addRecord("RestingHeartRate", { time: TIME, beatsPerMinute: 50 })
    expect(await (await connectHealthConnect(model)).getHistoryLimit()).toBeNull()
  })
})
