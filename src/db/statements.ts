import type { z } from "zod";

import { normalizeText } from "@domain/text/normalize";
import type { SqlValue } from "@services/sqlite/SqliteDriver";

import type { Executor } from "./Database";

/** Column names and their values. Names come from source code, never from input. */
export type Row = Record<string, SqlValue>;

/** Runs a SELECT and validates each row. */
export async function selectRows<Output>(
  executor: Executor,
  rowSchema: z.ZodType<Output>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Output[]> {
  const rows = await executor.getAll(sql, parameters);
  return rows.map((row) => rowSchema.parse(row));
}

/** Runs a SELECT and validates its first row. Resolves to `null` if there is none. */
export async function selectRow<Output>(
  executor: Executor,
  rowSchema: z.ZodType<Output>,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Output | null> {
  const [row] = await executor.getAll(sql, parameters);
  return row === undefined ? null : rowSchema.parse(row);
}

/** SQLite's default SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

/**
 * Inserts `rows`, which must have the same columns, in as few statements as possible.
 * With `conflictColumns`, a row that already exists has its other columns updated.
 */
export async function insertRows(
  executor: Executor,
  table: string,
  rows: readonly Row[],
  conflictColumns?: readonly string[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const conflictClause = conflictColumns ? buildConflictClause(columns, conflictColumns) : "";
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    await executor.run(
      `INSERT INTO ${table} (${columns.join(", ")})
       VALUES ${batch.map(() => placeholders).join(", ")} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

function buildConflictClause(columns: string[], conflictColumns: readonly string[]): string {
  const assignments = columns
    .filter((column) => !conflictColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  const action = assignments.length > 0 ? `UPDATE SET ${assignments.join(", ")}` : "NOTHING";
  return `ON CONFLICT (${conflictColumns.join(", ")}) DO ${action}`;
}

/** Sets `changes` on the rows whose columns equal `key`, and returns the number of rows. */
export function updateRows(
  executor: Executor,
  table: string,
  key: Row,
  changes: Row,
): Promise<number> {
  const listAssignments = (row: Row) => Object.keys(row).map((column) => `${column} = ?`);
  return executor.run(
    `UPDATE ${table} SET ${listAssignments(changes).join(", ")}
     WHERE ${listAssignments(key).join(" AND ")}`,
    [...Object.values(changes), ...Object.values(key)],
  );
}

/** For `column IN ${JSON_LIST}`, bound to `JSON.stringify(values)`: any length, one parameter. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/**
 * Builds a condition that `column`, which holds `normalizeText` output, contains every word of
 * `searchText`. `instr` has no wildcards, so "%" and "_" are literal.
 */
export function buildSearchCondition(
  column: string,
  searchText: string,
): { sql: string; parameters: string[] } {
  const words = normalizeText(searchText).split(" ").filter(Boolean);
  const sql = words.map(() => `instr(${column}, ?) > 0`).join(" AND ");
  return { sql: sql || "TRUE", parameters: words };
}
