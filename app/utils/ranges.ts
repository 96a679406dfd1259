import {
  addMonths,
  DAY_MS,
  type EpochDay,
  formatIsoDate,
  getYear,
  getYearStart,
  type IsoDate,
  parseIsoDate,
} from "./calendar"
import { getDayStart, getLocalDay, type TimeZone } from "./timeZone"

/** A half-open interval in epoch milliseconds. A sample is inside it if its start is. */
export interface TimeRange {
  start: number
  end: number
}

export const RANGE_PRESETS = ["week", "month", "year", "custom", "calendarYear"] as const
export type RangePreset = (typeof RANGE_PRESETS)[number]

/** A range as the user chose it. Custom dates are both included. */
export type RangeSelection =
  | { preset: "week" | "month" | "year" }
  | { preset: "custom"; startDate: IsoDate; endDate: IsoDate }
  | { preset: "calendarYear"; year: number }

export type CustomRangeSelection = Extract<RangeSelection, { preset: "custom" }>

export const MAX_SPAN_YEARS = 20

const PRESET_DAY_COUNTS = { week: 7, month: 30, year: 365 }

/** Returns the earliest day on which a range that ends on `endDay` may start. */
export function getEarliestStartDay(endDay: EpochDay): EpochDay {
  return addMonths(endDay, -12 * MAX_SPAN_YEARS)
}

/** Returns the message for the first rule that `selection` breaks, or null if it is valid. */
export function validateRange(
  selection: RangeSelection,
  now: number,
  timeZone: TimeZone,
): string | null {
  const today = getLocalDay(now, timeZone)
  if (selection.preset === "calendarYear" && selection.year > getYear(today)) {
    return "That year hasn't started yet."
  }
  if (selection.preset !== "custom") return null

  const startDay = parseIsoDate(selection.startDate)
  const endDay = parseIsoDate(selection.endDate)
  if (startDay > endDay) return "The start date must be on or before the end date."
  if (endDay > today) return "The end date can't be after today."
  if (startDay < getEarliestStartDay(endDay)) {
    return `The range can't be longer than ${MAX_SPAN_YEARS} years.`
  }
  return null
}

/** Converts `selection` to instants. Throws a RangeError if it is invalid. */
export function resolveRange(
  selection: RangeSelection,
  now: number,
  timeZone: TimeZone,
): TimeRange {
  const errorMessage = validateRange(selection, now, timeZone)
  if (errorMessage) throw new RangeError(errorMessage)

  switch (selection.preset) {
    case "custom":
      return {
        start: getDayStart(parseIsoDate(selection.startDate), timeZone),
        end: Math.min(now, getDayStart(parseIsoDate(selection.endDate) + 1, timeZone)),
      }
    case "calendarYear":
      return {
        start: getDayStart(getYearStart(selection.year), timeZone),
        end: getDayStart(getYearStart(selection.year + 1), timeZone),
      }
    default:
      return { start: now - PRESET_DAY_COUNTS[selection.preset] * DAY_MS, end: now }
  }
}

/** Returns the first and last local days that `range` touches. */
export function getRangeDays(
  range: TimeRange,
  timeZone: TimeZone,
): { firstDay: EpochDay; lastDay: EpochDay } {
  return {
    firstDay: getLocalDay(range.start, timeZone),
    lastDay: getLocalDay(Math.max(range.start, range.end - 1), timeZone),
  }
}

export function selectDays(firstDay: EpochDay, lastDay: EpochDay): CustomRangeSelection {
  return { preset: "custom", startDate: formatIsoDate(firstDay), endDate: formatIsoDate(lastDay) }
}

export function selectLastMonths(monthCount: number, today: EpochDay): CustomRangeSelection {
  return selectDays(addMonths(today, -monthCount), today)
}

/** Moves the start of `range` forward to `earliestStart`, but not past its end. */
export function limitRangeStart(range: TimeRange, earliestStart: number | null): TimeRange {
  return {
    start: Math.min(Math.max(range.start, earliestStart ?? -Infinity), range.end),
    end: range.end,
  }
}
