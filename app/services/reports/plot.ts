import { type Axis, createValueAxis, getAxisFraction } from "./axes"
import { CAPTION_STYLE } from "./pageFlow"
import {
  type Box,
  drawDot,
  drawHorizontalLine,
  drawPolyline,
  drawText,
  drawVerticalLine,
  FONT_SIZE,
  HAIRLINE,
  GRAYSCALE,
  type Point,
  RULE,
} from "./svg"
import type { TrendLine, TrendPoint } from "./trendLines"

export interface Plot {
  box: Box
  timeAxis: Axis
  lines: readonly TrendLine[]
  /** If set, points are labelled with this many decimals. */
  labelDecimals?: number
}

/** The space to the left of a plot for its value labels, and below it for its time labels. */
export const VALUE_LABEL_WIDTH = 10
export const TIME_LABEL_HEIGHT = 6

const MAX_MARKER_COUNT = 40
const TALL_PLOT_HEIGHT = 30
const TIME_LABEL_HALF_WIDTH = 6

export function getTimeX(box: Box, timeAxis: Axis, day: number): number {
  return box.x + box.width * getAxisFraction(timeAxis, day)
}

export function drawTimeGrid(box: Box, timeAxis: Axis): string {
  const lines = timeAxis.ticks.map(({ value }) =>
    drawVerticalLine(getTimeX(box, timeAxis, value), box.y, box.height, HAIRLINE),
  )
  return lines.join("")
}

/** Draws the axis line and its labels along the bottom of `box`. */
export function drawTimeAxis(box: Box, timeAxis: Axis): string {
  const y = box.y + box.height
  const ticks = timeAxis.ticks.map(({ value, label }) => {
    const x = getTimeX(box, timeAxis, value)
    const labelX = Math.min(x, box.x + box.width - TIME_LABEL_HALF_WIDTH / 2)
    const text = drawText(labelX, y + 4.2, label, { ...CAPTION_STYLE, anchor: "middle" })
    return drawVerticalLine(x, y, 1.2, RULE) + text
  })
  return drawHorizontalLine(box.x, y, box.width, RULE) + ticks.join("")
}

function drawTrendLine(
  { runs, isBackground, isSecondSeries }: TrendLine,
  projectPoint: (point: TrendPoint) => Point,
): string {
  const color = isBackground ? GRAYSCALE.medium : GRAYSCALE.black
  const hasMarkers = !isBackground && runs.flat().length <= MAX_MARKER_COUNT
  const stroke = {
    color,
    width: isBackground ? 0.22 : 0.35,
    isDashed: isSecondSeries && !isBackground,
  }
  const shapes = runs.flatMap((run) => {
    const points = run.map(projectPoint)
    // A run of one point has no line, so it always needs its marker.
    const markers = hasMarkers || points.length === 1 ? points : []
    return [
      points.length > 1 ? drawPolyline(points, stroke) : "",
      ...markers.map((point) => drawDot(point, hasMarkers ? 0.7 : 0.3, color, isSecondSeries)),
    ]
  })
  return shapes.join("")
}

function drawPointLabels(plot: Plot, projectPoint: (point: TrendPoint) => Point): string {
  if (plot.labelDecimals === undefined) return ""
  const labelledPoints = plot.lines
    .filter(({ isBackground }) => !isBackground)
    .flatMap(({ runs }) => runs.flat())
  const labels = labelledPoints.map((point) => {
    const { x, y } = projectPoint(point)
    const style = { size: FONT_SIZE.small, isBold: true, anchor: "middle" } as const
    return drawText(x, y - 1.7, point.mean.toFixed(plot.labelDecimals), style)
  })
  return labels.join("")
}

/** Draws the grid, the value axis and the lines. `plot.lines` must hold at least one point. */
export function drawPlot(plot: Plot): string {
  const { box, timeAxis, lines } = plot
  const means = lines.flatMap(({ runs }) => runs.flat().map(({ mean }) => mean))
  const valueAxis = createValueAxis(means, box.height < TALL_PLOT_HEIGHT ? 2 : 3)
  const getY = (value: number): number =>
    box.y + box.height * (1 - getAxisFraction(valueAxis, value))
  const projectPoint = ({ day, mean }: TrendPoint): Point => ({
    x: getTimeX(box, timeAxis, day),
    y: getY(mean),
  })

  const valueTicks = valueAxis.ticks.map(
    ({ value, label }) =>
      drawHorizontalLine(box.x, getY(value), box.width, HAIRLINE) +
      drawText(box.x - 1.5, getY(value) + 0.9, label, { ...CAPTION_STYLE, anchor: "end" }),
  )
  return [
    drawTimeGrid(box, timeAxis),
    ...valueTicks,
    drawVerticalLine(box.x, box.y, box.height, RULE),
    ...lines.map((line) => drawTrendLine(line, projectPoint)),
    drawPointLabels(plot, projectPoint),
  ].join("")
}
