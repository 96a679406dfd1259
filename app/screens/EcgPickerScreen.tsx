import type { ReactElement } from "react"

import { Button } from "@/components/Button"
import { ReadErrorNotice } from "@/components/ReadErrorNotice"
import { Row } from "@/components/Row"
import { ListScreen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import type { ScreenProps } from "@/navigators/routes"
import { REPORT_LIMITS } from "@/services/export/job"
import { getEcgLabel, type Sample } from "@/services/health/sample"
import { RECENT_ECG_COUNT } from "@/services/reports/ecgTables"
import { useDraft } from "@/stores/stores"
import { toggleItem } from "@/utils/collections"

import { useEcgRecordings } from "./hooks/useEcgRecordings"

export function EcgPickerScreen({ navigation }: ScreenProps<"EcgPicker">): ReactElement {
  const format = useDisplayFormat()
  const { newestFirst, errorMessage } = useEcgRecordings()
  const chosenUuids = useDraft((state) => state.reportOptions.ecgUuids)
  const updateReportOptions = useDraft((state) => state.updateReportOptions)
  const measureDraft = useDraft((state) => state.measureDraft)

  const recordings = newestFirst ?? []
  const selectedUuids = chosenUuids ?? recordings.slice(0, RECENT_ECG_COUNT).map(({ uuid }) => uuid)
  const isEmpty = selectedUuids.length === 0
  const isOverLimit = selectedUuids.length > REPORT_LIMITS.ecgCount

  function renderRecording({ item }: { item: Sample }): ReactElement {
    const heartRate = item.value !== null && `${format.formatNumber(item.value, 1)} ${item.unit}`
    return (
      <Row
        role="checkbox"
        icon="ecg"
        title={format.formatInstant(item.start, "dateTime")}
        caption={[getEcgLabel(item), heartRate].filter(Boolean).join(" · ")}
        isChecked={selectedUuids.includes(item.uuid)}
        onPress={() => updateReportOptions({ ecgUuids: toggleItem(selectedUuids, item.uuid) })}
      />
    )
  }

  return (
    <ListScreen
      title="Recordings"
      onBack={navigation.goBack}
      list={{
        data: recordings,
        keyExtractor: ({ uuid }) => uuid,
        renderItem: renderRecording,
        ListHeaderComponent:
          recordings.length > 0 ? (
            <Button
              variant="secondary"
              title={isEmpty ? `Select the last ${RECENT_ECG_COUNT}` : "Clear selection"}
              onPress={() => updateReportOptions({ ecgUuids: isEmpty ? null : [] })}
            />
          ) : null,
        ListEmptyComponent: errorMessage ? (
          <ReadErrorNotice errorMessage={errorMessage} onRetry={measureDraft} />
        ) : (
          <Text color="secondary" isCentered>
            {newestFirst ? "No recordings in this range." : "Loading recordings…"}
          </Text>
        ),
      }}
      footer={
        <>
          <Text variant="smallLabel" color={isOverLimit ? "error" : "text"} isCentered>
            {isOverLimit
              ? `One report holds up to ${REPORT_LIMITS.ecgCount} recordings`
              : `${selectedUuids.length} of ${format.formatNumber(recordings.length)} selected`}
          </Text>
          <Button
            title="Continue"
            isDisabled={isEmpty || isOverLimit}
            onPress={() => navigation.navigate("ReportDetails")}
          />
        </>
      }
    />
  )
}
