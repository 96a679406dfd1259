import type { ReactElement } from "react"
import { View } from "react-native"

import { useFittingColumnCount } from "@/context/theme"
import type { RangePreset } from "@/utils/ranges"

import { Grid } from "../Grid"
import { Pill } from "../Pill"

const SEGMENTS = [
  { preset: "week", title: "Week" },
  { preset: "month", title: "Month" },
  { preset: "year", title: "Year" },
  { preset: "custom", title: "Custom" },
] as const

export type SegmentPreset = (typeof SEGMENTS)[number]["preset"]

interface RangeSegmentsProps {
  selectedPreset: RangePreset
  onSelect(preset: SegmentPreset): void
}

export function RangeSegments({ selectedPreset, onSelect }: RangeSegmentsProps): ReactElement {
  const fitsOneLine = useFittingColumnCount(80) >= SEGMENTS.length
  return (
    <View role="radiogroup" aria-label="Date range">
      <Grid columnCount={fitsOneLine ? SEGMENTS.length : 2}>
        {SEGMENTS.map(({ preset, title }) => (
          <Pill
            key={preset}
            variant="segment"
            title={title}
            isChecked={preset === selectedPreset}
            onPress={() => onSelect(preset)}
          />
        ))}
      </Grid>
    </View>
  )
}
