/** expo-sqlite's async API on a real file in the expo-file-system mock's sandbox. */
import { mkdirSync } from "node:fs";
import { join } from "node:path";

import type { SqlValue } from "@services/sqlite/SqliteDriver";

import { sandboxDirectory } from "./expoFileSystem";
import { createNodeSqliteDriver } from "../fakes/nodeSqliteDriver";

/** Expo Go, and a build without the plugin option, have plain SQLite. */
export const nativeBuild = { hasSqlCipher: true };

/** A bare path, as on a phone. */
export const defaultDatabaseDirectory = join(sandboxDirectory, "SQLite");

export const openDatabaseAsync = jest.fn(async (fileName: string, _options?: object) => {
  mkdirSync(defaultDatabaseDirectory, { recursive: true });
  const driver = createNodeSqliteDriver(join(defaultDatabaseDirectory, fileName));
  const connection = await driver.openConnection();
  return {
    async execAsync(sql: string) {
      if (nativeBuild.hasSqlCipher || !sql.startsWith("PRAGMA key")) {
        await connection.executeScript(sql);
      }
    },
    runAsync: async (sql: string, parameters: SqlValue[]) => ({
      changes: await connection.run(sql, parameters),
    }),
    async getAllAsync(sql: string, parameters: SqlValue[] = []) {
      if (sql !== "PRAGMA cipher_version") return connection.getAll(sql, parameters);
      return nativeBuild.hasSqlCipher ? [{ cipher_version: "4.7.0 community" }] : [];
    },
    closeAsync: connection.close,
  };
});
