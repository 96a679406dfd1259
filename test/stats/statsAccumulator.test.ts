import { format, parseISO, startOfISOWeek } from "date-fns"
import * as fc from "fast-check"

import { getMetric } from "@/constants/metrics"
import type { Sample } from "@/services/health/sample"
import { createStatsAccumulator } from "@/services/stats/statsAccumulator"
import { groupBy, splitIntoChunks } from "@/utils/collections"
import { createIntlTimeZone } from "@/utils/intlTimeZone"

import { createRandom } from "../../dev/sample/random"
import { clockChangeArbitrary, distanceArbitrary, PROPERTY_SEED } from "../support/arbitraries"
import { formatWithIntl } from "../support/intlTimestamp"
import { computeReferenceFigures } from "../support/referenceStats"
import { buildEcgSample, buildPressureSample, buildSample } from "../support/sampleBuilders"

const TIME = Date.parse("2025-03-01T12:00:00Z")

const REFERENCE_PERIOD_STARTS = {
  all: () => "1970-01-01",
  week: (date: string) => format(startOfISOWeek(parseISO(date)), "yyyy-MM-dd"),
  month: (date: string) => `${date.slice(0, 7)}-01`,
  day: (date: string) => date,
}

function computeStats(samples: Sample[], timeZoneName = "America/New_York") {
  const accumulator = createStatsAccumulator(
    getMetric(samples[0].metricKey),
    0,
    createIntlTimeZone(timeZoneName),
    async () => {},
  )
  for (const slice of splitIntoChunks(samples, 7)) accumulator.addSamples(slice)
  return accumulator.computeStats()
}

test("every period equals the reference implementation across clock changes", async () => {
  const valueArbitrary = fc.oneof(
    fc.integer({ min: 58, max: 62 }),
    fc.integer({ min: -5, max: 900 }),
    fc.integer({ min: -20_000, max: 2_000_000 }).map((value) => value / 10_000),
  )
  const readingsArbitrary = fc.array(fc.tuple(distanceArbitrary, valueArbitrary), {
    minLength: 1,
    maxLength: 300,
    size: "max",
  })

  const property = fc.asyncProperty(
    clockChangeArbitrary,
    readingsArbitrary,
    async ({ timeZoneName, instant }, readings) => {
      const samples = readings
        .map(([distance, value]) => buildSample("heartRateVariability", instant + distance, value))
        .sort((left, right) => left.start - right.start)
      const stats = await computeStats(samples, timeZoneName)

      for (const [period, getStart] of Object.entries(REFERENCE_PERIOD_STARTS)) {
        const groups = groupBy(samples, ({ start }) =>
          getStart(formatWithIntl(start, timeZoneName).slice(0, 10)),
        )
        const expectedRows = [...groups.keys()].sort().map((periodStart) => ({
          periodStart,
          ...computeReferenceFigures(
            groups.get(periodStart)!.map(({ value }) => value!),
            2,
          ),
        }))
        expect(stats[period]).toMatchObject(expectedRows)
      }
    },
  )
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 })
})

test("days stay in order when a clock change goes back across midnight", async () => {
  const samples = ["2010-11-07T00:00:30-02:30", "2010-11-06T23:30:00-03:30"].map((time) =>
    buildSample("heartRate", time, 60),
  )
  const stats = await computeStats(samples, "America/St_Johns")
  expect(stats.day.map(({ periodStart }) => periodStart)).toEqual(["2010-11-06", "2010-11-07"])
})

test("the median of 60,000 fractional values with an outlier is exact", async () => {
  const random = createRandom(1, 1)
  const values = [1e7, ...Array.from({ length: 59_999 }, () => 1000 * random())]
  const stats = await computeStats(
    values.map((value, index) => buildSample("heartRateVariability", TIME + index * 1000, value)),
  )
  expect(stats.all).toMatchObject([computeReferenceFigures(values, 2)])
})

test("a single reading has no standard deviation", async () => {
  const stats = await computeStats([buildSample("heartRate", TIME, 61)])
  expect(stats.all).toMatchObject([{ count: 1, mean: 61, median: 61, stdDev: null }])
})

test("systolic and diastolic are counted separately", async () => {
  const stats = await computeStats([
    buildPressureSample(TIME, 120, 80),
    buildPressureSample(TIME, 131, null),
  ])
  expect(stats.all).toMatchObject([
    { series: "systolic", count: 2, mean: 125.5 },
    { series: "diastolic", count: 1, mean: 80 },
  ])
})

test("ECGs give an average heart rate and a count per classification", async () => {
  const stats = await computeStats([
    buildEcgSample(TIME, "sinusRhythm", 60),
    buildEcgSample(TIME, "sinusRhythm", 71),
    buildEcgSample(TIME, "inconclusivePoorReading", null),
  ])
  expect(stats.all).toMatchObject([
    { series: "averageHeartRate", count: 2, mean: 65.5 },
    { series: "Sinus rhythm", count: 2, mean: null },
    { series: "Inconclusive (poor recording)", count: 1, mean: null },
  ])
})
