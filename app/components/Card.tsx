import type { ReactElement } from "react"
import { View, type ViewProps } from "react-native"

import { CARD_PADDING, RADIUS, SPACING } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useCardStyles()
  return <View {...props} style={[styles.surface, styles.padded, style]} />
}

export const useCardStyles = createThemedStyles((colors) => ({
  padded: { gap: SPACING.md, padding: CARD_PADDING },
  surface: { backgroundColor: colors.card, borderRadius: RADIUS.card, overflow: "hidden" },
}))
