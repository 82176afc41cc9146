import { existsSync, readFileSync } from "node:fs";

import { createTestServices } from "@test/helpers/createTestServices";
import { createTestSession } from "@test/helpers/createTestSession";
import { addTestStockItem } from "@test/helpers/stockFixtures";
import { closeSession, openSession } from "@workflows/session";

import { DatabaseKeyError } from "./errors";
import { getProfile } from "./repositories/profileRepository";

async function createClosedDatabase() {
  const { services } = await createTestSession({ profile: { allergens: ["sesame"] } });
  await closeSession(services);
  return services;
}

it("writes no plaintext to the database or its log", async () => {
  const session = await createTestSession();
  await addTestStockItem(session, { name: "Confidential camembert" });

  const { filePath } = session.services.sqlite;
  const content = [filePath, `${filePath}-wal`]
    .map((path) => readFileSync(path, "latin1"))
    .join("");

  expect(content).not.toMatch(/camembert|stock_items|SQLite format/);
});

it("cannot be read without its key", async () => {
  const services = await createClosedDatabase();
  const connection = await services.sqlite.openConnection();

  await expect(connection.getAll("SELECT * FROM profile", [])).rejects.toThrow("not a database");
  await connection.close();
});

it("opens again with its key", async () => {
  const { database } = await openSession(await createClosedDatabase());

  expect((await getProfile(database)).allergens).toEqual(["sesame"]);
});

it.each([
  ["missing", null],
  ["wrong", "ab".repeat(32)],
])("reports a %s key and keeps the file", async (_description, key) => {
  const services = await createClosedDatabase();
  services.keyStore.key = key;

  await expect(openSession(services)).rejects.toBeInstanceOf(DatabaseKeyError);
  expect(existsSync(services.sqlite.filePath)).toBe(true);
  expect(services.keyStore.key).toBe(key);
});

it("opens the same data once a locked key store is unlocked", async () => {
  const services = await createClosedDatabase();
  services.keyStore.isLocked = true;
  await expect(openSession(services)).rejects.not.toBeInstanceOf(DatabaseKeyError);

  services.keyStore.isLocked = false;
  const { database } = await openSession(services);

  expect((await getProfile(database)).allergens).toEqual(["sesame"]);
});

it("treats a key without a file as a first run", async () => {
  const services = createTestServices();
  services.keyStore.key = "ab".repeat(32);

  const { database } = await openSession(services);

  expect((await getProfile(database)).hasCompletedFirstRun).toBe(false);
});

it("shares one session between concurrent callers", async () => {
  const services = createTestServices();

  const [firstSession, secondSession] = await Promise.all([
    openSession(services),
    openSession(services),
  ]);

  expect(firstSession).toBe(secondSession);
});
