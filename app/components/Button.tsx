import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { RADIUS, SPACING } from "@/constants/theme"
import { createThemedStyles, useColors } from "@/context/theme"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

export interface ButtonProps {
  title: string
  onPress(): void
  variant?: keyof typeof CONTENT_COLORS
  icon?: IconName
  /** Replaces the title for screen readers. */
  label?: string
  isDisabled?: boolean
  isBusy?: boolean
}

const CONTENT_COLORS = { primary: "onAccent", secondary: "text", destructive: "error" } as const

export function Button({
  title,
  onPress,
  variant = "primary",
  icon,
  label = title,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const color = CONTENT_COLORS[variant]
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, variant === "primary" ? styles.filled : styles.outlined]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} isCentered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.card,
    flexDirection: "row",
    gap: SPACING.sm,
    justifyContent: "center",
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderColor: colors.outline, borderWidth: 1 },
  title: { flexShrink: 1 },
}))
