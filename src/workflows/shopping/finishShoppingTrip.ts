import type { Executor } from "@db/Database";
import { deleteListItems, getTickedItemIds } from "@db/repositories/listItemRepository";
import { savePriceRecords, type ProductPrice } from "@db/repositories/priceRepository";
import {
  markShoppingListUsed,
  setShoppingListStore,
} from "@db/repositories/shoppingListRepository";
import { toCalendarDate, type CalendarDate } from "@domain/date/calendarDate";
import { getPriceUnit } from "@domain/money/money";
import type { ListEntry } from "@domain/shopping/listEntry";
import type { StockDraft } from "@domain/stock/stockItem";

import { ensureStore } from "./changeStores";
import { readListContent } from "./readListContent";
import { requestReminderPermission } from "../reminders/requestReminderPermission";
import type { Session } from "../session";
import { addStockItems } from "../stock/addStockItems";
import { suggestStockDraft } from "../stock/suggestStockDraft";

export type ShoppingTrip = {
  listId: string;
  /** The prices that the user reviewed, by item id; `null` if there are none to record. */
  prices: { storeName: string; centsByItemId: Record<string, number> } | null;
  /** The ticked items to put in stock. */
  stockItemIds: readonly string[];
};

export type TripSummary = { boughtCount: number; priceCount: number; stockedCount: number };

async function suggestDraftForEntry(
  transaction: Executor,
  { barcode, name, foodId, category, product, quantity, unit }: ListEntry,
  today: CalendarDate,
): Promise<StockDraft> {
  const brand = product?.brand ?? null;
  const location = product?.location ?? (category === "frozen" ? "freezer" : null);
  const subject = { barcode, name, brand, foodId, category, location };
  return { ...(await suggestStockDraft(transaction, subject, today)), quantity, unit };
}

/**
 * In one transaction: records the prices of the ticked items, puts the chosen ones in stock and
 * removes them all from the list. A repeated call finds no ticked item, and records nothing.
 */
export async function finishShoppingTrip(
  session: Session,
  { listId, prices, stockItemIds }: ShoppingTrip,
): Promise<TripSummary> {
  const { database, services } = session;
  const now = services.clock.getNow();
  const today = toCalendarDate(now);

  const summary = await database.runInTransaction(async (transaction) => {
    const content = await readListContent(transaction, listId, today);
    const tickedIds = new Set(await getTickedItemIds(transaction, listId));
    const boughtEntries = content?.entries.filter(({ id }) => tickedIds.has(id)) ?? [];

    const store = prices && (await ensureStore(transaction, services, prices.storeName));

    const records: ProductPrice[] = [];
    const drafts: StockDraft[] = [];
    for (const entry of boughtEntries) {
      const priceCents = prices?.centsByItemId[entry.id];
      if (store && priceCents !== undefined) {
        records.push({
          id: services.generateId(),
          product: entry,
          storeId: store.id,
          priceCents,
          priceUnit: getPriceUnit(entry.unit),
          date: today,
        });
      }
      if (stockItemIds.includes(entry.id)) {
        drafts.push(await suggestDraftForEntry(transaction, entry, today));
      }
    }

    await savePriceRecords(transaction, records);
    await addStockItems(transaction, services, drafts);
    await deleteListItems(transaction, [...tickedIds]);
    if (store) await setShoppingListStore(transaction, listId, store.id);
    await markShoppingListUsed(transaction, listId, now.toISOString());
    return { boughtCount: tickedIds.size, priceCount: records.length, stockedCount: drafts.length };
  });
  if (summary.stockedCount > 0) void requestReminderPermission(session);
  return summary;
}
