import { setImmediate } from "node:timers/promises";

import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  buildRecord,
  listRecallRequests,
  listStoredRecallIds,
  syncFeed,
} from "@test/helpers/recallFixtures";

import { syncRecalls } from "./syncRecalls";

const BACKFILL_MONTH = "2026-03-";

let session: TestSession;

function listConditions(): string[] {
  return listRecallRequests(session).map((url) => url.searchParams.get("where") ?? "");
}

describe("a sync requested during the backfill", () => {
  beforeEach(async () => {
    session = await createTestSession();
    session.services.http.holdRequests(BACKFILL_MONTH);
    void syncFeed(session, []);
    while (!listConditions().at(-1)?.includes(BACKFILL_MONTH)) await setImmediate();
  });

  it("stores a recall published since the running sync began", async () => {
    const sync = syncFeed(session, [buildRecord("new")]);
    session.services.http.releaseRequests();
    await sync;
    expect(await listStoredRecallIds(session)).toEqual(["new"]);
  });

  it("shares one more run with the other requests", async () => {
    const syncs = [syncRecalls(session), syncRecalls(session)];
    session.services.http.releaseRequests();
    await Promise.all(syncs);
    expect(listConditions().filter((condition) => !condition.includes("<"))).toHaveLength(2);
  });
});
