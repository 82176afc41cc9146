import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";

import type { FoodId } from "@data/catalog/foods";
import type { ListCategory } from "@data/vocabulary";

import { toCalendarDate, toLocalInstant, type CalendarDate } from "../date/calendarDate";

/** The summary covers this many calendar months, the current one included. */
export const SUMMARY_MONTH_COUNT = 6;

/** Stock items, whatever their quantity. */
export type OutcomeCounts = { consumedCount: number; discardedCount: number };

/** `start` is inclusive and `end` exclusive; both are ISO 8601 instants. */
export type MonthRange = { firstDate: CalendarDate; start: string; end: string };

export type MonthOutcomes = OutcomeCounts & { firstDate: CalendarDate };

export type DiscardedFood = OutcomeCounts & {
  name: string;
  foodId: FoodId | null;
  category: ListCategory;
};

export type WasteSummary = { months: MonthOutcomes[]; mostDiscarded: DiscardedFood[] };

/** Midnight on the first day of the summary, in the device's time zone. */
export function getSummaryStart(today: CalendarDate): Date {
  return addMonths(startOfMonth(toLocalInstant(today)), 1 - SUMMARY_MONTH_COUNT);
}

/** Oldest first. */
export function listSummaryMonths(today: CalendarDate): MonthRange[] {
  return Array.from({ length: SUMMARY_MONTH_COUNT }, (_, index) => {
    const start = addMonths(getSummaryStart(today), index);
    return {
      firstDate: toCalendarDate(start),
      start: start.toISOString(),
      end: addMonths(start, 1).toISOString(),
    };
  });
}

export function countItems({ consumedCount, discardedCount }: OutcomeCounts): number {
  return consumedCount + discardedCount;
}

export function sumOutcomes(outcomes: readonly OutcomeCounts[]): OutcomeCounts {
  return {
    consumedCount: outcomes.reduce((sum, { consumedCount }) => sum + consumedCount, 0),
    discardedCount: outcomes.reduce((sum, { discardedCount }) => sum + discardedCount, 0),
  };
}

/** Rounded down to a whole percent, so that 100% means no waste. `null` without any item. */
export function getConsumedRatio(counts: OutcomeCounts): number | null {
  const itemCount = countItems(counts);
  return itemCount === 0 ? null : Math.floor((counts.consumedCount * 100) / itemCount) / 100;
}
