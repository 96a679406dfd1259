import type { ReactElement } from "react"
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of the native component.
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native"

import { type Colors, TEXT_VARIANTS, type TextVariant } from "@/constants/theme"
import { useColors } from "@/context/theme"

interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: keyof Colors
  isCentered?: boolean
}

export function Text({
  variant = "prose",
  color = "text",
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors()
  const isNumber = variant === "hero" || variant === "number"
  return (
    <NativeText
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isNumber && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
})
