import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Rect, Svg } from "react-native-svg"

import { LOGO_CELL_RADIUS, LOGO_CELL_SIZE, LOGO_CELLS, LOGO_SIZE } from "@/constants/logo"
import { useColors } from "@/context/theme"

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {LOGO_CELLS.map(({ x, y, isTinted }) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={LOGO_CELL_SIZE}
            height={LOGO_CELL_SIZE}
            rx={LOGO_CELL_RADIUS}
            fill={isTinted ? colors.tint : colors.text}
          />
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignItems: "center" } })
