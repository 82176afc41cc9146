import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import { BARCODE_KEY_PREFIX, canCheckSubject } from "@domain/recalls/recallCriteria";
import { getRecentConsumptionStart, type StockCoverage } from "@domain/recalls/recallMatch";

import type { Executor } from "../Database";
import { createJsonColumnSchema } from "../schemas/columns";
import { checkedItemRowSchema, type CheckedItem } from "../schemas/recallMatchRows";
import { JSON_LIST, selectRows } from "../statements";

/** Queues every item that has a match, every active item, and the recently consumed ones listed. */
export async function queueWholeStock(executor: Executor, today: CalendarDate): Promise<void> {
  await executor.run(
    `INSERT OR IGNORE INTO recall_check_queue
     SELECT item_id FROM recall_matches
     UNION ALL
     SELECT id FROM stock_items WHERE status = 'active'
     UNION ALL
     SELECT id FROM stock_items WHERE ended_at >= ? AND status = 'consumed'
       AND EXISTS (SELECT 1 FROM recall_keys WHERE lookup_key = ? || barcode)`,
    [getRecentConsumptionStart(today).toISOString(), BARCODE_KEY_PREFIX],
  );
}

/** Removes up to `limit` items from the queue, and returns their ids. */
export async function dequeueItemIds(transaction: Executor, limit: number): Promise<string[]> {
  const queuedIds = "SELECT item_id FROM recall_check_queue ORDER BY item_id LIMIT ?";
  const [row] = await selectRows(
    transaction,
    z.object({ item_ids: createJsonColumnSchema(z.array(z.string())) }),
    `SELECT json_group_array(item_id) AS item_ids FROM (${queuedIds})`,
    [limit],
  );
  await transaction.run(`DELETE FROM recall_check_queue WHERE item_id IN (${queuedIds})`, [limit]);
  return row?.item_ids ?? [];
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
    `SELECT id, barcode, name, brand, food_id AS foodId, location, expiry_date AS expiryDate,
       added_at AS addedAt, status
     FROM stock_items WHERE id IN ${JSON_LIST} AND (
       +status = 'active' OR (status = 'consumed' AND +ended_at >= ? AND +barcode NOT NULL)
     )`,
    [JSON.stringify(itemIds), getRecentConsumptionStart(today).toISOString()],
  );
}

/** Counts the active items, and names those that have no match and nothing to be compared by. */
export async function getStockCoverage(executor: Executor): Promise<StockCoverage> {
  const items = await selectRows(
    executor,
    z.object({
      barcode: z.string().nullable(),
      brand: z.string().nullable(),
      unmatched_name: z.string().nullable(),
    }),
    `SELECT barcode, brand,
       iif(id IN (SELECT item_id FROM recall_matches), NULL, name) AS unmatched_name
     FROM stock_items WHERE status = 'active'`,
  );
  const uncheckedItems = items.filter((item) => !canCheckSubject(item));
  return {
    itemCount: items.length,
    uncheckedNames: uncheckedItems.flatMap((item) => item.unmatched_name ?? []),
  };
}
