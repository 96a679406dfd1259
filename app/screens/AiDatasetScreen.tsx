import type { ReactElement } from "react"

import { Row } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { AI_DEPTH_LABELS } from "@/constants/labels"
import { APP_NAME } from "@/constants/notices"
import type { ScreenProps } from "@/navigators/routes"

import { useExportFlow } from "./hooks/useExportFlow"

const DEPTH_OPTIONS = [
  {
    aiDepth: "summary",
    icon: "ai",
    caption:
      "Statistics and daily values, small enough to paste into a chat. No source or device names.",
  },
  {
    aiDepth: "complete",
    icon: "stack",
    caption:
      "Every sample, in a file to attach. Includes source and device names, which may contain your name.",
  },
] as const

export function AiDatasetScreen({ navigation }: ScreenProps<"AiDataset">): ReactElement {
  const flow = useExportFlow()
  return (
    <Screen title="AI dataset" onBack={navigation.goBack}>
      <Text color="secondary">
        {`A dataset that explains its own units and definitions, for the assistant of your choice. ${APP_NAME} sends it nowhere: you decide where it goes.`}
      </Text>
      <Section title="Depth">
        {DEPTH_OPTIONS.map(({ aiDepth, icon, caption }) => (
          <Row
            key={aiDepth}
            icon={icon}
            title={AI_DEPTH_LABELS[aiDepth]}
            caption={caption}
            onPress={() => flow.openScope({ output: { kind: "ai", aiDepth } })}
          />
        ))}
      </Section>
    </Screen>
  )
}
