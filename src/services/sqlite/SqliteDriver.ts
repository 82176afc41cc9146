export type SqlValue = string | number | null;

/** An open, unkeyed database file. Only `db/connection` uses it directly. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters: SqlValue[]): Promise<number>;
  getAll(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  /** Called after `PRAGMA key`. Rejects if the key would be ignored on a phone. */
  verifyCipher(): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  hasDatabaseFile(): Promise<boolean>;
  /** Creates the file if it is missing. */
  openConnection(): Promise<SqliteConnection>;
  /** Deletes the file and its journal files. Resolves if they are already gone. */
  deleteDatabaseFiles(): Promise<void>;
}
