import type { ReactElement } from "react"

import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { REPORT_LABELS } from "@/constants/labels"
import { useServices } from "@/context/ServicesContext"
import type { ScreenProps } from "@/navigators/routes"
import {
  getFixedMetricKey,
  type OutputSelection,
  REPORT_TYPES,
  type ReportType,
} from "@/services/export/job"
import { useStores } from "@/stores/stores"

import { useExportFlow } from "./hooks/useExportFlow"

const REPORT_DESCRIPTIONS: Record<ReportType, string> = {
  doctorVisit: "Summary vitals, recent ECGs and trends",
  annual: "A year in review, month by month",
  timeline: "All your metrics on one time axis",
  ecg: "Whole traces at 25 mm/s, a page each",
  bloodPressure: "Every reading, with morning and evening means",
}

export function ReportsScreen({ navigation, route }: ScreenProps<"Reports">): ReactElement {
  const { health } = useServices()
  const { draft } = useStores()
  const flow = useExportFlow()

  function isSupported(reportType: ReportType): boolean {
    const fixedMetricKey = getFixedMetricKey({ kind: "report", reportType })
    return !fixedMetricKey || health.describeMetric(fixedMetricKey) !== null
  }

  function selectReport(reportType: ReportType): void {
    const output: OutputSelection = { kind: "report", reportType }
    const { rangeSelection, metricKeys } = draft.getState()
    if (!route.params.keepsScope) flow.openScope({ output })
    else if (getFixedMetricKey(output)) flow.openScope({ output, rangeSelection })
    else flow.openScope({ output, rangeSelection, metricKeys })
  }

  return (
    <Screen title="Reports" onBack={navigation.goBack}>
      <Section title="Print-ready PDFs">
        {REPORT_TYPES.filter(isSupported).map((reportType) => (
          <Row
            key={reportType}
            icon={reportType}
            title={REPORT_LABELS[reportType]}
            caption={REPORT_DESCRIPTIONS[reportType]}
            onPress={() => selectReport(reportType)}
          />
        ))}
      </Section>
    </Screen>
  )
}
