import { Children, type PropsWithChildren, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { SPACING } from "@/constants/theme"
import { splitIntoChunks } from "@/utils/collections"

/** Lays its children out in equal columns. */
export function Grid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  return (
    <View style={styles.grid}>
      {splitIntoChunks(Children.toArray(children), columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {row[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  grid: { gap: SPACING.sm },
  row: { flexDirection: "row", gap: SPACING.sm },
})
