import type { Sample } from "@/services/health/sample"
import { DAY_MS, HOUR_MS } from "@/utils/calendar"
import { roundToDecimals, sumValues } from "@/utils/numbers"
import { type TimeZone, toWallClock } from "@/utils/timeZone"

import { formatCount } from "./reportText"

export type DayPart = "Morning" | "Evening" | ""

export interface PressureReading {
  sample: Sample
  dayPart: DayPart
}

const MORNING_END_HOUR = 12
const EVENING_START_HOUR = 18

export const DAY_PART_RULES = `Morning is before ${MORNING_END_HOUR}:00 and evening is from ${EVENING_START_HOUR}:00, local time. All readings also includes those in between.`

export function getDayPart(instant: number, timeZone: TimeZone): DayPart {
  const hour = (toWallClock(instant, timeZone) % DAY_MS) / HOUR_MS
  if (hour < MORNING_END_HOUR) return "Morning"
  return hour >= EVENING_START_HOUR ? "Evening" : ""
}

function listMeanAndCount(
  readings: readonly PressureReading[],
  field: "systolic" | "diastolic",
): string[] {
  const values = readings.map(({ sample }) => sample[field]).filter((value) => value !== null)
  if (values.length === 0) return ["", "0"]
  const mean = roundToDecimals(sumValues(values) / values.length, 1)
  return [mean.toFixed(1), formatCount(values.length)]
}

/**
 * Returns a row for morning, evening and all: label, systolic mean and count, diastolic mean and
 * count.
 */
export function listMeanRows(readings: readonly PressureReading[]): string[][] {
  const groups = [
    { label: "Morning", group: readings.filter(({ dayPart }) => dayPart === "Morning") },
    { label: "Evening", group: readings.filter(({ dayPart }) => dayPart === "Evening") },
    { label: "All readings", group: readings },
  ]
  return groups.map(({ label, group }) => [
    label,
    ...listMeanAndCount(group, "systolic"),
    ...listMeanAndCount(group, "diastolic"),
  ])
}
