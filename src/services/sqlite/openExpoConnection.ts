import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "./SqliteDriver";

export const DATABASE_FILE_NAME = "cellier.db";

export async function openExpoConnection(): Promise<SqliteConnection> {
  // On Android a cached connection is closed when any other wrapper of it is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    async verifyCipher() {
      // Plain SQLite ignores unknown pragmas, `key` included, and would write plaintext.
      const rows = await database.getAllAsync("PRAGMA cipher_version");
      if (rows.length === 0) {
        throw new Error("PRAGMA cipher_version returned no row: this build has no SQLCipher");
      }
    },
    close: () => database.closeAsync(),
  };
}
