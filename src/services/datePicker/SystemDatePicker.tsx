import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { toCalendarDate, toLocalInstant } from "@domain/date/calendarDate";

import type { DatePickerProps } from "./DatePickerProps";

function getDateOptions({ value, maximumDate }: DatePickerProps) {
  return {
    mode: "date" as const,
    value: toLocalInstant(value),
    maximumDate: maximumDate ? endOfDay(toLocalInstant(maximumDate)) : undefined,
  };
}

/** Opens the dialog once: the library's component reopens it whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps) {
  const handleSelect = useEffectEvent((date: Date) => props.onSelect(toCalendarDate(date)));
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const getInitialOptions = useEffectEvent(() => getDateOptions(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...getDateOptions(props)}
      display="inline"
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
      onValueChange={(_event, date) => props.onSelect(toCalendarDate(date))}
    />
  );
}

export const SystemDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
