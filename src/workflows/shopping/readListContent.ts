import type { Executor } from "@db/Database";
import { getListItems } from "@db/repositories/listItemRepository";
import { getCurrentPrices } from "@db/repositories/priceRepository";
import { getProductSummaries, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { findShoppingList } from "@db/repositories/shoppingListRepository";
import { getProductKey } from "@domain/prices/productKey";
import { selectItemPrice } from "@domain/shopping/itemPrice";
import { completeListItem, type ListContent, type ListEntry } from "@domain/shopping/listEntry";
import { sortByName } from "@domain/text/sortByName";

export const LIST_CONTENT_TABLES = [
  "shopping_lists",
  "list_items",
  "price_records",
  "stores",
  ...PRODUCT_TABLES,
];

/** Reads a whole list, since its totals need every item. Resolves to `null` if it was deleted. */
export async function readListContent(
  executor: Executor,
  listId: string,
): Promise<ListContent | null> {
  const list = await findShoppingList(executor, listId);
  if (!list) return null;
  const items = await getListItems(executor, listId);
  const barcodes = items.flatMap((item) => item.barcode ?? []);
  const products = await getProductSummaries(executor, barcodes);
  const keyedItems = items.map((item) => ({ item, productKey: getProductKey(item) }));
  const currentPrices = await getCurrentPrices(
    executor,
    keyedItems.map(({ productKey }) => productKey),
  );

  const entries = keyedItems.map(({ item, productKey }): ListEntry => {
    const product = products.get(item.barcode ?? "") ?? null;
    const price = selectItemPrice(item, currentPrices.get(productKey) ?? [], list.storeId);
    return { ...completeListItem(item, product), price, product };
  });
  return { list, entries: sortByName(entries) };
}
