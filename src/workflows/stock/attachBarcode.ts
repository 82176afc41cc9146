import type { Executor } from "@db/Database";
import { listActiveStockItems, saveStockItems } from "@db/repositories/stockRepository";
import { getFoodLineage } from "@domain/catalog/food";
import { addCalendarDays, toLocalInstant, type CalendarDate } from "@domain/date/calendarDate";
import { findItemForProduct } from "@domain/shopping/listEntry";
import type { StockItem, StockSubject } from "@domain/stock/stockItem";

/** Shopping is put away on the day or the next; an older item is a different pack. */
const MAX_AGE_DAYS = 1;

/** The just-added items without a barcode that any of `subjects` could be the scanned pack of. */
export function listUnscannedStockItems(
  executor: Executor,
  subjects: readonly Pick<StockSubject, "name" | "foodId">[],
  today: CalendarDate,
): Promise<StockItem[]> {
  return listActiveStockItems(executor, {
    kind: "unscanned",
    addedSince: toLocalInstant(addCalendarDays(today, -MAX_AGE_DAYS), 0).toISOString(),
    names: subjects.map(({ name }) => name),
    foodIds: subjects.flatMap(({ foodId }) => (foodId ? getFoodLineage(foodId) : [])),
  });
}

/** A just-added item without a barcode that is probably the scanned pack of `subject`. */
export async function findUnscannedStockItem(
  executor: Executor,
  subject: Pick<StockSubject, "name" | "foodId">,
  today: CalendarDate,
): Promise<StockItem | null> {
  const items = await listUnscannedStockItems(executor, [subject], today);
  return findItemForProduct(items, subject) ?? null;
}

/** The item gains the product's verdict and recall checks, and keeps its name, quantity and date. */
export function attachBarcode(
  executor: Executor,
  item: StockItem,
  { barcode, brand }: Pick<StockSubject, "barcode" | "brand">,
): Promise<void> {
  return saveStockItems(executor, [{ ...item, barcode, brand: item.brand ?? brand }]);
}
