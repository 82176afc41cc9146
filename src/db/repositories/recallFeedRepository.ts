import { z } from "zod";

import type { FeedRecall } from "@domain/recalls/recall";
import { listQueryWords } from "@domain/recalls/recallSearch";
import type { RecallCategory } from "@domain/recalls/recallVocabulary";

import type { Executor } from "../Database";
import { END_OF_TIME, FEED_RECALL_COLUMNS, feedRecallRowSchema } from "../schemas/recallRows";
import { JSON_LIST, selectRows } from "../statements";

export type RecallFeedFilter = { category: RecallCategory | null; searchText: string };

/** With this many keys for a word, a scan by date fills a page faster than a sort of them. */
const COMMON_WORD_KEY_COUNT = 200;
const LAST_CHARACTER = "\uffff";

/** Each `YYYY-MM` that has a recall, by one index seek a month. `buildWordKey` starts with it. */
const STORED_MONTHS = `months (month) AS (
  SELECT substr(max(published_at), 1, 7) FROM recalls
  UNION ALL
  SELECT (SELECT substr(max(published_at), 1, 7) FROM recalls WHERE published_at < month)
  FROM months WHERE month NOT NULL
)`;

const candidateRowSchema = z.object({ key_count: z.int(), recall_ids: z.string() });

/** Returns, as JSON, the ids of the recalls that have a rare one of `words`; `null` if none is rare. */
async function findCandidateIds(executor: Executor, words: string[]): Promise<string | null> {
  for (const word of words) {
    const [row] = await selectRows(
      executor,
      candidateRowSchema,
      `WITH RECURSIVE ${STORED_MONTHS}
       SELECT count(*) AS key_count, json_group_array(recall_id) AS recall_ids FROM (
         SELECT recall_id FROM months CROSS JOIN recall_keys
         WHERE lookup_key BETWEEN month || ' ' || ? AND month || ' ' || ? LIMIT ?
       )`,
      [word, word + LAST_CHARACTER, COMMON_WORD_KEY_COUNT],
    );
    if (row && row.key_count < COMMON_WORD_KEY_COUNT) return row.recall_ids;
  }
  return null;
}

/** Reads up to `limit` recalls that follow `lastRecall`, newest first. */
export async function getRecallFeedPage(
  executor: Executor,
  { category, searchText }: RecallFeedFilter,
  lastRecall: Pick<FeedRecall, "id" | "publishedAt"> | null,
  limit: number,
): Promise<FeedRecall[]> {
  const words = listQueryWords(searchText);
  const candidateIds = await findCandidateIds(executor, words);
  // `recalls_by_date` covers both filters of a search; the "+" excludes `recalls_by_category`.
  const categoryColumn = words.length > 0 ? "+category" : "category";
  const conditions = [
    ...words.map((word) => ({ sql: "instr(search_text, ?) > 0", parameter: ` ${word}` })),
    { sql: `id IN ${JSON_LIST}`, parameter: candidateIds },
    { sql: `${categoryColumn} = ?`, parameter: category },
  ].filter(({ parameter }) => parameter !== null);
  return selectRows(
    executor,
    feedRecallRowSchema,
    `SELECT ${FEED_RECALL_COLUMNS} FROM recalls
     WHERE (published_at, id) < (?, ?) ${conditions.map(({ sql }) => `AND ${sql}`).join(" ")}
     ORDER BY published_at DESC, id DESC LIMIT ?`,
    [
      lastRecall?.publishedAt ?? END_OF_TIME,
      lastRecall?.id ?? "",
      ...conditions.map(({ parameter }) => parameter),
      limit,
    ],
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
