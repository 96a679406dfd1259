import { writeFileSync } from "node:fs"

import { printToFileAsync } from "expo-print"

import { deviceFileSystem } from "@/services/device/deviceFileSystem"
import { devicePrinter } from "@/services/device/devicePrinter"
import { type JobOutcome, runJob } from "@/services/export/runJob"
import { createZipper } from "@/services/export/zipper"

import { createTestJob, createTestPorts } from "../support/jobHarness"
import { createKnownSource } from "../support/knownSource"
import { readWorkbook } from "../support/xlsxReader"

import { Directory, File, Paths } from "./expoFileSystemModel"

const mockExcludeFromBackup = jest.fn()

jest.mock("expo-file-system", () => jest.requireActual("./expoFileSystemModel"))
jest.mock("expo-file-system/legacy", () => ({}))
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.mock("expo", () => ({
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}))
jest.mock("react-native", () => ({ Platform: { OS: "ios" } }))

describe("a backup through the phone's file system and printer adapters", () => {
  let outcome: JobOutcome

  beforeAll(async () => {
    jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
      new Directory(Paths.cache, "Print").create({ intermediates: true, idempotent: true })
      const file = new File(Paths.cache, "Print", "output.pdf")
      writeFileSync(file.path, html)
      return { uri: file.uri }
    })
    const setup = { health: createKnownSource(Date.UTC(2025, 5)), output: { kind: "backup" } }
    const nodePorts = createTestPorts(setup, Paths.document.path)
    const zipper = createZipper(deviceFileSystem, nodePorts.zipper, nodePorts.yieldIfDue)
    const ports = { ...nodePorts, fileSystem: deviceFileSystem, printer: devicePrinter, zipper }
    outcome = await runJob(createTestJob(setup, ports), ports, {
      signal: new AbortController().signal,
    })
    expect(outcome.job).toMatchObject({ state: "done", errorMessage: null })
  })

  test("has a whole workbook, although one part's name has square brackets", async () => {
    const { path } = outcome.files.find(({ format }) => format === "xlsx")!
    expect((await readWorkbook(await deviceFileSystem.readBytes(path)))["Heart rate"]).toHaveLength(
      4,
    )
  })

  test("is excluded from iCloud backup", () => {
    expect(mockExcludeFromBackup).toHaveBeenCalledWith(`${Paths.document.uri}exports`)
  })

  test("leaves no PDF in the cache", () => {
    expect(Paths.cache.list()).toEqual([])
  })
})
