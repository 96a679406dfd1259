import { BlurView } from "expo-blur"
import type { ReactElement } from "react"
import { Platform, StyleSheet, View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme"
import { createThemedStyles, useIsDark } from "@/context/theme"

import { IconButton, type IconButtonProps } from "./IconButton"
import { Text } from "./Text"

export interface HeaderProps {
  title: string
  onBack?(): void
  action?: IconButtonProps
}

interface OverlayProps {
  scrollOffset: SharedValue<number>
  onHeightChange(height: number): void
}

export const HEADER_HEIGHT = 52
const FADE_DISTANCE = 12

export function Header({
  title,
  onBack,
  action,
  scrollOffset,
  onHeightChange,
}: HeaderProps & OverlayProps): ReactElement {
  const styles = useStyles()
  const isDark = useIsDark()
  const { top } = useSafeAreaInsets()
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(scrollOffset.get() / FADE_DISTANCE, 0), 1),
  }))

  return (
    <View
      style={[styles.header, { paddingTop: top }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        {Platform.OS === "ios" && (
          <BlurView tint={isDark ? "dark" : "light"} style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.backdrop} />
      </Animated.View>
      <View style={styles.bar}>
        <View style={styles.side}>
          {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        </View>
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </Text>
        <View style={styles.side}>{action && <IconButton {...action} />}</View>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    // Blur is costly on Android, so the backdrop is opaque there.
    backgroundColor: Platform.OS === "ios" ? `${colors.page}CC` : colors.page,
    borderBottomColor: colors.divider,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flex: 1,
  },
  bar: {
    alignItems: "center",
    flexDirection: "row",
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.sm,
  },
  header: { left: 0, position: "absolute", right: 0, top: 0, zIndex: 1 },
  side: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
}))
