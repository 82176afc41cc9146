import { setImmediate } from "node:timers/promises";

import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  buildRecord,
  listRecallRequests,
  listStoredRecallIds,
  syncFeed,
} from "@test/helpers/recallFixtures";

import { syncRecalls, syncRecallsIfDue } from "./syncRecalls";

let session: TestSession;

function listConditions(): string[] {
  return listRecallRequests(session).map((url) => url.searchParams.get("where") ?? "");
}

/** Each sync has one request without an upper bound. */
function countSyncs(): number {
  return listConditions().filter((condition) => !condition.includes("<")).length;
}

describe.each([
  ["the recent windows", "2026-11-"],
  ["the backfill", "2026-03-"],
])("a sync requested during %s", (_phase, heldMonth) => {
  beforeEach(async () => {
    session = await createTestSession();
    session.services.http.holdRequests(heldMonth);
    void syncFeed(session, []);
    while (!listConditions().at(-1)?.includes(heldMonth)) await setImmediate();
  });

  it("adds no run if it is conditional", async () => {
    const sync = syncRecallsIfDue(session);
    session.services.http.releaseRequests();
    await sync;
    expect(countSyncs()).toBe(1);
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
    expect(countSyncs()).toBe(2);
  });
});
