import type { ReactElement } from "react"
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native"

import { MIN_TOUCH_SIZE } from "@/constants/theme"

import { playLightHaptic } from "./haptics"

export type TouchableRole = "button" | "checkbox" | "radio" | "switch"

interface TouchableProps extends Pick<
  PressableProps,
  "children" | "accessibilityActions" | "onAccessibilityAction" | "accessibilityHint"
> {
  label: string
  onPress(): void
  role?: TouchableRole
  /** For every role but "button". */
  isChecked?: boolean
  isDisabled?: boolean
  isCard?: boolean
  style?: StyleProp<ViewStyle>
}

/**
 * The base of every control. It guarantees a role, a label, a state, a minimum size and press
 * feedback.
 */
export function Touchable({
  label,
  onPress,
  role = "button",
  isChecked,
  isDisabled,
  isCard,
  style,
  ...props
}: TouchableProps): ReactElement {
  const isSelectable = role !== "button"

  function handlePress(): void {
    if (isSelectable) playLightHaptic()
    onPress()
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={isSelectable ? Boolean(isChecked) : undefined}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && (isCard ? styles.pressedCard : styles.pressed),
        isDisabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.5 },
  pressed: { opacity: 0.7 },
  pressedCard: { opacity: 0.85 },
})
