import * as fc from "fast-check"

import { formatIsoDate } from "@/utils/calendar"
import { createIntlTimeZone } from "@/utils/intlTimeZone"
import { createTimestampFormatter } from "@/utils/timestamps"
import { createTimeZone, getDayStart, getLocalDay } from "@/utils/timeZone"

import { clockChangeArbitrary, distanceArbitrary, PROPERTY_SEED } from "../support/arbitraries"
import { formatWithIntl } from "../support/intlTimestamp"

test("timestamps equal Intl's around clock changes, in any order", () => {
  const property = fc.property(
    clockChangeArbitrary,
    fc.array(distanceArbitrary, { minLength: 50 }),
    ({ timeZoneName, instant }, distances) => {
      const formatTimestamp = createTimestampFormatter(createIntlTimeZone(timeZoneName))
      const instants = distances.map((distance) => instant + distance)
      expect(instants.map(formatTimestamp)).toEqual(
        instants.map((time) => formatWithIntl(time, timeZoneName)),
      )
    },
  )
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 })
})

test("a day starts at the first instant that Intl gives its date", () => {
  const property = fc.property(
    clockChangeArbitrary,
    distanceArbitrary,
    ({ timeZoneName, instant }, distance) => {
      const timeZone = createIntlTimeZone(timeZoneName)
      const day = getLocalDay(instant + distance, timeZone)
      const start = getDayStart(day, timeZone)
      expect(formatWithIntl(start, timeZoneName).slice(0, 10)).toBe(formatIsoDate(day))
      expect(formatWithIntl(start - 1, timeZoneName).slice(0, 10) < formatIsoDate(day)).toBe(true)
    },
  )
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 })
})

test("UTC is written as +00:00, with whole seconds", () => {
  const formatTimestamp = createTimestampFormatter(createIntlTimeZone("UTC"))
  expect(formatTimestamp(Date.parse("2025-03-01T10:20:30.999Z"))).toBe("2025-03-01T10:20:30+00:00")
})

test("a year of hourly timestamps needs fewer than 100 offset lookups", () => {
  const lookupOffset = jest.fn(() => 60)
  const formatTimestamp = createTimestampFormatter(createTimeZone("Test/Fixed", lookupOffset))
  for (let hour = 0; hour < 365 * 24; hour++) formatTimestamp(Date.UTC(2025, 0, 1, hour))
  expect(lookupOffset.mock.calls.length).toBeLessThan(100)
})
