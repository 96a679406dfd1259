import type { ReactElement } from "react"

import { RADIUS, SPACING, type TextVariant } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface PillProps {
  title: string
  isChecked: boolean
  onPress(): void
  variant?: TextVariant
}

/** One of several exclusive choices: a segment, a chip, a year or a month. */
export function Pill({
  title,
  isChecked,
  onPress,
  variant = "smallLabel",
}: PillProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      label={title}
      isChecked={isChecked}
      onPress={onPress}
      style={[styles.pill, isChecked && styles.checked]}
    >
      <Text variant={variant} color={isChecked ? "onAccent" : "text"} isCentered>
        {title}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  pill: {
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    justifyContent: "center",
    padding: SPACING.xs,
  },
}))
