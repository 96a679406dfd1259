import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react"
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { GUTTER, RADIUS, SPACING } from "@/constants/theme"
import { createThemedStyles } from "@/context/theme"

import { Button } from "./Button"
import { Text } from "./Text"

export interface SheetProps {
  title: string
  isOpen: boolean
  onClose(): void
}

const OPEN_DURATION_MS = 220
const CLOSE_DURATION_MS = 180

export function Sheet({
  title,
  isOpen,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const openFraction = useSharedValue(0)
  // The modal stays mounted until its closing animation has ended.
  const [isMounted, setIsMounted] = useState(isOpen)
  if (isOpen && !isMounted) setIsMounted(true)

  useEffect(() => {
    const duration = isOpen ? OPEN_DURATION_MS : CLOSE_DURATION_MS
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration }))
    const timer = setTimeout(() => setIsMounted(isOpen), duration)
    return () => clearTimeout(timer)
  }, [isOpen, openFraction])

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * height }],
  }))

  if (!isMounted) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.container}>
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.scrim} />
        </Animated.View>
        <Animated.View style={[styles.sheet, slideStyle]} onAccessibilityEscape={onClose}>
          <View style={styles.grabber} />
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
          >
            <Text role="heading" variant="title" isCentered>
              {title}
            </Text>
            {children}
            <Button variant="secondary" title="Cancel" onPress={onClose} />
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: "flex-end" },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  grabber: {
    alignSelf: "center",
    backgroundColor: colors.outline,
    borderRadius: RADIUS.pill,
    height: 4,
    marginVertical: SPACING.md,
    width: 40,
  },
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    maxHeight: "90%",
  },
}))
