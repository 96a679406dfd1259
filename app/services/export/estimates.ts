import { sumValues } from "@/utils/numbers"

import { includesStats, type OutputSelection } from "./job"
import { planOutputs } from "./outputPlan"
import type { ScopeSize } from "./scopeSize"

const FREE_SPACE_FACTOR = 1.5

/** Tables of digits take far more tokens than prose, which has about four bytes per token. */
const BYTES_PER_TOKEN = { summary: 1.6, complete: 2.6 }

export function estimateOutputBytes(output: OutputSelection, scope: ScopeSize): number {
  const sizes = planOutputs(output).map(({ definition }) =>
    definition.estimateBytes(scope, includesStats(output)),
  )
  return Math.round(sumValues(sizes))
}

export function estimateRequiredFreeBytes(output: OutputSelection, scope: ScopeSize): number {
  const temporarySizes = planOutputs(output).map(
    ({ definition }) => definition.estimateTemporaryBytes?.(scope) ?? 0,
  )
  return FREE_SPACE_FACTOR * estimateOutputBytes(output, scope) + sumValues(temporarySizes)
}

export function estimateTokenCount(
  output: Extract<OutputSelection, { kind: "ai" }>,
  scope: ScopeSize,
): number {
  return Math.round(estimateOutputBytes(output, scope) / BYTES_PER_TOKEN[output.aiDepth])
}

export const AI_SIZE_LIMIT_BYTES = 50_000_000

export function exceedsAiSizeLimit(output: OutputSelection, scope: ScopeSize): boolean {
  const isComplete = output.kind === "ai" && output.aiDepth === "complete"
  return isComplete && estimateOutputBytes(output, scope) > AI_SIZE_LIMIT_BYTES
}
