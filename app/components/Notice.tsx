import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { SPACING } from "@/constants/theme"

import { Button, type ButtonProps } from "./Button"
import { Card } from "./Card"
import { Icon } from "./Icon"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

interface NoticeProps {
  message: string
  isError?: boolean
  action?: ButtonProps
}

export function Notice({ message, isError, action }: NoticeProps): ReactElement {
  useAnnouncement(message)
  const color = isError ? "error" : "text"
  return (
    <Card>
      <View role="alert" style={styles.line}>
        <Icon name={isError ? "error" : "about"} color={color} size={20} />
        <Text color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACING.sm },
  message: { flex: 1 },
})
