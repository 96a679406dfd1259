import type { ExportJob } from "@/services/export/job"
import type { MetricResult } from "@/services/export/writer"
import { parseIsoDate } from "@/utils/calendar"

import { createTimeAxis } from "./axes"
import { type Block, createHeading, stackBlocks } from "./pageFlow"
import { drawPlot, drawTimeAxis, TIME_LABEL_HEIGHT, VALUE_LABEL_WIDTH } from "./plot"
import { formatCountedNoun } from "./reportText"
import { buildTrendLines, spansSixMonthsOrLess } from "./trendLines"

const TOP_PADDING = 3
/** Over a longer range, the labels of neighbouring months would overlap. */
const MAX_LABELLED_DAY_COUNT = 450

export const PRESSURE_LEGEND = "systolic solid, diastolic dashed with open dots"

/** Lists the metrics that have a line to draw. ECGs are shown as recordings instead. */
export function listChartedResults(results: readonly MetricResult[]): MetricResult[] {
  return results.filter(({ metric, stats }) => metric.kind !== "ecg" && stats.all.length > 0)
}

/** Creates a titled chart of monthly means, over daily means if the range is short enough. */
export function createTrendChart(
  result: MetricResult,
  job: ExportJob,
  width: number,
  plotHeight: number,
): Block {
  const { metric, sampleCount } = result
  const hasDailyMeans = spansSixMonthsOrLess(job)
  const lines = [
    ...(hasDailyMeans ? buildTrendLines(result, "day", job, true) : []),
    ...buildTrendLines(result, "month", job),
  ]
  const caption = [
    hasDailyMeans ? "Monthly mean in black, daily mean in grey" : "Monthly mean",
    ...(metric.kind === "bloodPressure" ? [PRESSURE_LEGEND] : []),
    formatCountedNoun(sampleCount, "reading"),
  ].join(" · ")

  const timeAxis = createTimeAxis(parseIsoDate(job.rangeStart), parseIsoDate(job.rangeEnd))
  const hasLabels = timeAxis.max - timeAxis.min <= MAX_LABELLED_DAY_COUNT
  const box = {
    x: VALUE_LABEL_WIDTH,
    y: TOP_PADDING,
    width: width - VALUE_LABEL_WIDTH,
    height: plotHeight,
  }
  const plot = drawPlot({
    box,
    timeAxis,
    lines,
    labelDecimals: hasLabels ? metric.decimals : undefined,
  })
  return stackBlocks([
    createHeading(`${metric.displayName} (${metric.unit})`, caption, width),
    {
      height: TOP_PADDING + plotHeight + TIME_LABEL_HEIGHT,
      svg: plot + drawTimeAxis(box, timeAxis),
    },
  ])
}
