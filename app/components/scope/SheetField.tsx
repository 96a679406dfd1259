import { type ReactElement, type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"

import { CARD_PADDING, SPACING } from "@/constants/theme"

import { useCardStyles } from "../Card"
import { Icon } from "../Icon"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

interface SheetFieldProps {
  label: string
  value: string
  renderPicker(closeSheet: () => void): ReactNode
}

/** A field that shows its value, and opens a sheet to change it. */
export function SheetField({ label, value, renderPicker }: SheetFieldProps): ReactElement {
  const cardStyles = useCardStyles()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <Touchable
        label={`${label}, ${value}`}
        onPress={() => setIsOpen(true)}
        style={[cardStyles.surface, styles.field]}
      >
        <View style={styles.labelLine}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Icon name="calendar" color="secondary" />
        </View>
        <Text variant="label">{value}</Text>
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={closeSheet}>
        {renderPicker(closeSheet)}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: SPACING.xxs, padding: CARD_PADDING },
  labelLine: { flexDirection: "row", justifyContent: "space-between" },
})
