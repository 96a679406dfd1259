import type { ReactElement } from "react"

import { getMetric, type MetricKey } from "@/constants/metrics"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { MetricCounts } from "@/services/health/sampleCounter"
import { toggleItem } from "@/utils/collections"

import { Row } from "../Row"
import { Section } from "../Section"

interface MetricChecklistProps {
  availableKeys: readonly MetricKey[]
  selectedKeys: readonly MetricKey[]
  counts: MetricCounts
  onChange(metricKeys: readonly MetricKey[]): void
}

export function MetricChecklist({
  availableKeys,
  selectedKeys,
  counts,
  onChange,
}: MetricChecklistProps): ReactElement {
  const format = useDisplayFormat()
  const selectedCount = availableKeys.filter((key) => selectedKeys.includes(key)).length
  const areAllSelected = selectedCount === availableKeys.length
  return (
    <Section title="Metrics">
      <Row
        role="switch"
        icon="stack"
        title="All"
        caption={`${selectedCount} of ${availableKeys.length} selected`}
        isChecked={areAllSelected}
        onPress={() => onChange(areAllSelected ? [] : availableKeys)}
      />
      {availableKeys.map((key) => {
        const count = counts[key]
        return (
          <Row
            key={key}
            role="checkbox"
            icon={key}
            title={getMetric(key).displayName}
            caption={count === undefined ? undefined : format.formatSampleCount(count)}
            isChecked={selectedKeys.includes(key)}
            onPress={() => onChange(toggleItem(selectedKeys, key))}
          />
        )
      })}
    </Section>
  )
}
