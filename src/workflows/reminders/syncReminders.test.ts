import { updateProfile } from "@db/repositories/profileRepository";
import { toLocalInstant } from "@domain/date/calendarDate";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, buildStockDraft, getDateIn } from "@test/helpers/stockFixtures";

import { closeSession } from "../session";
import { syncReminders } from "./syncReminders";
import { addStockItems } from "../stock/addStockItems";
import { consumeStockItem, undoStockChange, updateStockItem } from "../stock/changeStockItem";

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession({ notificationPermission: "granted" });
});

async function syncAndGetPending() {
  await syncReminders(session);
  return session.services.notifications.getPending();
}

async function syncAndGetTriggers() {
  return (await syncAndGetPending()).map(({ triggerAt }) => triggerAt);
}

function getMorningIn(dayCount: number): Date {
  return toLocalInstant(getDateIn(dayCount), 9);
}

describe("syncReminders", () => {
  it("keeps exactly the nearest 60 mornings pending for items on 200 distinct dates", async () => {
    const drafts = Array.from({ length: 200 }, (_, index) =>
      buildStockDraft({ expiryDate: getDateIn(200 - index) }),
    );
    await addStockItems(session.database, session.services, drafts);

    expect(await syncAndGetTriggers()).toEqual(
      Array.from({ length: 60 }, (_, index) => getMorningIn(index + 1)),
    );
  });

  it("names every item of a morning in one notification that opens them", async () => {
    const milk = await addTestStockItem(session, { name: "Milk", expiryDate: getDateIn(2) });
    const ham = await addTestStockItem(session, { name: "Ham", expiryDate: getDateIn(5) });

    const [notification] = await syncAndGetPending();

    expect(notification).toMatchObject({
      title: "2 items to use soon",
      body: "Today: Milk\nWithin 3 days: Ham",
      target: { kind: "stockItems", itemIds: [milk.id, ham.id] },
    });
  });

  it("schedules nothing again when the plan has not changed", async () => {
    await addTestStockItem(session, { expiryDate: getDateIn(10) });
    await syncReminders(session);
    const schedule = jest.spyOn(session.services.notifications, "schedule");

    await syncReminders(session);

    expect(schedule).not.toHaveBeenCalled();
  });

  it("schedules each morning once when calls overlap", async () => {
    await addTestStockItem(session, { expiryDate: getDateIn(10) });
    const schedule = jest.spyOn(session.services.notifications, "schedule");

    await Promise.all([syncReminders(session), syncReminders(session), syncReminders(session)]);

    expect(schedule).toHaveBeenCalledTimes(2);
  });

  it("leaves a notification that is not a reminder pending", async () => {
    await session.services.notifications.schedule({
      id: "recalls-unchecked",
      channel: "recalls",
      title: "Recalls not checked",
      body: "",
      target: { kind: "recallFeed" },
      triggerAt: getMorningIn(7),
    });

    expect(await syncAndGetPending()).toMatchObject([{ id: "recalls-unchecked" }]);
  });

  it("moves the reminder when the date is edited", async () => {
    const item = await addTestStockItem(session, { expiryDate: getDateIn(2) });
    await syncReminders(session);

    await updateStockItem(session, item.id, { expiryDate: getDateIn(1) });

    expect(await syncAndGetTriggers()).toEqual([getMorningIn(1)]);
  });

  it("follows a use-within date that precedes an estimate", async () => {
    await addTestStockItem(session, {
      expiryDate: getDateIn(30),
      isDateEstimated: true,
      useWithinDate: getDateIn(5),
    });

    expect(await syncAndGetTriggers()).toEqual([getMorningIn(2), getMorningIn(5)]);
  });

  it("restores the reminder when a consumption is undone", async () => {
    const item = await addTestStockItem(session, { expiryDate: getDateIn(2) });
    const change = await consumeStockItem(session, item.id);
    expect(await syncAndGetTriggers()).toEqual([]);

    if (change) await undoStockChange(session, change);

    expect(await syncAndGetTriggers()).toEqual([getMorningIn(2)]);
  });

  it("rewrites the text when the language changes", async () => {
    await addTestStockItem(session, { expiryDate: getDateIn(2) });
    await syncReminders(session);

    await updateProfile(session.database, { language: "es" });

    expect(await syncAndGetPending()).toMatchObject([{ body: "Hoy: Yogurt" }]);
  });

  it("cancels every reminder when notifications are turned off", async () => {
    await addTestStockItem(session, { expiryDate: getDateIn(10) });
    await syncReminders(session);

    await updateProfile(session.database, { notificationsOn: false });

    expect(await syncAndGetPending()).toEqual([]);
  });

  it("repairs the list on the run after a failure", async () => {
    await addTestStockItem(session, { expiryDate: getDateIn(2) });
    jest.spyOn(session.services.notifications, "schedule").mockRejectedValueOnce(new Error("busy"));
    await expect(syncReminders(session)).rejects.toThrow("busy");

    expect(await syncAndGetTriggers()).toEqual([getMorningIn(2)]);
  });

  it("schedules nothing once the session has closed", async () => {
    await addTestStockItem(session, { expiryDate: getDateIn(2) });

    await Promise.all([syncReminders(session), closeSession(session.services)]);

    expect(session.services.notifications.getPending()).toEqual([]);
  });
});
