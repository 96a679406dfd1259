import * as fc from "fast-check"
import { SaxesParser } from "saxes"

import { REPORT_LIMITS, REPORT_TYPES, type ReportType } from "@/services/export/job"
import type { Sample } from "@/services/health/sample"
import { DAY_MS } from "@/utils/calendar"

import { withEvenHeartRates } from "../../dev/sample/evenHeartRates"
import { PROPERTY_SEED, userTextArbitrary } from "../support/arbitraries"
import { createFixedSource } from "../support/fixedSource"
import { createRealisticSource, runTestExport } from "../support/jobHarness"
import {
  buildEcgSample,
  buildPressureSample,
  buildSample,
  WATCH_PROVENANCE,
} from "../support/sampleBuilders"

const START = Date.parse("2025-03-01T12:00:00-05:00")
const CHART_REPORTS: ReportType[] = ["doctorVisit", "annual", "timeline"]

function createSource(samples: Sample[], microvolts = [0, 500, 0]) {
  return {
    ...createFixedSource(samples),
    readEcgTrace: async () => ({ samplingRateHz: 500, microvolts }),
  }
}

/** Parses each page as strict XML, and returns its element names and its text in order. */
async function renderReport(reportType: ReportType, health, setup = {}) {
  const { readOutput, preview } = await runTestExport({
    health,
    output: { kind: "report", reportType },
    ...setup,
  })
  const html = readOutput().toString()
  const elementNames = new Set<string>()
  const pages = html.match(/<section>.*?<\/section>/gs)!.map((pageXml) => {
    const texts: string[] = []
    const parser = new SaxesParser()
    parser.on("opentag", ({ name }) => elementNames.add(name))
    parser.on("text", (text) => texts.push(text))
    parser.write(pageXml).close()
    return texts.join("|")
  })
  return { html, pages, elementNames, preview }
}

test("any name, note, source or device name stays text", async () => {
  const removeBlanks = (text: string) => text.replace(/[\s\0-\x1f\x7f-\x9f\ufffe\uffff]/g, "")
  const property = fc.asyncProperty(
    fc.constantFrom(...REPORT_TYPES),
    userTextArbitrary,
    async (reportType, text) => {
      const provenance = { ...WATCH_PROVENANCE, sourceName: text, deviceName: text }
      const samples = [
        buildEcgSample(START, "notSet", 60),
        buildPressureSample(START, 120, 80),
      ].map((sample) => ({ ...sample, provenance }))
      const { pages, elementNames } = await renderReport(reportType, createSource(samples), {
        reportOptions: { name: text, note: text, ecgUuids: null },
      })

      expect(["section", "svg", "g", "text", "path", "circle"]).toEqual(
        expect.arrayContaining([...elementNames]),
      )
      expect(removeBlanks(pages[0])).toContain(removeBlanks(text))
    },
  )
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 })
})

describe("Doctor Visit", () => {
  test("lists the newest ten ECGs in the range, newest first", async () => {
    const samples = Array.from({ length: 13 }, (_, index) =>
      buildEcgSample(START + index * DAY_MS, "sinusRhythm", 61 + index, index === 11),
    )
    const { pages } = await renderReport("doctorVisit", createSource(samples), {
      dates: ["2025-03-01", "2025-03-12"],
    })
    expect(pages[0]).toContain(
      "Symptoms logged|12 Mar 2025, 13:00|Sinus rhythm|72 count/min|Yes|11 Mar",
    )
    expect(pages[0].match(/\d+(?= count\/min\|(Yes|No))/g)!.map(Number)).toEqual([
      72, 71, 70, 69, 68, 67, 66, 65, 64, 63,
    ])
  })

  test.each(["心", "a\n"])(
    "keeps vitals and ECGs on page 1 of Letter under the longest name and note of %j",
    async (text) => {
      const reportOptions = {
        name: "".padEnd(REPORT_LIMITS.nameLength, text),
        note: "".padEnd(REPORT_LIMITS.noteLength, text),
        ecgUuids: null,
      }
      const { pages } = await renderReport("doctorVisit", createRealisticSource(), {
        region: "US",
        reportOptions,
      })
      expect(pages[0]).toMatch(/Summary vitals.*Recent ECGs/)
    },
  )

  test("names the method of heart rate variability", async () => {
    const source = createSource([buildSample("heartRateVariability", START, 40)])
    expect((await renderReport("doctorVisit", source)).pages[0]).toContain(
      "Heart rate variability (SDNN)|ms",
    )
  })

  test("previews page 1 alone", async () => {
    const { preview, pages } = await renderReport("doctorVisit", createRealisticSource(), {
      dates: ["2025-03-01", "2025-03-07"],
    })
    expect(preview!.html.match(/Page \d+ of \d+/g)).toEqual([`Page 1 of ${pages.length}`])
  })
})

