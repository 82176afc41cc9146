import { getProductKey } from "@domain/prices/productKey";
import type { ListItemHistoryEntry } from "@domain/shopping/shoppingList";
import { normalizeText } from "@domain/text/normalize";

import type { Executor } from "../Database";
import { listItemHistoryRowSchema } from "../schemas/shoppingRows";
import { buildSearchCondition, insertRows, selectRow, selectRows } from "../statements";

const historyEntrySchema = listItemHistoryRowSchema.transform((row): ListItemHistoryEntry => ({
  barcode: row.barcode,
  name: row.name,
  quantity: row.quantity,
  unit: row.unit,
  correctedCategory: row.corrected_category,
  lastAddedAt: row.last_added_at,
}));

export function findListItemHistoryEntry(
  executor: Executor,
  productKey: string,
): Promise<ListItemHistoryEntry | null> {
  const sql = "SELECT * FROM list_item_history WHERE product_key = ?";
  return selectRow(executor, historyEntrySchema, sql, [productKey]);
}

/** The most recently added products that are not on the list now. */
export function getRecentListItems(
  executor: Executor,
  listId: string,
  limit: number,
): Promise<ListItemHistoryEntry[]> {
  return selectRows(
    executor,
    historyEntrySchema,
    `SELECT * FROM list_item_history
     WHERE product_key NOT IN (SELECT product_key FROM list_items WHERE list_id = ?)
     ORDER BY last_added_at DESC LIMIT ?`,
    [listId, limit],
  );
}

export function searchListItemHistory(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<ListItemHistoryEntry[]> {
  const condition = buildSearchCondition("search_text", searchText);
  return selectRows(
    executor,
    historyEntrySchema,
    `SELECT * FROM list_item_history WHERE ${condition.sql} ORDER BY last_added_at DESC LIMIT ?`,
    [...condition.parameters, limit],
  );
}

export function saveListItemHistoryEntry(
  executor: Executor,
  entry: ListItemHistoryEntry,
): Promise<void> {
  const row = {
    product_key: getProductKey(entry),
    barcode: entry.barcode,
    name: entry.name,
    search_text: normalizeText(entry.name),
    corrected_category: entry.correctedCategory,
    quantity: entry.quantity,
    unit: entry.unit,
    last_added_at: entry.lastAddedAt,
  };
  return insertRows(executor, "list_item_history", [row], ["product_key"]);
}

export async function deleteListItemHistoryEntry(executor: Executor, productKey: string) {
  await executor.run("DELETE FROM list_item_history WHERE product_key = ?", [productKey]);
}
