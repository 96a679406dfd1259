import { METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import {
  type ExportJob,
  getFixedMetricKey,
  getOutputSelection,
  type OutputSelection,
} from "@/services/export/job"
import { type EpochDay, getYear, parseIsoDate } from "@/utils/calendar"
import { type RangeSelection, selectLastMonths } from "@/utils/ranges"

import type { Settings } from "./storedState"

/** The choices that make up an export. */
export interface Draft {
  output: OutputSelection
  rangeSelection: RangeSelection
  metricKeys: readonly MetricKey[]
}

const DOCTOR_VISIT_MONTH_COUNT = 3

function getRememberedRange({ lastRangePreset, lastCustomDates }: Settings): RangeSelection {
  if (lastRangePreset !== "custom") return { preset: lastRangePreset }
  return lastCustomDates ? { preset: "custom", ...lastCustomDates } : { preset: "month" }
}

/** Reports and backups have defaults of their own, so that an earlier choice never narrows them. */
function usesRememberedScope(output: OutputSelection): boolean {
  return output.kind === "data" || output.kind === "ai"
}

function getReportRange(output: OutputSelection, today: EpochDay): RangeSelection {
  const reportType = output.kind === "report" ? output.reportType : null
  if (reportType === "doctorVisit") return selectLastMonths(DOCTOR_VISIT_MONTH_COUNT, today)
  return { preset: reportType === "bloodPressure" ? "week" : "year" }
}

export function createDefaultDraft(
  output: OutputSelection,
  settings: Settings,
  today: EpochDay,
): Draft {
  if (usesRememberedScope(output)) {
    return {
      output,
      rangeSelection: getRememberedRange(settings),
      metricKeys: settings.lastMetricKeys,
    }
  }
  const fixedMetricKey = getFixedMetricKey(output)
  const metricKeys = fixedMetricKey ? [fixedMetricKey] : METRIC_KEYS
  return { output, rangeSelection: getReportRange(output, today), metricKeys }
}

function getJobRange({ rangePreset: preset, rangeStart, rangeEnd }: ExportJob): RangeSelection {
  if (preset === "custom") return { preset, startDate: rangeStart, endDate: rangeEnd }
  if (preset === "calendarYear") return { preset, year: getYear(parseIsoDate(rangeEnd)) }
  return { preset }
}

export function createDraftFromJob(job: ExportJob): Draft {
  return {
    output: getOutputSelection(job),
    rangeSelection: getJobRange(job),
    metricKeys: job.metricKeys,
  }
}

export function getRememberedSettings({
  output,
  rangeSelection,
  metricKeys,
}: Draft): Partial<Settings> {
  if (!usesRememberedScope(output) || rangeSelection.preset === "calendarYear") return {}
  const isCustom = rangeSelection.preset === "custom"
  return {
    lastRangePreset: rangeSelection.preset,
    lastCustomDates: isCustom
      ? { startDate: rangeSelection.startDate, endDate: rangeSelection.endDate }
      : null,
    lastMetricKeys: [...metricKeys],
    ...(output.kind === "data" && { lastFormats: [...output.formats] }),
  }
}
