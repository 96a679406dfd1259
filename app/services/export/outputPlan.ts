import { annualReport } from "@/services/reports/annualReport"
import { bloodPressureReport } from "@/services/reports/bloodPressureReport"
import { doctorVisitReport } from "@/services/reports/doctorVisitReport"
import { ecgReport } from "@/services/reports/ecgReport"
import { timelineReport } from "@/services/reports/timelineReport"

import { aiCompleteFormat } from "./formats/ai/aiComplete"
import { aiSummaryFormat } from "./formats/ai/aiSummary"
import { csvFormat } from "./formats/csv"
import { jsonFormat } from "./formats/json"
import { manifestFormat } from "./formats/manifest"
import { markdownFormat } from "./formats/markdown"
import { sqliteFormat } from "./formats/sqlite"
import { xlsxFormat } from "./formats/xlsx/xlsx"
import {
  type AiDepth,
  DATA_FORMATS,
  type DataFormat,
  type FileFormat,
  type OutputSelection,
  type ReportType,
} from "./job"
import type { WriterDefinition } from "./writer"

export interface PlannedOutput {
  /** NAME in heart-NAME-START_END.EXT. */
  name: string
  format: FileFormat
  definition: WriterDefinition
}

const DATA_OUTPUTS: Record<DataFormat, PlannedOutput> = {
  csv: { name: "csv", format: "csv", definition: csvFormat },
  xlsx: { name: "xlsx", format: "xlsx", definition: xlsxFormat },
  json: { name: "json", format: "json", definition: jsonFormat },
  md: { name: "md", format: "md", definition: markdownFormat },
  sqlite: { name: "sqlite", format: "sqlite", definition: sqliteFormat },
}

const REPORT_OUTPUTS: Record<ReportType, PlannedOutput> = {
  doctorVisit: { name: "doctor-visit", format: "pdf", definition: doctorVisitReport },
  annual: { name: "annual", format: "pdf", definition: annualReport },
  timeline: { name: "timeline", format: "pdf", definition: timelineReport },
  ecg: { name: "ecg", format: "pdf", definition: ecgReport },
  bloodPressure: { name: "blood-pressure", format: "pdf", definition: bloodPressureReport },
}

const AI_OUTPUTS: Record<AiDepth, PlannedOutput[]> = {
  summary: [{ name: "ai-summary", format: "md", definition: aiSummaryFormat }],
  complete: [
    { name: "ai-complete", format: "md", definition: aiCompleteFormat },
    { name: "ai-complete", format: "json", definition: jsonFormat },
  ],
}

const MANIFEST_OUTPUT: PlannedOutput = {
  name: "manifest",
  format: "json",
  definition: manifestFormat,
}

/** Lists a job's files in the order in which they are finished. */
export function planOutputs(output: OutputSelection): PlannedOutput[] {
  switch (output.kind) {
    case "data":
      return output.formats.map((format) => DATA_OUTPUTS[format])
    case "report":
      return [REPORT_OUTPUTS[output.reportType]]
    case "ai":
      return AI_OUTPUTS[output.aiDepth]
    case "backup":
      return [
        ...DATA_FORMATS.map((format) => DATA_OUTPUTS[format]),
        REPORT_OUTPUTS.timeline,
        MANIFEST_OUTPUT,
      ]
  }
}
