import { markRecallSeen } from "@db/repositories/recallFeedRepository";
import { findRecall } from "@db/repositories/recallRepository";
import { getRecallSyncState } from "@db/repositories/recallSyncStateRepository";
import { getFeedStatus } from "@domain/recalls/recallSync";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  buildBarcodeRecord,
  buildRecord,
  DAY_MS,
  HOUR_MS,
  listRecallRequests,
  listStoredRecallIds,
  RECALLED_BARCODE,
  syncFeed,
} from "@test/helpers/recallFixtures";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

import { closeSession } from "../session";
import { syncRecalls, syncRecallsIfDue } from "./syncRecalls";

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

async function listConditionsOf(sync: () => Promise<unknown>) {
  const previousCount = listRecallRequests(session).length;
  await sync();
  return listRecallRequests(session)
    .slice(previousCount)
    .map((url) => url.searchParams.get("where"));
}

describe("overlap", () => {
  it("stores a record that is backdated to before the last sync", async () => {
    await syncFeed(session, [buildRecord("r1")]);
    await session.services.clock.advance(DAY_MS);
    await syncFeed(session, [buildRecord("r1"), buildRecord("backdated", -22)]);
    expect(await listStoredRecallIds(session)).toEqual(["r1", "backdated"]);
  });

  it("reads the last 45 days in three windows after a recent sync", async () => {
    await syncRecalls(session);
    expect(await listConditionsOf(() => syncRecalls(session))).toEqual([
      `date_publication >= date'${getDateIn(-15)}'`,
      `date_publication >= date'${getDateIn(-30)}' AND date_publication < date'${getDateIn(-15)}'`,
      `date_publication >= date'${getDateIn(-45)}' AND date_publication < date'${getDateIn(-30)}'`,
    ]);
  });

  it("reads from 30 days before the last sync after a long absence", async () => {
    await syncFeed(session, []);
    await session.services.clock.advance(100 * DAY_MS);
    await syncFeed(session, [buildRecord("inside", -30), buildRecord("outside", -31)]);
    expect(await listStoredRecallIds(session)).toEqual(["inside"]);
  });

  it("never sends a stock barcode", async () => {
    await addTestStockItem(session, { barcode: RECALLED_BARCODE });
    await syncFeed(session, [buildBarcodeRecord("r1")]);
    expect(listRecallRequests(session).join()).not.toContain(RECALLED_BARCODE);
  });
});

describe("corrections and withdrawals", () => {
  const correction = buildRecord("r1", 0, { numero_version: 3, libelle: "terrine corrigée" });
  const isWithdrawn = async (id: string) => (await findRecall(session.database, id))?.isWithdrawn;

  beforeEach(() => syncFeed(session, [buildRecord("r1", -2), buildRecord("r2", -1)]));

  it("replaces a corrected record", async () => {
    await syncFeed(session, [correction]);
    expect(await findRecall(session.database, "r1")).toMatchObject({ title: "terrine corrigée" });
  });

  it("marks a corrected record unread again", async () => {
    await markRecallSeen(session.database, "r1");
    await syncFeed(session, [correction]);
    expect(await findRecall(session.database, "r1")).toMatchObject({ isSeen: false });
  });

  it("keeps an unchanged record read", async () => {
    await markRecallSeen(session.database, "r1");
    await syncRecalls(session);
    expect(await findRecall(session.database, "r1")).toMatchObject({ isSeen: true });
  });

  it("does not withdraw a record missing from one sync", async () => {
    await syncFeed(session, [buildRecord("r2", -1)]);
    expect(await isWithdrawn("r1")).toBe(false);
  });

  it("withdraws a record missing from two syncs", async () => {
    await syncFeed(session, [buildRecord("r2", -1)]);
    await syncRecalls(session);
    expect(await isWithdrawn("r1")).toBe(true);
  });

  it("restores a withdrawn record that returns", async () => {
    await syncFeed(session, [buildRecord("r2", -1)]);
    await syncRecalls(session);
    await syncFeed(session, [buildRecord("r1", -2)]);
    expect(await isWithdrawn("r1")).toBe(false);
  });

  it("withdraws nothing on empty replies", async () => {
    await syncFeed(session, []);
    await syncRecalls(session);
    expect(await isWithdrawn("r1")).toBe(false);
  });
});

