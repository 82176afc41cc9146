import { z } from "zod";

import type { SqliteConnection } from "@services/sqlite/SqliteDriver";

import { runAtomically } from "../Database";

const userVersionSchema = z.tuple([z.object({ user_version: z.number() })]);

/** Applies each migration past `PRAGMA user_version` in its own transaction. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [{ user_version: currentVersion }] = userVersionSchema.parse(
    await connection.getAll("PRAGMA user_version", []),
  );
  if (currentVersion > migrations.length) {
    throw new Error(
      `user_version ${currentVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < currentVersion) continue;
    await runAtomically(connection, () =>
      connection.executeScript(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
