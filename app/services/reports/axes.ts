import {
  addMonths,
  type EpochDay,
  formatIsoDate,
  getWeekStart,
  getYear,
  getYearStart,
} from "@/utils/calendar"
import { roundToDecimals } from "@/utils/numbers"

import { formatDayAndMonth, formatMonth } from "./reportText"

export interface Tick {
  value: number
  label: string
}

export interface Axis {
  min: number
  max: number
  ticks: Tick[]
}

const STEP_FACTORS = [5, 2, 1, 0.5, 0.2, 0.1]
const MAX_TIME_TICK_COUNT = 10
const DAY_STEPS = [1, 2, 7, 14]
const MONTH_STEPS = [1, 2, 3, 6, 12, 24]
const LONGEST_MONTH_STEP = 60

/** Returns the position of `value` along `axis`, from 0 to 1. */
export function getAxisFraction({ min, max }: Axis, value: number): number {
  return (value - min) / (max - min)
}

function listValueTicks(min: number, max: number, step: number): Tick[] {
  const decimals = Math.max(0, -Math.floor(Math.log10(step)))
  const ticks: Tick[] = []
  for (let index = Math.ceil(min / step); index * step <= max; index++) {
    ticks.push({
      value: index * step,
      label: roundToDecimals(index * step, decimals).toFixed(decimals),
    })
  }
  return ticks
}

/** Creates an axis that contains `values`, even if they are all equal, with round ticks. */
export function createValueAxis(values: readonly number[], minTickCount: number): Axis {
  const dataMin = Math.min(...values)
  const dataMax = Math.max(...values)
  // A minimum span keeps a nearly flat series from filling the chart's height.
  const span = Math.max((dataMax - dataMin) * 1.3, Math.abs(dataMax) * 0.03, 0.2)
  const min = (dataMin + dataMax - span) / 2
  const max = min + span

  const magnitude = 10 ** Math.floor(Math.log10(span))
  const candidates = STEP_FACTORS.map((factor) => listValueTicks(min, max, factor * magnitude))
  return { min, max, ticks: candidates.find(({ length }) => length >= minTickCount) ?? [] }
}

function listDayTicks(firstDay: EpochDay, lastDay: EpochDay, step: number): Tick[] {
  const ticks: Tick[] = []
  for (let day = getWeekStart(firstDay); day <= lastDay; day += step) {
    ticks.push({ value: day, label: formatDayAndMonth(formatIsoDate(day)) })
  }
  return ticks
}

function listMonthTicks(firstDay: EpochDay, lastDay: EpochDay, step: number): Tick[] {
  const ticks: Tick[] = []
  for (let day = getYearStart(getYear(firstDay)); day <= lastDay; day = addMonths(day, step)) {
    const label = step >= 12 ? String(getYear(day)) : formatMonth(formatIsoDate(day))
    ticks.push({ value: day, label })
  }
  return ticks
}

/** Creates an axis of epoch days, on which a day's value is the middle of that day. */
export function createTimeAxis(firstDay: EpochDay, lastDay: EpochDay): Axis {
  const daysPerTick = (lastDay - firstDay + 1) / MAX_TIME_TICK_COUNT
  const dayStep = DAY_STEPS.find((step) => step >= daysPerTick)
  const monthStep = MONTH_STEPS.find((step) => step * 31 >= daysPerTick) ?? LONGEST_MONTH_STEP
  const ticks = dayStep
    ? listDayTicks(firstDay, lastDay, dayStep)
    : listMonthTicks(firstDay, lastDay, monthStep)
  return {
    min: firstDay - 0.5,
    max: lastDay + 0.5,
    ticks: ticks.filter(({ value }) => value >= firstDay),
  }
}
