import { type EpochDay, formatIsoDate, type IsoDate } from "@/utils/calendar"
import { getLocalDay, type TimeZone, toWallClock } from "@/utils/timeZone"

// A report is read by someone else, so it spells months out and does not follow the phone's locale.

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ")

function getMonthName(date: IsoDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1]
}

export function formatMonth(date: IsoDate): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`
}

export function formatDayAndMonth(date: IsoDate): string {
  return `${Number(date.slice(8, 10))} ${getMonthName(date)}`
}

export function formatDate(date: IsoDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`
}

export function formatDay(day: EpochDay): string {
  return formatDate(formatIsoDate(day))
}

export function formatTime(instant: number, timeZone: TimeZone): string {
  return new Date(toWallClock(instant, timeZone)).toISOString().slice(11, 16)
}

export function formatDateTime(instant: number, timeZone: TimeZone): string {
  return `${formatDay(getLocalDay(instant, timeZone))}, ${formatTime(instant, timeZone)}`
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",")
}

export function formatCountedNoun(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`
}
