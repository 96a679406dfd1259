import * as fc from "fast-check"

import type { MetricKey } from "@/constants/metrics"
import type { HealthSource } from "@/services/health/healthSource"
import { createPageReader, findFirstSample, readAllSamples } from "@/services/health/paging"
import type { Sample } from "@/services/health/sample"
import { DAY_MS, HOUR_MS } from "@/utils/calendar"

import { withEvenHeartRates } from "../../dev/sample/evenHeartRates"
import { createGeneratedSource } from "../../dev/sample/generatedSource"
import { PROPERTY_SEED } from "../support/arbitraries"
import { buildExportXml, buildSampleXml, loadArchiveTexts } from "../support/archiveBuilders"
import { createFixedSource, createRefusingSource } from "../support/fixedSource"
import { loadHealthConnect, loadHealthKit } from "../support/modelSources"
import { buildPressureSample, buildSample } from "../support/sampleBuilders"

const START = Date.UTC(2025, 2, 3)
const STORED_RANGE = { start: START, end: START + 3 * DAY_MS }
const INNER_RANGE = { start: START + 6 * HOUR_MS, end: START + 48 * HOUR_MS }

/** Five samples share each instant, so that ties cross page edges. */
const TIED_SAMPLES = Array.from({ length: 120 }, (_, index) => {
  const time = START + Math.floor(index / 5) * 3 * HOUR_MS
  return [
    buildSample("heartRate", time, 50 + index),
    buildPressureSample(time, 100 + index, 40 + index),
  ]
}).flat()

/** The sources that can hold given samples, with the finest time step that each can store. */
const LOADABLE_SOURCES: [string, (samples: Sample[]) => Promise<HealthSource>, number][] = [
  ["fixed source", async (samples) => createFixedSource(samples), 1],
  [
    "archive",
    (samples) => loadArchiveTexts({ "export.xml": buildExportXml(samples.map(buildSampleXml)) }),
    1000,
  ],
  ["HealthKit", (samples) => loadHealthKit(samples, 1), 1],
  ["HealthKit with series", (samples) => loadHealthKit(samples, 7), 1],
  ["Health Connect", (samples) => loadHealthConnect(samples, 1), 1],
  ["Health Connect with overlapping records", (samples) => loadHealthConnect(samples, 7), 1],
]

const ALL_SOURCES: [string, () => Promise<HealthSource>][] = [
  ...LOADABLE_SOURCES.map(([name, loadSource]) => [name, () => loadSource(TIED_SAMPLES)]),
  ["generated source", async () => createGeneratedSource(STORED_RANGE, async () => {})],
  [
    "even heart rates",
    async () =>
      withEvenHeartRates(createFixedSource(TIED_SAMPLES), {
        range: STORED_RANGE,
        sampleCount: 500,
      }),
  ],
]

function listReadings(samples: readonly Sample[]): string[] {
  return samples
    .map(({ start, value, systolic, diastolic }) => `${start} ${value} ${systolic}/${diastolic}`)
    .sort()
}

function listIds(samples: readonly Sample[]): string[] {
  return samples.map(({ uuid, start, value }) => `${uuid} ${start} ${value}`).sort()
}

describe.each(ALL_SOURCES)("%s", (_, createSource) => {
  describe.each<MetricKey>(["heartRate", "bloodPressure"])("%s", (metricKey) => {
    let source: HealthSource
    let allSamples: Sample[]
    let innerSamples: Sample[]

    beforeAll(async () => {
      source = await createSource()
      allSamples = await readAllSamples(source, metricKey, STORED_RANGE)
      innerSamples = allSamples.filter(
        ({ start }) => start >= INNER_RANGE.start && start < INNER_RANGE.end,
      )
      expect(innerSamples.length).toBeGreaterThan(1)
    })

    test.each([1, 3, 7])(
      "pages of %i give the samples of a half-open range, with stable ids",
      async (pageSize) => {
        expect(listIds(await readAllSamples(source, metricKey, INNER_RANGE, pageSize))).toEqual(
          listIds(innerSamples),
        )
      },
    )

    test("samples ascend by start across pages", async () => {
      const starts = (await readAllSamples(source, metricKey, STORED_RANGE, 7)).map(
        ({ start }) => start,
      )
      expect(starts).toEqual([...starts].sort((left, right) => left - right))
    })

    test("a page exceeds its size only if one instant fills it", async () => {
      const readNextPage = createPageReader(source, metricKey, STORED_RANGE, 4)
      for (let page = await readNextPage(); page; page = await readNextPage()) {
        expect(page.length <= 4 || page[0].start === page.at(-1)!.start).toBe(true)
      }
    })

    test("ids are unique", () => {
      expect(new Set(allSamples.map(({ uuid }) => uuid)).size).toBe(allSamples.length)
    })

    test("samples carry their metric's key and unit", () => {
      const expected = { metricKey, unit: source.describeMetric(metricKey)!.unit }
      expect(allSamples).toMatchObject(allSamples.map(() => expected))
    })

    test("count equals the number of samples read", async () => {
      expect(await source.count(metricKey, INNER_RANGE.start, INNER_RANGE.end)).toBe(
        innerSamples.length,
      )
    })

    test("latest has the greatest start", async () => {
      expect((await source.latest(metricKey))?.start).toBe(allSamples.at(-1)!.start)
    })

    test("the one-row probe finds the earliest start", async () => {
      expect((await findFirstSample(source, metricKey, INNER_RANGE))?.start).toBe(
        innerSamples[0].start,
      )
    })

    test("an empty range has no samples", async () => {
      expect(
        await readAllSamples(source, metricKey, {
          start: INNER_RANGE.start,
          end: INNER_RANGE.start,
        }),
      ).toEqual([])
    })
  })
})

describe.each(LOADABLE_SOURCES)("%s", (_, loadSource, stepMs) => {
  test("any tie-heavy store, range and page size gives exactly the stored readings", async () => {
    const timeArbitrary = fc.nat(25).map((step) => START + step * stepMs)
    const timesArbitrary = fc.array(timeArbitrary, { maxLength: 60, size: "max" })
    const property = fc.asyncProperty(
      timesArbitrary,
      timeArbitrary,
      timeArbitrary,
      fc.integer({ min: 1, max: 9 }),
      async (times, first, second, pageSize) => {
        const range = { start: Math.min(first, second), end: Math.max(first, second) }
        const samples = times.flatMap((time, index) => [
          buildSample("heartRate", time, 40 + index),
          buildPressureSample(time, 100 + index, 30 + index),
        ])
        const source = await loadSource(samples)

        const heartRates = await readAllSamples(source, "heartRate", range, pageSize)
        const pressures = await readAllSamples(source, "bloodPressure", range, pageSize)
        const expected = samples.filter(({ start }) => start >= range.start && start < range.end)
        expect(listReadings([...heartRates, ...pressures])).toEqual(listReadings(expected))
      },
    )
    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 400 })
  })

  test("an empty store has no latest sample", async () => {
    expect(await (await loadSource([])).latest("heartRate")).toBeNull()
  })
})

test("the refusing source returns an empty last page", async () => {
  expect(await createRefusingSource().readPage("heartRate", 0, START, null)).toEqual({
    samples: [],
    nextCursor: null,
  })
})
