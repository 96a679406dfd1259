import * as fc from "fast-check"

import { getMetric } from "@/constants/metrics"
import { createTimeAxis, createValueAxis } from "@/services/reports/axes"
import { downsampleTrace } from "@/services/reports/ecgDownsampling"
import { buildTrendLines } from "@/services/reports/trendLines"

import { generateEcgTrace } from "../../dev/sample/ecgTrace"
import { PROPERTY_SEED } from "../support/arbitraries"
import { buildEcgSample } from "../support/sampleBuilders"

test("a month without data splits the line", () => {
  const month = [
    ["2025-01-01", 60],
    ["2025-02-01", 61],
    ["2025-04-01", 62],
  ].map(([periodStart, mean]) => ({ series: "value", periodStart, mean }))
  const [line] = buildTrendLines({ metric: getMetric("heartRate"), stats: { month } }, "month", {
    rangeStart: "2025-01-01",
    rangeEnd: "2025-12-31",
  })
  expect(line.runs.map((run) => run.map(({ mean }) => mean))).toEqual([[60, 61], [62]])
})

test("a value axis contains its values, and has 2 to 6 distinct labels", () => {
  const property = fc.property(
    fc.array(fc.double({ min: -5, max: 300, noNaN: true }), { minLength: 1 }),
    (values) => {
      const { min, max, ticks } = createValueAxis(values, 2)
      expect(values.every((value) => value > min && value < max)).toBe(true)
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length)
      expect(ticks.length >= 2 && ticks.length <= 6).toBe(true)
    },
  )
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 })
})

test("a time axis of one day to 20 years has 1 to 11 ticks", () => {
  const property = fc.property(
    fc.integer({ min: 13_000, max: 21_000 }),
    fc.oneof(fc.nat(400), fc.nat(7305)),
    (firstDay, span) => {
      const { length } = createTimeAxis(firstDay, firstDay + span).ticks
      expect(length >= 1 && length <= 11).toBe(true)
    },
  )
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 })
})

test("thinning an ECG drops points, but no peak or trough", () => {
  const { microvolts } = generateEcgTrace(buildEcgSample(0, "atrialFibrillation", 110))
  const keptIndexes = new Set(downsampleTrace(microvolts, 0, microvolts.length - 1))
  const extremeIndexes = [...microvolts.keys()].filter(
    (index) =>
      (microvolts[index] - microvolts[index - 1]) * (microvolts[index + 1] - microvolts[index]) < 0,
  )

  expect(keptIndexes.size).toBeLessThan(microvolts.length * 0.7)
  expect(extremeIndexes.length).toBeGreaterThan(100)
  expect(extremeIndexes.filter((index) => !keptIndexes.has(index))).toEqual([])
})
