import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native"

import { type Colors, DARK_COLORS, GUTTER, LIGHT_COLORS } from "@/constants/theme"
import { memoizeByKey } from "@/utils/memoize"

const LARGE_FONT_SCALE = 1.4

export function useIsDark(): boolean {
  return useColorScheme() === "dark"
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS
}

/** Creates a hook that returns the style sheet for the current colour scheme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const getStyles = memoizeByKey((colors: Colors) => StyleSheet.create(buildStyles(colors)))
  return function useStyles() {
    return getStyles(useColors())
  }
}

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE
}

/** Returns how many columns fit the page. `minColumnWidth` grows with the system's text size. */
export function useFittingColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions()
  return Math.max(1, Math.floor((width - 2 * GUTTER) / (minColumnWidth * fontScale)))
}
