import { type ReactElement, useCallback } from "react"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { useCardStyles } from "@/components/Card"
import { Logo } from "@/components/Logo"
import { Notice } from "@/components/Notice"
import { RowContent } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { APP_NAME, MEDICAL_NOTICE, NOT_MEDICAL_ADVICE } from "@/constants/notices"
import { SPACING } from "@/constants/theme"
import { useServices } from "@/context/ServicesContext"
import { useHasLargeText } from "@/context/theme"
import type { ScreenProps } from "@/navigators/routes"
import { useHistory, useOverview, useScope, useToast } from "@/stores/stores"

import { useForegroundEffect } from "./hooks/useForegroundEffect"
import { useOpenHealthSettings } from "./hooks/useOpenHealthSettings"
import { usePendingAction } from "./hooks/usePendingAction"

const CONNECTION_FAILED = "Health data couldn't be connected."

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { storeName } = useServices().health
  const hasLargeText = useHasLargeText()
  const cardStyles = useCardStyles()
  const unavailableReason = useOverview((state) => state.unavailableReason)
  const checkAvailability = useOverview((state) => state.checkAvailability)
  const requestAccess = useScope((state) => state.requestAccess)
  const updateSettings = useHistory((state) => state.updateSettings)
  const reportFailure = useToast((state) => state.reportFailure)
  const openHealthSettings = useOpenHealthSettings()

  useForegroundEffect(
    useCallback(
      () => reportFailure(CONNECTION_FAILED, checkAvailability()),
      [reportFailure, checkAvailability],
    ),
  )

  async function connectHealthData(): Promise<void> {
    await reportFailure(CONNECTION_FAILED, requestAccess())
    updateSettings({ hasSeenWelcome: true })
    navigation.reset({ index: 0, routes: [{ name: "Home" }] })
  }
  const [isConnecting, handleConnect] = usePendingAction(connectHealthData)

  return (
    <Screen
      title={APP_NAME}
      action={{ icon: "about", label: "About", onPress: () => navigation.navigate("About") }}
      footer={
        !unavailableReason && (
          <Button title="Connect health data" isBusy={isConnecting} onPress={handleConnect} />
        )
      }
    >
      {unavailableReason === "unsupported" && (
        <Notice isError message="Health data isn't available on this device." />
      )}
      {unavailableReason === "needsUpdate" && (
        <Notice
          message={`${storeName} needs to be installed or updated before ${APP_NAME} can read from it.`}
          action={{ title: `Update ${storeName}`, onPress: openHealthSettings }}
        />
      )}
      <View style={styles.hero}>
        <Logo size={88} />
        <Text variant="display" isCentered>
          {["Your heart data,", "in files you own"].join(hasLargeText ? " " : "\n")}
        </Text>
      </View>
      <View style={cardStyles.surface}>
        <RowContent
          icon="xlsx"
          title="Every reading"
          caption="As spreadsheets, reports for your doctor, or datasets."
        />
        <RowContent
          icon="readOnly"
          title="Read-only"
          caption={`Nothing in ${storeName} is ever changed.`}
        />
        <RowContent
          icon="phone"
          title="Stays on this device"
          caption="No account and no cloud. Files leave only when you share them."
        />
      </View>
      <Section title={NOT_MEDICAL_ADVICE}>
        <Text color="secondary">{MEDICAL_NOTICE}</Text>
      </Section>
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: SPACING.lg, justifyContent: "center" },
})
