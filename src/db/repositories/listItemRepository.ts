import { z } from "zod";

import { getProductKey } from "@domain/prices/productKey";
import type { ListItem } from "@domain/shopping/shoppingList";

import type { Executor } from "../Database";
import { listItemRowSchema, listItemTickRowSchema } from "../schemas/shoppingRows";
import { insertRows, JSON_LIST, selectRow, selectRows } from "../statements";

// Lengths and formats were checked on entry. Checking them again would slow every list read.
const storedItemRowSchema = listItemRowSchema.extend({
  barcode: z.string().nullable(),
  name: z.string(),
  quantity: z.string(),
});

const listItemSchema = storedItemRowSchema.transform((row): ListItem => ({
  id: row.id,
  listId: row.list_id,
  barcode: row.barcode,
  name: row.name,
  foodId: row.food_id,
  category: row.category,
  quantity: row.quantity,
  unit: row.unit,
  estUnitPriceCents: row.est_unit_price_cents,
  priceStoreId: row.price_store_id,
}));

/** In the order in which they were added. */
export function getListItems(executor: Executor, listId: string): Promise<ListItem[]> {
  const sql = "SELECT * FROM list_items WHERE list_id = ? ORDER BY rowid";
  return selectRows(executor, listItemSchema, sql, [listId]);
}

export function getListItemsByProduct(
  executor: Executor,
  listId: string,
  productKey: string,
): Promise<ListItem[]> {
  const sql = "SELECT * FROM list_items WHERE list_id = ? AND product_key = ? ORDER BY rowid";
  return selectRows(executor, listItemSchema, sql, [listId, productKey]);
}

export function findListItem(executor: Executor, itemId: string): Promise<ListItem | null> {
  return selectRow(executor, listItemSchema, "SELECT * FROM list_items WHERE id = ?", [itemId]);
}

export function saveListItems(executor: Executor, items: readonly ListItem[]): Promise<void> {
  const rows = items.map((item) => ({
    id: item.id,
    list_id: item.listId,
    product_key: getProductKey(item),
    barcode: item.barcode,
    name: item.name,
    food_id: item.foodId,
    category: item.category,
    quantity: item.quantity,
    unit: item.unit,
    est_unit_price_cents: item.estUnitPriceCents,
    price_store_id: item.priceStoreId,
  }));
  return insertRows(executor, "list_items", rows, ["id"]);
}

export async function deleteListItems(executor: Executor, itemIds: readonly string[]) {
  await executor.run(`DELETE FROM list_items WHERE id IN ${JSON_LIST}`, [JSON.stringify(itemIds)]);
}

export async function getTickedItemIds(executor: Executor, listId: string): Promise<string[]> {
  const rows = await selectRows(
    executor,
    listItemTickRowSchema,
    "SELECT item_id FROM list_items JOIN list_item_ticks ON item_id = id WHERE list_id = ?",
    [listId],
  );
  return rows.map((row) => row.item_id);
}

/** Idempotent. Does nothing if the item no longer exists. */
export async function setListItemTicked(executor: Executor, itemId: string, isTicked: boolean) {
  const sql = isTicked
    ? "INSERT OR IGNORE INTO list_item_ticks SELECT id FROM list_items WHERE id = ?"
    : "DELETE FROM list_item_ticks WHERE item_id = ?";
  await executor.run(sql, [itemId]);
}
