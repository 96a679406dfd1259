import { REPORT_LABELS } from "@/constants/labels"
import type { ExportJob } from "@/services/export/job"
import { describeAbsence } from "@/services/export/resultText"
import type { MetricResult, WriterContext, WriterDefinition } from "@/services/export/writer"
import { filterBySeries, isCountOnly } from "@/services/stats/statsRow"
import { parseIsoDate } from "@/utils/calendar"
import { groupBy } from "@/utils/collections"
import { clampValue } from "@/utils/numbers"

import { type Axis, createTimeAxis } from "./axes"
import { ECG_ATTRIBUTION, findEcgResult } from "./ecgTables"
import {
  type Block,
  CAPTION_STYLE,
  createParagraph,
  createSpacer,
  type PageFlow,
  stackBlocks,
} from "./pageFlow"
import {
  drawPlot,
  drawTimeAxis,
  drawTimeGrid,
  getTimeX,
  TIME_LABEL_HEIGHT,
  VALUE_LABEL_WIDTH,
} from "./plot"
import { printReport } from "./printReport"
import { estimateChartReportBytes } from "./reportSize"
import { formatCount, formatCountedNoun } from "./reportText"
import { type Box, drawHorizontalLine, drawVerticalLine, FONT_SIZE, HAIRLINE, RULE } from "./svg"
import { listChartedResults, PRESSURE_LEGEND } from "./trendChart"
import { buildTrendLines, spansSixMonthsOrLess } from "./trendLines"

const NAME_WIDTH = 36
const PLOT_LEFT = NAME_WIDTH + VALUE_LABEL_WIDTH
const PANEL_GAP = 4
const MIN_PANEL_HEIGHT = 16
const MAX_PANEL_HEIGHT = 70
const MIN_LANE_HEIGHT = 4.5

interface Timeline {
  job: ExportJob
  timeAxis: Axis
  period: "day" | "month"
  width: number
}

function getPlotBox({ width }: Timeline, height: number): Box {
  return { x: PLOT_LEFT, y: 0, width: width - PLOT_LEFT, height }
}

function createMetricPanel(result: MetricResult, timeline: Timeline, height: number): Block {
  const { metric, sampleCount } = result
  const name = stackBlocks([
    createParagraph(metric.displayName, PLOT_LEFT, { isBold: true }),
    createParagraph(
      `${metric.unit}\n${formatCountedNoun(sampleCount, "reading")}`,
      NAME_WIDTH,
      CAPTION_STYLE,
    ),
  ])
  const box = getPlotBox(timeline, height - PANEL_GAP)
  const lines = buildTrendLines(result, timeline.period, timeline.job)
  const svg = name.svg + drawPlot({ box, timeAxis: timeline.timeAxis, lines })
  return stackBlocks([createSpacer(PANEL_GAP), { height: box.height, svg }])
}

/** Creates a lane per classification, with a mark on each day that has such a recording. */
function createEcgPanel({ stats }: MetricResult, timeline: Timeline): Block {
  const { timeAxis } = timeline
  const lanes = stats.all.filter(isCountOnly).map(({ series, count }) => {
    const label = createParagraph(`${series}: ${formatCount(count)}`, PLOT_LEFT - 2, {
      size: FONT_SIZE.small,
    })
    const box = getPlotBox(timeline, Math.max(label.height, MIN_LANE_HEIGHT))
    const marks = filterBySeries(stats.day, series).map(({ periodStart }) =>
      drawVerticalLine(getTimeX(box, timeAxis, parseIsoDate(periodStart)), 0.5, 3, RULE),
    )
    const grid = drawTimeGrid(box, timeAxis) + drawHorizontalLine(box.x, 2, box.width, HAIRLINE)
    return { height: box.height, svg: label.svg + grid + marks.join("") }
  })
  const title = createParagraph("ECG recordings", PLOT_LEFT, { isBold: true })
  return stackBlocks([createSpacer(PANEL_GAP / 2), title, ...lanes])
}

function describeTimeline(
  results: readonly MetricResult[],
  timeline: Timeline,
  storeName: string,
): string {
  const charted = listChartedResults(results)
  const sentences: string[] = []
  if (charted.length > 0) {
    const means = timeline.period === "day" ? "daily" : "monthly"
    sentences.push(`Lines are ${means} means, and a gap is a ${timeline.period} without data.`)
  }
  if (charted.some(({ metric }) => metric.kind === "bloodPressure")) {
    sentences.push(`Blood pressure: ${PRESSURE_LEGEND}.`)
  }
  if (findEcgResult(results)) sentences.push(`A mark is a day with an ECG. ${ECG_ATTRIBUTION}`)

  const emptyResults = results.filter(({ sampleCount }) => sampleCount === 0)
  for (const [reason, group] of groupBy(emptyResults, (result) =>
    describeAbsence(result, storeName),
  )) {
    sentences.push(`${reason}: ${group.map(({ metric }) => metric.displayName).join(", ")}.`)
  }
  return sentences.join(" ")
}

function printTimeline(results: readonly MetricResult[], context: WriterContext): Promise<void> {
  const { job } = context
  const timeAxis = createTimeAxis(parseIsoDate(job.rangeStart), parseIsoDate(job.rangeEnd))

  async function addBody(flow: PageFlow): Promise<void> {
    const period = spansSixMonthsOrLess(job) ? "day" : "month"
    const timeline: Timeline = { job, timeAxis, period, width: flow.width }
    const axis = { height: TIME_LABEL_HEIGHT, svg: drawTimeAxis(getPlotBox(timeline, 0), timeAxis) }

    /** If the panels need a second page, each page ends with the axis. */
    function addPanel(panel: Block): void {
      if (panel.height + axis.height > flow.getRemainingHeight()) {
        flow.addBlock(axis)
        flow.breakPage()
      }
      flow.addBlock(panel)
    }

    const description = describeTimeline(results, timeline, context.health.storeName)
    flow.addBlock(
      stackBlocks([createSpacer(2), createParagraph(description, flow.width, CAPTION_STYLE)]),
    )

    const ecgResult = findEcgResult(results)
    const ecgPanel = ecgResult ? createEcgPanel(ecgResult, timeline) : createSpacer(0)
    const charted = listChartedResults(results)
    const freeHeight = flow.getRemainingHeight() - ecgPanel.height - axis.height - 1
    const panelHeight = clampValue(freeHeight / charted.length, MIN_PANEL_HEIGHT, MAX_PANEL_HEIGHT)
    for (const result of charted) {
      await context.yieldIfDue()
      addPanel(createMetricPanel(result, timeline, panelHeight))
    }
    addPanel(ecgPanel)
    flow.addBlock(axis)
  }

  return printReport({ title: REPORT_LABELS.timeline, orientation: "portrait", addBody }, context)
}

export const timelineReport: WriterDefinition = {
  createWriter: (context) => ({ finish: (results) => printTimeline(results, context) }),
  estimateBytes: (scope) => estimateChartReportBytes(scope, 10),
}
