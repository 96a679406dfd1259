import { AI_DEPTHS, REPORT_TYPES } from "@/services/export/job"
import { getJobDirectory } from "@/services/export/paths"
import { type JobOutcome, runJob } from "@/services/export/runJob"
import { zipJobFiles } from "@/services/export/zipJobFiles"

import { createFixedSource } from "../support/fixedSource"
import { ALL_FORMATS, createTestJob, runTestExport } from "../support/jobHarness"
import { buildEcgSample, buildPressureSample, buildSample } from "../support/sampleBuilders"
import { readSheetXmls } from "../support/xlsxReader"

import { interceptPorts } from "./faultInjector"

const START = Date.UTC(2025, 5, 2, 12)
const ECG = buildEcgSample(START, "sinusRhythm", 64)
const STORE = createFixedSource(
  [
    ...[60, 70, 80].map((value) => buildSample("heartRate", START + value * 1000, value)),
    ECG,
    buildPressureSample(START, 120, 80),
  ],
  new Map([[ECG.uuid, { samplingRateHz: 512, microvolts: [0, 900, 0] }]]),
)
const SETUP = {
  // Pages of two make heart rate take more than one page.
  health: {
    ...STORE,
    readPage: (key, start, end, cursor) => STORE.readPage(key, start, end, cursor, 2),
  },
  dates: ["2025-06-02", "2025-06-03"],
}

const OUTPUTS = [
  ["data", ALL_FORMATS],
  ["backup", { kind: "backup" }],
  ...REPORT_TYPES.map((reportType) => [`report ${reportType}`, { kind: "report", reportType }]),
  ...AI_DEPTHS.map((aiDepth) => [`AI ${aiDepth}`, { kind: "ai", aiDepth }]),
]

const FAULTS = {
  failure() {
    throw new Error("Injected failure")
  },
  cancel: (controller: AbortController) => controller.abort(),
}

/** The steps that a failure of each call may name. Other calls belong to writers. */
const STEP_PATTERNS = {
  "health.getHistoryLimit": /^Counting samples$/,
  "health.count": /^Counting samples$/,
  "health.readPage": /^Reading /,
  "health.readEcgTrace": /^(Reading ECG|Writing PDF)$/,
  "fileSystem.getFreeBytes": /^Checking storage$/,
  "fileSystem.deletePath": /^(Preparing|Writing XLSX|Finishing)$/,
  "fileSystem.createDirectory": /^(Creating files|Writing XLSX)$/,
  "openDatabase.runStatement": /^Writing SQLite$/,
  "zipper.zipDirectory": /^Writing XLSX$/,
  "printer.printToPdf": /^Writing PDF$/,
}

async function listCalls(ports, runAction): Promise<string[]> {
  const callNames: string[] = []
  await runAction(
    interceptPorts(ports, (name) => callNames.push(name)).interceptedPorts,
    new AbortController().signal,
  )
  return callNames
}

function injectFault(ports, faultName: string, callIndex: number) {
  const controller = new AbortController()
  let callCount = 0
  const intercepted = interceptPorts(ports, () => {
    if (callCount++ === callIndex) FAULTS[faultName](controller)
  })
  return { ...intercepted, signal: controller.signal }
}

/** A workbook is compared by its sheets, since a zip holds the time at which it was written. */
function readContents({ files }: JobOutcome, ports) {
  return Promise.all(
    files.map(async ({ path, format }) => {
      const bytes = Buffer.from(await ports.fileSystem.readBytes(path))
      return format === "xlsx"
        ? readSheetXmls(bytes)
        : bytes.toString("latin1").replace(/\.xlsx",[^}]*/, "")
    }),
  )
}

describe.each(Object.keys(FAULTS))("a %s at every call", (faultName) => {
  test.each(OUTPUTS)(
    "of a %s job leaves nothing behind, and Retry equals a clean run",
    async (_, output) => {
      const cleanRun = await runTestExport({ ...SETUP, output })
      const { ports } = cleanRun
      const cleanContents = await readContents(cleanRun, ports)
      const otherJobFiles = await ports.fileSystem.listFiles(".")
      const job = createTestJob({ ...SETUP, output }, ports)
      const callNames = await listCalls(ports, (intercepted, signal) =>
        runJob(job, intercepted, { signal }),
      )
      expect(callNames.length).toBeGreaterThan(10)

      for (const [callIndex, callName] of callNames.entries()) {
        await ports.fileSystem.deletePath(getJobDirectory(job.id))
        const { interceptedPorts, openHandles, signal } = injectFault(ports, faultName, callIndex)
        const outcome = await runJob(job, interceptedPorts, { signal })

        const failedStep = expect.stringMatching(
          STEP_PATTERNS[callName] ?? /^(Writing |Finishing$)/,
        )
        const expectedJob =
          faultName === "cancel"
            ? { state: "cancelled", errorMessage: null }
            : { state: "failed", errorMessage: "Injected failure", failedStep }
        expect({ callName, ...outcome }).toMatchObject({ callName, job: expectedJob, files: [] })
        expect(openHandles.size).toBe(0)
        expect(await ports.fileSystem.listFiles(".")).toEqual(otherJobFiles)

        const retry = await runJob(outcome.job, ports, { signal: new AbortController().signal })
        expect(await readContents(retry, ports)).toEqual(cleanContents)
      }
      expect(await readContents(cleanRun, ports)).toEqual(cleanContents)
    },
  )

  test("of Share all leaves only the job's files", async () => {
    const { job, ports } = await runTestExport({ ...SETUP, output: ALL_FORMATS })
    const jobFiles = await ports.fileSystem.listFiles(".")
    const callNames = await listCalls(ports, (intercepted, signal) =>
      zipJobFiles(job, intercepted, signal),
    )

    for (const callIndex of callNames.keys()) {
      const { interceptedPorts, openHandles, signal } = injectFault(ports, faultName, callIndex)
      await expect(zipJobFiles(job, interceptedPorts, signal)).rejects.toThrow(
        /Injected failure|cancelled/,
      )
      expect(openHandles.size).toBe(0)
      expect(await ports.fileSystem.listFiles(".")).toEqual(jobFiles)
    }
  })
})
