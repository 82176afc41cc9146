import { registerCleanup } from "@test/helpers/cleanup";
import { createTestServices } from "@test/helpers/createTestServices";

import { applyMigrations } from "./applyMigrations";

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const SECOND_MIGRATION = "ALTER TABLE notes ADD COLUMN color TEXT";

async function openMigratedConnection() {
  const connection = await createTestServices().sqlite.openConnection();
  registerCleanup(() => connection.close());
  await applyMigrations(connection, [FIRST_MIGRATION]);
  return connection;
}

it("applies only the migrations past user_version", async () => {
  const connection = await openMigratedConnection();

  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await connection.getAll("SELECT * FROM notes", [])).toEqual([
    { text: "kept", color: null },
  ]);
});

it("keeps the data and the version when a migration fails midway", async () => {
  const connection = await openMigratedConnection();
  const failingMigration = "DELETE FROM notes; SELECT * FROM missing_table";

  await expect(applyMigrations(connection, [FIRST_MIGRATION, failingMigration])).rejects.toThrow();

  expect(await connection.getAll("SELECT * FROM notes", [])).toEqual([{ text: "kept" }]);
  expect(await connection.getAll("PRAGMA user_version", [])).toEqual([{ user_version: 1 }]);
});

it("refuses a file from a newer version", async () => {
  const connection = await openMigratedConnection();

  await expect(applyMigrations(connection, [])).rejects.toThrow("user_version 1 is newer");
});
