import type { ReactElement } from "react"

import { useFittingColumnCount } from "@/context/theme"
import { MAX_SPAN_YEARS } from "@/utils/ranges"

import { Grid } from "../Grid"
import { Pill } from "../Pill"

interface YearGridProps {
  currentYear: number
  selectedYear: number | null
  onSelect(year: number): void
}

export function YearGrid({ currentYear, selectedYear, onSelect }: YearGridProps): ReactElement {
  const years = Array.from({ length: MAX_SPAN_YEARS + 1 }, (_, index) => currentYear - index)
  return (
    <Grid columnCount={Math.min(useFittingColumnCount(64), 4)}>
      {years.map((year) => (
        <Pill
          key={year}
          title={String(year)}
          isChecked={year === selectedYear}
          onPress={() => onSelect(year)}
        />
      ))}
    </Grid>
  )
}
