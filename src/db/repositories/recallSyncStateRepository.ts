import type { RecallSyncState } from "@domain/recalls/recallSync";

import type { Executor } from "../Database";
import { recallSyncStateRowSchema } from "../schemas/recallRows";
import { insertRows, selectRow } from "../statements";

const INITIAL_STATE: RecallSyncState = { lastSyncedAt: null, backfillDate: null, hasFailed: false };

export async function getRecallSyncState(executor: Executor): Promise<RecallSyncState> {
  const sql = "SELECT * FROM recall_sync_state";
  return (await selectRow(executor, recallSyncStateRowSchema, sql)) ?? INITIAL_STATE;
}

export async function updateRecallSyncState(
  transaction: Executor,
  changes: Partial<RecallSyncState>,
): Promise<void> {
  const state = { ...(await getRecallSyncState(transaction)), ...changes };
  const row = {
    id: 1,
    last_synced_at: state.lastSyncedAt?.toISOString() ?? null,
    backfill_date: state.backfillDate,
    has_failed: Number(state.hasFailed),
  };
  await insertRows(transaction, "recall_sync_state", [row], ["id"]);
}
