import { REPORT_LABELS } from "@/constants/labels"
import type {
  MetricResult,
  Writer,
  WriterContext,
  WriterDefinition,
} from "@/services/export/writer"
import type { Sample } from "@/services/health/sample"

import { createEcgHistoryTable, findEcgResult, RECENT_ECG_COUNT } from "./ecgTables"
import type { PageFlow } from "./pageFlow"
import { printReport } from "./printReport"
import { estimateChartReportBytes } from "./reportSize"
import { createTrendChart, listChartedResults } from "./trendChart"
import { createVitalsTable } from "./vitalsTable"

/** Four charts fit on a page of Letter. */
const PLOT_HEIGHT = 36

function createDoctorVisitWriter(context: WriterContext): Writer {
  let recentEcgs: Sample[] = []

  async function addBody(flow: PageFlow, results: readonly MetricResult[]): Promise<void> {
    flow.addBlock(
      createVitalsTable("Summary vitals", results, context.health.storeName, flow.width),
    )
    const ecgResult = findEcgResult(results)
    if (ecgResult) {
      flow.addBlock(createEcgHistoryTable(recentEcgs, ecgResult, context.timeZone, flow.width))
    }
    for (const result of listChartedResults(results)) {
      await context.yieldIfDue()
      flow.addBlock(createTrendChart(result, context.job, flow.width, PLOT_HEIGHT))
    }
  }

  return {
    writeSamples(samples, { kind }) {
      if (kind === "ecg") recentEcgs = [...recentEcgs, ...samples].slice(-RECENT_ECG_COUNT)
    },
    finish: (results) =>
      printReport(
        {
          title: REPORT_LABELS.doctorVisit,
          orientation: "portrait",
          addBody: (flow) => addBody(flow, results),
        },
        context,
      ),
  }
}

export const doctorVisitReport: WriterDefinition = {
  createWriter: createDoctorVisitWriter,
  estimateBytes: (scope) => estimateChartReportBytes(scope, 30),
}
