import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { estimateOutputBytes, estimateTokenCount } from "@/services/export/estimates"
import { countScopeSamples } from "@/services/export/scopeSize"
import { useDraft, useScope } from "@/stores/stores"

/** The live sample count and, for an AI dataset, its size in bytes and tokens. */
export function ScopeSummary(): ReactElement {
  const format = useDisplayFormat()
  const output = useDraft((state) => state.output)
  const hasMetrics = useDraft((state) => state.metricKeys.length > 0)
  const hasRangeError = useScope((state) => state.rangeError !== null)
  const hasReadError = useScope((state) => state.readError !== null)
  const scopeSize = useScope((state) => state.scopeSize)

  function describeCount(): string {
    if (hasRangeError) return "Check the dates"
    if (!hasMetrics) return "Choose at least one metric"
    if (hasReadError) return "Samples couldn't be counted"
    return scopeSize ? format.formatSampleCount(countScopeSamples(scopeSize)) : "Counting samples…"
  }

  function describeAiSize(): string | null {
    if (output.kind !== "ai" || !scopeSize || countScopeSamples(scopeSize) === 0) return null
    const tokenCount = Number(estimateTokenCount(output, scopeSize).toPrecision(2))
    return `About ${format.formatBytes(estimateOutputBytes(output, scopeSize))} · roughly ${format.formatNumber(tokenCount)} tokens`
  }

  const aiSize = describeAiSize()
  return (
    <View accessible role="status" aria-live="polite">
      <Text variant="smallLabel" isCentered>
        {describeCount()}
      </Text>
      {aiSize ? (
        <Text variant="caption" color="secondary" isCentered>
          {aiSize}
        </Text>
      ) : null}
    </View>
  )
}
