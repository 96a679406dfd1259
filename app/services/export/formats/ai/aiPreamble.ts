import { AI_DEPTH_LABELS } from "@/constants/labels"
import { NOT_MEDICAL_ADVICE } from "@/constants/notices"

import type { AiDepth } from "../../job"
import type { ScopeSize } from "../../scopeSize"
import type { MetricResult, WriterContext } from "../../writer"
import {
  estimateStatsBlocksBytes,
  renderJobFacts,
  renderStatsBlocks,
  renderTable,
} from "../markdownBlocks"

const HEADER_BYTES = 1250
const METRIC_BYTES = 550

const PURPOSE = `This dataset holds one person's heart measurements from their phone's health store, so that an assistant can answer their questions about them. All values are unaltered measurements; no interpretation included. ${NOT_MEDICAL_ADVICE}.`

const READING_NOTES = [
  "A missing day is not zero: nothing was recorded on it.",
  "Heart rate is sampled more often during workouts, so its means and medians lean towards exercise. Every statistic is per sample, not weighted by time.",
  "Readings from several devices or apps are all kept, even at the same instant.",
  "Days and months are local. The first and last can be partial.",
  "Statistics are rounded. SD is the sample standard deviation, and is blank for a single reading.",
  "ECG classifications are the recording device's own.",
]

/** Renders what both depths share: the self-description, then overall and monthly statistics. */
export async function renderPreamble(
  depth: AiDepth,
  results: readonly MetricResult[],
  context: WriterContext,
): Promise<string[]> {
  const unitRows = results.map(({ metric, sampleCount }) => [
    metric.displayName,
    metric.key,
    metric.healthKitId,
    metric.unit,
    String(sampleCount),
    metric.definition,
  ])
  const blocks = [
    `# Heart dataset: ${AI_DEPTH_LABELS[depth]}`,
    "## Purpose",
    PURPOSE,
    renderJobFacts(context),
    "## How to read it",
    READING_NOTES.map((note) => `- ${note}`).join("\n"),
    "## Units and definitions",
    renderTable(["Metric", "Key", "Store identifier", "Unit", "Samples", "Definition"], unitRows),
    "## Statistics",
  ]
  for (const result of results) {
    const { displayName, unit } = result.metric
    blocks.push(`### ${displayName} (${unit})`, ...renderStatsBlocks(result, context))
    await context.yieldIfDue()
  }
  return blocks
}

export function estimatePreambleBytes(scope: ScopeSize): number {
  return HEADER_BYTES + METRIC_BYTES * scope.metrics.length + estimateStatsBlocksBytes(scope)
}
