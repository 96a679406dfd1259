import { formatIsoDate, SECOND_MS } from "./calendar"
import { createSegmentCache, type TimeZone } from "./timeZone"

export type TimestampFormatter = (instant: number) => string

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0")
}

function formatHoursAndMinutes(minutes: number): string {
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`
}

const MINUTE_TEXTS = Array.from({ length: 24 * 60 }, (_, minute) => formatHoursAndMinutes(minute))
const SECOND_TEXTS = Array.from({ length: 60 }, (_, second) => `:${padTwoDigits(second)}`)

/** Formats an offset as ±HH:mm. UTC is +00:00. */
export function formatOffset(offsetMinutes: number): string {
  return (offsetMinutes < 0 ? "-" : "+") + formatHoursAndMinutes(Math.abs(offsetMinutes))
}

/**
 * Creates a formatter of ISO 8601 local times with whole seconds and the offset at that instant.
 */
export function createTimestampFormatter(timeZone: TimeZone): TimestampFormatter {
  const getDayText = createSegmentCache(timeZone, ({ day, midnight, offsetMinutes }) => ({
    midnight,
    date: `${formatIsoDate(day)}T`,
    offset: formatOffset(offsetMinutes),
  }))

  return (instant) => {
    const { midnight, date, offset } = getDayText(instant)
    const seconds = ((instant - midnight) / SECOND_MS) | 0
    return `${date}${MINUTE_TEXTS[(seconds / 60) | 0]}${SECOND_TEXTS[seconds % 60]}${offset}`
  }
}
