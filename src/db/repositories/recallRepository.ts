import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { FeedRecall, Recall, StoredRecall } from "@domain/recalls/recall";
import { buildKeyedRecall } from "@domain/recalls/recallCriteria";
import type { SyncWindow } from "@domain/recalls/recallSync";
import type { RecallCategory } from "@domain/recalls/recallVocabulary";
import { normalizeText } from "@domain/text/normalize";

import type { Executor } from "../Database";
import { booleanColumnSchema } from "../schemas/columns";
import {
  FEED_RECALL_COLUMNS,
  feedRecallRowSchema,
  storedRecallRowSchema,
} from "../schemas/recallRows";
import { buildSearchCondition, insertRows, JSON_LIST, selectRow, selectRows } from "../statements";

export type RecallFeedFilter = { category: RecallCategory | null; searchText: string };

/** Sorts after every `published_at`. */
const END_OF_TIME = "9999";

const versionRowSchema = z.object({
  id: z.string(),
  version: z.int(),
  is_seen: booleanColumnSchema,
});

/** Reads up to `limit` recalls that follow `lastRecall`, newest first. */
export function getRecallFeedPage(
  executor: Executor,
  { category, searchText }: RecallFeedFilter,
  lastRecall: Pick<FeedRecall, "id" | "publishedAt"> | null,
  limit: number,
): Promise<FeedRecall[]> {
  const search = buildSearchCondition("search_text", searchText);
  // A search scans `recalls_by_date`, which covers both filters; the "+" excludes the other index.
  const categoryColumn = search.parameters.length > 0 ? "+category" : "category";
  return selectRows(
    executor,
    feedRecallRowSchema,
    `SELECT ${FEED_RECALL_COLUMNS} FROM recalls
     WHERE (published_at, id) < (?, ?) AND ${search.sql}
       ${category ? `AND ${categoryColumn} = ?` : ""}
     ORDER BY published_at DESC, id DESC LIMIT ?`,
    [
      lastRecall?.publishedAt ?? END_OF_TIME,
      lastRecall?.id ?? "",
      ...search.parameters,
      ...(category ? [category] : []),
      limit,
    ],
  );
}

export function findRecall(executor: Executor, recallId: string): Promise<StoredRecall | null> {
  return selectRow(
    executor,
    storedRecallRowSchema,
    `SELECT ${FEED_RECALL_COLUMNS}, criteria, lots, notice
     FROM recalls JOIN recall_details ON recall_id = id WHERE id = ?`,
    [recallId],
  );
}

export async function hasUnseenRecalls(executor: Executor): Promise<boolean> {
  return (await executor.getAll("SELECT 1 FROM recalls WHERE is_seen = 0 LIMIT 1")).length > 0;
}

export async function markRecallSeen(executor: Executor, recallId: string): Promise<void> {
  await executor.run("UPDATE recalls SET is_seen = 1 WHERE id = ? AND is_seen = 0", [recallId]);
}

export async function markAllRecallsSeen(executor: Executor): Promise<void> {
  await executor.run("UPDATE recalls SET is_seen = 1 WHERE is_seen = 0");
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
    .map((recall) => ({ recall, ...buildKeyedRecall(recall) }));

  const recallRows = entries.map(({ recall }) => {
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
      search_text: normalizeText([recall.title, recall.brand, ...recall.barcodes].join(" ")),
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
  const keyRows = entries.flatMap(({ recall, keys }) =>
    keys.map((key) => ({ lookup_key: key, recall_id: recall.id })),
  );

  await insertRows(transaction, "recalls", recallRows, ["id"]);
  await insertRows(transaction, "recall_details", detailRows, ["recall_id"]);
  await transaction.run(`DELETE FROM recall_keys WHERE recall_id IN ${JSON_LIST}`, [
    JSON.stringify(entries.map(({ recall }) => recall.id)),
  ]);
  await insertRows(transaction, "recall_keys", keyRows, ["lookup_key", "recall_id"]);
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
