import { type ReactElement, useEffect } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CARD_PADDING, GUTTER, RADIUS } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { HEADER_HEIGHT } from "./Header"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { useAnnouncement } from "./useAnnouncement"

const BASE_DURATION_MS = 2000
const DURATION_PER_CHARACTER_MS = 90

export function Toast({
  message,
  onDismiss,
}: {
  message: string
  onDismiss(): void
}): ReactElement {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  useAnnouncement(message)

  useEffect(() => {
    const timer = setTimeout(
      onDismiss,
      BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * message.length,
    )
    return () => clearTimeout(timer)
  }, [message, onDismiss])

  return (
    <Touchable
      label={message}
      accessibilityHint="Dismisses this message"
      onPress={onDismiss}
      style={[styles.toast, { top: top + HEADER_HEIGHT }]}
    >
      <Text color="onAccent" isCentered>
        {message}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    backgroundColor: colors.accent,
    borderRadius: RADIUS.card,
    left: GUTTER,
    padding: CARD_PADDING,
    position: "absolute",
    right: GUTTER,
  },
}))
