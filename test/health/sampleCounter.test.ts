import * as fc from "fast-check"

import { createSampleCounter } from "@/services/health/sampleCounter"
import { DAY_MS } from "@/utils/calendar"

import { PROPERTY_SEED } from "../support/arbitraries"
import { createFixedSource } from "../support/fixedSource"
import { buildSample } from "../support/sampleBuilders"

function createDailyCounter() {
  const source = createFixedSource(
    Array.from({ length: 1000 }, (_, day) => buildSample("heartRate", day * DAY_MS, 60)),
  )
  const countSpy = jest.spyOn(source, "count")
  const counter = createSampleCounter(source)
  const countDays = (firstDay: number, endDay: number) =>
    counter.countSamples(
      "heartRate",
      { start: firstDay * DAY_MS, end: endDay * DAY_MS },
      new AbortController().signal,
    )
  return { counter, countSpy, countDays }
}

test("any sequence of ranges is counted exactly", async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(fc.nat(500), fc.nat(500))),
    async (ranges) => {
      const { countDays } = createDailyCounter()
      for (const [firstDay, dayCount] of ranges)
        expect(await countDays(firstDay, firstDay + dayCount)).toBe(dayCount)
    },
  )
  await fc.assert(property, { seed: PROPERTY_SEED })
})

test("a shifted range queries only its edges", async () => {
  const { countSpy, countDays } = createDailyCounter()
  await countDays(0, 365)
  countSpy.mockClear()
  await countDays(1, 366)
  expect(countSpy.mock.calls).toEqual([
    ["heartRate", 0, DAY_MS],
    ["heartRate", 365 * DAY_MS, 366 * DAY_MS],
  ])
})

test("clearing the cache makes it query again", async () => {
  const { counter, countSpy, countDays } = createDailyCounter()
  await countDays(0, 30)
  counter.clearCache()
  await countDays(0, 30)
  expect(countSpy).toHaveBeenCalledTimes(2)
})

test("a store error is never turned into zero", async () => {
  const { countSpy, countDays } = createDailyCounter()
  countSpy.mockRejectedValue(new Error("I/O error"))
  await expect(countDays(0, 30)).rejects.toThrow("I/O error")
})
