import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { RADIUS, SPACING } from "@/constants/theme"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { createThemedStyles } from "@/context/theme"

import { Text } from "../Text"

interface ProgressMeterProps {
  /** From 0 to 1. */
  progress: number
  step: string
  detail: string
}

export function ProgressMeter({ progress, step, detail }: ProgressMeterProps): ReactElement {
  const styles = useStyles()
  const format = useDisplayFormat()
  const percentage = Math.floor(progress * 100)
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`) }))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={step}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.meter}
    >
      <View style={styles.percentage}>
        <Text variant="hero">{format.formatNumber(percentage)}</Text>
        <Text variant="title" color="secondary">
          %
        </Text>
      </View>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <View>
        <Text variant="label" isCentered>
          {step}
        </Text>
        <Text color="secondary" isCentered>
          {detail}
        </Text>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  fill: { backgroundColor: colors.tint, borderRadius: RADIUS.pill, height: "100%" },
  meter: { gap: SPACING.xl },
  percentage: {
    alignItems: "baseline",
    flexDirection: "row",
    gap: SPACING.xs,
    justifyContent: "center",
  },
  track: { backgroundColor: colors.raised, borderRadius: RADIUS.pill, height: 6 },
}))
