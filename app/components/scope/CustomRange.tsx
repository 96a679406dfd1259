import type { ReactElement } from "react"

import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { useFittingColumnCount } from "@/context/theme"
import type { EpochDay } from "@/utils/calendar"
import { type CustomRangeSelection, selectLastMonths } from "@/utils/ranges"

import { Grid } from "../Grid"
import { Notice } from "../Notice"
import { Pill } from "../Pill"

import { DatePicker } from "./DatePicker"
import { SheetField } from "./SheetField"

interface CustomRangeProps {
  selection: CustomRangeSelection
  today: EpochDay
  isAllTime: boolean
  errorMessage: string | null
  onChange(selection: CustomRangeSelection): void
  onSelectAllTime(): void
}

const CHIP_MONTH_COUNTS = [3, 6]
const DATE_FIELDS = [
  { field: "startDate", label: "Start date" },
  { field: "endDate", label: "End date" },
] as const

export function CustomRange({
  selection,
  today,
  isAllTime,
  errorMessage,
  onChange,
  onSelectAllTime,
}: CustomRangeProps): ReactElement {
  const format = useDisplayFormat()
  const fitsOneLine = useFittingColumnCount(90) >= 3
  return (
    <>
      <Grid columnCount={fitsOneLine ? 2 : 1}>
        {DATE_FIELDS.map(({ field, label }) => (
          <SheetField
            key={field}
            label={label}
            value={format.formatDate(selection[field])}
            renderPicker={(closeSheet) => (
              <DatePicker
                selectedDate={selection[field]}
                today={today}
                onSelect={(date) => {
                  onChange({ ...selection, [field]: date })
                  closeSheet()
                }}
              />
            )}
          />
        ))}
      </Grid>
      {errorMessage ? <Notice isError message={errorMessage} /> : null}
      <Grid columnCount={fitsOneLine ? 3 : 1}>
        {CHIP_MONTH_COUNTS.map((monthCount) => {
          const chip = selectLastMonths(monthCount, today)
          const isChecked =
            !isAllTime &&
            chip.startDate === selection.startDate &&
            chip.endDate === selection.endDate
          return (
            <Pill
              key={monthCount}
              title={`${monthCount} months`}
              isChecked={isChecked}
              onPress={() => onChange(chip)}
            />
          )
        })}
        <Pill title="All time" isChecked={isAllTime} onPress={onSelectAllTime} />
      </Grid>
    </>
  )
}