describe("failures", () => {
  it.each([
    ["a transport failure", "networkError"],
    ["a timeout", "timeout"],
    ["a throttled reply", { status: 429, body: { errorcode: 10005 } }],
    ["a server error", { status: 503, body: "" }],
    ["a cut-off body", { status: 200, body: JSON.stringify([buildRecord("r2")]).slice(0, -1) }],
    ["a body that is not an array", { status: 200, body: { results: [] } }],
    ["records in an unknown format", { status: 200, body: [{ ref: 1 }, { ref: 2 }] }],
  ] as const)("keeps the feed and the sync time after %s", async (_description, outcome) => {
    await syncFeed(session, [buildRecord("r1")]);
    const { lastSyncedAt } = await getRecallSyncState(session.database);
    await session.services.clock.advance(HOUR_MS);
    session.services.http.intercept(outcome);

    expect(await syncRecalls(session)).toBe("failed");
    expect(await listStoredRecallIds(session)).toEqual(["r1"]);
    expect(await getRecallSyncState(session.database)).toMatchObject({ lastSyncedAt });
  });

  it("skips one bad record", async () => {
    const body = [buildRecord("r1"), { numero_fiche: "bad", date_publication: "hier" }, null];
    session.services.http.intercept({ status: 200, body }, { count: 1 });
    expect(await syncFeed(session, [])).toBe("synced");
    expect(await listStoredRecallIds(session)).toEqual(["r1"]);
  });

  it("sends no request offline", async () => {
    session.services.network.setOnline(false);
    expect(await listConditionsOf(() => syncRecalls(session))).toEqual([]);
  });

  it("stops without an error when the session closes", async () => {
    session.services.http.holdRequests();
    const sync = syncRecalls(session);
    await closeSession(session.services);
    expect(await sync).toBe("skipped");
  });
});

describe("scheduling", () => {
  beforeEach(() => syncRecalls(session));

  it("does the work once for two syncs at once", async () => {
    const conditions = await listConditionsOf(() =>
      Promise.all([syncRecalls(session), syncRecalls(session)]),
    );
    expect(conditions).toEqual(await listConditionsOf(() => syncRecalls(session)));
  });

  it.each([
    [6 * HOUR_MS - 1, "skipped"],
    [6 * HOUR_MS, "synced"],
    [-HOUR_MS, "synced"],
  ])("%d ms after a sync, a conditional sync is %s", async (offsetMs, expectedResult) => {
    const { clock } = session.services;
    await clock.setNow(new Date(clock.getNow().getTime() + offsetMs));
    expect(await syncRecallsIfDue(session)).toBe(expectedResult);
  });
});

describe("backfill", () => {
  const REQUEST_COUNT = 49;
  const RECENT_REQUEST_COUNT = 3;
  const records = Array.from({ length: 49 }, (_, index) => buildRecord(`r${index}`, -15 * index));
  const ids = records.map(({ numero_fiche }) => numero_fiche);

  async function getStatus() {
    return getFeedStatus(
      await getRecallSyncState(session.database),
      session.services.clock.getNow(),
    );
  }

  function failRequest(failingIndex: number) {
    const { rappelConso } = session.services.providers;
    const { handleRequest } = rappelConso;
    let requestIndex = 0;
    jest
      .spyOn(rappelConso, "handleRequest")
      .mockImplementation((url) =>
        requestIndex++ === failingIndex ? { status: 503, body: "" } : handleRequest(url),
      );
  }

  it("stores 24 months and nothing older", async () => {
    await syncFeed(session, [buildRecord("inside", -730), buildRecord("outside", -731)]);
    expect(await listStoredRecallIds(session)).toEqual(["inside"]);
  });

  it("reads the newest days first", async () => {
    failRequest(RECENT_REQUEST_COUNT);
    await syncFeed(session, records);
    expect(await listStoredRecallIds(session)).toEqual(ids.slice(0, 4));
  });

  it("reports an interrupted backfill as incomplete", async () => {
    failRequest(5);
    await syncFeed(session, records);
    expect(await getStatus()).toBe("incomplete");
  });

  it.each([...Array(REQUEST_COUNT).keys()])(
    "resumes after a failure of request %d and ends complete",
    async (failingIndex) => {
      failRequest(failingIndex);
      await syncFeed(session, records);
      await syncRecallsIfDue(session);

      expect(await listStoredRecallIds(session)).toEqual(ids);
      expect(await getStatus()).toBe("current");
    },
  );

  it("repeats only the failed request", async () => {
    failRequest(20);
    await syncFeed(session, records);
    await syncRecallsIfDue(session);
    expect(listRecallRequests(session)).toHaveLength(REQUEST_COUNT + 1);
  });

  it("leaves only the last week unread", async () => {
    await syncFeed(session, [buildRecord("recent", -7), buildRecord("old", -8)]);
    expect(await findRecall(session.database, "recent")).toMatchObject({ isSeen: false });
    expect(await findRecall(session.database, "old")).toMatchObject({ isSeen: true });
  });

  it("prunes recalls older than 24 months unless they match active stock", async () => {
    await addTestStockItem(session, { barcode: RECALLED_BARCODE });
    await syncFeed(session, [buildBarcodeRecord("matched", -720), buildRecord("unmatched", -720)]);
    await session.services.clock.advance(30 * DAY_MS);
    await syncRecalls(session);
    expect(await listStoredRecallIds(session)).toEqual(["matched"]);
  });
});
