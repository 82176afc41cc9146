import {
  hasWiderCoverage,
  listCoverageKeys,
  type MatchAnswer,
  type StockMatch,
} from "@domain/recalls/recallMatch";

import type { Executor } from "../Database";
import { recallAnswerRowSchema, recallNotificationRowSchema } from "../schemas/recallMatchRows";
import { insertRows, JSON_LIST, selectRows } from "../statements";
import type { MatchRecord } from "./recallMatchRepository";

const MATCH_KEY_COLUMNS = ["item_id", "recall_id"];

function toMatchColumns(match: StockMatch) {
  return {
    item_id: match.item.id,
    recall_id: match.recall.id,
    coverage_keys: JSON.stringify(listCoverageKeys(match)),
  };
}

export function saveMatchAnswer(
  executor: Executor,
  match: StockMatch,
  answer: MatchAnswer,
): Promise<void> {
  const row = { ...toMatchColumns(match), answer };
  return insertRows(executor, "recall_answers", [row], MATCH_KEY_COLUMNS);
}

export async function deleteMatchAnswer(
  executor: Executor,
  itemId: string,
  recallId: string,
): Promise<void> {
  const sql = "DELETE FROM recall_answers WHERE item_id = ? AND recall_id = ?";
  await executor.run(sql, [itemId, recallId]);
}

/** An answer covers the lots that the user saw, so it lapses when its match gains another. */
export async function deleteOutdatedAnswers(
  transaction: Executor,
  matches: readonly MatchRecord[],
): Promise<void> {
  if (matches.length === 0) return;
  const answers = await selectRows(
    transaction,
    recallAnswerRowSchema,
    `SELECT * FROM recall_answers WHERE item_id IN ${JSON_LIST}`,
    [JSON.stringify(matches.map(({ itemId }) => itemId))],
  );
  for (const { item_id, recall_id, coverage_keys } of answers) {
    const match = matches.find(
      ({ itemId, recallId }) => itemId === item_id && recallId === recall_id,
    );
    if (match && hasWiderCoverage(match, coverage_keys)) {
      await deleteMatchAnswer(transaction, item_id, recall_id);
    }
  }
}

/** Keeps the `matches` that were never notified, or that a newer version has widened since. */
export async function filterUnnotifiedMatches(
  executor: Executor,
  matches: readonly StockMatch[],
): Promise<StockMatch[]> {
  const rows = await selectRows(
    executor,
    recallNotificationRowSchema,
    `SELECT * FROM recall_notifications WHERE item_id IN ${JSON_LIST}`,
    [JSON.stringify(matches.map(({ item }) => item.id))],
  );
  const rowsByKey = new Map(rows.map((row) => [`${row.item_id} ${row.recall_id}`, row]));
  return matches.filter((match) => {
    const row = rowsByKey.get(`${match.item.id} ${match.recall.id}`);
    if (!row) return true;
    return match.recall.version > row.recall_version && hasWiderCoverage(match, row.coverage_keys);
  });
}

export function markMatchesNotified(
  executor: Executor,
  matches: readonly StockMatch[],
): Promise<void> {
  const rows = matches.map((match) => ({
    ...toMatchColumns(match),
    recall_version: match.recall.version,
  }));
  return insertRows(executor, "recall_notifications", rows, MATCH_KEY_COLUMNS);
}

/**
 * Deletes the answers and notification records whose item and recall are both gone. Either can come
 * back alone: the item by Undo, and the recall by the backfill that follows a restore.
 */
export async function deleteOrphanedAnswers(executor: Executor): Promise<void> {
  for (const table of ["recall_answers", "recall_notifications"]) {
    await executor.run(
      `DELETE FROM ${table}
       WHERE item_id NOT IN (SELECT id FROM stock_items) AND recall_id NOT IN (SELECT id FROM recalls)`,
    );
  }
}
