import { DAY_MS, type EpochDay, type IsoDate, parseIsoDate } from "./calendar"
import { memoizeByKey } from "./memoize"
import { roundToDecimals } from "./numbers"
import { type TimeZone, toWallClock } from "./timeZone"

/** Formats dates and numbers for the screen, in the phone's locale. */
export interface DisplayFormat {
  formatNumber(value: number, maxDecimals?: number): string
  formatSampleCount(count: number): string
  formatBytes(byteCount: number): string
  formatDay(day: EpochDay, style: DateStyle): string
  formatDate(date: IsoDate): string
  formatDateRange(startDate: IsoDate, endDate: IsoDate): string
  formatInstant(instant: number, style: DateStyle): string
}

const DATE_STYLES = {
  date: { year: "numeric", month: "short", day: "numeric" },
  dateTime: { year: "numeric", month: "short", day: "numeric", hour: "numeric", minute: "2-digit" },
  monthAndYear: { year: "numeric", month: "long" },
  month: { month: "short" },
  weekday: { weekday: "narrow" },
} as const

type DateStyle = keyof typeof DATE_STYLES

const BYTE_UNITS = ["B", "kB", "MB", "GB"]

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, "\u00a0")
}

export function createDisplayFormat(
  locale: string,
  uses24HourClock: boolean | null,
  getTimeZone: () => TimeZone,
): DisplayFormat {
  const numberFormat = new Intl.NumberFormat(locale)
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? "h23" : "h12"
  // Formatters are slow to build on Android. They take wall-clock times, so one serves every zone.
  const getDateFormat = memoizeByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        hourCycle,
        calendar: "gregory",
        timeZone: "UTC",
      }),
  )

  const formatNumber = (value: number, maxDecimals = 0): string =>
    numberFormat.format(roundToDecimals(value, maxDecimals))
  const formatDay = (day: EpochDay, style: DateStyle): string =>
    getDateFormat(style).format(day * DAY_MS)
  const formatDate = (date: IsoDate): string => formatDay(parseIsoDate(date), "date")

  return {
    formatNumber,
    formatDay,
    formatDate,
    formatSampleCount: (count) => `${formatNumber(count)} ${count === 1 ? "sample" : "samples"}`,
    formatDateRange: (startDate, endDate) =>
      [startDate, endDate].map(formatDate).map(preventLineBreaks).join(" – "),
    formatInstant: (instant, style) =>
      getDateFormat(style).format(toWallClock(instant, getTimeZone())),
    formatBytes(byteCount) {
      let value = byteCount
      let unitIndex = 0
      for (; value >= 999.5 && unitIndex < BYTE_UNITS.length - 1; unitIndex++) value /= 1000
      return preventLineBreaks(
        `${formatNumber(value, value < 10 ? 1 : 0)} ${BYTE_UNITS[unitIndex]}`,
      )
    },
  }
}
