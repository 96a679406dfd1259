import type { ReactElement } from "react"

import { CustomRange } from "@/components/scope/CustomRange"
import { RangeSegments, type SegmentPreset } from "@/components/scope/RangeSegments"
import { SheetField } from "@/components/scope/SheetField"
import { YearGrid } from "@/components/scope/YearGrid"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { useServices } from "@/context/ServicesContext"
import { useDraft, useScope } from "@/stores/stores"
import { getYear } from "@/utils/calendar"
import { getRangeDays, type RangeSelection, selectDays } from "@/utils/ranges"

import { useExportFlow } from "../hooks/useExportFlow"

export function RangeSection(): ReactElement {
  const { environment } = useServices()
  const format = useDisplayFormat()
  const flow = useExportFlow()
  const selection = useDraft((state) => state.rangeSelection)
  const isAllTime = useDraft((state) => state.isAllTime)
  const isAnnualReport = useDraft(
    ({ output }) => output.kind === "report" && output.reportType === "annual",
  )
  const updateDraft = useDraft((state) => state.updateDraft)
  const today = useDraft((state) => state.getToday())
  const range = useScope((state) => state.range)
  const rangeError = useScope((state) => state.rangeError)

  const { firstDay, lastDay } = range
    ? getRangeDays(range, environment.getTimeZone())
    : { firstDay: today, lastDay: today }
  const { startDate, endDate } = selectDays(firstDay, lastDay)
  const selectedYear = selection.preset === "calendarYear" ? selection.year : null

  function changeSelection(rangeSelection: RangeSelection): void {
    updateDraft({ rangeSelection })
  }

  function selectSegment(preset: SegmentPreset): void {
    if (preset === selection.preset) return
    changeSelection(
      preset === "custom" ? selectDays(firstDay, Math.min(lastDay, today)) : { preset },
    )
  }

  return (
    <Section title="Date range">
      <RangeSegments selectedPreset={selection.preset} onSelect={selectSegment} />
      {selection.preset === "custom" ? (
        <CustomRange
          selection={selection}
          today={today}
          isAllTime={isAllTime}
          errorMessage={rangeError}
          onChange={changeSelection}
          onSelectAllTime={flow.selectAllTime}
        />
      ) : (
        <Text color="secondary">{format.formatDateRange(startDate, endDate)}</Text>
      )}
      {isAnnualReport && (
        <SheetField
          label="Calendar year"
          value={selectedYear === null ? "Choose a year" : String(selectedYear)}
          renderPicker={(closeSheet) => (
            <YearGrid
              currentYear={getYear(today)}
              selectedYear={selectedYear}
              onSelect={(year) => {
                changeSelection({ preset: "calendarYear", year })
                closeSheet()
              }}
            />
          )}
        />
      )}
    </Section>
  )
}
