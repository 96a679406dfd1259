import { MEDICAL_NOTICE, NOT_MEDICAL_ADVICE } from "@/constants/notices"
import { sumValues } from "@/utils/numbers"

import type { MetricResult, WriterContext, WriterDefinition } from "../writer"

import {
  estimateStatsBlocksBytes,
  renderJobFacts,
  renderStatsBlocks,
  writeMarkdown,
} from "./markdownBlocks"

const HEADER_BYTES = 520
const METRIC_BYTES = 450

async function writeSummary(
  results: readonly MetricResult[],
  context: WriterContext,
): Promise<void> {
  const totalCount = sumValues(results.map(({ sampleCount }) => sampleCount))
  const blocks = [
    "# Heart data summary",
    `${renderJobFacts(context)}\n- Samples: ${totalCount}`,
    `${NOT_MEDICAL_ADVICE}. ${MEDICAL_NOTICE}`,
    "SD is the sample standard deviation, and is blank for a single reading.",
  ]
  for (const result of results) {
    const { displayName, definition, unit, healthKitId } = result.metric
    blocks.push(
      `## ${displayName}`,
      definition,
      `- Unit: ${unit}\n- Identifier: \`${healthKitId}\`\n- Samples: ${result.sampleCount}`,
      ...renderStatsBlocks(result, context),
    )
    await context.yieldIfDue()
  }
  await writeMarkdown(blocks, context)
}

export const markdownFormat: WriterDefinition = {
  createWriter: (context) => ({ finish: (results) => writeSummary(results, context) }),
  estimateBytes: (scope) =>
    HEADER_BYTES + METRIC_BYTES * scope.metrics.length + estimateStatsBlocksBytes(scope),
}
