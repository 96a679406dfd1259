import { toExportedValue } from "@/services/health/healthKitValues"
import { parseIsoDate } from "@/utils/calendar"

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d) ([+-]\d\d):?(\d\d)$/
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i

/** Archive units follow the owner's settings. The keys are "archive unit > exported unit". */
const UNIT_CONVERSIONS: Record<string, ((value: number) => number) | undefined> = {
  "degC > °C": (value) => value,
  "degF > °C": (value) => ((value - 32) * 5) / 9,
  "mL/min·kg > mL/(kg·min)": (value) => value,
  "count/s > count/min": (value) => value * 60,
  "kPa > mmHg": (value) => value / 0.133322387415,
}

export function parseTimestamp(text: string | undefined, name: string): number {
  const match = TIMESTAMP_PATTERN.exec(text?.trim() ?? "")
  const instant = match ? Date.parse(`${match[1]}T${match[2]}${match[3]}:${match[4]}`) : NaN
  if (!match || Number.isNaN(instant)) {
    throw new Error(`${name} is "${text ?? ""}": expected YYYY-MM-DD HH:mm:ss ±HHmm`)
  }
  // Date.parse accepts 30 February, and this throws for it.
  parseIsoDate(match[1])
  return instant
}

export function parseNumber(text: string | undefined, name: string): number {
  if (!NUMBER_PATTERN.test(text?.trim() ?? "") || !Number.isFinite(Number(text))) {
    throw new Error(`${name} is "${text ?? ""}": expected a number with a decimal point`)
  }
  return Number(text)
}

export function convertQuantity(
  quantity: number,
  unit: string | undefined,
  exportedUnit: string,
): number {
  if (unit === exportedUnit) return toExportedValue(quantity, unit)
  const convert = UNIT_CONVERSIONS[`${unit} > ${exportedUnit}`]
  if (!convert) throw new Error(`unit "${unit ?? ""}" cannot be converted to ${exportedUnit}`)
  return toExportedValue(convert(quantity), exportedUnit)
}
