import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { openDatabase } from "@db/connection";
import { findProfile, saveProfile } from "@db/repositories/profileRepository";
import { createDefaultProfile } from "@domain/profile/profile";
import { createFakeKeyStore } from "@test/fakes/fakeKeyStore";
import { clearSandbox, createSandboxFile } from "@test/mocks/expoFileSystem";
import { defaultDatabaseDirectory, nativeBuild, openDatabaseAsync } from "@test/mocks/expoSqlite";

import { expoSqliteDriver } from "./expoSqliteDriver";

jest.mock("expo-file-system", () => require("@test/mocks/expoFileSystem"));
jest.mock("expo-sqlite", () => require("@test/mocks/expoSqlite"));

afterEach(() => {
  nativeBuild.hasSqlCipher = true;
  clearSandbox();
});

it("reads a row back after the file is reopened", async () => {
  const keyStore = createFakeKeyStore();
  const profile = createDefaultProfile({ languageCodes: ["fr"], currencyCode: "EUR" });
  const database = await openDatabase(expoSqliteDriver, keyStore);
  await saveProfile(database, profile);
  await database.close();

  const reopenedDatabase = await openDatabase(expoSqliteDriver, keyStore);

  expect(await findProfile(reopenedDatabase)).toEqual(profile);
  await reopenedDatabase.close();
});

it("returns the number of changed rows", async () => {
  const connection = await expoSqliteDriver.openConnection();
  await connection.executeScript("CREATE TABLE numbers (value INTEGER)");

  expect(await connection.run("INSERT INTO numbers VALUES (?), (?)", [1, 2])).toBe(2);
  await connection.close();
});

it("writes nothing on a build without SQLCipher", async () => {
  nativeBuild.hasSqlCipher = false;

  await expect(openDatabase(expoSqliteDriver, createFakeKeyStore())).rejects.toThrow("SQLCipher");

  expect(statSync(join(defaultDatabaseDirectory, "cellier.db")).size).toBe(0);
});

it("bypasses expo-sqlite's connection cache", async () => {
  await (await expoSqliteDriver.openConnection()).close();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith("cellier.db", { useNewConnection: true });
});

it("reports a database file only once it exists", async () => {
  expect(await expoSqliteDriver.hasDatabaseFile()).toBe(false);

  await (await expoSqliteDriver.openConnection()).close();

  expect(await expoSqliteDriver.hasDatabaseFile()).toBe(true);
});

it("deletes the database file with its journals", async () => {
  for (const suffix of ["", "-wal", "-shm", "-journal"]) {
    createSandboxFile(`SQLite/cellier.db${suffix}`);
  }

  await expoSqliteDriver.deleteDatabaseFiles();

  expect(readdirSync(defaultDatabaseDirectory)).toEqual([]);
});

it("resolves a deletion when there is no file", async () => {
  await expect(expoSqliteDriver.deleteDatabaseFiles()).resolves.toBeUndefined();
});