test("Annual Heart gives each month's days with data, and no figures for a month without", async () => {
  const samples = [0, 1, 1].map((dayIndex, index) =>
    buildSample("heartRate", START + dayIndex * DAY_MS, 60 + 10 * index),
  )
  const { pages } = await renderReport("annual", createSource(samples))
  expect(pages.join()).toContain("Feb 2025|0|0|Mar 2025|2|3|70.0|70.0|60.0|80.0|10.0|Apr 2025|0|0")
})

describe("Blood Pressure Log", () => {
  test("has morning, evening and overall means, with and without the first day", async () => {
    const samples = [
      buildPressureSample("2025-03-01T07:00:00-05:00", 150, 90),
      buildPressureSample("2025-03-02T11:59:59-05:00", 120, 80),
      buildPressureSample("2025-03-02T12:00:00-05:00", 110, 70),
      buildPressureSample("2025-03-02T17:59:59-05:00", 100, null),
      buildPressureSample("2025-03-02T18:00:00-05:00", 131, 85),
    ]
    const { pages } = await renderReport("bloodPressure", createSource(samples))
    const [allDays, withoutFirstDay] = pages[0].split("Without the first day")
    expect(allDays).toContain(
      "Morning|135.0|2|85.0|2|Evening|131.0|1|85.0|1|All readings|122.2|5|81.3|4",
    )
    expect(withoutFirstDay).toContain(
      "Morning|120.0|1|80.0|1|Evening|131.0|1|85.0|1|All readings|115.3|4|78.3|3",
    )
  })

  test("lists every reading, under a header that repeats on each page", async () => {
    const samples = Array.from({ length: 150 }, (_, index) =>
      buildPressureSample(START + index * DAY_MS, 120, 80),
    )
    const { pages } = await renderReport("bloodPressure", createSource(samples))
    expect(pages.join().match(/\|120\|80\|Test Watch/g)).toHaveLength(150)
    for (const page of pages) expect(page).toContain("Date|Time|Part of day|Systolic (mmHg)")
  })
})

describe("ECG Recordings", () => {
  const samples = [0, 1, 2].map((index) =>
    buildEcgSample(START + index * DAY_MS, "sinusRhythm", 60),
  )

  test("has a page for each chosen recording", async () => {
    const reportOptions = { name: "", note: "", ecgUuids: [samples[0].uuid, samples[2].uuid] }
    const { pages } = await renderReport("ecg", createSource(samples), { reportOptions })
    expect(pages).toEqual([
      expect.stringContaining("3 Mar 2025, 12:00"),
      expect.stringContaining("1 Mar 2025, 12:00"),
    ])
  })

  test("continues a 60-second recording on a second page", async () => {
    const { pages } = await renderReport(
      "ecg",
      createSource([samples[0]], new Array(30_000).fill(0)),
    )
    expect(pages).toEqual([
      expect.stringContaining("0 s|10 s|20 s|30 s"),
      expect.stringContaining("40 s|50 s"),
    ])
  })

  test.each([
    [[0, 20_000, -20_000], "goes beyond the grid"],
    [[], "holds no trace"],
  ])("says of the trace %j that it %s", async (microvolts, notice) => {
    expect((await renderReport("ecg", createSource([samples[0]], microvolts))).pages).toEqual([
      expect.stringContaining(notice),
    ])
  })
})

describe.each(CHART_REPORTS)("%s", (reportType) => {
  test.each([
    ["one point", [0]],
    ["a flat series", [0, 31, 62]],
  ])("draws %s with finite coordinates", async (_, dayIndexes) => {
    const { html, elementNames } = await renderReport(
      reportType,
      createSource(
        dayIndexes.map((index) => buildSample("wristTemperature", START + index * DAY_MS, 0)),
      ),
    )
    expect(html).not.toMatch(/NaN|Infinity/)
    expect(elementNames).toContain("circle")
  })

  test("does not grow with the sample count", async () => {
    const range = { start: START, end: START + 200 * DAY_MS }
    const small = await renderReport(
      reportType,
      withEvenHeartRates(createSource([]), { range, sampleCount: 2000 }),
    )
    const large = await renderReport(
      reportType,
      withEvenHeartRates(createSource([]), { range, sampleCount: 200_000 }),
    )
    expect(large.html.length / small.html.length).toBeLessThan(1.1)
  })
})
