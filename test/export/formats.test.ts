import JSZip from "jszip"
import { read } from "xlsx"

import { DATA_FORMATS } from "@/services/export/job"

import { withEvenHeartRates } from "../../dev/sample/evenHeartRates"
import { querySqlite, readCsvRows, readMarkdownTable } from "../support/fileReaders"
import { createFixedSource } from "../support/fixedSource"
import { ALL_FORMATS, runTestExport, selectFormats, type TestExport } from "../support/jobHarness"
import { createKnownSource } from "../support/knownSource"
import { buildEcgSample, buildSample, WATCH_PROVENANCE } from "../support/sampleBuilders"
import { parseSheetXml, readSheetXmls, readWorkbook } from "../support/xlsxReader"

const START = Date.parse("2025-03-04T08:00:00-05:00")
const KNOWN_WEEK = { health: createKnownSource(START), dates: ["2025-03-03", "2025-03-09"] }

describe("a week with heart rates of 60, 70 and 80", () => {
  let result: TestExport

  beforeAll(async () => {
    result = await runTestExport({ ...KNOWN_WEEK, output: ALL_FORMATS })
  })

  test("acceptance 4: the CSV has one row per sample, all in count/min", () => {
    expect(readCsvRows(result.readOutput(/csv$/))).toMatchObject(
      ["60", "70", "80"].map((value) => ({ value, unit: "count/min" })),
    )
  })

  test("acceptance 5: the summary shows count 3, mean 70, median 70, min 60, max 80 and SD 10.0", () => {
    expect(readMarkdownTable(result.readOutput(/md$/).toString(), "## Heart rate")).toEqual([
      ["Whole range", "Count", "Mean", "Median", "Min", "Max", "SD"],
      ["Heart rate", "3", "70.0", "70.0", "60.0", "80.0", "10.0"],
    ])
  })

  test("acceptance 7: the workbook has Summary, a sheet per metric, Weekly, Monthly and Daily", async () => {
    expect(Object.keys(await readWorkbook(result.readOutput(/xlsx$/)))).toEqual([
      "Summary",
      "Heart rate",
      "Resting heart rate",
      "Walking heart rate",
      "Heart rate recovery",
      "Heart rate variability",
      "VO₂ max",
      "ECG",
      "Blood oxygen",
      "Blood pressure",
      "Respiratory rate",
      "Wrist temperature",
      "Weekly",
      "Monthly",
      "Daily",
    ])
  })

  test("acceptance 12: the samples table has sampleCount rows", () => {
    expect(result.job.sampleCount).toBe(3)
    expect(querySqlite(result.readOutput(/sqlite$/), "select count(*) from samples")).toEqual([
      { "count(*)": 3 },
    ])
  })

  test("files are named by format and local dates", () => {
    expect(result.files.map(({ fileName }) => fileName)).toEqual(
      DATA_FORMATS.map((format) => `heart-${format}-2025-03-03_2025-03-09.${format}`),
    )
  })

  test("the CSV starts with its ten columns and no byte order mark", () => {
    expect(result.readOutput(/csv$/).toString().split("\r\n")[0]).toBe(
      "metric,start,end,value,systolic,diastolic,unit,source,device,ecg_classification",
    )
  })

  test("SQLite's stats table has a row for all, the week and the month", () => {
    const figures = {
      metric: "heartRate",
      series: "value",
      count: 3,
      mean: 70,
      median: 70,
      min: 60,
      max: 80,
      std_dev: 10,
    }
    expect(querySqlite(result.readOutput(/sqlite$/), "SELECT * FROM stats")).toEqual([
      { ...figures, period: "all", period_start: "2025-03-03" },
      { ...figures, period: "week", period_start: "2025-03-03" },
      { ...figures, period: "month", period_start: "2025-03-01" },
    ])
  })

  test("SQLite has an index on metric and start", () => {
    const sql = "SELECT name FROM pragma_index_info('samples_metric_start')"
    expect(querySqlite(result.readOutput(/sqlite$/), sql)).toEqual([
      { name: "metric" },
      { name: "start" },
    ])
  })

  test("SQLite's metrics table describes each metric", () => {
    const rows = querySqlite(result.readOutput(/sqlite$/), "SELECT * FROM metrics")
    expect(rows).toHaveLength(11)
    expect(rows[5]).toEqual({
      key: "vo2Max",
      identifier: "HKQuantityTypeIdentifierVO2Max",
      unit: "mL/(kg·min)",
      definition: expect.stringContaining("oxygen"),
    })
  })

  test("JSON states when it was made, its range and its zone", () => {
    expect(JSON.parse(result.readOutput(/json$/).toString())).toMatchObject({
      generatedAt: "2026-01-15T07:00:00-05:00",
      range: {
        start: "2025-03-03T00:00:00-05:00",
        end: "2025-03-10T00:00:00-04:00",
        timeZone: "America/New_York",
      },
    })
  })

  test("XLSX cells display as dates and fixed decimals, and stay numbers", () => {
    const { Sheets } = read(result.readOutput(/xlsx$/))
    expect([
      Sheets["Heart rate"].A2,
      Sheets.Summary.D2,
      Sheets.Summary.J2,
      Sheets.Weekly.F2,
    ]).toMatchObject(
      ["2025-03-04 08:00:00", "2025-03-03", "10.0", "70.0"].map((text) => ({ t: "n", w: text })),
    )
  })

  test("XLSX date formats have ids outside the built-in range", async () => {
    const { files } = await JSZip.loadAsync(result.readOutput(/xlsx$/))
    const stylesXml = await files["xl/styles.xml"].async("string")
    expect(stylesXml.match(/\d+(?=" formatCode="yyyy)/g)).toEqual(["164", "165"])
  })

  test("every XLSX sheet has a frozen header and set widths", async () => {
    for (const sheetXml of Object.values(await readSheetXmls(result.readOutput(/xlsx$/)))) {
      expect(sheetXml).toMatch(/<pane ySplit="1"[^>]*state="frozen"\/>.*<col [^>]*customWidth="1"/)
    }
  })

  test("the Daily sheet has a row for every day, and leaves days without data blank", async () => {
    const { Daily } = await readWorkbook(result.readOutput(/xlsx$/))
    expect(Daily.slice(1).map((cells) => cells.slice(1))).toEqual([
      [],
      [70, 60, 80, 3],
      [],
      [],
      [],
      [],
      [],
    ])
  })
})

