import type { Executor } from "../Database";
import {
  dismissedConflictRowSchema,
  type DismissedConflict,
} from "../schemas/dismissedConflictRow";
import { insertRows, JSON_LIST, selectRows } from "../statements";

export const DISMISSED_CONFLICT_TABLE = "dismissed_conflicts";

export function listDismissedConflicts(
  executor: Executor,
  barcodes: readonly string[],
): Promise<DismissedConflict[]> {
  return selectRows(
    executor,
    dismissedConflictRowSchema,
    `SELECT * FROM dismissed_conflicts WHERE barcode IN ${JSON_LIST}`,
    [JSON.stringify(barcodes)],
  );
}

export function saveDismissedConflicts(
  executor: Executor,
  conflicts: readonly DismissedConflict[],
): Promise<void> {
  const rows = conflicts.map(({ barcode, ruleId }) => ({ barcode, rule_id: ruleId }));
  return insertRows(executor, DISMISSED_CONFLICT_TABLE, rows, ["barcode", "rule_id"]);
}
