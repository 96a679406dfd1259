import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"

import { SPACING } from "@/constants/theme"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { useHasLargeText } from "@/context/theme"
import { addMonths, getMonthStart, getYear, getYearStart, parseIsoDate } from "@/utils/calendar"

import { Button } from "../Button"
import { Grid } from "../Grid"
import { IconButton } from "../IconButton"
import { Pill } from "../Pill"
import { Section } from "../Section"

import { type DateSelectionProps, MonthCalendar } from "./MonthCalendar"
import { YearGrid } from "./YearGrid"

/** A calendar whose title leads to a year and then a month, so that any date takes four taps. */
export function DatePicker(props: DateSelectionProps): ReactElement {
  const format = useDisplayFormat()
  const hasLargeText = useHasLargeText()
  const [view, setView] = useState<"days" | "years" | "months">("days")
  const [month, setMonth] = useState(getMonthStart(parseIsoDate(props.selectedDate)))
  const year = getYear(month)

  function showView(nextView: typeof view, nextMonth: number): void {
    setMonth(nextMonth)
    setView(nextView)
  }

  if (view === "years") {
    return (
      <YearGrid
        currentYear={getYear(props.today)}
        selectedYear={year}
        onSelect={(selectedYear) => showView("months", getYearStart(selectedYear))}
      />
    )
  }

  if (view === "months") {
    const months = Array.from({ length: 12 }, (_, index) => addMonths(getYearStart(year), index))
    return (
      <Section title={String(year)}>
        <Grid columnCount={3}>
          {months.map((candidate) => (
            <Pill
              key={candidate}
              title={format.formatDay(candidate, "month")}
              isChecked={false}
              onPress={() => showView("days", candidate)}
            />
          ))}
        </Grid>
      </Section>
    )
  }

  const monthTitle = format.formatDay(month, "monthAndYear")
  return (
    <>
      <View style={styles.navigation}>
        <IconButton
          icon="back"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <View style={styles.title}>
          <Button
            variant="secondary"
            icon={hasLargeText ? undefined : "expand"}
            title={monthTitle}
            label={`${monthTitle}, choose year and month`}
            onPress={() => setView("years")}
          />
        </View>
        <IconButton
          icon="forward"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <MonthCalendar month={month} {...props} />
    </>
  )
}

const styles = StyleSheet.create({
  navigation: { alignItems: "center", flexDirection: "row", marginHorizontal: -SPACING.md },
  title: { flex: 1 },
})
