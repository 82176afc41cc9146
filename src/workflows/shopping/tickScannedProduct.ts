import type { Executor } from "@db/Database";
import {
  getListItems,
  getListItemsByProduct,
  getTickedItemIds,
  saveListItems,
  setListItemTicked,
} from "@db/repositories/listItemRepository";
import { getProductSummaries } from "@db/repositories/productRepository";
import { findItemForProduct } from "@domain/shopping/listEntry";
import type { ListItem } from "@domain/shopping/shoppingList";

import { addListItem } from "./addListItems";
import { getLookupQueue } from "../products/LookupQueue";
import { requestProductLookup } from "../products/requestProductLookup";
import type { Session } from "../session";

export type ScanOutcome = { itemId: string; action: "ticked" | "added" | "alreadyTicked" };

async function findProductSummary(executor: Executor, barcode: string) {
  return (await getProductSummaries(executor, [barcode])).get(barcode);
}

/** A typed item can be matched only once the product is known. Offline, this returns at once. */
async function waitForIdentification(session: Session, listId: string, barcode: string) {
  const listedItems = await getListItemsByProduct(session.database, listId, barcode);
  const product = await findProductSummary(session.database, barcode);
  if (listedItems.length === 0 && product?.lookupStatus === "pending") {
    await getLookupQueue(session).enqueue(barcode);
  }
}

/**
 * Ticks the item that has `barcode`, else the typed item that the product stands for, which then
 * takes its barcode and name. A product that is not on the list is added, ticked. A second scan
 * does not raise the quantity: three packs of a "3 ×" item are still three.
 */
export async function tickScannedProduct(
  session: Session,
  listId: string,
  barcode: string,
): Promise<ScanOutcome> {
  await requestProductLookup(session, barcode);
  await waitForIdentification(session, listId, barcode);

  return session.database.runInTransaction(async (transaction) => {
    const product = await findProductSummary(transaction, barcode);
    const name = product?.name ?? barcode;
    const items = await getListItems(transaction, listId);
    const tickedIds = new Set(await getTickedItemIds(transaction, listId));
    const findMatch = (candidates: ListItem[]) =>
      product && findItemForProduct(candidates, product);
    const item =
      items.find((candidate) => candidate.barcode === barcode) ??
      findMatch(items.filter(({ id }) => !tickedIds.has(id))) ??
      findMatch(items);

    if (!item) {
      const request = { name, barcode, quantity: "1" };
      const addedItem = await addListItem(transaction, session.services, listId, request);
      await setListItemTicked(transaction, addedItem.id, true);
      return { itemId: addedItem.id, action: "added" };
    }
    if (item.barcode === null) {
      const foodId = product?.foodId ?? item.foodId;
      await saveListItems(transaction, [{ ...item, barcode, name, foodId }]);
    }
    await setListItemTicked(transaction, item.id, true);
    return { itemId: item.id, action: tickedIds.has(item.id) ? "alreadyTicked" : "ticked" };
  });
}
