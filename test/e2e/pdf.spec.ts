import { expect, test } from "@playwright/test"

import { ECG_CLASSIFICATIONS, ECG_LABELS } from "@/constants/ecgLabels"
import { REPORT_LIMITS, REPORT_TYPES, type ReportType } from "@/services/export/job"
import { DAY_MS } from "@/utils/calendar"

import { createFixedSource } from "../support/fixedSource"
import { createRealisticSource, runTestExport } from "../support/jobHarness"
import { findJudgementWords } from "../support/judgementWords"
import { buildEcgSample } from "../support/sampleBuilders"

import { readPdfPages } from "./support/pdfReader"

const START = Date.UTC(2025, 2, 1, 12)
const PAPERS = [
  { region: "DE", name: "A4", size: [595, 842] },
  { region: "US", name: "Letter", size: [612, 792] },
]

/** A year of sample data whose ECGs have each of the seven classifications once. */
function createSource() {
  const realistic = createRealisticSource()
  const ecgs = createFixedSource(
    ECG_CLASSIFICATIONS.map((classification, index) =>
      buildEcgSample(START + index * DAY_MS, classification, 70),
    ),
  )
  return {
    ...realistic,
    readPage: (key, ...args) => (key === "ecg" ? ecgs : realistic).readPage(key, ...args),
  }
}

async function printReport(
  reportType: ReportType,
  region: string,
  health,
  reportOptions = undefined,
) {
  const { readOutput } = await runTestExport({
    health,
    region,
    reportOptions,
    output: { kind: "report", reportType },
    printsPdf: true,
  })
  return readPdfPages(readOutput())
}

for (const { region, name, size } of PAPERS) {
  for (const reportType of REPORT_TYPES) {
    test.describe(`${reportType} on ${name}`, () => {
      test.describe.configure({ mode: "default" })
      let pages

      test.beforeAll(async () => {
        const reportOptions = {
          name: "W".repeat(REPORT_LIMITS.nameLength),
          note: "M".repeat(REPORT_LIMITS.noteLength),
          ecgUuids: null,
        }
        pages = await printReport(reportType, region, createSource(), reportOptions)
      })

      test("has the region's paper size", () => {
        const [width, height] = reportType === "ecg" ? [...size].reverse() : size
        for (const page of pages)
          expect(Math.hypot(page.widthPoints - width, page.heightPoints - height)).toBeLessThan(1.5)
      })

      test("has a numbered footer on every page", () => {
        pages.forEach(({ text }, index) => {
          expect(text).toContain(
            `Generated 15 Jan 2026 by Heartsheet · 1 Jan 2025 to 31 Dec 2025 · Not medical advice Page ${index + 1} of ${pages.length}`,
          )
        })
      })

      test("keeps all text inside the printable area", () => {
        for (const { textMargin } of pages) expect(textMargin).toBeGreaterThan(8)
      })

      test("is vector graphics in black and grey", () => {
        for (const { imageCount, colors } of pages) {
          expect(imageCount).toBe(0)
          expect(colors).toContain("#000000")
          expect(colors.filter((color) => !/^#(..)\1\1$/.test(color))).toEqual([])
        }
      })

      test("holds no judgement word", () => {
        const text = pages.map((page) => page.text).join(" ")
        const expectedLabels = reportType === "bloodPressure" ? [] : Object.values(ECG_LABELS)
        for (const label of expectedLabels)
          expect(text.replaceAll(" ", "")).toContain(label.replaceAll(" ", ""))
        expect(findJudgementWords(text)).toEqual([])
      })
    })
  }

  test(`an ECG on ${name} prints one second as 25 mm and 1 mV as 10 mm, within 1%`, async () => {
    // A ramp that rises by 3 mV in 4 seconds. No other path is both this narrow and this high.
    const microvolts = Array.from({ length: 2001 }, (_, index) => index * 1.5)
    const sample = buildEcgSample(START, "notSet", null)
    const [page] = await printReport(
      "ecg",
      region,
      createFixedSource([sample], new Map([[sample.uuid, { samplingRateHz: 500, microvolts }]])),
    )

    const traces = page.pathSizes.filter(({ width, height }) => width < 200 && height > 15)
    expect(traces).toHaveLength(1)
    expect(Math.abs(traces[0].width / 4 / 25 - 1)).toBeLessThan(0.01)
    expect(Math.abs(traces[0].height / 3 / 10 - 1)).toBeLessThan(0.01)
  })
}
