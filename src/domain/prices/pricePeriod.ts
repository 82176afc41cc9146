import type { PriceRecord } from "./priceRecord";
import { addCalendarDays } from "../date/calendarDate";

export const PRICE_PERIODS = ["quarter", "year", "all"] as const;
export type PricePeriod = (typeof PRICE_PERIODS)[number];

const DAY_COUNTS = { quarter: 92, year: 366 };

/** `records` is latest first. A period ends at the latest record, so it is never empty. */
export function filterByPeriod(records: readonly PriceRecord[], period: PricePeriod) {
  const [latestRecord] = records;
  if (period === "all" || !latestRecord) return records;
  const startDate = addCalendarDays(latestRecord.date, -DAY_COUNTS[period]);
  return records.filter(({ date }) => date >= startDate);
}

/** The periods that leave some records out, then "all". */
export function listUsefulPeriods(records: readonly PriceRecord[]): PricePeriod[] {
  return PRICE_PERIODS.filter(
    (period) => period === "all" || filterByPeriod(records, period).length < records.length,
  );
}
