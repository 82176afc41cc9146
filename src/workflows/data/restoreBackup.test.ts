import fc from "fast-check";

import { LANGUAGES, PROFILE_ALLERGEN_IDS, STORAGE_LOCATIONS, UNITS } from "@data/vocabulary";
import { BACKUP_TABLES, TRANSIENT_TABLES } from "@db/schemas/backupTables";
import { MAX_BACKUP_BYTE_COUNT } from "@domain/backup/backupFormat";
import { createTestSession } from "@test/helpers/createTestSession";
import {
  createBackupFile,
  ignoreProgress,
  inspectBackupFile,
  readUserData,
  restoreBackupFile,
} from "@test/helpers/dataFixtures";
import { seedKitchen } from "@test/helpers/sampleData";
import { createTestList, recordTestPrice } from "@test/helpers/shoppingFixtures";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

import { inspectBackup } from "./inspectBackup";

async function createSessionWithItem(name) {
  const session = await createTestSession();
  await addTestStockItem(session, { name });
  await createTestList(session, [{ name }]);
  return session;
}

async function createEditedBackup(editText) {
  const { name, bytes } = await createBackupFile(await createSessionWithItem("From the backup"));
  return { name, bytes: Buffer.from(editText(Buffer.from(bytes).toString())) };
}

const nameArbitrary = fc
  .string({ unit: "grapheme", minLength: 1, maxLength: 30 })
  .map((text) => `Item ${text}`.trim());
const priceArbitrary = fc.integer({ min: 1, max: 999_999 });

const userDataArbitrary = fc.record({
  profile: fc.record({
    language: fc.constantFrom(...LANGUAGES),
    allergens: fc.subarray([...PROFILE_ALLERGEN_IDS]),
    warnDays: fc.integer({ min: 1, max: 14 }),
  }),
  stockItems: fc.array(
    fc.record({
      name: nameArbitrary,
      quantity: fc.integer({ min: 1, max: 9_999_000 }).map((value) => String(value / 1000)),
      unit: fc.constantFrom(...UNITS),
      location: fc.constantFrom(...STORAGE_LOCATIONS),
      expiryDate: fc.option(fc.integer({ min: -30, max: 900 }).map(getDateIn)),
    }),
  ),
  listItems: fc.array(
    fc.record({ name: nameArbitrary, priceCents: priceArbitrary, isTicked: fc.boolean() }),
  ),
  prices: fc.array(
    fc.record({ name: nameArbitrary, storeName: nameArbitrary, priceCents: priceArbitrary }),
  ),
});

it("restores data equal to what was backed up", async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async ({ profile, stockItems, listItems, prices }) => {
      const source = await createTestSession({ profile });
      for (const item of stockItems) await addTestStockItem(source, item);
      for (const price of prices) await recordTestPrice(source, price);
      await createTestList(source, listItems);
      const destination = await createSessionWithItem("Replaced");

      await restoreBackupFile(destination, await createBackupFile(source));

      expect(await readUserData(destination)).toEqual(await readUserData(source));
    }),
    { seed: 1, numRuns: 20 },
  );
});

it("restores the sample kitchen, which spans several chunks", async () => {
  const source = await createTestSession();
  await seedKitchen(source);
  const destination = await createTestSession();

  await restoreBackupFile(destination, await createBackupFile(source));

  expect(await readUserData(destination)).toEqual(await readUserData(source));
});

it("backs up every table that a sync or a lookup cannot rebuild", async () => {
  const { database } = await createTestSession();
  const tables = await database.getAll(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY 1",
  );
  const handledTables = [...BACKUP_TABLES, ...TRANSIENT_TABLES];

  expect(tables.map(({ name }) => name).filter((name) => !handledTables.includes(name))).toEqual([
    "product_analyses",
    "product_photos",
    "recall_check_queue",
    "recall_details",
    "recall_keys",
    "recall_matches",
    "recall_sync_state",
    "recalls",
    "recipe_cache",
  ]);
});

it("counts what the backup holds", async () => {
  const session = await createSessionWithItem("Milk");

  const { counts } = await inspectBackupFile(session, await createBackupFile(session));

  expect(counts).toEqual({ stockCount: 1, listCount: 1, priceCount: 0 });
});

it.each([
  ["CRLF line ends", (text) => text.replaceAll("\n", "\r\n")],
  ["a byte order mark", (text) => `\uFEFF${text}`],
  ["no final line break", (text) => text.trimEnd()],
  ["blank lines at the end", (text) => `${text}\n\n`],
])("restores a file saved with %s", async (_description, editText) => {
  const session = await createTestSession();

  await restoreBackupFile(session, await createEditedBackup(editText));

  expect(await session.database.getAll("SELECT name FROM stock_items")).toEqual([
    { name: "From the backup" },
  ]);
});

it.each([
  ["truncated", "cut inside a line", (text) => text.slice(0, -40)],
  ["truncated", "cut before its trailer", (text) => text.slice(0, text.indexOf('{"rowCount'))],
  ["foreign", "empty", () => ""],
  ["foreign", "a CSV export", () => "Name,Favourite\r\n"],
  ["foreign", "other JSON", () => '{"version":1}\n'],
  ["newer", "from a newer version", (text) => text.replace('"version":1', '"version":2')],
  ["damaged", "missing a row", (text) => text.replace(/^.*"table":"stock_items".*\n/m, "")],
  ["damaged", "holding an invalid value", (text) => text.replace('"fridge"', '"garage"')],
  ["damaged", "holding an orphan row", (text) => text.replace('"list_id":"', '"list_id":"x')],
])(
  "reports %s for a file that is %s, and changes nothing",
  async (fault, _description, editText) => {
    const session = await createSessionWithItem("Current");
    const expectedData = await readUserData(session);

    await expect(
      restoreBackupFile(session, await createEditedBackup(editText)),
    ).rejects.toMatchObject({ fault });

    expect(await readUserData(session)).toEqual(expectedData);
  },
);

it("refuses an oversized file without reading it", async () => {
  const { services } = await createTestSession();
  const file = { name: "video.mp4", byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };

  await expect(inspectBackup(file, services.clock, ignoreProgress)).rejects.toMatchObject({
    fault: "oversized",
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([/DELETE FROM stock_items/, /INSERT INTO list_items/, /COMMIT/])(
  "changes nothing when the disk fills at %s",
  async (pattern) => {
    const session = await createSessionWithItem("Current");
    const expectedData = await readUserData(session);
    const file = await createEditedBackup((text) => text);
    session.services.sqlite.failStatements({ pattern, message: "database or disk is full" });

    await expect(restoreBackupFile(session, file)).rejects.toThrow("disk is full");

    expect(await readUserData(session)).toEqual(expectedData);
  },
);
