import { getMetric, METRIC_KEYS } from "@/constants/metrics"
import { getSeriesLabel, VALUE_SERIES } from "@/services/stats/statsRow"
import { groupBy } from "@/utils/collections"

import { readCsvRows, readMarkdownTable } from "../support/fileReaders"
import { createRealisticSource, runTestExport, selectFormats } from "../support/jobHarness"
import { createKnownSource } from "../support/knownSource"
import { computeReferenceFigures } from "../support/referenceStats"

describe("the Summary of a year of all 11 metrics", () => {
  let summary: string
  let csvRows: Record<string, string>[]

  beforeAll(async () => {
    const health = createRealisticSource()
    summary = (await runTestExport({ health, output: { kind: "ai", aiDepth: "summary" } }))
      .readOutput(/^heart-ai-summary-.*\.md$/)
      .toString()
    csvRows = readCsvRows(
      (await runTestExport({ health, output: selectFormats("csv") })).readOutput(),
    )
  })

  test("takes at most 64 kB", () => {
    expect(Buffer.byteLength(summary)).toBeLessThanOrEqual(64_000)
  })

  test("has daily figures that equal those worked out from the CSV", () => {
    const expected = {}
    for (const [metricKey, metricRows] of groupBy(csvRows, (row) => row.metric)) {
      const metric = getMetric(metricKey)
      for (const { name, field } of VALUE_SERIES[metric.kind]) {
        for (const [date, dayRows] of groupBy(
          metricRows.filter((row) => row[field] !== ""),
          (row) => row.start.slice(0, 10),
        )) {
          const { mean, min, max } = computeReferenceFigures(
            dayRows.map((row) => Number(row[field])),
            metric.decimals,
          )
          expected[`${date} ${getSeriesLabel(metric, name)} (${metric.unit})`] = [mean, min, max]
        }
      }
    }

    const actual = {}
    const [[, ...headers], ...rows] = readMarkdownTable(summary, "## Daily values")
    for (const [date, ...cells] of rows) {
      cells.forEach((cell, index) => {
        const [mean, min = mean, max = mean] = cell.split("/").map(Number)
        if (cell) actual[`${date} ${headers[index]}`] = [mean, min, max]
      })
    }
    expect(actual).toEqual(expected)
  })

  test("lists every ECG result", () => {
    const expected = csvRows
      .filter(({ metric }) => metric === "ecg")
      .map((row) => [row.start, row.ecg_classification, row.value])
    expect(
      readMarkdownTable(summary, "## ECG results")
        .slice(1)
        .map((cells) => cells.slice(0, 3)),
    ).toEqual(expected)
  })

  test("gives each metric's identifier, unit and definition", () => {
    const rows = readMarkdownTable(summary, "## Units and definitions").slice(1)
    expect(METRIC_KEYS.map(getMetric)).toMatchObject(
      rows.map(([, key, healthKitId, unit, , definition]) => ({
        key,
        healthKitId,
        unit,
        definition,
      })),
    )
  })

  test.each([
    "values are unaltered measurements; no interpretation included",
    "A missing day is not zero",
    "Heart rate is sampled more often during workouts",
    "Time zone: America/New_York",
    "Range: 2025-01-01 to 2025-12-31",
  ])("says: %s", (sentence) => {
    expect(summary).toContain(sentence)
  })

  test("holds no source or device name", () => {
    expect(summary).not.toMatch(/Owner|Apple Watch|Run Log|Chest strap|Home Cuff|Upper arm/)
  })
})

test("Complete is a Markdown file that names a companion JSON file with every sample", async () => {
  const { readOutput } = await runTestExport({
    health: createKnownSource(Date.UTC(2025, 5)),
    output: { kind: "ai", aiDepth: "complete" },
  })
  expect(readOutput(/^heart-ai-complete-.*\.md$/).toString()).toContain(
    "heart-ai-complete-2025-01-01_2025-12-31.json",
  )
  expect(
    JSON.parse(readOutput(/^heart-ai-complete-2025-01-01_2025-12-31\.json$/).toString()).metrics[0]
      .samples,
  ).toHaveLength(3)
})
