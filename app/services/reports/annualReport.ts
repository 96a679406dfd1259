import { REPORT_LABELS } from "@/constants/labels"
import type { ExportJob } from "@/services/export/job"
import type { MetricResult, WriterContext, WriterDefinition } from "@/services/export/writer"
import { filterBySeries, getSeriesLabel } from "@/services/stats/statsRow"
import {
  addMonths,
  formatIsoDate,
  getMonthStart,
  type IsoDate,
  parseIsoDate,
} from "@/utils/calendar"
import { groupBy } from "@/utils/collections"

import { createEcgCountTable, findEcgResult } from "./ecgTables"
import { createSpacer, type PageFlow, stackBlocks } from "./pageFlow"
import { printReport } from "./printReport"
import { estimateChartReportBytes } from "./reportSize"
import { formatMonth } from "./reportText"
import { createTable, startLongTable } from "./table"
import { createTrendChart, listChartedResults } from "./trendChart"
import { createVitalsTable, FIGURE_COLUMNS, listFigureCells } from "./vitalsTable"

/** Two metrics, each with a chart and 13 months, fit on a page of Letter. */
const PLOT_HEIGHT = 21
const MAX_UNBROKEN_ROW_COUNT = 13

function listMonths(job: ExportJob): IsoDate[] {
  const months: IsoDate[] = []
  const lastDay = parseIsoDate(job.rangeEnd)
  for (
    let day = getMonthStart(parseIsoDate(job.rangeStart));
    day <= lastDay;
    day = addMonths(day, 1)
  ) {
    months.push(formatIsoDate(day))
  }
  return months
}

function listMonthRows(
  { metric, stats }: MetricResult,
  series: string,
  job: ExportJob,
): string[][] {
  const monthRows = new Map(
    filterBySeries(stats.month, series).map((row) => [row.periodStart, row]),
  )
  const dayRows = groupBy(filterBySeries(stats.day, series), (row) => row.periodStart.slice(0, 7))
  return listMonths(job).map((month) => {
    const row = monthRows.get(month)
    const dayCount = dayRows.get(month.slice(0, 7))?.length ?? 0
    return [formatMonth(month), ...(row ? listFigureCells(row, dayCount, metric) : ["0", "0"])]
  })
}

async function addMetricSection(
  flow: PageFlow,
  result: MetricResult,
  context: WriterContext,
): Promise<void> {
  const { metric, stats } = result
  for (const [index, { series }] of stats.all.entries()) {
    await context.yieldIfDue()
    const heading =
      index === 0 ? createTrendChart(result, context.job, flow.width, PLOT_HEIGHT) : createSpacer(5)
    const header = `${getSeriesLabel(metric, series)} (${metric.unit})`
    const columns = [{ header, weight: 68 }, ...FIGURE_COLUMNS]
    const rows = listMonthRows(result, series, context.job)

    if (rows.length <= MAX_UNBROKEN_ROW_COUNT) {
      flow.addBlock(stackBlocks([heading, createTable(columns, rows, flow.width)]))
      continue
    }
    const appendRow = startLongTable(flow, heading, columns)
    for (const cells of rows) {
      await context.yieldIfDue()
      appendRow(cells)
    }
  }
}

function printAnnualReport(
  results: readonly MetricResult[],
  context: WriterContext,
): Promise<void> {
  async function addBody(flow: PageFlow): Promise<void> {
    flow.addBlock(
      createVitalsTable("Overall figures", results, context.health.storeName, flow.width),
    )
    const ecgResult = findEcgResult(results)
    if (ecgResult) flow.addBlock(createEcgCountTable(ecgResult, flow.width))
    for (const result of listChartedResults(results)) await addMetricSection(flow, result, context)
  }

  return printReport({ title: REPORT_LABELS.annual, orientation: "portrait", addBody }, context)
}

export const annualReport: WriterDefinition = {
  createWriter: (context) => ({ finish: (results) => printAnnualReport(results, context) }),
  estimateBytes: (scope) => estimateChartReportBytes(scope, 170),
}
