import { useCalendars } from "expo-localization"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Calendar, type DateData } from "react-native-calendars"

import { GUTTER, RADIUS, SPACING } from "@/constants/theme"
import { useDisplayFormat } from "@/context/DisplayFormatContext"
import { createThemedStyles } from "@/context/theme"
import { type EpochDay, formatIsoDate, type IsoDate, parseIsoDate } from "@/utils/calendar"

import { Text } from "../Text"
import { Touchable } from "../Touchable"

export interface DateSelectionProps {
  selectedDate: IsoDate
  today: EpochDay
  onSelect(date: IsoDate): void
}

/** 1970-01-04 was a Sunday. */
const FIRST_SUNDAY: EpochDay = 3
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 }

function WeekdayRow({ firstDay }: { firstDay: number }): ReactElement {
  const styles = useStyles()
  const format = useDisplayFormat()
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text key={index} variant="eyebrow" color="secondary" isCentered style={styles.weekday}>
          {format.formatDay(FIRST_SUNDAY + firstDay + index, "weekday")}
        </Text>
      ))}
    </View>
  )
}

function DayCell({
  date,
  selectedDate,
  today,
  onSelect,
}: DateSelectionProps & { date: DateData }): ReactElement {
  const styles = useStyles()
  const format = useDisplayFormat()
  const day = parseIsoDate(date.dateString)
  const isChecked = date.dateString === selectedDate
  const uncheckedColor = day > today ? "secondary" : "text"
  return (
    <Touchable
      role="radio"
      label={format.formatDate(date.dateString)}
      isChecked={isChecked}
      onPress={() => onSelect(date.dateString)}
      style={[styles.day, day === today && styles.today, isChecked && styles.checked]}
    >
      <Text
        variant={day > today ? "prose" : "label"}
        color={isChecked ? "onAccent" : uncheckedColor}
      >
        {format.formatNumber(date.day)}
      </Text>
    </Touchable>
  )
}

export function MonthCalendar({
  month,
  ...selectionProps
}: DateSelectionProps & { month: EpochDay }): ReactElement {
  const styles = useStyles()
  const [{ firstWeekday }] = useCalendars()
  // expo-localization numbers Sunday as 1, and the calendar numbers it as 0.
  const firstDay = (firstWeekday ?? 1) - 1
  return (
    <Calendar
      key={month}
      initialDate={formatIsoDate(month)}
      firstDay={firstDay}
      hideExtraDays
      customHeader={WeekdayRow}
      dayComponent={({ date }) => (date ? <DayCell date={date} {...selectionProps} /> : null)}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  // Seven touch targets need the full width of the narrowest phone, and six weeks need this height.
  calendar: { marginHorizontal: -GUTTER, minHeight: 288 },
  checked: { backgroundColor: colors.accent },
  day: { alignItems: "center", borderRadius: RADIUS.pill, justifyContent: "center" },
  today: { borderColor: colors.secondary, borderWidth: 1 },
  weekday: { flex: 1 },
  weekdays: { flexDirection: "row", paddingBottom: SPACING.sm },
}))
