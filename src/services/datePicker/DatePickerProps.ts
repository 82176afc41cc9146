import type { Language } from "@data/vocabulary";
import type { CalendarDate } from "@domain/date/calendarDate";

/** The picker is open while it is mounted: a dialog on Android, an inline calendar on iOS. */
export type DatePickerProps = {
  value: CalendarDate;
  maximumDate?: CalendarDate;
  label: string;
  language: Language;
  colorScheme: "light" | "dark";
  accentColor: string;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
};
