import { z } from "zod";

import type { ScanBatchEntry } from "@domain/product/scanBatch";

import type { Executor } from "../Database";
import { scanBatchEntryRowSchema } from "../schemas/scanBatchEntryRow";
import { insertRows, JSON_LIST, selectRow, selectRows } from "../statements";

export const SCAN_BATCH_TABLE = "scan_batch_entries";

/** The pack scanned last comes first. */
export function listScanBatchEntries(executor: Executor): Promise<ScanBatchEntry[]> {
  const sql = "SELECT * FROM scan_batch_entries ORDER BY scan_index DESC";
  return selectRows(executor, scanBatchEntryRowSchema, sql);
}

/** The entry of `barcode` that counts pieces. One that the user changed to a weight does not. */
export function findCountedEntry(
  executor: Executor,
  barcode: string,
): Promise<ScanBatchEntry | null> {
  const sql = "SELECT * FROM scan_batch_entries WHERE barcode = ? AND draft ->> '$.unit' = 'pcs'";
  return selectRow(executor, scanBatchEntryRowSchema, sql, [barcode]);
}

const scanIndexRowSchema = z.object({ scan_index: z.int().nullable() });

export async function getNextScanIndex(executor: Executor): Promise<number> {
  const sql = "SELECT max(scan_index) AS scan_index FROM scan_batch_entries";
  const row = await selectRow(executor, scanIndexRowSchema, sql);
  return (row?.scan_index ?? 0) + 1;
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
    is_separate: Number(entry.isSeparate),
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
