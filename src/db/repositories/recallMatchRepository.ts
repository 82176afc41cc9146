import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { RecallLot } from "@domain/recalls/recall";
import {
  getRecentConsumptionStart,
  MATCH_KINDS,
  sortStockMatches,
  type MatchKind,
  type StockMatch,
} from "@domain/recalls/recallMatch";

import type { Executor } from "../Database";
import { stockMatchRowSchema } from "../schemas/recallMatchRows";
import { FEED_RECALL_COLUMNS } from "../schemas/recallRows";
import { JSON_LIST, selectRows } from "../statements";

/** The tables that `getOpenMatchKinds` and `getRecalledItemIds` read. */
export const OPEN_MATCH_TABLES = ["recall_matches", "recall_answers"] as const;

/**
 * The tables that `getStockMatches` depends on. `recalls` changes with every batch of a download,
 * so `recall_sync_state`, which is written after each download, replaces it.
 */
export const STOCK_MATCH_TABLES = [
  ...OPEN_MATCH_TABLES,
  "stock_items",
  "recall_sync_state",
] as const;

export type MatchRecord = {
  itemId: string;
  recallId: string;
  kind: MatchKind;
  isEarlier: boolean;
  lots: RecallLot[];
};

const OPEN_MATCHES = `(
  SELECT item_id, recall_id, kind
  FROM recall_matches LEFT JOIN recall_answers USING (item_id, recall_id)
  WHERE NOT is_earlier AND answer IS NOT 'not_my_lot'
)`;

/** Returns the strongest open match of each of the active items `itemIds` that has one. */
export async function getOpenMatchKinds(
  executor: Executor,
  itemIds: readonly string[],
): Promise<Map<string, MatchKind>> {
  // min() selects "barcode" over "possible".
  const rows = await selectRows(
    executor,
    z.object({ item_id: z.string(), kind: z.enum(MATCH_KINDS) }),
    `SELECT item_id, min(kind) AS kind
     FROM ${OPEN_MATCHES} WHERE item_id IN ${JSON_LIST} GROUP BY item_id`,
    [JSON.stringify(itemIds)],
  );
  return new Map(rows.map((row) => [row.item_id, row.kind]));
}

/** Returns those of the active items `itemIds` that have an open match, possible ones included. */
export async function getRecalledItemIds(
  executor: Executor,
  itemIds: readonly string[],
): Promise<Set<string>> {
  return new Set((await getOpenMatchKinds(executor, itemIds)).keys());
}

/** Returns the recalls that have an open match with an active item of `barcode`. */
export function listOpenRecallIds(executor: Executor, barcode: string | null): Promise<string[]> {
  return selectRows(
    executor,
    z.object({ recall_id: z.string() }).transform((row) => row.recall_id),
    `SELECT recall_id FROM ${OPEN_MATCHES}
     WHERE item_id IN (SELECT id FROM stock_items WHERE barcode = ? AND status = 'active')`,
    [barcode],
  );
}

/** Returns every match of active and recently consumed items, most urgent first. */
export async function getStockMatches(
  executor: Executor,
  today: CalendarDate,
): Promise<StockMatch[]> {
  // CROSS JOIN fixes the join order: there are far fewer matches than items or recalls.
  const matches = await selectRows(
    executor,
    stockMatchRowSchema,
    `SELECT ${FEED_RECALL_COLUMNS}, kind, is_earlier, lots, item_id, name, barcode, lot, location,
       expiry_date, is_date_estimated, ended_at,
       iif(status = 'active' AND answer = 'acknowledged', NULL, answer) AS answer
     FROM recall_matches
     LEFT JOIN recall_answers USING (item_id, recall_id)
     CROSS JOIN stock_items ON stock_items.id = item_id
     CROSS JOIN recalls ON recalls.id = recall_id
     WHERE status = 'active'
       OR (status = 'consumed' AND ended_at >= ? AND kind = 'barcode' AND NOT is_earlier)
     ORDER BY name_key, item_id`,
    [getRecentConsumptionStart(today).toISOString()],
  );
  return sortStockMatches(matches);
}

const MATCH_RECORD_ROWS = `SELECT value ->> 'itemId', value ->> 'recallId', value ->> 'kind',
  value ->> 'isEarlier', value ->> 'lots' FROM json_each(?)`;

/**
 * Makes `matches` the only matches of `itemIds`. An unchanged match is not written, so that a check
 * that finds nothing new refetches no query.
 */
export async function replaceMatches(
  transaction: Executor,
  itemIds: readonly string[],
  matches: readonly MatchRecord[],
): Promise<void> {
  const columns = "(item_id, recall_id, kind, is_earlier, lots)";
  const matchesJson = JSON.stringify(matches);
  await transaction.run(
    `DELETE FROM recall_matches
     WHERE item_id IN ${JSON_LIST} AND ${columns} NOT IN (${MATCH_RECORD_ROWS})`,
    [JSON.stringify(itemIds), matchesJson],
  );
  if (matches.length === 0) return;
  await transaction.run(`INSERT OR IGNORE INTO recall_matches ${columns} ${MATCH_RECORD_ROWS}`, [
    matchesJson,
  ]);
}
