import type { ReactElement } from "react"

import { MarkdownCard } from "@/components/about/MarkdownCard"
import { Screen } from "@/components/Screen"
import { PRIVACY_STATEMENT } from "@/constants/notices"
import type { ScreenProps } from "@/navigators/routes"

/** Health Connect opens this screen from its permission dialog and its settings. */
export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">): ReactElement {
  return (
    <Screen title="Privacy" onBack={navigation.goBack}>
      <MarkdownCard markdown={PRIVACY_STATEMENT} />
    </Screen>
  )
}
