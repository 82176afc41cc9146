import { z } from "zod";

import type { FoodId } from "@data/catalog/foods";
import { STORAGE_LOCATIONS, type StorageLocation } from "@data/vocabulary";
import type { CalendarDate } from "@domain/date/calendarDate";
import type { StockItem } from "@domain/stock/stockItem";
import { normalizeText } from "@domain/text/normalize";
import type { SqlValue } from "@services/sqlite/SqliteDriver";

import type { Executor } from "../Database";
import { stockItemRowSchema, toStockItemRow } from "../schemas/stockItemRow";
import { buildSearchCondition, insertRows, JSON_LIST, selectRow, selectRows } from "../statements";

export const STOCK_TABLE = "stock_items";

export type StockFilter =
  | { kind: "all" }
  | { kind: "location"; location: StorageLocation }
  | { kind: "search"; text: string }
  | { kind: "barcode"; barcode: string }
  | { kind: "name"; name: string }
  | { kind: "ids"; ids: readonly string[] }
  | { kind: "foods"; foodIds: readonly FoodId[] }
  /** Without a barcode, added since the instant `addedSince`, with one of `names` or `foodIds`. */
  | { kind: "unscanned"; addedSince: string; names: string[]; foodIds: FoodId[] }
  /** Scanned, with neither a name nor a date yet. */
  | { kind: "unidentified" }
  /** Due within the range, both ends included. An absent end is open. */
  | { kind: "due"; firstDate?: CalendarDate; lastDate?: CalendarDate };

export type StockRange = { limit: number; offset: number };

const ALL_ROWS: StockRange = { limit: -1, offset: 0 };

function buildFilterCondition(filter: StockFilter): { sql: string; parameters: SqlValue[] } {
  switch (filter.kind) {
    case "all":
      return { sql: "TRUE", parameters: [] };
    case "location":
      return { sql: "location = ?", parameters: [filter.location] };
    case "search":
      return buildSearchCondition("search_text", filter.text);
    case "barcode":
      return { sql: "barcode = ?", parameters: [filter.barcode] };
    case "name":
      return { sql: "name_key = ?", parameters: [normalizeText(filter.name)] };
    case "ids":
      return { sql: `id IN ${JSON_LIST}`, parameters: [JSON.stringify(filter.ids)] };
    case "foods":
      return { sql: `food_id IN ${JSON_LIST}`, parameters: [JSON.stringify(filter.foodIds)] };
    case "unscanned":
      return {
        sql: `barcode IS NULL AND added_at >= ?
          AND (name_key IN ${JSON_LIST} OR food_id IN ${JSON_LIST})`,
        parameters: [
          filter.addedSince,
          JSON.stringify(filter.names.map(normalizeText)),
          JSON.stringify(filter.foodIds),
        ],
      };
    case "unidentified":
      return { sql: "due_date IS NULL AND name = barcode", parameters: [] };
    case "due":
      return {
        sql: "due_date BETWEEN ? AND ?",
        parameters: [filter.firstDate ?? "0000-01-01", filter.lastDate ?? "9999-12-31"],
      };
  }
}

/** Active items by due date, those without a date last. */
export function listActiveStockItems(
  executor: Executor,
  filter: StockFilter = { kind: "all" },
  { limit, offset }: StockRange = ALL_ROWS,
): Promise<StockItem[]> {
  const condition = buildFilterCondition(filter);
  return selectRows(
    executor,
    stockItemRowSchema,
    `SELECT * FROM stock_items WHERE status = 'active' AND ${condition.sql}
     ORDER BY due_date NULLS LAST, name_key, id LIMIT ? OFFSET ?`,
    [...condition.parameters, limit, offset],
  );
}

const countRowSchema = z.object({ item_count: z.int() });

export async function countActiveStockItems(
  executor: Executor,
  filter: StockFilter,
): Promise<number> {
  const condition = buildFilterCondition(filter);
  const row = await selectRow(
    executor,
    countRowSchema,
    `SELECT count(*) AS item_count FROM stock_items WHERE status = 'active' AND ${condition.sql}`,
    condition.parameters,
  );
  return row?.item_count ?? 0;
}

const locationCountRowSchema = countRowSchema.extend({ location: z.enum(STORAGE_LOCATIONS) });

export async function countStockItemsByLocation(
  executor: Executor,
): Promise<Record<StorageLocation, number>> {
  const rows = await selectRows(
    executor,
    locationCountRowSchema,
    `SELECT location, count(*) AS item_count FROM stock_items
     WHERE status = 'active' GROUP BY location`,
  );
  const counts = { fridge: 0, freezer: 0, pantry: 0 };
  for (const row of rows) counts[row.location] = row.item_count;
  return counts;
}

/** The distinct barcodes of the active items. */
export async function listStockBarcodes(executor: Executor): Promise<string[]> {
  const rows = await selectRows(
    executor,
    z.object({ barcode: z.string() }),
    "SELECT DISTINCT barcode FROM stock_items WHERE status = 'active' AND barcode IS NOT NULL",
  );
  return rows.map((row) => row.barcode);
}

/** Finds an item of any status. */
export function findStockItem(executor: Executor, id: string): Promise<StockItem | null> {
  return selectRow(executor, stockItemRowSchema, "SELECT * FROM stock_items WHERE id = ?", [id]);
}

/** Inserts each item, or replaces the one with its id. */
export function saveStockItems(executor: Executor, items: readonly StockItem[]): Promise<void> {
  return insertRows(executor, STOCK_TABLE, items.map(toStockItemRow), ["id"]);
}

export async function deleteStockItemRow(executor: Executor, id: string): Promise<void> {
  await executor.run("DELETE FROM stock_items WHERE id = ?", [id]);
}
