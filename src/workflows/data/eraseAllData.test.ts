import { readdirSync } from "node:fs";
import { dirname } from "node:path";

import { createTestSession } from "@test/helpers/createTestSession";
import { createBackupFile } from "@test/helpers/dataFixtures";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

import { syncRecalls } from "../recalls/syncRecalls";
import { syncReminders } from "../reminders/syncReminders";
import { openSession } from "../session";
import { eraseAllData } from "./eraseAllData";

const NO_TRACES = { databaseFiles: [], key: null, notifications: [], exportFileCount: 0 };

async function createUsedSession() {
  const session = await createTestSession();
  await addTestStockItem(session, { expiryDate: getDateIn(10) });
  await syncReminders(session);
  await createBackupFile(session);
  return session;
}

function listTraces({ sqlite, keyStore, notifications, files }) {
  return {
    databaseFiles: readdirSync(dirname(sqlite.filePath)),
    key: keyStore.key,
    notifications: [...notifications.getPending(), ...notifications.getDelivered()],
    exportFileCount: files.exportFiles.size,
  };
}

it("leaves no file, key, export or notification", async () => {
  const { services } = await createUsedSession();

  await eraseAllData(services);

  expect(listTraces(services)).toEqual(NO_TRACES);
});

it("clears the image and HTTP caches", async () => {
  const { services } = await createUsedSession();

  await eraseAllData(services);

  expect(services.files.cacheClearCount).toBe(1);
});

it("lets a recall sync in flight write nothing", async () => {
  const session = await createUsedSession();
  const { services } = session;
  services.http.holdRequests();
  const sync = Promise.allSettled([syncRecalls(session)]);
  await services.clock.advance(0);

  await eraseAllData(services);
  services.http.releaseRequests();
  await sync;

  expect(listTraces(services)).toEqual(NO_TRACES);
});

it("lets a reminder sync in flight schedule nothing", async () => {
  const session = await createTestSession();
  const { services } = session;
  for (const dayCount of [10, 20, 30])
    await addTestStockItem(session, { expiryDate: getDateIn(dayCount) });
  const { schedule } = services.notifications;
  let erase;
  services.notifications.schedule = async (notification) => {
    await schedule(notification);
    erase ??= eraseAllData(services);
    await erase;
  };

  await Promise.allSettled([syncReminders(session)]);

  expect(listTraces(services)).toEqual(NO_TRACES);
});

describe.each([
  ["notifications", "clearAll", 1],
  ["files", "deleteTemporaryFiles", 1],
  ["files", "clearCaches", 1],
  ["sqlite", "deleteDatabaseFiles", 1],
  ["keyStore", "deleteKey", 0],
])("interrupted at %s.%s", (serviceName, methodName, expectedItemCount) => {
  async function interruptErase() {
    const { services } = await createUsedSession();
    jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error("Interrupted"));
    await expect(eraseAllData(services)).rejects.toThrow("Interrupted");
    return services;
  }

  it("leaves a database that opens", async () => {
    const { database } = await openSession(await interruptErase());

    expect(await database.getAll("SELECT id FROM stock_items")).toHaveLength(expectedItemCount);
  });

  it("completes when repeated", async () => {
    const services = await interruptErase();

    await eraseAllData(services);

    expect(listTraces(services)).toEqual(NO_TRACES);
  });
});
