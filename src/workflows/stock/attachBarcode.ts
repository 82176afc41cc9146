import type { Executor } from "@db/Database";
import { listActiveStockItems, saveStockItems } from "@db/repositories/stockRepository";
import { addCalendarDays, toLocalInstant, type CalendarDate } from "@domain/date/calendarDate";
import { findItemForProduct } from "@domain/shopping/listEntry";
import type { StockItem, StockSubject } from "@domain/stock/stockItem";

/** Shopping is put away on the day or the next; an older item is a different pack. */
const MAX_AGE_DAYS = 1;

/** The just-added items without a barcode. */
export function listUnscannedStockItems(
  executor: Executor,
  today: CalendarDate,
): Promise<StockItem[]> {
  const addedSince = toLocalInstant(addCalendarDays(today, -MAX_AGE_DAYS), 0).toISOString();
  return listActiveStockItems(executor, { kind: "unscanned", addedSince });
}

/** A just-added item without a barcode that is probably the scanned pack of `subject`. */
export async function findUnscannedStockItem(
  executor: Executor,
  subject: Pick<StockSubject, "name" | "foodId">,
  today: CalendarDate,
): Promise<StockItem | null> {
  return findItemForProduct(await listUnscannedStockItems(executor, today), subject) ?? null;
}

/** The item gains the product's verdict and recall checks, and keeps its name, quantity and date. */
export function attachBarcode(
  executor: Executor,
  item: StockItem,
  { barcode, brand }: Pick<StockSubject, "barcode" | "brand">,
): Promise<void> {
  return saveStockItems(executor, [{ ...item, barcode, brand: item.brand ?? brand }]);
}
