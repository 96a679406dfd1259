import { createHash } from "node:crypto"

import JSZip from "jszip"

import { zipJobFiles } from "@/services/export/zipJobFiles"
import { HealthError } from "@/services/health/healthError"
import { groupBy } from "@/utils/collections"

import { readCsvRows } from "../support/fileReaders"
import { createRealisticSource, runTestExport } from "../support/jobHarness"

const BACKUP = {
  health: createRealisticSource(),
  output: { kind: "backup" },
  dates: ["2025-03-01", "2025-03-20"],
}

test.each([
  ["JSZip", "2025-03-01"],
  ["the native zipper", "2025-03-20"],
])("a backup zipped by %s has the manifest's sizes and checksums", async (_, endDate) => {
  const { job, files, ports } = await runTestExport({ ...BACKUP, dates: ["2025-03-01", endDate] })
  const zipPath = await zipJobFiles(job, ports, new AbortController().signal)
  const zip = await JSZip.loadAsync(await ports.fileSystem.readBytes(zipPath), { checkCRC32: true })
  const manifest = JSON.parse(await zip.file(/manifest/)[0].async("string"))

  expect(zipPath.split("/").pop()).toBe(`heart-all-2025-03-01_${endDate}.zip`)
  expect(Object.keys(zip.files).sort()).toEqual(files.map(({ fileName }) => fileName).sort())
  expect(manifest.files.map(({ fileName }) => fileName.split("-")[1])).toEqual([
    "csv",
    "xlsx",
    "json",
    "md",
    "sqlite",
    "timeline",
  ])
  for (const { fileName, sizeBytes, md5 } of manifest.files) {
    const bytes = await zip.files[fileName].async("nodebuffer")
    expect([bytes.length, createHash("md5").update(bytes).digest("hex")]).toEqual([sizeBytes, md5])
  }
})

test("the manifest's counts per metric and source equal the CSV's", async () => {
  const { readOutput } = await runTestExport(BACKUP)
  const rows = readCsvRows(readOutput(/csv$/))
  const metrics = [...groupBy(rows, (row) => row.metric)].map(([key, metricRows]) => ({
    key,
    sampleCount: metricRows.length,
    sources: [...groupBy(metricRows, (row) => row.source)].map(([sourceName, group]) => ({
      sourceName,
      sampleCount: group.length,
    })),
  }))
  expect(JSON.parse(readOutput(/manifest/).toString())).toMatchObject({
    appVersion: "1.2.3",
    sampleCount: rows.length,
    metrics,
  })
})

test("the manifest names the metrics that could not be read", async () => {
  const { health } = BACKUP
  const { readOutput } = await runTestExport({
    ...BACKUP,
    health: {
      ...health,
      describeMetric: (key) => (key === "ecg" ? null : health.describeMetric(key)),
      readPage: (key, ...args) =>
        key === "bloodPressure"
          ? Promise.reject(new HealthError("refused", "denied"))
          : health.readPage(key, ...args),
    },
  })
  expect(JSON.parse(readOutput(/manifest/).toString()).unreadMetrics).toEqual([
    { key: "ecg", reason: "unsupported" },
    { key: "bloodPressure", reason: "refused" },
  ])
})
