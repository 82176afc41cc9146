import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { Recall, StoredRecall } from "@domain/recalls/recall";
import { buildKeyedRecall } from "@domain/recalls/recallCriteria";
import { buildWordKey, listRecallWords } from "@domain/recalls/recallSearch";
import type { SyncWindow } from "@domain/recalls/recallSync";

import type { Executor } from "../Database";
import { booleanColumnSchema } from "../schemas/columns";
import { END_OF_TIME, FEED_RECALL_COLUMNS, storedRecallRowSchema } from "../schemas/recallRows";
import { insertRows, JSON_LIST, selectRow, selectRows } from "../statements";

const versionRowSchema = z.object({
  id: z.string(),
  version: z.int(),
  is_seen: booleanColumnSchema,
});

export function findRecall(executor: Executor, recallId: string): Promise<StoredRecall | null> {
  return selectRow(
    executor,
    storedRecallRowSchema,
    `SELECT ${FEED_RECALL_COLUMNS}, criteria, lots, notice
     FROM recalls JOIN recall_details ON recall_id = id WHERE id = ?`,
    [recallId],
  );
}

async function replaceKeys(
  transaction: Executor,
  keysByRecallId: Record<string, string[]>,
): Promise<void> {
  await transaction.run(`DELETE FROM recall_keys WHERE recall_id IN ${JSON_LIST}`, [
    JSON.stringify(Object.keys(keysByRecallId)),
  ]);
  await transaction.run(
    `INSERT OR IGNORE INTO recall_keys (lookup_key, recall_id)
     SELECT lookup_keys.value, entries.key
     FROM json_each(?) AS entries, json_each(entries.value) AS lookup_keys`,
    [JSON.stringify(keysByRecallId)],
  );
}

/**
 * Inserts or replaces `recalls`, except with an older version. A new recall or version is unseen
 * if it was published on or after `unseenStartDate`.
 */
export async function saveRecalls(
  transaction: Executor,
  recalls: readonly Recall[],
  unseenStartDate: CalendarDate,
): Promise<void> {
  const storedRows = await selectRows(
    transaction,
    versionRowSchema,
    `SELECT id, version, is_seen FROM recalls WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(recalls.map(({ id }) => id))],
  );
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const entries = recalls
    .filter((recall) => recall.version >= (storedRowsById.get(recall.id)?.version ?? 0))
    .map((recall) => ({ recall, words: listRecallWords(recall), ...buildKeyedRecall(recall) }));

  const recallRows = entries.map(({ recall, words }) => {
    const storedRow = storedRowsById.get(recall.id);
    const isSeen =
      storedRow?.version === recall.version
        ? storedRow.is_seen
        : recall.publishedAt < unseenStartDate;
    return {
      id: recall.id,
      version: recall.version,
      published_at: recall.publishedAt,
      category: recall.category,
      title: recall.title,
      brand: recall.brand,
      risks: JSON.stringify(recall.risks),
      reason: recall.reason,
      image_url: recall.imageUrl,
      search_text: ` ${words.join(" ")}`,
      is_seen: Number(isSeen),
      missing_sync_count: 0,
    };
  });
  const detailRows = entries.map(({ recall, criteria }) => ({
    recall_id: recall.id,
    criteria: JSON.stringify(criteria),
    lots: JSON.stringify(recall.lots),
    notice: JSON.stringify(recall.notice),
  }));
  const keysByRecallId = Object.fromEntries(
    entries.map(({ recall, keys, words }) => [
      recall.id,
      [...keys, ...words.map((word) => buildWordKey(recall, word))],
    ]),
  );

  await insertRows(transaction, "recalls", recallRows, ["id"]);
  await insertRows(transaction, "recall_details", detailRows, ["recall_id"]);
  await replaceKeys(transaction, keysByRecallId);
}

/** Counts one more missed sync for the recalls of `window` that are not in `receivedIds`. */
export async function markRecallsMissing(
  executor: Executor,
  { startDate, endDate }: SyncWindow,
  receivedIds: readonly string[],
): Promise<void> {
  await executor.run(
    `UPDATE recalls SET missing_sync_count = missing_sync_count + 1
     WHERE published_at >= ? AND published_at < ? AND id NOT IN ${JSON_LIST}`,
    [startDate, endDate ?? END_OF_TIME, JSON.stringify(receivedIds)],
  );
}

/** Deletes up to `limit` recalls older than `date` that match no active item. Returns how many. */
export function deleteRecallsBefore(
  executor: Executor,
  date: CalendarDate,
  limit: number,
): Promise<number> {
  return executor.run(
    `DELETE FROM recalls WHERE id IN (
       SELECT id FROM recalls WHERE published_at < ? AND NOT EXISTS (
         SELECT 1 FROM recall_matches JOIN stock_items ON stock_items.id = item_id
         WHERE recall_id = recalls.id AND status = 'active'
       ) LIMIT ?
     )`,
    [date, limit],
  );
}
