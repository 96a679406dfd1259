import type { ReactElement } from "react"

import { Button } from "@/components/Button"
import { LabelledInput } from "@/components/LabelledInput"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { ScreenProps } from "@/navigators/routes"
import { REPORT_LIMITS } from "@/services/export/job"
import { useDraft } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"

export function ReportDetailsScreen({ navigation }: ScreenProps<"ReportDetails">): ReactElement {
  const flow = useExportFlow()
  const { name, note } = useDraft((state) => state.reportOptions)
  const updateReportOptions = useDraft((state) => state.updateReportOptions)
  const isTooLong = name.length > REPORT_LIMITS.nameLength || note.length > REPORT_LIMITS.noteLength

  return (
    <Screen
      title="Name and note"
      onBack={navigation.goBack}
      footer={<Button title="Create report" isDisabled={isTooLong} onPress={flow.startDraft} />}
    >
      <Text color="secondary">
        Both are optional. They are printed on page 1, and kept only in the PDF.
      </Text>
      <LabelledInput
        label="Name"
        value={name}
        characterLimit={REPORT_LIMITS.nameLength}
        autoCapitalize="words"
        autoComplete="name"
        onChangeText={(text) => updateReportOptions({ name: text })}
      />
      <LabelledInput
        label="Note"
        value={note}
        characterLimit={REPORT_LIMITS.noteLength}
        multiline
        onChangeText={(text) => updateReportOptions({ note: text })}
      />
    </Screen>
  )
}
