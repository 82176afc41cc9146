import { createTestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

import { requestReminderPermission } from "./requestReminderPermission";

describe("requestReminderPermission", () => {
  it("schedules the reminders once the user allows them", async () => {
    const session = await createTestSession({ notificationPermission: "requestable" });
    await addTestStockItem(session, { expiryDate: getDateIn(2) });

    await requestReminderPermission(session);

    expect(session.services.notifications.getPending()).toHaveLength(1);
  });

  it("does not prompt again in the session after a refusal", async () => {
    const session = await createTestSession({ notificationPermission: "requestable" });
    const { permission } = session.services.notifications;
    permission.promptAnswer = "requestable";

    await requestReminderPermission(session);
    await requestReminderPermission(session);

    expect(permission.promptCount).toBe(1);
  });

  it("does not prompt when notifications are turned off", async () => {
    const session = await createTestSession({
      notificationPermission: "requestable",
      profile: { notificationsOn: false },
    });

    await requestReminderPermission(session);

    expect(session.services.notifications.permission.promptCount).toBe(0);
  });
});
