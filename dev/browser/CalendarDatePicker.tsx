import { toCalendarDate, toLocalInstant } from "@domain/date/calendarDate";
import type { DatePickerProps } from "@services/datePicker/DatePickerProps";
import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { getISODay } from "date-fns/getISODay";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

const COLUMN_PERCENT = 100 / 7;
const FIRST_WEEK = eachDayOfInterval({ start: new Date(2024, 0, 1), end: new Date(2024, 0, 7) });
const PALETTES = {
  light: { text: "#1A1F1B", secondaryText: "#5F665F", onAccent: "#FFFFFF" },
  dark: { text: "#F3F1EA", secondaryText: "#A3AEA6", onAccent: "#08140E" },
};

/** An inline month calendar in the manner of the iOS picker. */
export function CalendarDatePicker(props: DatePickerProps) {
  const { value, maximumDate, label, language, colorScheme, accentColor, onSelect } = props;
  const [month, setMonth] = useState(() => startOfMonth(toLocalInstant(value)));
  const palette = PALETTES[colorScheme];
  const formatMonth = (day: Date) =>
    day.toLocaleDateString(language, { month: "long", year: "numeric" });

  function renderMonthButton(monthCount: number, symbol: string) {
    const targetMonth = addMonths(month, monthCount);
    return (
      <Pressable
        role="button"
        aria-label={formatMonth(targetMonth)}
        onPress={() => setMonth(targetMonth)}
        style={styles.monthButton}
      >
        <Text allowFontScaling={false} style={[styles.chevron, { color: accentColor }]}>
          {symbol}
        </Text>
      </Pressable>
    );
  }

  function renderDay(day: Date) {
    const date = toCalendarDate(day);
    const isSelected = date === value;
    const isDisabled = maximumDate !== undefined && date > maximumDate;
    return (
      <Pressable
        key={date}
        role="button"
        testID={`day-${date}`}
        aria-label={day.toLocaleDateString(language, { dateStyle: "long" })}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[styles.cell, isDisabled && styles.disabledCell]}
      >
        <View style={[styles.day, isSelected && { backgroundColor: accentColor }]}>
          <Text
            allowFontScaling={false}
            style={[styles.dayText, { color: isSelected ? palette.onAccent : palette.text }]}
          >
            {day.getDate()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label={label}>
      <View style={styles.header}>
        <Text allowFontScaling={false} style={[styles.title, { color: palette.text }]}>
          {formatMonth(month)}
        </Text>
        {renderMonthButton(-1, "‹")}
        {renderMonthButton(1, "›")}
      </View>
      <View style={styles.grid}>
        {FIRST_WEEK.map((day) => (
          <Text
            key={day.getDay()}
            allowFontScaling={false}
            style={[styles.weekday, { color: palette.secondaryText }]}
          >
            {day.toLocaleDateString(language, { weekday: "short" })}
          </Text>
        ))}
        <View style={{ width: `${(getISODay(month) - 1) * COLUMN_PERCENT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 8 },
  title: { flex: 1, fontSize: 17, fontWeight: "600" },
  monthButton: { width: 44, height: 44, alignItems: "center", justifyContent: "center" },
  chevron: { fontSize: 28 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: {
    width: `${COLUMN_PERCENT}%`,
    paddingBottom: 4,
    fontSize: 12,
    fontWeight: "600",
    textAlign: "center",
    textTransform: "uppercase",
  },
  cell: { width: `${COLUMN_PERCENT}%`, height: 44, alignItems: "center", justifyContent: "center" },
  disabledCell: { opacity: 0.3 },
  day: { width: 38, height: 38, borderRadius: 19, alignItems: "center", justifyContent: "center" },
  dayText: { fontSize: 18 },
});
