import { addCalendarDays, type CalendarDate } from "../date/calendarDate";
import type { StockDraft } from "../stock/stockItem";

export type ExpiryState = "fresh" | "soon" | "expired";

export type ItemDates = Pick<StockDraft, "expiryDate" | "useWithinDate">;

/** The earlier of the expiry and use-within dates. It drives state, order and reminders. */
export function getDueDate({ expiryDate, useWithinDate }: ItemDates): CalendarDate | null {
  if (expiryDate === null || useWithinDate === null) return expiryDate ?? useWithinDate;
  return useWithinDate < expiryDate ? useWithinDate : expiryDate;
}

/** An item without a date is `fresh`. */
export function getExpiryState(
  item: ItemDates,
  today: CalendarDate,
  warnDays: number,
): ExpiryState {
  const dueDate = getDueDate(item);
  if (dueDate === null) return "fresh";
  if (dueDate < today) return "expired";
  return dueDate <= addCalendarDays(today, warnDays) ? "soon" : "fresh";
}

/** Whether the due date is a suggested expiry date, rather than the user's or a use-within date. */
export function isDueDateEstimated(item: ItemDates & Pick<StockDraft, "isDateEstimated">): boolean {
  return item.isDateEstimated && getDueDate(item) !== item.useWithinDate;
}

type Duration = { unit: "day" | "week" | "month" | "year"; count: number };

/** Rounds `dayCount` to the unit that a person would use for it. */
export function approximateDuration(dayCount: number): Duration {
  if (dayCount < 7) return { unit: "day", count: dayCount };
  if (dayCount < 28) return { unit: "week", count: Math.round(dayCount / 7) };
  if (dayCount < 345) return { unit: "month", count: Math.round(dayCount / 30) };
  return { unit: "year", count: Math.round(dayCount / 365) };
}
