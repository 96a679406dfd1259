import { clampValue } from "@/utils/numbers"

import { downsampleTrace } from "./ecgDownsampling"
import { CAPTION_STYLE } from "./pageFlow"
import { drawPath, drawText, GRAYSCALE } from "./svg"

export const MM_PER_SECOND = 25
export const MM_PER_MILLIVOLT = 10
export const MAJOR_GRID_MM = 5

const ROW_SECONDS = 10
const CALIBRATION_WIDTH = 10
export const GRID_WIDTH = CALIBRATION_WIDTH + ROW_SECONDS * MM_PER_SECOND

const MM_PER_MICROVOLT = MM_PER_MILLIVOLT / 1000
/**
 * Trace coordinates are whole hundredths of a millimetre, since Hermes prints integers much faster.
 */
const UNITS_PER_MM = 100
const TRACE_WIDTH = 0.22

/**
 * Up to ten seconds of a trace. It ends on the next row's first point, so that the line has no gap.
 */
export interface TraceRow {
  microvolts: readonly number[]
  samplingRateHz: number
  startSeconds: number
  firstIndex: number
  lastIndex: number
}

export function splitIntoRows(microvolts: readonly number[], samplingRateHz: number): TraceRow[] {
  const finalIndex = microvolts.length - 1
  const pointsPerRow = ROW_SECONDS * samplingRateHz
  const rows: TraceRow[] = []
  for (let firstIndex = 0; firstIndex < finalIndex;) {
    const lastIndex = Math.min(Math.ceil((rows.length + 1) * pointsPerRow), finalIndex)
    rows.push({
      microvolts,
      samplingRateHz,
      startSeconds: rows.length * ROW_SECONDS,
      firstIndex,
      lastIndex,
    })
    firstIndex = lastIndex
  }
  return rows
}

function buildGridPath(height: number, spacing: number): string {
  let pathData = ""
  for (let x = 0; x <= GRID_WIDTH; x += spacing) pathData += `M${x} 0v${height}`
  for (let y = 0; y <= height; y += spacing) pathData += `M0 ${y}h${GRID_WIDTH}`
  return pathData
}

export function drawGrid(height: number): string {
  return (
    drawPath(buildGridPath(height, 1), { color: GRAYSCALE.light, width: 0.06 }) +
    drawPath(buildGridPath(height, MAJOR_GRID_MM), { color: GRAYSCALE.medium, width: 0.12 })
  )
}

/** Draws 1 mV for 0.2 s. */
function drawCalibrationPulse(baseline: number): string {
  const pathData = `M0 ${baseline}h2.5v${-MM_PER_MILLIVOLT}h${MM_PER_SECOND / 5}v${MM_PER_MILLIVOLT}h2`
  return drawPath(pathData, { color: GRAYSCALE.black, width: TRACE_WIDTH })
}

/**
 * Draws a row at true scale. The baseline moves if that keeps the row on the grid. What still does
 * not fit is drawn along the grid's edge, and `isCutOff` is set.
 */
export function drawTraceRow(
  row: TraceRow,
  preferredBaseline: number,
  gridHeight: number,
): { svg: string; isCutOff: boolean } {
  const { microvolts, samplingRateHz, startSeconds } = row
  const indexes = downsampleTrace(microvolts, row.firstIndex, row.lastIndex)
  const heights = indexes.map((index) => microvolts[index] * MM_PER_MICROVOLT)
  const minBaseline = Math.ceil(Math.max(MM_PER_MILLIVOLT, ...heights))
  const maxBaseline = Math.floor(gridHeight + Math.min(-MAJOR_GRID_MM, ...heights))
  const isCutOff = minBaseline > maxBaseline
  const baseline = isCutOff
    ? preferredBaseline
    : clampValue(preferredBaseline, minBaseline, maxBaseline)

  const coordinates = indexes.map((pointIndex, index) => {
    const x = CALIBRATION_WIDTH + (pointIndex / samplingRateHz - startSeconds) * MM_PER_SECOND
    const y = clampValue(baseline - heights[index], 0, gridHeight)
    return `${Math.round(x * UNITS_PER_MM)} ${Math.round(y * UNITS_PER_MM)}`
  })
  const trace = drawPath(`M${coordinates.join("L")}`, {
    color: GRAYSCALE.black,
    width: TRACE_WIDTH * UNITS_PER_MM,
  })
  const label = drawText(1, baseline + 3.8, `${startSeconds} s`, {
    ...CAPTION_STYLE,
    color: GRAYSCALE.black,
  })
  const svg = `${drawCalibrationPulse(baseline)}${label}<g transform="scale(${1 / UNITS_PER_MM})">${trace}</g>`
  return { svg, isCutOff }
}
