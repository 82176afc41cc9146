import { z } from "zod";

import type { ShoppingList, ShoppingListSummary } from "@domain/shopping/shoppingList";

import type { Executor } from "../Database";
import { createJsonColumnSchema } from "../schemas/columns";
import { listItemRowSchema, shoppingListRowSchema } from "../schemas/shoppingRows";
import { insertRows, selectRow, selectRows, updateRows } from "../statements";

function toShoppingList(row: z.output<typeof shoppingListRowSchema>): ShoppingList {
  return {
    id: row.id,
    name: row.name,
    storeId: row.store_id,
    createdAt: row.created_at,
    lastUsedAt: row.last_used_at,
  };
}

const listSchema = shoppingListRowSchema.transform(toShoppingList);

const PREVIEW_ITEM_COUNT = 5;

const previewItemSchema = z.object({
  id: listItemRowSchema.shape.id,
  foodId: listItemRowSchema.shape.food_id,
  category: listItemRowSchema.shape.category,
});

const listSummarySchema = shoppingListRowSchema
  .extend({
    item_count: z.int(),
    ticked_count: z.int(),
    preview_items: createJsonColumnSchema(z.array(previewItemSchema)),
  })
  .transform((row): ShoppingListSummary => ({
    ...toShoppingList(row),
    itemCount: row.item_count,
    tickedCount: row.ticked_count,
    previewItems: row.preview_items,
  }));

const LAST_USED_FIRST = "ORDER BY last_used_at DESC, shopping_lists.rowid DESC";

export function findShoppingList(executor: Executor, listId: string): Promise<ShoppingList | null> {
  return selectRow(executor, listSchema, "SELECT * FROM shopping_lists WHERE id = ?", [listId]);
}

export function findLastUsedShoppingList(executor: Executor): Promise<ShoppingList | null> {
  return selectRow(executor, listSchema, `SELECT * FROM shopping_lists ${LAST_USED_FIRST} LIMIT 1`);
}

export function getShoppingListSummaries(executor: Executor): Promise<ShoppingListSummary[]> {
  return selectRows(
    executor,
    listSummarySchema,
    `SELECT shopping_lists.*, count(list_items.id) AS item_count, count(item_id) AS ticked_count,
       (
         SELECT json_group_array(json_object('id', id, 'foodId', food_id, 'category', category))
         FROM (
           SELECT * FROM list_items WHERE list_id = shopping_lists.id
           ORDER BY rowid LIMIT ${PREVIEW_ITEM_COUNT}
         )
       ) AS preview_items
     FROM shopping_lists
     LEFT JOIN list_items ON list_id = shopping_lists.id
     LEFT JOIN list_item_ticks ON item_id = list_items.id
     GROUP BY shopping_lists.id ${LAST_USED_FIRST}`,
  );
}

export function insertShoppingList(executor: Executor, list: ShoppingList): Promise<void> {
  const row = {
    id: list.id,
    name: list.name,
    store_id: list.storeId,
    created_at: list.createdAt,
    last_used_at: list.lastUsedAt,
  };
  return insertRows(executor, "shopping_lists", [row]);
}

export async function renameShoppingList(executor: Executor, listId: string, name: string) {
  await updateRows(executor, "shopping_lists", { id: listId }, { name });
}

export async function setShoppingListStore(
  executor: Executor,
  listId: string,
  storeId: string | null,
) {
  await updateRows(executor, "shopping_lists", { id: listId }, { store_id: storeId });
}

export async function markShoppingListUsed(executor: Executor, listId: string, usedAt: string) {
  await updateRows(executor, "shopping_lists", { id: listId }, { last_used_at: usedAt });
}

/** Its items go with it. */
export async function deleteShoppingList(executor: Executor, listId: string): Promise<void> {
  await executor.run("DELETE FROM shopping_lists WHERE id = ?", [listId]);
}
