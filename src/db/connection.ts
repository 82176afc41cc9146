import type { KeyStore } from "@services/keyStore/KeyStore";
import type { SqliteConnection, SqliteDriver } from "@services/sqlite/SqliteDriver";

import { Database } from "./Database";
import { DatabaseKeyError, isWrongKeyError } from "./errors";
import { applyMigrations } from "./migrations/applyMigrations";
import { MIGRATIONS } from "./migrations/index";

/** A rejected `getKey` propagates: a locked key store must never lead to a new key. */
async function getOrCreateKey(driver: SqliteDriver, keyStore: KeyStore): Promise<string> {
  const storedKey = await keyStore.getKey();
  if (storedKey !== null) return storedKey;
  if (await driver.hasDatabaseFile()) {
    throw new DatabaseKeyError("The database file exists but the key store has no key");
  }
  return keyStore.createKey();
}

async function applyKey(connection: SqliteConnection, key: string): Promise<void> {
  // PRAGMA key must be the first statement, and it takes no bound parameter.
  await connection.executeScript(`PRAGMA key = "x'${key}'"`);
  await connection.verifyCipher();
  try {
    // SQLCipher accepts any key; a wrong one fails on the first read.
    await connection.getAll("SELECT count(*) FROM sqlite_master", []);
  } catch (error) {
    if (!isWrongKeyError(error)) throw error;
    throw new DatabaseKeyError("The stored key does not open the database file", { cause: error });
  }
}

/** Keys, verifies and migrates the database file. */
export async function openDatabase(driver: SqliteDriver, keyStore: KeyStore): Promise<Database> {
  const key = await getOrCreateKey(driver, keyStore);
  const connection = await driver.openConnection();
  try {
    await applyKey(connection, key);
    // A 16 MB page cache avoids decrypting the same pages again on each read. A checkpoint runs
    // inside a commit and blocks every read, so it is kept to a quarter of the default size.
    await connection.executeScript(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = NORMAL;
      PRAGMA wal_autocheckpoint = 250;
      PRAGMA foreign_keys = ON;
      PRAGMA cache_size = -16000;
    `);
    await applyMigrations(connection, MIGRATIONS);
    return new Database(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
