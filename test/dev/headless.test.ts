import { spawnSync } from "node:child_process"
import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import JSZip from "jszip"

import { buildExportXml, buildSampleXml } from "../support/archiveBuilders"
import { readCsvRows } from "../support/fileReaders"
import { buildSample } from "../support/sampleBuilders"
import { createTestDirectory } from "../support/testDirectory"

/** Later options override the defaults. */
function runExport(...args: string[]) {
  const outputDirectory = createTestDirectory()
  const defaults = [
    "--source",
    "sample",
    "--from",
    "2025-03-01",
    "--to",
    "2025-03-02",
    "--formats",
    "csv",
    "--out",
    outputDirectory,
  ]
  const result = spawnSync("npm", ["run", "-s", "export", "--", ...defaults, ...args], {
    encoding: "utf8",
    env: { ...process.env, TZ: "Asia/Kolkata" },
  })
  return { ...result, outputDirectory, fileNames: readdirSync(outputDirectory) }
}

async function writeZip(byteCount = Infinity): Promise<string> {
  const xml = buildExportXml([buildSampleXml(buildSample("heartRate", "2025-03-01T00:00:00Z", 66))])
  const bytes = await new JSZip()
    .file("apple_health_export/export.xml", xml)
    .generateAsync({ type: "nodebuffer", compression: "DEFLATE" })
  const path = join(createTestDirectory(), "export.zip")
  writeFileSync(path, bytes.subarray(0, byteCount))
  return path
}

test("the output directory holds exactly the job's files, and the job is printed", () => {
  const { stdout, fileNames } = runExport(
    "--source",
    "sample:12345",
    "--metrics",
    "heartRate",
    "--formats",
    "md,csv",
  )
  expect(JSON.parse(stdout)).toMatchObject({
    state: "done",
    sampleCount: 12_345,
    rangeStart: "2025-03-01",
    rangeEnd: "2025-03-02",
  })
  expect(fileNames).toEqual([
    "heart-csv-2025-03-01_2025-03-02.csv",
    "heart-md-2025-03-01_2025-03-02.md",
  ])
})

test("a zipped export is read, with times in the zone of TZ", async () => {
  const { outputDirectory, fileNames } = runExport("--source", await writeZip())
  expect(readCsvRows(readFileSync(join(outputDirectory, fileNames[0])))).toMatchObject([
    { start: "2025-03-01T05:30:00+05:30", value: "66" },
  ])
})

test("a cut-off zip is rejected", async () => {
  expect(runExport("--source", await writeZip(150))).toMatchObject({
    status: 1,
    fileNames: [],
    stderr: expect.stringContaining("export.zip is not a complete zip file"),
  })
})

test.each([
  [["--from", "2025-04-01"], "The start date must be on or before the end date."],
  [["--metrics", "steps"], 'Unknown metric "steps"'],
  [["--source", "sample:0", "--metrics", "heartRate"], "No samples were found"],
  [["--source", "missing.zip"], 'Source "missing.zip"'],
  [["--backup"], "Expected exactly one of"],
])("%j fails with its cause, and leaves no files", (args, message) => {
  expect(runExport(...args)).toMatchObject({
    status: 1,
    fileNames: [],
    stderr: expect.stringContaining(message),
  })
})
