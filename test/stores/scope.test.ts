import { prepareLaunch } from "@/stores/launch"
import { createStores } from "@/stores/stores"
import { DAY_MS } from "@/utils/calendar"
import { waitForTimeout } from "@/utils/scheduling"

import { createRefusingSource } from "../support/fixedSource"
import { TEST_NOW } from "../support/jobHarness"
import { createKnownSource } from "../support/knownSource"

import { createServices, KNOWN_SOURCE, launchApp, waitUntil } from "./storeHarness"

const OLD_SOURCE = createKnownSource(Date.parse("2019-04-05T12:00:00Z"))

function launchWithHealth(overrides) {
  return launchApp(createServices({ ...KNOWN_SOURCE, ...overrides }))
}

describe("Scope", () => {
  test("knows that there are samples before they are counted", async () => {
    const { scope } = await launchWithHealth({ count: () => new Promise(() => {}) })
    void scope.getState().measureScope({ preset: "week" }, ["heartRate"])
    await waitUntil(() => scope.getState().hasSamples !== null)
    expect(scope.getState()).toMatchObject({ hasSamples: true, scopeSize: null })
  })

  test("drops the answer to an earlier choice", async () => {
    let resolveStaleCount
    const count = jest
      .fn(KNOWN_SOURCE.count)
      .mockImplementationOnce(() => new Promise((resolve) => (resolveStaleCount = resolve)))
    const { scope } = await launchWithHealth({ count })
    void scope.getState().measureScope({ preset: "year" }, ["heartRate"])
    await waitUntil(() => resolveStaleCount)
    await scope.getState().measureScope({ preset: "week" }, ["heartRate"])
    resolveStaleCount(999)
    await waitForTimeout(0)
    expect(scope.getState().counts).toEqual({ heartRate: 3 })
  })

  test("reuses Home's counts", async () => {
    const count = jest.fn(KNOWN_SOURCE.count)
    const { overview, scope } = await launchWithHealth({ count })
    await overview.getState().refreshOverview()
    await scope.getState().measureScope({ preset: "year" }, ["heartRate"])
    expect(count).toHaveBeenCalledTimes(1)
  })

  test("shows a read error, never a count of zero", async () => {
    const { scope } = await launchWithHealth({
      readPage: () => Promise.reject(new Error("I/O error")),
    })
    await scope.getState().measureScope({ preset: "week" }, ["heartRate"])
    expect(scope.getState()).toMatchObject({
      readError: "I/O error",
      hasSamples: null,
      scopeSize: null,
    })
  })
})

describe("the draft", () => {
  test("of a Doctor Visit covers the last 3 months", async () => {
    const { draft } = await launchWithHealth({})
    draft.getState().beginDraft({ output: { kind: "report", reportType: "doctorVisit" } })
    expect(draft.getState().rangeSelection).toEqual({
      preset: "custom",
      startDate: "2025-10-15",
      endDate: "2026-01-15",
    })
  })

  test("for all time starts on the day of the first sample", async () => {
    const { draft } = await launchWithHealth(OLD_SOURCE)
    expect(await draft.getState().selectAllTime()).toBe(true)
    expect(draft.getState().rangeSelection).toEqual({
      preset: "custom",
      startDate: "2019-04-05",
      endDate: "2026-01-15",
    })
  })

  test("starts at the history limit while there is one, and no longer once it is lifted", async () => {
    let historyLimit: number | null = TEST_NOW - 40 * DAY_MS
    const { draft, scope } = await launchWithHealth({
      ...OLD_SOURCE,
      getHistoryLimit: async () => historyLimit,
    })
    expect(await draft.getState().selectAllTime()).toBe(false)
    await waitUntil(() => scope.getState().hasSamples !== null)
    expect(draft.getState().buildRequest().range.start).toBe(historyLimit)

    historyLimit = null
    await draft.getState().selectAllTime()
    expect(draft.getState().buildRequest().range.start).toBe(
      Date.parse("2019-04-05T00:00:00-04:00"),
    )
  })
})

describe("Home", () => {
  test("shows the latest value before any count is in", async () => {
    const { overview } = await launchWithHealth({ count: () => new Promise(() => {}) })
    void overview.getState().refreshOverview()
    await waitUntil(() => overview.getState().metrics.wristTemperature?.latest === null)
    expect(overview.getState().metrics.heartRate).toMatchObject({
      latest: { value: 80 },
      yearCount: undefined,
    })
  })

  test("shows a read error, never an empty metric", async () => {
    const { overview } = await launchWithHealth({
      latest: () => Promise.reject(new Error("I/O error")),
    })
    await overview.getState().refreshOverview()
    expect(overview.getState().metrics.heartRate).toEqual({ errorMessage: "I/O error" })
  })
})

test.each([
  ["Welcome on the first launch", false, KNOWN_SOURCE, "Welcome"],
  ["Home on a later launch with data", true, KNOWN_SOURCE, "Home"],
  ["Welcome on a later launch without data", true, createRefusingSource(), "Welcome"],
])("the app opens on %s", async (_, hasSeenWelcome, health, expectedRoute) => {
  const services = createServices(health)
  const { history } = await launchApp(services)
  history.getState().updateSettings({ hasSeenWelcome })
  expect(await prepareLaunch(createStores(services))).toBe(expectedRoute)
})
