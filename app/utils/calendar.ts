export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/**
 * A calendar date as days since 1970-01-01. It has no time zone, so this module uses only the UTC
 * methods of `Date`: the local ones give wrong past offsets for some zones on Hermes.
 */
export type EpochDay = number

/** A calendar date as YYYY-MM-DD. */
export type IsoDate = string

export function formatIsoDate(day: EpochDay): IsoDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10)
}

export function parseIsoDate(date: IsoDate): EpochDay {
  const day = Date.parse(`${date}T00:00:00Z`) / DAY_MS
  if (Number.isNaN(day) || formatIsoDate(day) !== date) {
    throw new RangeError(`Invalid date "${date}": expected a calendar date as YYYY-MM-DD`)
  }
  return day
}

/** Returns the Monday that starts the ISO week containing `day`. */
export function getWeekStart(day: EpochDay): EpochDay {
  // Day 0 is a Thursday, three days after a Monday.
  return Math.floor((day + 3) / 7) * 7 - 3
}

export function getMonthStart(day: EpochDay): EpochDay {
  return day - new Date(day * DAY_MS).getUTCDate() + 1
}

export function getYear(day: EpochDay): number {
  return new Date(day * DAY_MS).getUTCFullYear()
}

export function getYearStart(year: number): EpochDay {
  return Date.UTC(year, 0, 1) / DAY_MS
}

/** Adds calendar months, clamping to the last day of a shorter month. */
export function addMonths(day: EpochDay, monthCount: number): EpochDay {
  const date = new Date(day * DAY_MS)
  const year = date.getUTCFullYear()
  const month = date.getUTCMonth() + monthCount
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS
}
