import { memoizeByKey } from "@/utils/memoize"

const getFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      timeZoneName: "longOffset",
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      second: "2-digit",
    }),
)

/** Formats an ISO 8601 local time with Intl alone, as a reference for the app's date code. */
export function formatWithIntl(instant: number, timeZoneName: string): string {
  const parts = Object.fromEntries(
    getFormatter(timeZoneName)
      .formatToParts(instant)
      .map(({ type, value }) => [type, value]),
  )
  const offset = parts.timeZoneName.replace("GMT", "") || "+00:00"
  return `${parts.year}-${parts.month}-${parts.day}T${parts.hour}:${parts.minute}:${parts.second}${offset}`
}
