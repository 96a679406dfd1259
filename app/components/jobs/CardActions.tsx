import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { SPACING } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Icon } from "../Icon"
import type { IconButtonProps } from "../IconButton"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

export interface CardAction extends IconButtonProps {
  title: string
}

/** The row of buttons along the bottom of a card. */
export function CardActions({ actions }: { actions: readonly CardAction[] }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, title, label, onPress }) => {
        const color = icon === "delete" ? "error" : "text"
        return (
          <Touchable key={title} label={label} onPress={onPress} style={styles.action}>
            <Icon name={icon} color={color} />
            <Text variant="smallLabel" color={color}>
              {title}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    alignItems: "center",
    flexDirection: "row",
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: "center",
    padding: SPACING.sm,
  },
  actions: {
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: "row",
    flexWrap: "wrap",
  },
}))
