import { z } from "zod";

import type { Executor } from "../Database";
import type { BackupTable, TRANSIENT_TABLES } from "../schemas/backupTables";
import { insertRows, selectRow, selectRows, type Row } from "../statements";

export type DataCounts = { stockCount: number; listCount: number; priceCount: number };

const dataCountsSchema = z.object({ stockCount: z.int(), listCount: z.int(), priceCount: z.int() });

export async function getDataCounts(executor: Executor): Promise<DataCounts> {
  const [row] = await executor.getAll(
    `SELECT (SELECT count(*) FROM stock_items WHERE status = 'active') AS stockCount,
            (SELECT count(*) FROM shopping_lists) AS listCount,
            (SELECT count(*) FROM price_records) AS priceCount`,
  );
  return dataCountsSchema.parse(row);
}

export async function countTableRows(
  executor: Executor,
  tables: readonly BackupTable[],
): Promise<number> {
  const sum = tables.map((table) => `(SELECT count(*) FROM ${table})`).join(" + ");
  const row = await selectRow(executor, z.object({ total: z.int() }), `SELECT ${sum} AS total`);
  return row?.total ?? 0;
}

/** A page of rows in insertion order. Pass `lastRowId` back to get the next page. */
export type RowPage<Item> = { rows: Item[]; lastRowId: number };

export async function getTablePage(
  executor: Executor,
  table: BackupTable,
  afterRowId: number,
  limit: number,
): Promise<RowPage<Row>> {
  const rows = (await executor.getAll(
    `SELECT rowid AS row_id, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRowId, limit],
  )) as (Row & { row_id: number })[];
  return {
    rows: rows.map(({ row_id: _, ...row }) => row),
    lastRowId: rows.at(-1)?.row_id ?? afterRowId,
  };
}

/** Deletes up to `limit` rows, and returns how many it deleted. */
export function deleteTableRows(
  executor: Executor,
  table: BackupTable | (typeof TRANSIENT_TABLES)[number],
  limit: number,
): Promise<number> {
  return executor.run(`DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} LIMIT ?)`, [
    limit,
  ]);
}

/** Column names come from the schema, so no key of a backup file reaches the SQL text. */
export async function insertBackupRows(
  executor: Executor,
  table: BackupTable,
  rows: readonly Row[],
): Promise<void> {
  const columns = await selectRows(
    executor,
    z.object({ name: z.string() }),
    "SELECT name FROM pragma_table_info(?)",
    [table],
  );
  const [firstRow, ...otherRows] = rows;
  if (!firstRow) return;
  // `insertRows` takes its column list from the first row.
  const templateRow = Object.fromEntries(columns.map(({ name }) => [name, firstRow[name] ?? null]));
  await insertRows(executor, table, [templateRow, ...otherRows]);
}
