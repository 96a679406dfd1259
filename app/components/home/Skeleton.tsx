import type { ReactElement } from "react"
import { type DimensionValue, View } from "react-native"

import { createThemedStyles } from "@/context/theme"

export function Skeleton({
  width,
  height,
}: {
  width: DimensionValue
  height: number
}): ReactElement {
  const styles = useStyles()
  return <View style={[styles.skeleton, { width, height }]} />
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { backgroundColor: colors.divider, borderRadius: 6 },
}))
