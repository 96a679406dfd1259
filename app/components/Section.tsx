import type { PropsWithChildren, ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { SPACING } from "@/constants/theme"

import { Text } from "./Text"

export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="eyebrow" color="secondary">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } })
