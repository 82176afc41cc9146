import { generateKey } from "@services/keyStore/generateKey";
import type { KeyStore } from "@services/keyStore/KeyStore";
import { DATABASE_FILE_NAME, openExpoConnection } from "@services/sqlite/openExpoConnection";
import type { SqliteDriver } from "@services/sqlite/SqliteDriver";
import { deleteDatabaseAsync } from "expo-sqlite";

const KEY_ITEM = "cellier.databaseKey";
/** expo-sqlite's browser file system cannot say whether a file exists. */
const FILE_MARKER_ITEM = "cellier.hasDatabaseFile";

export const browserKeyStore: KeyStore = {
  getKey: async () => localStorage.getItem(KEY_ITEM),
  async createKey() {
    const key = await generateKey();
    localStorage.setItem(KEY_ITEM, key);
    return key;
  },
  deleteKey: async () => localStorage.removeItem(KEY_ITEM),
};

/** expo-sqlite's WebAssembly build. It has no cipher, so the preview's data is not encrypted. */
export const browserSqliteDriver: SqliteDriver = {
  hasDatabaseFile: async () => localStorage.getItem(FILE_MARKER_ITEM) !== null,
  async openConnection() {
    const connection = await openExpoConnection();
    // Creating and deleting journal files is by far the slowest part of a write in a browser.
    await connection.executeScript("PRAGMA temp_store = MEMORY; PRAGMA journal_mode = TRUNCATE");
    localStorage.setItem(FILE_MARKER_ITEM, "true");
    return { ...connection, verifyCipher: async () => {} };
  },
  async deleteDatabaseFiles() {
    await deleteDatabaseAsync(`${DATABASE_FILE_NAME}-journal`);
    await deleteDatabaseAsync(DATABASE_FILE_NAME);
    localStorage.removeItem(FILE_MARKER_ITEM);
  },
};
