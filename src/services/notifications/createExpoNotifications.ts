import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import {
  notificationTargetSchema,
  type NotificationMessage,
  type NotificationService,
  type NotificationTarget,
  type ScheduledNotification,
} from "./NotificationService";
import { toPermissionStatus } from "../permission";

const tappedDataSchema = z.object({ target: notificationTargetSchema });

// iOS turns a date trigger into an interval, so `triggerAt` can only be read back from `data`.
const scheduledDataSchema = tappedDataSchema.extend({
  channel: z.enum(["reminders", "recalls"]),
  triggerAt: z.iso.datetime().transform((instant) => new Date(instant)),
});

async function submitRequest(
  { id, channel, title, body, target }: NotificationMessage,
  triggerAt?: Date,
): Promise<void> {
  const data = { channel, target, ...(triggerAt && { triggerAt: triggerAt.toISOString() }) };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: triggerAt
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: channel,
        }
      : { channelId: channel },
  });
}

async function getScheduled(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap(({ identifier, content }) => {
    const { data } = scheduledDataSchema.safeParse(content.data);
    if (!data) return [];
    return { id: identifier, title: content.title ?? "", body: content.body ?? "", ...data };
  });
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    // Otherwise the next subscriber would take this tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    const { data } = tappedDataSchema.safeParse(notification.request.content.data);
    if (data) listener(data.target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Local notifications only. Asking for a push token would contact Expo's server. */
export function createExpoNotifications(): NotificationService {
  // In the foreground nothing shows without a handler, and Android shows no banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== "android") return;
      await Notifications.setNotificationChannelAsync("reminders", {
        name: names.reminders,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.setNotificationChannelAsync("recalls", {
        name: names.recalls,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await Notifications.requestPermissionsAsync()),
    getScheduled,
    schedule: (notification) => submitRequest(notification, notification.triggerAt),
    showNow: (message) => submitRequest(message),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
