import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { SPACING } from "@/constants/theme"

import { useCardStyles } from "../Card"
import { Grid } from "../Grid"
import { Icon } from "../Icon"
import type { IconButtonProps } from "../IconButton"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

interface ShortcutsProps {
  shortcuts: readonly IconButtonProps[]
  isStacked: boolean
}

export function Shortcuts({ shortcuts, isStacked }: ShortcutsProps): ReactElement {
  const cardStyles = useCardStyles()
  return (
    <Grid columnCount={isStacked ? 1 : shortcuts.length}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          style={[cardStyles.surface, styles.shortcut]}
        >
          {!isStacked && <Icon name={icon} />}
          <Text variant="smallLabel">{label}</Text>
        </Touchable>
      ))}
    </Grid>
  )
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: "center",
    gap: SPACING.xxs,
    justifyContent: "center",
    paddingVertical: SPACING.sm,
  },
})
