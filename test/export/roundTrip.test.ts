import * as fc from "fast-check"

import { ECG_CLASSIFICATIONS } from "@/constants/ecgLabels"
import { getMetric, METRIC_KEYS } from "@/constants/metrics"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { DAY_MS } from "@/utils/calendar"

import {
  clockChangeArbitrary,
  distanceArbitrary,
  PROPERTY_SEED,
  userTextArbitrary,
} from "../support/arbitraries"
import { querySqlite, readCsvRows } from "../support/fileReaders"
import { createFixedSource } from "../support/fixedSource"
import { formatWithIntl } from "../support/intlTimestamp"
import { runTestExport, selectFormats } from "../support/jobHarness"
import {
  buildEcgSample,
  buildPressureSample,
  buildSample,
  WATCH_PROVENANCE,
} from "../support/sampleBuilders"
import { readWorkbook } from "../support/xlsxReader"

// Each format, read back by an independent parser, gives the rows that went in, whatever their
// text.

const valueArbitrary = fc.oneof(
  fc.nat(250),
  fc.integer({ min: -1e9, max: 2e11 }).map((value) => value / 1e9),
)

const readingArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom("heartRate", "vo2Max", "wristTemperature"), valueArbitrary)
    .map(([key, value]) => buildSample(key, 0, value)),
  fc
    .tuple(fc.option(valueArbitrary), fc.option(valueArbitrary))
    .map(([systolic, diastolic]) => buildPressureSample(0, systolic, diastolic)),
  fc
    .tuple(fc.constantFrom(...ECG_CLASSIFICATIONS), fc.option(valueArbitrary))
    .map(([classification, rate]) => buildEcgSample(0, classification, rate)),
)

const rowArbitrary = fc.tuple(
  readingArbitrary,
  distanceArbitrary,
  fc.constantFrom(0, 999, DAY_MS / 2),
  userTextArbitrary,
  fc.option(userTextArbitrary),
)

function assertRoundTrip(
  format,
  assertOutput: (
    bytes: Buffer,
    samples: Sample[],
    formatTime: (instant: number) => string,
  ) => unknown,
) {
  const property = fc.asyncProperty(
    clockChangeArbitrary,
    fc.array(rowArbitrary, { minLength: 1, maxLength: 40, size: "max" }),
    async ({ timeZoneName, instant }, rows) => {
      const samples = rows
        .map(([reading, distance, durationMs, sourceName, deviceName]) => ({
          ...reading,
          start: instant + distance,
          end: instant + distance + durationMs,
          provenance: { ...WATCH_PROVENANCE, sourceName, deviceName },
        }))
        .sort(
          (left, right) =>
            METRIC_KEYS.indexOf(left.metricKey) - METRIC_KEYS.indexOf(right.metricKey) ||
            left.start - right.start,
        )
      const health = {
        ...createFixedSource(samples),
        readEcgTrace: async () => ({ samplingRateHz: 512, microvolts: [1] }),
      }
      const dates = [-45, 45].map((dayCount) =>
        new Date(instant + dayCount * DAY_MS).toISOString().slice(0, 10),
      )

      const { readOutput } = await runTestExport({
        health,
        output: selectFormats(format),
        timeZoneName,
        dates,
      })
      await assertOutput(readOutput(), samples, (time) => formatWithIntl(time, timeZoneName))
    },
  )
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 40 })
}

function toTableRow(sample: Sample, formatTime: (instant: number) => string) {
  const { metricKey, value, systolic, diastolic, unit, provenance } = sample
  return {
    metric: metricKey,
    start: formatTime(sample.start),
    end: formatTime(sample.end),
    value,
    systolic,
    diastolic,
    unit,
    source: provenance.sourceName,
    device: provenance.deviceName,
    ecg_classification: getEcgLabel(sample),
  }
}

test("CSV, where text that would run as a formula gets an apostrophe", () =>
  assertRoundTrip("csv", (bytes, samples, formatTime) => {
    const toField = (value) =>
      typeof value === "string" && "=+-@\t\r".includes(value[0]) ? `'${value}` : String(value ?? "")
    expect(readCsvRows(bytes).map(Object.values)).toEqual(
      samples.map((sample) => Object.values(toTableRow(sample, formatTime)).map(toField)),
    )
  }))

test("SQLite", () =>
  assertRoundTrip("sqlite", (bytes, samples, formatTime) => {
    expect(querySqlite(bytes, "SELECT * FROM samples")).toEqual(
      samples.map((sample) => ({ ...toTableRow(sample, formatTime), uuid: sample.uuid })),
    )
  }))

test("JSON", () =>
  assertRoundTrip("json", (bytes, samples, formatTime) => {
    const expected = samples.map((sample) => {
      const { metric, source, device, ecg_classification, ...shared } = toTableRow(
        sample,
        formatTime,
      )
      return {
        ...shared,
        metricKey: metric,
        uuid: sample.uuid,
        sourceName: source,
        deviceName: device,
        ecgClassification: ecg_classification,
      }
    })
    expect(JSON.parse(bytes.toString()).metrics.flatMap((metric) => metric.samples)).toMatchObject(
      expected,
    )
  }))

test("XLSX", () =>
  assertRoundTrip("xlsx", async (bytes, samples, formatTime) => {
    const toTimestamp = (serial, offset) =>
      new Date(Math.round((serial - 25_569) * DAY_MS)).toISOString().replace(".000Z", offset)
    const sheets = await readWorkbook(bytes)
    const rows = METRIC_KEYS.flatMap((key) => sheets[getMetric(key).displayName].slice(1))
    const expected = samples.map((sample) => {
      const row = toTableRow(sample, formatTime)
      const valueCells = {
        quantity: [row.value],
        bloodPressure: [row.systolic, row.diastolic],
        ecg: [row.value, row.ecg_classification],
      }
      return [
        row.start,
        row.end,
        ...valueCells[getMetric(sample.metricKey).kind],
        row.source,
        row.device,
      ]
    })
    expect(
      rows.map(([start, startOffset, end, endOffset, ...cells]) => [
        toTimestamp(start, startOffset),
        toTimestamp(end, endOffset),
        ...cells,
      ]),
    ).toEqual(expected)
  }))

test("Markdown, which counts every row and holds no user text", () =>
  assertRoundTrip("md", (bytes, samples) => {
    const markdown = bytes.toString()
    const [total, ...metricCounts] = [...markdown.matchAll(/^- Samples: (\d+)$/gm)].map(
      ([, count]) => Number(count),
    )
    expect(total).toBe(samples.length)
    expect(metricCounts).toEqual(
      METRIC_KEYS.map((key) => samples.filter(({ metricKey }) => metricKey === key).length),
    )
    expect(markdown).not.toMatch(/[<>=@\\\r\t\0💓]/u)
  }))
