import { z } from "zod";

import type { StockItem, StockSubject } from "@domain/stock/stockItem";
import { normalizeText } from "@domain/text/normalize";

import type { Executor } from "../Database";
import { stockItemRowSchema } from "../schemas/stockItemRow";
import { buildSearchCondition, selectRows } from "../statements";

/** Both bounds keep the cost of a read independent of the size of the history. */
const HISTORY_LENGTH = 12;
const AUTOCOMPLETE_WINDOW = 1000;

const nameRowSchema = z.object({ name: z.string() }).transform((row) => row.name);

/** The latest entries of a product, newest first. Without a barcode, its name identifies it. */
export function getStockHistory(
  executor: Executor,
  { barcode, name }: Pick<StockSubject, "barcode" | "name">,
): Promise<StockItem[]> {
  return selectRows(
    executor,
    stockItemRowSchema,
    `SELECT * FROM stock_items WHERE ${barcode === null ? "name_key" : "barcode"} = ?
     ORDER BY added_at DESC, rowid DESC LIMIT ${HISTORY_LENGTH}`,
    [barcode ?? normalizeText(name)],
  );
}

/** The consumed and discarded items of `barcode` that still have it as their name. */
export function listUnnamedPastItems(executor: Executor, barcode: string): Promise<StockItem[]> {
  return selectRows(
    executor,
    stockItemRowSchema,
    "SELECT * FROM stock_items WHERE barcode = ? AND name = barcode AND status <> 'active'",
    [barcode],
  );
}

/** The recently stocked names that contain `searchText`, newest first. */
export function searchStockNames(
  executor: Executor,
  searchText: string,
  limit: number,
): Promise<string[]> {
  const condition = buildSearchCondition("name_key", searchText);
  return selectRows(
    executor,
    nameRowSchema,
    `SELECT name FROM (
       SELECT row_id, max(added_at) AS last_added_at
       FROM (
         SELECT rowid AS row_id, added_at, name_key FROM stock_items
         ORDER BY added_at DESC LIMIT ${AUTOCOMPLETE_WINDOW}
       )
       WHERE ${condition.sql} GROUP BY name_key
     ) JOIN stock_items ON stock_items.rowid = row_id
     WHERE name IS NOT barcode ORDER BY last_added_at DESC LIMIT ?`,
    [...condition.parameters, limit],
  );
}

/** Whether anything was ever stocked, counting consumed and discarded items. */
export async function hasStockHistory(executor: Executor): Promise<boolean> {
  return (await executor.getAll("SELECT 1 FROM stock_items LIMIT 1")).length > 0;
}
