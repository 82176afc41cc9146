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
