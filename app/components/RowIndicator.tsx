import type { ReactElement } from "react"
import { View } from "react-native"

import { RADIUS } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Icon } from "./Icon"
import type { TouchableRole } from "./Touchable"

/** Shows the role and state of the row that contains it. The whole row is the control. */
export function RowIndicator({
  role,
  isChecked,
}: {
  role: TouchableRole
  isChecked?: boolean
}): ReactElement {
  const styles = useStyles()
  if (role === "button") return <Icon name="forward" color="secondary" />
  if (role === "switch") {
    return (
      <View style={[styles.outline, styles.track, isChecked && styles.checked]}>
        <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
      </View>
    )
  }
  return (
    <View style={[styles.outline, styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" color="onAccent" size={14} isBold />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: { alignItems: "center", borderRadius: 7, height: 24, width: 24 },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  checkedThumb: { alignSelf: "flex-end", backgroundColor: colors.onAccent },
  outline: { borderColor: colors.secondary, borderWidth: 1.5, justifyContent: "center" },
  thumb: { backgroundColor: colors.secondary, borderRadius: RADIUS.pill, height: 20, width: 20 },
  track: { borderRadius: RADIUS.pill, height: 28, paddingHorizontal: 3, width: 46 },
}))