describe("without statistics", () => {
  let result: TestExport

  beforeAll(async () => {
    result = await runTestExport({
      ...KNOWN_WEEK,
      metricKeys: ["heartRate"],
      output: { ...ALL_FORMATS, includeStats: false },
    })
  })

  test("JSON has null stats", () => {
    expect(JSON.parse(result.readOutput(/json$/).toString()).metrics[0].stats).toBeNull()
  })

  test("SQLite's stats table is empty", () => {
    expect(querySqlite(result.readOutput(/sqlite$/), "SELECT * FROM stats")).toEqual([])
  })

  test("XLSX has readings only, still as dates", () => {
    const { SheetNames, Sheets } = read(result.readOutput(/xlsx$/))
    expect(SheetNames).toEqual(["Heart rate"])
    expect(Sheets["Heart rate"].A2.w).toBe("2025-03-04 08:00:00")
  })

  test("Markdown keeps them", () => {
    expect(result.readOutput(/md$/).toString()).toContain("|2025-03|3|70.0|70.0|60.0|80.0|10.0|")
  })
})

test("JSON carries the provenance that the store recorded", async () => {
  const recorded = { timeZone: "Asia/Tokyo", wasUserEntered: false, motionContext: "active" }
  const sample = buildSample("heartRate", START, 60, {
    provenance: { ...WATCH_PROVENANCE, ...recorded },
  })
  const { readOutput } = await runTestExport({
    health: createFixedSource([sample]),
    output: selectFormats("json"),
  })
  expect(JSON.parse(readOutput().toString()).metrics[0].samples).toMatchObject([
    { ...recorded, sourceBundleId: "com.example.watch", sourceVersion: "10.1" },
  ])
})

describe("ECG voltages", () => {
  const sample = buildEcgSample(START, "inconclusiveOther", 72)
  const health = createFixedSource(
    [sample],
    new Map([[sample.uuid, { samplingRateHz: 500, microvolts: [12.345, -7] }]]),
  )

  test("are in JSON, with the sampling rate and the platform's raw classification", async () => {
    const { readOutput } = await runTestExport({
      health,
      metricKeys: ["ecg"],
      output: selectFormats("json"),
    })
    expect(JSON.parse(readOutput().toString()).metrics[0].samples).toMatchObject([
      {
        ecgAverageHR: 72,
        ecgRawClassification: "inconclusiveOther",
        ecgSamplingRateHz: 500,
        ecgVoltagesMicrovolts: [12.345, -7],
      },
    ])
  })

  test("are in SQLite, keyed by uuid", async () => {
    const { readOutput } = await runTestExport({ health, output: selectFormats("sqlite") })
    expect(querySqlite(readOutput(), "SELECT * FROM ecg_points")).toEqual([
      { uuid: sample.uuid, point_index: 0, seconds: 0, microvolts: 12.345 },
      { uuid: sample.uuid, point_index: 1, seconds: 0.002, microvolts: -7 },
    ])
  })

  test.each([
    [["csv", "xlsx", "md"], 0],
    [["json", "sqlite"], 1],
  ])("for %j are read %i times", async (formats, readCount) => {
    const readEcgTrace = jest.fn(health.readEcgTrace)
    const { job } = await runTestExport({
      health: { ...health, readEcgTrace },
      output: selectFormats(...formats),
    })
    expect(job.state).toBe("done")
    expect(readEcgTrace).toHaveBeenCalledTimes(readCount)
  })
})

test("readings past 1,048,575 continue on a second sheet", async () => {
  const range = { start: START, end: START + 1_048_577_000 }
  const health = withEvenHeartRates(createFixedSource([]), { range, sampleCount: 1_048_577 })
  const { readOutput } = await runTestExport({
    health,
    metricKeys: ["heartRate"],
    output: { kind: "data", formats: ["xlsx"], includeStats: false },
  })

  const sheets = await readSheetXmls(readOutput())
  expect(Object.keys(sheets)).toEqual(["Heart rate", "Heart rate (2)"])
  expect(sheets["Heart rate"].slice(sheets["Heart rate"].lastIndexOf("<row "))).toMatch(
    /^<row r="1048576">/,
  )
  expect(parseSheetXml(sheets["Heart rate (2)"]).map(([cell]) => typeof cell)).toEqual([
    "string",
    "number",
    "number",
  ])
})
