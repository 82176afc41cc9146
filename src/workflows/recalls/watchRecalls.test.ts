import { setImmediate } from "node:timers/promises";

import { updateProfile } from "@db/repositories/profileRepository";
import { registerCleanup } from "@test/helpers/cleanup";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  buildBarcodeRecord,
  HOUR_MS,
  listRecallRequests,
  RECALLED_BARCODE,
  syncFeed,
} from "@test/helpers/recallFixtures";
import { addTestStockItem } from "@test/helpers/stockFixtures";

import { isRecallSyncRunning, syncRecalls } from "./syncRecalls";
import { watchRecalls } from "./watchRecalls";

let session: TestSession;
let initialSyncCount: number;
const onError = jest.fn();

/** Each task yields to the event loop at most twice before a sync, and then for each batch. */
async function waitForTasks() {
  await setImmediate();
  await setImmediate();
  while (isRecallSyncRunning(session)) await setImmediate();
}

/** Each sync has one request without an upper bound. */
function countSyncs() {
  const requests = listRecallRequests(session);
  return requests.filter((url) => !url.searchParams.get("where")?.includes("<")).length;
}

async function countSyncsAfterLaunch() {
  await waitForTasks();
  return countSyncs() - initialSyncCount - 1;
}

beforeEach(async () => {
  session = await createTestSession({ notificationPermission: "granted" });
  await syncFeed(session, [buildBarcodeRecord("r1")]);
  initialSyncCount = countSyncs();
  registerCleanup(watchRecalls(session, onError));
  await waitForTasks();
});

it("syncs on launch", () => {
  expect(countSyncs()).toBe(initialSyncCount + 1);
});

it("syncs after 6 hours while open", async () => {
  await session.services.clock.advance(6 * HOUR_MS);
  expect(await countSyncsAfterLaunch()).toBe(1);
});

it("does not sync on foreground within 6 hours", async () => {
  await session.services.clock.advance(5 * HOUR_MS);
  session.services.appState.simulateForeground();
  expect(await countSyncsAfterLaunch()).toBe(0);
});

it("syncs on reconnect after 6 hours", async () => {
  session.services.network.setOnline(false);
  await session.services.clock.advance(7 * HOUR_MS);
  await waitForTasks();
  session.services.network.setOnline(true);
  expect(await countSyncsAfterLaunch()).toBe(1);
});

it("retries a failed sync after 15 minutes", async () => {
  session.services.http.intercept({ status: 503, body: "" }, { count: 1 });
  await syncRecalls(session);
  const syncCount = countSyncs();
  await session.services.clock.advance(HOUR_MS / 4);
  await waitForTasks();
  expect(countSyncs()).toBe(syncCount + 1);
});

it("notifies when a recalled item is added", async () => {
  await addTestStockItem(session, { barcode: RECALLED_BARCODE });
  await waitForTasks();
  expect(session.services.notifications.getDelivered()).toMatchObject([{ channel: "recalls" }]);
});

it("cancels the stale feed notification when notifications are turned off", async () => {
  await updateProfile(session.database, { notificationsOn: false });
  await waitForTasks();
  expect(session.services.notifications.getPending()).toEqual([]);
});

it("reports a check that fails", async () => {
  session.services.sqlite.failStatements({ pattern: /FROM recall_keys/ });
  await addTestStockItem(session, { barcode: RECALLED_BARCODE });
  await waitForTasks();
  expect(onError).toHaveBeenCalledTimes(1);
});
