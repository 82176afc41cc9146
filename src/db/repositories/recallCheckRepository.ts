import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import { canCheckSubject } from "@domain/recalls/recallCriteria";
import { getRecentConsumptionStart, type StockCoverage } from "@domain/recalls/recallMatch";

import type { Executor } from "../Database";
import { checkedItemRowSchema, type CheckedItem } from "../schemas/recallMatchRows";
import { JSON_LIST, selectRows } from "../statements";

/** Queues every active item and every barcode consumed recently. */
export async function queueWholeStock(executor: Executor, today: CalendarDate): Promise<void> {
  await executor.run(
    `INSERT OR IGNORE INTO recall_check_queue
     SELECT id FROM stock_items WHERE status = 'active'
     UNION ALL
     SELECT id FROM stock_items WHERE ended_at >= ? AND status = 'consumed' AND +barcode NOT NULL`,
    [getRecentConsumptionStart(today).toISOString()],
  );
}

export function listQueuedItemIds(executor: Executor, limit: number): Promise<string[]> {
  const rowSchema = z.object({ item_id: z.string() }).transform((row) => row.item_id);
  return selectRows(executor, rowSchema, "SELECT item_id FROM recall_check_queue LIMIT ?", [limit]);
}

export async function dequeueItems(executor: Executor, itemIds: readonly string[]): Promise<void> {
  await executor.run(`DELETE FROM recall_check_queue WHERE item_id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}

/** Reads those of `itemIds` that can match: active items and barcodes consumed recently. */
export function listItemsToCheck(
  executor: Executor,
  itemIds: readonly string[],
  today: CalendarDate,
): Promise<CheckedItem[]> {
  return selectRows(
    executor,
    checkedItemRowSchema,
    `SELECT id, barcode, name, brand, food_id, location, expiry_date, added_at, status
     FROM stock_items WHERE id IN ${JSON_LIST} AND (
       +status = 'active' OR (status = 'consumed' AND +ended_at >= ? AND +barcode NOT NULL)
     )`,
    [JSON.stringify(itemIds), getRecentConsumptionStart(today).toISOString()],
  );
}

/** Counts the active items, and those of them that no recall can be compared with. */
export async function getStockCoverage(executor: Executor): Promise<StockCoverage> {
  const items = await selectRows(
    executor,
    z.object({ barcode: z.string().nullable(), brand: z.string().nullable() }),
    "SELECT barcode, brand FROM stock_items WHERE status = 'active'",
  );
  return {
    itemCount: items.length,
    uncheckedCount: items.filter((item) => !canCheckSubject(item)).length,
  };
}
