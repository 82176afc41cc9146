import type { Executor } from "@db/Database";
import {
  deleteListItemHistoryEntry,
  findListItemHistoryEntry,
  saveListItemHistoryEntry,
} from "@db/repositories/listItemHistoryRepository";
import {
  deleteListItems,
  findListItem,
  getTickedItemIds,
  saveListItems,
  setListItemTicked,
} from "@db/repositories/listItemRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { findShoppingList } from "@db/repositories/shoppingListRepository";
import { identifyName } from "@domain/catalog/identifyName";
import { getProductKey } from "@domain/prices/productKey";
import type { ListItem } from "@domain/shopping/shoppingList";

import type { Session } from "../session";

/** Only the fields that the user changed. */
export type ListItemChanges = Partial<
  Pick<ListItem, "name" | "quantity" | "unit" | "category" | "estUnitPriceCents" | "priceStoreId">
>;

export type DeletedListItem = { item: ListItem; isTicked: boolean };

async function getListItem(executor: Executor, itemId: string): Promise<ListItem> {
  const item = await findListItem(executor, itemId);
  if (!item) throw new Error(`No list item has itemId "${itemId}"`);
  return item;
}

/** A corrected category is remembered for the product. A new name gets its own food and category. */
export function updateListItem(
  { database, services }: Session,
  itemId: string,
  changes: ListItemChanges,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const previousItem = await getListItem(transaction, itemId);
    const item = { ...previousItem, ...changes };
    const history = await findListItemHistoryEntry(transaction, getProductKey(item));
    const correctedCategory = changes.category ?? history?.correctedCategory ?? null;
    if (changes.name !== undefined && item.barcode === null) {
      const { language } = await getProfile(transaction);
      const { foodId, category } = identifyName(item.name, language);
      // A renamed item was most often mistyped, and must not come back as a recent item.
      await deleteListItemHistoryEntry(transaction, getProductKey(previousItem));
      item.foodId = foodId;
      item.category = correctedCategory ?? (category === "other" ? item.category : category);
    }
    await saveListItems(transaction, [item]);
    const lastAddedAt = history?.lastAddedAt ?? services.clock.getNow().toISOString();
    await saveListItemHistoryEntry(transaction, { ...item, correctedCategory, lastAddedAt });
  });
}

/** Resolves to `null` if the item is already gone, so a repeated tap changes nothing. */
export function deleteListItem(
  { database }: Session,
  itemId: string,
): Promise<DeletedListItem | null> {
  return database.runInTransaction(async (transaction) => {
    const item = await findListItem(transaction, itemId);
    if (!item) return null;
    const isTicked = (await getTickedItemIds(transaction, item.listId)).includes(itemId);
    await deleteListItems(transaction, [itemId]);
    return { item, isTicked };
  });
}

/** Does nothing if the list itself was deleted in the meantime. */
export function restoreListItem(
  { database }: Session,
  { item, isTicked }: DeletedListItem,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    if (!(await findShoppingList(transaction, item.listId))) return;
    await saveListItems(transaction, [item]);
    await setListItemTicked(transaction, item.id, isTicked);
  });
}
