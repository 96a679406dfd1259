import { MINUTE_MS } from "./calendar"
import { createTimeZone, type TimeZone } from "./timeZone"

const US_DATE_TIME_PATTERN = /^(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)$/

/** Creates a zone whose offsets come from Intl, which reads the operating system's tz database. */
export function createIntlTimeZone(name: string): TimeZone {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone: name,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hour12: false,
  })

  return createTimeZone(name, (instant) => {
    const text = formatter.format(instant)
    const match = US_DATE_TIME_PATTERN.exec(text)
    if (!match) throw new Error(`Intl returned "${text}" for ${name}: expected MM/DD/YYYY, HH:mm`)
    const [month, day, year, hour, minute] = match.slice(1).map(Number)
    // With hour12 off, some engines format the first hour of a day as 24.
    const wallClock = Date.UTC(year, month - 1, day, hour % 24, minute)
    return wallClock / MINUTE_MS - Math.floor(instant / MINUTE_MS)
  })
}
