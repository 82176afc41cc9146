import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";

/** A day in `YYYY-MM-DD` form. It has no time zone, and sorts and compares as a string. */
export type CalendarDate = string;

/** Returns the day that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns `hour` o'clock local time on `date`. Noon exists in every daylight-saving change. */
export function toLocalInstant(date: CalendarDate, hour = 12): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    hour,
  );
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate));
}
