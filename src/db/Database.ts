import { Mutex } from "async-mutex";

import type { SqliteConnection, SqlValue } from "@services/sqlite/SqliteDriver";

/** What repositories run statements on: the database itself, or an open transaction. */
export interface Executor {
  /** Runs one INSERT, UPDATE or DELETE and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  getAll(sql: string, parameters?: SqlValue[]): Promise<unknown[]>;
}

type ChangeListener = { tables: readonly string[] | "all"; notify: (tables: string[]) => void };

const WRITE_TARGET = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/;

function getWrittenTable(sql: string): string {
  const table = WRITE_TARGET.exec(sql)?.[1];
  if (!table) throw new Error(`sql must start with INSERT, UPDATE or DELETE; received "${sql}"`);
  return table;
}

/** Serializes every statement on one connection and reports which tables each commit changed. */
export class Database implements Executor {
  private readonly connection: SqliteConnection;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private isClosed = false;

  constructor(connection: SqliteConnection) {
    this.connection = connection;
  }

  getAll(sql: string, parameters: SqlValue[] = []): Promise<unknown[]> {
    return this.runExclusive(() => this.connection.getAll(sql, parameters));
  }

  async run(sql: string, parameters: SqlValue[] = []): Promise<number> {
    const table = getWrittenTable(sql);
    const changeCount = await this.runExclusive(() => this.connection.run(sql, parameters));
    if (changeCount > 0) this.notifyListeners([table]);
    return changeCount;
  }

  /**
   * Commits if `operation` resolves and rolls back if it rejects. The mutex is not reentrant:
   * `operation` must use the `transaction` executor, and must make no network call.
   */
  async runInTransaction<Result>(
    operation: (transaction: Executor) => Promise<Result>,
  ): Promise<Result> {
    const changedTables = new Set<string>();
    const transaction: Executor = {
      getAll: (sql, parameters = []) => this.connection.getAll(sql, parameters),
      run: async (sql, parameters = []) => {
        const table = getWrittenTable(sql);
        const changeCount = await this.connection.run(sql, parameters);
        if (changeCount > 0) changedTables.add(table);
        return changeCount;
      },
    };
    const result = await this.runExclusive(() =>
      runAtomically(this.connection, () => operation(transaction)),
    );
    this.notifyListeners([...changedTables]);
    return result;
  }

  /**
   * Calls `notify` after each commit that changed one of `tables`, and returns the unsubscribe
   * function. A cascading delete reports only the table that the statement names.
   */
  subscribe(tables: ChangeListener["tables"], notify: ChangeListener["notify"]): () => void {
    const listener = { tables, notify };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Waits for the queued statements, then closes. Later statements reject. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      await this.connection.close();
      this.isClosed = true;
    });
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new Error("The database connection is closed");
      return operation();
    });
  }

  private notifyListeners(changedTables: string[]): void {
    for (const { tables, notify } of this.listeners) {
      const matchingTables = changedTables.filter(
        (table) => tables === "all" || tables.includes(table),
      );
      if (matchingTables.length > 0) notify(matchingTables);
    }
  }
}

export async function runAtomically<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK rejects.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
