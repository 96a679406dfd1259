import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { Button, type ButtonProps } from "./Button"
import { Card } from "./Card"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

interface EmptyStateProps {
  icon: IconName
  message: string
  hint: string
  action?: ButtonProps
}

export function EmptyState({ icon, message, hint, action }: EmptyStateProps): ReactElement {
  useAnnouncement(message)
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color={icon === "error" ? "error" : "secondary"} />
      </View>
      <Text variant="label" isCentered>
        {message}
      </Text>
      <Text color="secondary" isCentered>
        {hint}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 28 },
  icon: { alignItems: "center" },
})
