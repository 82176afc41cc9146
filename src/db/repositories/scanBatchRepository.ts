import type { ScanBatchEntry } from "@domain/product/scanBatch";

import type { Executor } from "../Database";
import { scanBatchEntryRowSchema } from "../schemas/scanBatchEntryRow";
import { insertRows, JSON_LIST, selectRows } from "../statements";

export const SCAN_BATCH_TABLE = "scan_batch_entries";

/** The pack scanned last comes first. */
export function listScanBatchEntries(executor: Executor): Promise<ScanBatchEntry[]> {
  const sql = "SELECT * FROM scan_batch_entries ORDER BY scan_index DESC";
  return selectRows(executor, scanBatchEntryRowSchema, sql);
}

export function saveScanBatchEntries(
  executor: Executor,
  entries: readonly ScanBatchEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    id: entry.id,
    barcode: entry.barcode,
    draft: JSON.stringify(entry.draft),
    is_edited: Number(entry.isEdited),
    scan_index: entry.scanIndex,
  }));
  return insertRows(executor, SCAN_BATCH_TABLE, rows, ["id"]);
}

export async function deleteScanBatchEntries(
  executor: Executor,
  entries: readonly ScanBatchEntry[],
): Promise<void> {
  const ids = JSON.stringify(entries.map(({ id }) => id));
  await executor.run(`DELETE FROM scan_batch_entries WHERE id IN ${JSON_LIST}`, [ids]);
}
