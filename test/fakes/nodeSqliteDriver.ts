import { existsSync, rmSync } from "node:fs";

import BetterSqlite from "better-sqlite3-multiple-ciphers";

import type { SqliteConnection, SqliteDriver, SqlValue } from "@services/sqlite/SqliteDriver";

import { createFaultInjector, type FaultControls } from "../../dev/standIns/faultInjector";

export type NodeSqliteDriver = SqliteDriver &
  FaultControls & {
    filePath: string;
    /** Returns the statements that ran during `operation`. */
    recordStatements(operation: () => Promise<unknown>): Promise<RecordedStatement[]>;
  };

export type RecordedStatement = { sql: string; parameters: SqlValue[] };

/** better-sqlite3 binds numbered parameters (`?1`) by name, where expo-sqlite takes an array. */
function toBindings({ sql, parameters }: RecordedStatement) {
  if (!/\?\d/.test(sql)) return parameters;
  return Object.fromEntries(parameters.map((value, index) => [index + 1, value]));
}

/** The addon's errors can belong to another test file's realm, where `toThrow` ignores them. */
async function callAddon<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error));
  }
}

function openFile(
  filePath: string,
  onStatement: (statement: RecordedStatement) => void,
): SqliteConnection {
  const database = new BetterSqlite(filePath);
  // SQLCipher 4's file format and expo-sqlite's foreign key default.
  database.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA foreign_keys = OFF");

  function prepareStatement(statement: RecordedStatement) {
    onStatement(statement);
    return database.prepare(statement.sql).bind(toBindings(statement));
  }

  return {
    executeScript: (sql) => callAddon(() => void database.exec(sql)),
    run: (sql, parameters) => callAddon(() => prepareStatement({ sql, parameters }).run().changes),
    getAll: (sql, parameters) => callAddon(() => prepareStatement({ sql, parameters }).all()),
    // This addon always has its cipher, and does not answer `PRAGMA cipher_version`.
    verifyCipher: async () => {},
    close: () => callAddon(() => void database.close()),
  };
}

/** A real encrypted database at `filePath`, in the format that the phone writes. */
export function createNodeSqliteDriver(filePath: string): NodeSqliteDriver {
  const { controls, wrapConnection } = createFaultInjector();
  let recording: RecordedStatement[] | null = null;

  return {
    ...controls,
    filePath,
    hasDatabaseFile: async () => existsSync(filePath),
    openConnection: async () =>
      wrapConnection(openFile(filePath, (statement) => recording?.push(statement))),
    async deleteDatabaseFiles() {
      for (const suffix of ["", "-wal", "-shm", "-journal"]) {
        rmSync(filePath + suffix, { force: true });
      }
    },
    async recordStatements(operation) {
      const statements: RecordedStatement[] = [];
      recording = statements;
      await operation().finally(() => (recording = null));
      return statements;
    },
  };
}
