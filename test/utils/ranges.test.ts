import { DAY_MS } from "@/utils/calendar"
import { createIntlTimeZone } from "@/utils/intlTimeZone"
import { resolveRange } from "@/utils/ranges"

const NOW = Date.parse("2025-06-15T10:00:00-04:00")
const NEW_YORK = createIntlTimeZone("America/New_York")

function resolveCustom(startDate: string, endDate: string) {
  return resolveRange({ preset: "custom", startDate, endDate }, NOW, NEW_YORK)
}

test.each([
  ["week", 7],
  ["month", 30],
  ["year", 365],
] as const)("%s is the last %i days up to now", (preset, dayCount) => {
  expect(resolveRange({ preset }, NOW, NEW_YORK)).toEqual({
    start: NOW - dayCount * DAY_MS,
    end: NOW,
  })
})

test("a custom range covers whole local days across a clock change", () => {
  expect(resolveCustom("2025-03-09", "2025-03-09")).toEqual({
    start: Date.parse("2025-03-09T00:00:00-05:00"),
    end: Date.parse("2025-03-10T00:00:00-04:00"),
  })
})

test("a custom range that ends today ends now", () => {
  expect(resolveCustom("2025-06-01", "2025-06-15").end).toBe(NOW)
})

test("a custom range may span exactly 20 years", () => {
  expect(resolveCustom("2005-06-15", "2025-06-15").start).toBe(
    Date.parse("2005-06-15T00:00:00-04:00"),
  )
})

test("a calendar year ends at the next 1 January", () => {
  expect(resolveRange({ preset: "calendarYear", year: 2024 }, NOW, NEW_YORK)).toEqual({
    start: Date.parse("2024-01-01T00:00:00-05:00"),
    end: Date.parse("2025-01-01T00:00:00-05:00"),
  })
})

test.each([
  ["2025-06-02", "2025-06-01", "The start date must be on or before the end date."],
  ["2025-06-01", "2025-06-16", "The end date can't be after today."],
  ["2005-06-14", "2025-06-15", "The range can't be longer than 20 years."],
  ["2025-02-30", "2025-06-01", 'Invalid date "2025-02-30"'],
  ["01/02/2025", "2025-06-01", 'Invalid date "01/02/2025"'],
])("%s to %s is rejected: %s", (startDate, endDate, message) => {
  expect(() => resolveCustom(startDate, endDate)).toThrow(message)
})
