import { File } from "expo-file-system";
import { defaultDatabaseDirectory } from "expo-sqlite";

import { DATABASE_FILE_NAME, openExpoConnection } from "./openExpoConnection";
import type { SqliteDriver } from "./SqliteDriver";

// The main file goes last, so that an interrupted deletion leaves no journal for a new file.
const FILE_SUFFIXES = ["-wal", "-shm", "-journal", ""];

/** `defaultDatabaseDirectory` is a bare path, and expo-file-system takes a URI. */
function getDatabaseFile(suffix = ""): File {
  return new File(`file://${encodeURI(defaultDatabaseDirectory)}`, DATABASE_FILE_NAME + suffix);
}

export const expoSqliteDriver: SqliteDriver = {
  hasDatabaseFile: async () => getDatabaseFile().exists,
  openConnection: openExpoConnection,
  // expo-sqlite's `deleteDatabaseAsync` leaves the journals and throws for a missing file.
  async deleteDatabaseFiles() {
    for (const suffix of FILE_SUFFIXES) {
      const file = getDatabaseFile(suffix);
      if (file.exists) file.delete();
    }
  },
};
