import type { MetricDef } from "@/constants/metrics"
import type { Provenance } from "@/services/health/provenance"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { DAY_MS, SECOND_MS } from "@/utils/calendar"
import { memoizeByKey } from "@/utils/memoize"
import { formatOffset } from "@/utils/timestamps"
import { createSegmentCache, type TimeZone } from "@/utils/timeZone"

import { DATE_TIME_STYLE } from "./cellStyles"
import { type Column, getColumnName, renderTextCellTail, toDateSerial } from "./sheetXml"

export type ReadingRowRenderer = (sample: Sample, rowNumber: number) => string

const FRACTION_SCALE = 1e9
const SECONDS_PER_DAY = DAY_MS / SECOND_MS

function listValueColumns({ kind, unit }: MetricDef): Column[] {
  switch (kind) {
    case "quantity":
      return [{ header: `Value (${unit})`, width: 23 }]
    case "bloodPressure":
      return [
        { header: `Systolic (${unit})`, width: 20 },
        { header: `Diastolic (${unit})`, width: 20 },
      ]
    case "ecg":
      return [
        { header: `Average heart rate (${unit})`, width: 34 },
        { header: "Classification", width: 42 },
      ]
  }
}

export function listReadingColumns(metric: MetricDef): Column[] {
  return [
    { header: "Start", width: 21 },
    { header: "Start offset", width: 16 },
    { header: "End", width: 21 },
    { header: "End offset", width: 16 },
    ...listValueColumns(metric),
    { header: "Source", width: 28 },
    { header: "Device", width: 22 },
  ]
}

/**
 * Returns the nine decimals of a date serial by integer arithmetic, since printing a float is slow
 * on Hermes. It rounds up, because some spreadsheet apps truncate to the second.
 */
function formatDayFraction(millisecondsSinceMidnight: number): string {
  const seconds = (millisecondsSinceMidnight / SECOND_MS) | 0
  return `${FRACTION_SCALE + Math.ceil((seconds * FRACTION_SCALE) / SECONDS_PER_DAY)}`.slice(1)
}

function renderNumberCell(column: string, row: string, value: number | null): string {
  return value === null ? "" : `<c r="${column}${row}"><v>${value}</v></c>`
}

function renderValueCells(sample: Sample, row: string): string {
  const firstCell = renderNumberCell("E", row, sample.value ?? sample.systolic)
  if (sample.ecg) return `${firstCell}<c r="F${row}${renderTextCellTail(getEcgLabel(sample) ?? "")}`
  return firstCell + renderNumberCell("F", row, sample.diastolic)
}

/** Creates the renderer for the long sheets, which caches all text that repeats between rows. */
export function createReadingRowRenderer(
  metric: MetricDef,
  timeZone: TimeZone,
): ReadingRowRenderer {
  const columnCount = listReadingColumns(metric).length
  const sourceHead = `<c r="${getColumnName(columnCount - 2)}`
  const deviceHead = `<c r="${getColumnName(columnCount - 1)}`

  const getDayText = createSegmentCache(timeZone, ({ day, midnight, offsetMinutes }) => ({
    midnight,
    serialHead: `" s="${DATE_TIME_STYLE}"><v>${toDateSerial(day)}.`,
    offsetTail: renderTextCellTail(formatOffset(offsetMinutes)),
  }))
  const getSourceText = memoizeByKey(({ sourceName, deviceName }: Provenance) => ({
    sourceTail: renderTextCellTail(sourceName) + deviceHead,
    deviceTail: `${renderTextCellTail(deviceName ?? "")}</row>`,
  }))

  return (sample, rowNumber) => {
    const row = `${rowNumber}`
    const startDay = getDayText(sample.start)
    const startTime = formatDayFraction(sample.start - startDay.midnight)
    const isInstant = sample.end === sample.start
    const endDay = isInstant ? startDay : getDayText(sample.end)
    const endTime = isInstant ? startTime : formatDayFraction(sample.end - endDay.midnight)
    const { sourceTail, deviceTail } = getSourceText(sample.provenance)

    const startCells = `<c r="A${row}${startDay.serialHead}${startTime}</v></c><c r="B${row}${startDay.offsetTail}`
    const endCells = `<c r="C${row}${endDay.serialHead}${endTime}</v></c><c r="D${row}${endDay.offsetTail}`
    return `<row r="${row}">${startCells}${endCells}${renderValueCells(sample, row)}${sourceHead}${row}${sourceTail}${row}${deviceTail}`
  }
}
