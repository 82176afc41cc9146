import type { Executor } from "@db/Database";
import { DISMISSED_CONFLICT_TABLE } from "@db/repositories/dismissedConflictRepository";
import { hasStockHistory } from "@db/repositories/stockHistoryRepository";
import { countActiveStockItems, listActiveStockItems } from "@db/repositories/stockRepository";
import { addCalendarDays, type CalendarDate } from "@domain/date/calendarDate";
import type { StockItem } from "@domain/stock/stockItem";

import { readStockEntries, STOCK_ENTRY_TABLES, type StockEntry } from "./readStockEntries";
import { readStockConflicts, type StockConflict } from "./stockConflicts";

export const HOME_SUMMARY_TABLES = [...STOCK_ENTRY_TABLES, DISMISSED_CONFLICT_TABLE];

const SOON_ENTRY_COUNT = 3;

export type HomeSummary = {
  hasHistory: boolean;
  activeCount: number;
  expiredCount: number;
  soonCount: number;
  /** The first few of the items that `soonCount` counts. */
  soonEntries: StockEntry[];
  /** The first item due after the warning window. */
  nextItem: StockItem | null;
  /** Scanned items that can get no reminder until they are looked up or named. */
  unidentifiedItems: StockItem[];
  conflicts: StockConflict[];
};

export async function readHomeSummary(
  executor: Executor,
  today: CalendarDate,
  warnDays: number,
): Promise<HomeSummary> {
  const expired = { kind: "due", lastDate: addCalendarDays(today, -1) } as const;
  const soon = {
    kind: "due",
    firstDate: today,
    lastDate: addCalendarDays(today, warnDays),
  } as const;
  const later = { kind: "due", firstDate: addCalendarDays(today, warnDays + 1) } as const;
  const [nextItem = null] = await listActiveStockItems(executor, later, { limit: 1, offset: 0 });
  return {
    hasHistory: await hasStockHistory(executor),
    activeCount: await countActiveStockItems(executor, { kind: "all" }),
    expiredCount: await countActiveStockItems(executor, expired),
    soonCount: await countActiveStockItems(executor, soon),
    soonEntries: await readStockEntries(executor, soon, { limit: SOON_ENTRY_COUNT, offset: 0 }),
    nextItem,
    unidentifiedItems: await listActiveStockItems(executor, { kind: "unidentified" }),
    conflicts: await readStockConflicts(executor),
  };
}
