import type { ReactElement } from "react"

import { Button } from "@/components/Button"
import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { FORMAT_LABELS } from "@/constants/labels"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { ScreenProps } from "@/navigators/routes"
import { estimateOutputBytes } from "@/services/export/estimates"
import { DATA_FORMATS, type DataFormat } from "@/services/export/job"
import { useDraft, useScope } from "@/stores/stores"
import { toggleItem } from "@/utils/collections"

import { useExportFlow } from "./hooks/useExportFlow"

const FORMAT_DESCRIPTIONS: Record<DataFormat, string> = {
  csv: "Every reading in one table",
  xlsx: "Excel workbook, a sheet per metric",
  json: "Every reading with full provenance",
  md: "A readable summary",
  sqlite: "A database you can query",
}

export function FormatScreen({ navigation }: ScreenProps<"Format">): ReactElement | null {
  const { formatBytes } = useDisplayFormat()
  const flow = useExportFlow()
  const output = useDraft((state) => state.output)
  const updateDraft = useDraft((state) => state.updateDraft)
  const scopeSize = useScope((state) => state.scopeSize)
  const hasReadError = useScope((state) => state.readError !== null)
  // Choosing a report through the PDF row changes the draft while this screen is closing.
  if (output.kind !== "data") return null

  const describeSize = (formats: readonly DataFormat[]): string => {
    if (scopeSize)
      return `About ${formatBytes(estimateOutputBytes({ ...output, formats }, scopeSize))}`
    return hasReadError ? "Size unknown" : "Estimating size…"
  }
  const hasFormats = output.formats.length > 0

  return (
    <Screen
      title="Format"
      onBack={navigation.goBack}
      footer={
        <>
          <Text variant="smallLabel" isCentered>
            {hasFormats ? describeSize(output.formats) : "Choose at least one format"}
          </Text>
          <Button title="Export" isDisabled={!hasFormats} onPress={flow.startDraft} />
        </>
      }
    >
      <Section title="Files">
        {DATA_FORMATS.map((format) => (
          <Row
            key={format}
            role="checkbox"
            icon={format}
            title={FORMAT_LABELS[format]}
            caption={`${FORMAT_DESCRIPTIONS[format]}\n${describeSize([format])}`}
            isChecked={output.formats.includes(format)}
            onPress={() =>
              updateDraft({ output: { ...output, formats: toggleItem(output.formats, format) } })
            }
          />
        ))}
        <Row
          icon="pdf"
          title={FORMAT_LABELS.pdf}
          caption="Choose a report to print or send"
          onPress={() => navigation.navigate("Reports", { keepsScope: true })}
        />
      </Section>
      <Section title="Options">
        <Row
          role="switch"
          icon="timeline"
          title="Include statistics"
          caption="Overall, weekly and monthly. Markdown always has them."
          isChecked={output.includeStats}
          onPress={() => updateDraft({ output: { ...output, includeStats: !output.includeStats } })}
        />
      </Section>
    </Screen>
  )
}
