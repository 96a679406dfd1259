import type { ReactElement } from "react"

import { MarkdownCard } from "@/components/about/MarkdownCard"
import { Logo } from "@/components/Logo"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { getMetric, METRIC_KEYS, type MetricKey } from "@/constants/metrics"
import {
  APP_NAME,
  describeUnsupported,
  MEDICAL_NOTICE,
  NOT_MEDICAL_ADVICE,
  PRIVACY_STATEMENT,
} from "@/constants/notices"
import { useServices } from "@/context/ServicesContext"
import type { ScreenProps } from "@/navigators/routes"

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { health, environment } = useServices()

  function renderDefinition(metricKey: MetricKey): string {
    const metric = health.describeMetric(metricKey)
    const name = `**${getMetric(metricKey).displayName}**`
    return metric
      ? `${name} · ${metric.unit}\n${metric.definition}`
      : `${name}\n${describeUnsupported(health.storeName)}.`
  }

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Section>
        <Logo size={56} />
        <Text variant="title" isCentered>
          {APP_NAME}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          isCentered
        >{`Version ${environment.appVersion}`}</Text>
      </Section>
      <Section title={NOT_MEDICAL_ADVICE}>
        <MarkdownCard markdown={MEDICAL_NOTICE} />
      </Section>
      <Section title="Privacy">
        <MarkdownCard markdown={PRIVACY_STATEMENT} />
      </Section>
      <Section title="Definitions">
        <MarkdownCard markdown={METRIC_KEYS.map(renderDefinition).join("\n\n")} />
      </Section>
    </Screen>
  )
}
