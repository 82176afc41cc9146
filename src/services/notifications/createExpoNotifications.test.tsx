import { addDays } from "date-fns/addDays";
import { Platform } from "react-native";

import { device, resetDevice, tapNotification } from "@test/mocks/expoNotifications";

import { createExpoNotifications } from "./createExpoNotifications";
import type { NotificationService, ScheduledNotification } from "./NotificationService";

jest.mock("expo-notifications", () => require("@test/mocks/expoNotifications"));

const REMINDER: ScheduledNotification = {
  id: "reminder-1",
  channel: "reminders",
  title: "Use soon",
  body: "Greek yogurt",
  target: { kind: "stockItems", itemIds: ["item-1"] },
  triggerAt: addDays(new Date(), 2),
};
const isAndroid = Platform.OS === "android";

let notifications: NotificationService;

beforeEach(() => {
  resetDevice();
  notifications = createExpoNotifications();
});

async function deliverAndTapReminder() {
  await notifications.showNow(REMINDER);
  tapNotification(device.delivered[0]!);
}

describe("scheduling", () => {
  it("reads a notification back with its trigger time", async () => {
    await notifications.schedule(REMINDER);

    expect(await notifications.getScheduled()).toEqual([REMINDER]);
  });

  it("replaces a notification that has the same id", async () => {
    await notifications.schedule(REMINDER);
    await notifications.schedule({ ...REMINDER, body: "Eggs" });

    expect(await notifications.getScheduled()).toMatchObject([{ body: "Eggs" }]);
  });

  it("cancels only the given id", async () => {
    await notifications.schedule(REMINDER);
    await notifications.schedule({ ...REMINDER, id: "reminder-2" });

    await notifications.cancel(REMINDER.id);

    expect(await notifications.getScheduled()).toMatchObject([{ id: "reminder-2" }]);
  });

  it("skips a scheduled request whose data it does not know", async () => {
    device.scheduled.set("other", { identifier: "other", content: { data: {} }, trigger: null });

    expect(await notifications.getScheduled()).toEqual([]);
  });

  it("clears the scheduled and the delivered notifications", async () => {
    await notifications.schedule(REMINDER);
    await notifications.showNow({ ...REMINDER, id: "recall-1" });

    await notifications.clearAll();

    expect([...device.scheduled.values(), ...device.delivered]).toEqual([]);
  });
});

describe("showing", () => {
  it("delivers at once, with the channel in the trigger", async () => {
    await notifications.showNow({ ...REMINDER, channel: "recalls" });

    expect(device.delivered).toMatchObject([{ trigger: { channelId: "recalls" } }]);
  });

  it("shows a banner with sound in the foreground", async () => {
    expect(await device.handler?.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it("creates the named channels on Android only", async () => {
    await notifications.configureChannels({ reminders: "Rappels", recalls: "Alertes" });

    const channelNames = [...device.channels.values()].map(({ name }) => name);
    expect(channelNames).toEqual(isAndroid ? ["Rappels", "Alertes"] : []);
  });
});

describe("permission", () => {
  it("is requestable before any prompt", async () => {
    expect(await notifications.getPermission()).toBe("requestable");
  });

  it("is blocked after one refusal on iOS, and still requestable on Android", async () => {
    expect(await notifications.requestPermission()).toBe(isAndroid ? "requestable" : "blocked");
  });

  it("is granted when the system says so", async () => {
    device.permission = { status: "granted", granted: true, canAskAgain: true };

    expect(await notifications.getPermission()).toBe("granted");
  });
});

describe("taps", () => {
  it("reports each tap, also on the same notification", async () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    await deliverAndTapReminder();
    await deliverAndTapReminder();

    expect(listener.mock.calls).toEqual([[REMINDER.target], [REMINDER.target]]);
  });

  it("reports the tap that launched the app", async () => {
    const listener = jest.fn();
    await deliverAndTapReminder();

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[REMINDER.target]]);
  });

  it("does not replay a handled tap to the next subscriber", async () => {
    const nextListener = jest.fn();
    const unsubscribe = notifications.subscribeToTaps(jest.fn());
    await deliverAndTapReminder();
    unsubscribe();

    notifications.subscribeToTaps(nextListener);

    expect(nextListener).not.toHaveBeenCalled();
  });

  it("ignores a tap that has no valid target", () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    tapNotification({ identifier: "other", content: { data: { target: "?" } }, trigger: null });

    expect(listener).not.toHaveBeenCalled();
  });
});
