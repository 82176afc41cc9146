import { setListItemTicked } from "@db/repositories/listItemRepository";
import { toCalendarDate, type CalendarDate } from "@domain/date/calendarDate";
import type { PriceUnit } from "@domain/money/money";
import type { Store } from "@domain/prices/store";
import type { ListEntry } from "@domain/shopping/listEntry";
import type { Session } from "@workflows/session";
import { addListItems, type ListItemRequest } from "@workflows/shopping/addListItems";
import { updateListItem } from "@workflows/shopping/changeListItem";
import { recordPrice } from "@workflows/shopping/changePrices";
import { ensureStore, writeStore } from "@workflows/shopping/changeStores";
import { readListContent } from "@workflows/shopping/readListContent";

export type TestListItem = ListItemRequest & { priceCents?: number; isTicked?: boolean };

/** Fills the last used list, creating it if needed. `itemIds` is in the order of `items`. */
export async function createTestList(session: Session, items: readonly TestListItem[] = []) {
  const { list, items: addedItems } = await addListItems(session, items);
  for (const [index, { id }] of addedItems.entries()) {
    const { priceCents, isTicked } = items[index] ?? {};
    if (priceCents) await updateListItem(session, id, { estUnitPriceCents: priceCents });
    if (isTicked) await setListItemTicked(session.database, id, true);
  }
  return { listId: list.id, itemIds: addedItems.map(({ id }) => id) };
}

export function createTestStore(
  session: Session,
  name: string,
  isFavourite = false,
): Promise<Store> {
  return writeStore(session, { name, isFavourite });
}

export type TestPrice = {
  name: string;
  barcode?: string;
  storeName: string;
  priceCents: number;
  priceUnit?: PriceUnit;
  date?: CalendarDate;
};

/** Creates the store if needed, and resolves to it. */
export async function recordTestPrice(session: Session, price: TestPrice): Promise<Store> {
  const { name, barcode = null, priceCents, priceUnit = "pcs", date = "2027-01-04" } = price;
  const { database, services } = session;
  const { storeName } = price;
  const product = { name, barcode };
  await recordPrice(session, {
    id: services.generateId(),
    product,
    storeName,
    priceCents,
    priceUnit,
    date,
  });
  return ensureStore(database, services, storeName);
}

export async function readListEntries(session: Session, listId: string): Promise<ListEntry[]> {
  const today = toCalendarDate(session.services.clock.getNow());
  return (await readListContent(session.database, listId, today))?.entries ?? [];
}
