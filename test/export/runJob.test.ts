import { estimateOutputBytes } from "@/services/export/estimates"
import { runJob } from "@/services/export/runJob"
import { createScopeSize } from "@/services/export/scopeSize"
import { HealthError } from "@/services/health/healthError"

import { readCsvRows } from "../support/fileReaders"
import { createFixedSource, createRefusingSource } from "../support/fixedSource"
import { createTestJob, createTestPorts, runTestExport, selectFormats } from "../support/jobHarness"
import { buildSample } from "../support/sampleBuilders"

const START = Date.UTC(2025, 5)
const SAMPLES = Array.from({ length: 25_000 }, (_, index) =>
  buildSample("heartRate", START + index * 1000, index),
)
const HEALTH = createFixedSource(SAMPLES)
const SETUP = { health: HEALTH, output: selectFormats("csv"), metricKeys: ["heartRate"] }

async function runWithFileSystem(
  overrides,
  { output = SETUP.output, onProgress = undefined } = {},
) {
  const ports = createTestPorts(SETUP)
  const options = { signal: new AbortController().signal, onProgress }
  const outcome = await runJob(
    createTestJob({ ...SETUP, output }, ports),
    { ...ports, fileSystem: { ...ports.fileSystem, ...overrides } },
    options,
  )
  return outcome.job
}

function estimateBytes(output) {
  return estimateOutputBytes(
    output,
    createScopeSize(
      { heartRate: SAMPLES.length },
      { start: Date.UTC(2025, 0), end: Date.UTC(2026, 0) },
    ),
  )
}

describe("progress", () => {
  const updates = []
  beforeAll(() => runWithFileSystem({}, { onProgress: (update) => updates.push(update) }))

  test("goes through queued, reading and writing", () => {
    expect([...new Set(updates.map(({ state }) => state))]).toEqual([
      "queued",
      "reading",
      "writing",
    ])
  })

  test("is reported after each page of 10,000", () => {
    expect([...new Set(updates.map(({ sampleCount }) => sampleCount))]).toEqual([
      0, 10_000, 20_000, 25_000,
    ])
  })

  test("never goes back", () => {
    const fractions = updates.map(({ progress }) => progress)
    expect(fractions).toEqual([...fractions].sort())
  })
})

describe("storage", () => {
  test.each([
    [1.49, "Not enough storage"],
    [1.51, null],
  ])("free space of %d times the estimate gives the error %p", async (factor, errorMessage) => {
    const job = await runWithFileSystem({
      getFreeBytes: async () => factor * estimateBytes(SETUP.output),
    })
    expect(job.errorMessage).toBe(errorMessage)
  })

  test("the check includes a workbook's temporary sheets", async () => {
    const output = selectFormats("xlsx")
    const job = await runWithFileSystem(
      { getFreeBytes: async () => 3 * estimateBytes(output) },
      { output },
    )
    expect(job).toMatchObject({
      failedStep: "Checking storage",
      errorMessage: "Not enough storage",
    })
  })

  test("unknown free space does not stop a job", async () => {
    expect((await runWithFileSystem({ getFreeBytes: async () => null })).state).toBe("done")
  })

  test.each([
    ["ENOSPC: no space left on device", 1e9],
    ["Das Volume ist voll.", 0],
  ])(
    "a disk that fills mid-write is recognized from %p with %d bytes free",
    async (message, freeBytes) => {
      const write = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error(message))
      const job = await runWithFileSystem({
        openFile: async () => ({ write, close: async () => {} }),
        getFreeBytes: jest.fn().mockResolvedValueOnce(1e9).mockResolvedValue(freeBytes),
      })
      expect(job).toMatchObject({
        state: "failed",
        failedStep: "Writing CSV",
        errorMessage: "Not enough storage",
      })
    },
  )
})

describe("the store", () => {
  function runWithHealth(overrides, metricKeys = SETUP.metricKeys) {
    return runTestExport({ ...SETUP, metricKeys, health: { ...HEALTH, ...overrides } })
  }
  const rejectAsRefused = () => Promise.reject(new HealthError("refused", "Access was denied"))

  test("an empty scope fails, and leaves no files", async () => {
    const { job, ports } = await runWithHealth(createRefusingSource())
    expect(job).toMatchObject({
      state: "failed",
      errorMessage: "No samples were found for these dates and metrics.",
    })
    expect(await ports.fileSystem.listFiles(".")).toEqual([])
  })

  test("a refused metric is named, and the others are exported", async () => {
    const readPage = (key, ...args) =>
      key === "ecg" ? rejectAsRefused() : HEALTH.readPage(key, ...args)
    const { job } = await runWithHealth({ readPage }, ["heartRate", "ecg"])
    expect(job).toMatchObject({ state: "done", sampleCount: 25_000, refusedMetricKeys: ["ecg"] })
  })

  test("a refusal after the first page fails the job instead of shortening the file", async () => {
    const readPage = (key, start, end, cursor) =>
      cursor ? rejectAsRefused() : HEALTH.readPage(key, start, end, cursor)
    expect((await runWithHealth({ readPage })).job).toMatchObject({
      state: "failed",
      failedStep: "Reading Heart rate",
    })
  })

  test("a cursor that never advances fails the job", async () => {
    const { job } = await runWithHealth({
      readPage: async () => ({ samples: [], nextCursor: { position: START } }),
    })
    expect(job).toMatchObject({
      state: "failed",
      errorMessage: expect.stringContaining("cursor did not advance"),
    })
  })

  test("a range that reaches past the history limit fails instead of being shortened", async () => {
    const { job } = await runWithHealth({ getHistoryLimit: async () => START })
    expect(job).toMatchObject({
      state: "failed",
      errorMessage: expect.stringContaining("older health data"),
    })
  })

  test("samples added or removed mid-read do not lose or repeat the others", async () => {
    const changedStore = createFixedSource([
      buildSample("heartRate", START - 1000, -1),
      ...SAMPLES.slice(500, 24_000),
      buildSample("heartRate", START + 1e8, 99_999),
    ])
    const readPage = (key, start, end, cursor) =>
      (cursor ? changedStore : HEALTH).readPage(key, start, end, cursor)
    const { job, readOutput } = await runWithHealth({ readPage })

    expect(readCsvRows(readOutput()).map(({ value }) => Number(value))).toEqual([
      ...Array(24_000).keys(),
      99_999,
    ])
    expect(job.sampleCount).toBe(24_001)
  })

  test.each(["count", "readPage"])(
    "cancel does not wait for a %s that never returns",
    async (method) => {
      const controller = new AbortController()
      const neverReturn = () => new Promise(() => controller.abort())
      const ports = createTestPorts({ health: { ...HEALTH, [method]: neverReturn } })
      const { job } = await runJob(createTestJob(SETUP, ports), ports, {
        signal: controller.signal,
      })
      expect(job.state).toBe("cancelled")
    },
  )
})
