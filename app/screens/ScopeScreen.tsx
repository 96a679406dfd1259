import type { ReactElement } from "react"

import { Button } from "@/components/Button"
import { getOutputTitle } from "@/components/jobs/jobText"
import { MetricChecklist } from "@/components/scope/MetricChecklist"
import { Screen } from "@/components/Screen"
import { METRIC_KEYS } from "@/constants/metrics"
import { useServices } from "@/context/ServicesContext"
import type { ScreenProps } from "@/navigators/routes"
import { getFixedMetricKey } from "@/services/export/job"
import { useDraft, useScope } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"
import { useForegroundEffect } from "./hooks/useForegroundEffect"
import { RangeSection } from "./scope/RangeSection"
import { ScopeNotices } from "./scope/ScopeNotices"
import { ScopeSummary } from "./scope/ScopeSummary"

export function ScopeScreen({ navigation }: ScreenProps<"Scope">): ReactElement {
  const { health } = useServices()
  const flow = useExportFlow()
  const output = useDraft((state) => state.output)
  const metricKeys = useDraft((state) => state.metricKeys)
  const isFindingDates = useDraft((state) => state.isFindingDates)
  const updateDraft = useDraft((state) => state.updateDraft)
  const measureDraft = useDraft((state) => state.measureDraft)
  const rememberChoices = useDraft((state) => state.rememberChoices)
  const counts = useScope((state) => state.counts)
  const hasSamples = useScope((state) => state.hasSamples)

  // The user may have changed access in the settings.
  useForegroundEffect(measureDraft)

  function handleContinue(): void {
    rememberChoices()
    if (output.kind === "data") navigation.navigate("Format")
    else if (output.kind === "report")
      navigation.navigate(output.reportType === "ecg" ? "EcgPicker" : "ReportDetails")
    else flow.startDraft()
  }

  return (
    <Screen
      title={output.kind === "data" ? "New export" : getOutputTitle(output)}
      onBack={navigation.goBack}
      footer={
        <>
          <ScopeSummary />
          <Button
            title="Continue"
            isDisabled={!hasSamples}
            isBusy={isFindingDates}
            onPress={handleContinue}
          />
        </>
      }
    >
      <RangeSection />
      <ScopeNotices />
      {!getFixedMetricKey(output) && output.kind !== "backup" && (
        <MetricChecklist
          availableKeys={METRIC_KEYS.filter((key) => health.describeMetric(key))}
          selectedKeys={metricKeys}
          counts={counts}
          onChange={(keys) => updateDraft({ metricKeys: keys })}
        />
      )}
    </Screen>
  )
}
