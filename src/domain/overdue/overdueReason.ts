import type { DateType } from "@data/vocabulary";

import { addCalendarDays, type CalendarDate } from "../date/calendarDate";
import { estimateShelfLife } from "../expiry/shelfLife";
import type { StockDraft } from "../stock/stockItem";

/** Which of an overdue item's dates has passed. */
export type OverdueReason = DateType | `estimated_${DateType}` | "use_within";

const MIN_POSTPONEMENT_DAYS = 2;
const MAX_POSTPONEMENT_DAYS = 30;

/** When both dates have passed, the stricter one is the reason. */
export function getOverdueReason(item: StockDraft, today: CalendarDate): OverdueReason {
  const hasPassed = (date: CalendarDate | null) => date !== null && date < today;
  if (hasPassed(item.expiryDate) && item.dateType === "use_by" && !item.isDateEstimated)
    return "use_by";
  if (hasPassed(item.useWithinDate)) return "use_within";
  return item.isDateEstimated ? `estimated_${item.dateType}` : item.dateType;
}

/**
 * The new date of an overdue item that is still there: half its shelf life from today. Only a
 * best-before estimate moves; any other date is the user's or a safety limit, and gives `null`.
 */
export function getPostponedDate(item: StockDraft, today: CalendarDate): CalendarDate | null {
  if (getOverdueReason(item, today) !== "estimated_best_before") return null;
  const halfShelfLifeDays = Math.floor((estimateShelfLife(item).dayCount ?? 0) / 2);
  const dayCount = Math.min(
    MAX_POSTPONEMENT_DAYS,
    Math.max(MIN_POSTPONEMENT_DAYS, halfShelfLifeDays),
  );
  return addCalendarDays(today, dayCount);
}
