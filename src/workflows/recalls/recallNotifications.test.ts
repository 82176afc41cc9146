import { updateProfile } from "@db/repositories/profileRepository";
import { toLocalInstant } from "@domain/date/calendarDate";
import {
  createTestSession,
  openTestSession,
  type TestSession,
} from "@test/helpers/createTestSession";
import {
  buildBarcodeRecord,
  buildLotBlock,
  buildRecord,
  DAY_MS,
  OTHER_BARCODE,
  RECALLED_BARCODE,
  syncFeed,
} from "@test/helpers/recallFixtures";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

import { closeSession } from "../session";
import { notifyNewMatches } from "./recallNotifications";
import { runBackgroundRecallSync } from "./runBackgroundRecallSync";
import { syncRecalls } from "./syncRecalls";
import { consumeStockItem } from "../stock/changeStockItem";

let session: TestSession;
let itemId: string;
let showNow: jest.SpyInstance;

beforeEach(async () => {
  session = await createTestSession({ notificationPermission: "granted" });
  itemId = (await addTestStockItem(session, { barcode: RECALLED_BARCODE, name: "Terrine" })).id;
  showNow = jest.spyOn(session.services.notifications, "showNow");
});

function buildCorrection(...extraLots: string[]) {
  const lots = [buildLotBlock(RECALLED_BARCODE, "a1", getDateIn(10)), ...extraLots];
  return buildRecord("r1", 0, { numero_version: 2, identification_produits: lots });
}

describe("match notifications", () => {
  it("names the item and opens the stock check", async () => {
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    expect(session.services.notifications.getDelivered()).toMatchObject([
      {
        title: "A product you have is recalled",
        body: "Terrine · check the lot",
        target: { kind: "recallMatches" },
      },
    ]);
  });

  it("notifies once across a restart", async () => {
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    await closeSession(session.services);
    await syncRecalls(await openTestSession(session.services));
    expect(showNow).toHaveBeenCalledTimes(1);
  });

  it("makes one notification of the matches of a whole backfill", async () => {
    await addTestStockItem(session, { barcode: OTHER_BARCODE, name: "Rice" });
    const oldRecord = buildRecord("r2", -400, {
      identification_produits: [buildLotBlock(OTHER_BARCODE)],
    });
    await syncFeed(session, [buildBarcodeRecord("r1"), oldRecord]);
    expect(showNow.mock.calls).toMatchObject([[{ title: "2 products you have are recalled" }]]);
  });

  it("does not notify an earlier recall", async () => {
    await syncFeed(session, [buildBarcodeRecord("r1", -100)]);
    expect(showNow).not.toHaveBeenCalled();
  });

  it("points to the health advice for an item consumed recently", async () => {
    await consumeStockItem(session, itemId);
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    expect(showNow.mock.calls).toMatchObject([[{ body: "Terrine · read the health advice" }]]);
  });

  it.each([
    ["adds no lot", [], 1],
    ["lists the same lot without its date", [buildLotBlock(RECALLED_BARCODE, "a1")], 1],
    ["adds a lot of another barcode", [buildLotBlock(OTHER_BARCODE, "b2")], 1],
    ["adds a lot of the item's barcode", [buildLotBlock(RECALLED_BARCODE, "a2")], 2],
  ])("counts the notifications when a correction %s", async (_change, extraLots, expectedCount) => {
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    await syncFeed(session, [buildCorrection(...extraLots)]);
    expect(showNow).toHaveBeenCalledTimes(expectedCount);
  });

  it("notifies when a correction adds the item's barcode", async () => {
    await syncFeed(session, [buildRecord("r1")]);
    await syncFeed(session, [buildCorrection()]);
    expect(showNow).toHaveBeenCalledTimes(1);
  });

  it("holds the notification until notifications are turned on", async () => {
    await updateProfile(session.database, { notificationsOn: false });
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    expect(showNow).not.toHaveBeenCalled();
    await updateProfile(session.database, { notificationsOn: true });
    await notifyNewMatches(session);
    expect(showNow).toHaveBeenCalledTimes(1);
  });

  it("notifies from the background task, with the app closed", async () => {
    await closeSession(session.services);
    session.services.providers.rappelConso.publish(buildBarcodeRecord("r1"));
    await runBackgroundRecallSync(session.services);
    expect(showNow).toHaveBeenCalledTimes(1);
  });
});

describe("stale feed notification", () => {
  it("moves to a week after each sync", async () => {
    await syncRecalls(session);
    await session.services.clock.advance(2 * DAY_MS);
    await syncRecalls(session);
    expect(session.services.notifications.getPending()).toMatchObject([
      { title: "Recalls not checked for a week", triggerAt: toLocalInstant(getDateIn(9), 10) },
    ]);
  });

  it("stays in place after a failed sync", async () => {
    await syncRecalls(session);
    await session.services.clock.advance(2 * DAY_MS);
    session.services.http.intercept("timeout");
    await syncRecalls(session);
    expect(session.services.notifications.getPending()).toMatchObject([
      { triggerAt: toLocalInstant(getDateIn(7), 10) },
    ]);
  });
});
