import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { Circle, Polyline, Svg } from "react-native-svg"

import { useColors } from "@/context/theme"

const HEIGHT = 28
const INSET = 3

/** Draws a line through the days that have a value, with a dot on the last. */
export function MiniChart({ values }: { values: readonly (number | null)[] }): ReactElement {
  const { tint } = useColors()
  const [width, setWidth] = useState(0)
  const presentValues = values.filter((value) => value !== null)
  const min = Math.min(...presentValues)
  const span = Math.max(...presentValues) - min

  const points = values.flatMap((value, index) => {
    if (value === null) return []
    const heightFraction = span === 0 ? 0.5 : (value - min) / span
    return {
      x: INSET + (index / (values.length - 1)) * (width - 2 * INSET),
      y: INSET + (1 - heightFraction) * (HEIGHT - 2 * INSET),
    }
  })
  const lastPoint = points.at(-1)

  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {lastPoint && width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={tint}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={2.5} fill={tint} />
        </Svg>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } })
