/** expo-notifications, with the behaviour of the platform that the Jest preset selects. */
import type {
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from "expo-notifications";
import { Platform } from "react-native";

import { createEmitter } from "../../dev/standIns/emitter";

type Request = NotificationRequestInput & { identifier: string };
type Response = { notification: { request: Request } };

function createDevice() {
  return {
    channels: new Map<string, NotificationChannelInput>(),
    scheduled: new Map<string, Request>(),
    delivered: [] as Request[],
    handler: null as NotificationHandler | null,
    lastResponse: null as Response | null,
    responses: createEmitter<[Response]>(),
    // Android 13 reports "denied" before any prompt.
    permission: {
      status: Platform.OS === "android" ? "denied" : "undetermined",
      granted: false,
      canAskAgain: true,
    },
  };
}

export const device = createDevice();

export function resetDevice(): void {
  Object.assign(device, createDevice());
}

export function tapNotification(request: Request): void {
  device.lastResponse = { notification: { request } };
  device.responses.emit(device.lastResponse);
}

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export function setNotificationHandler(handler: NotificationHandler): void {
  device.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
  if (Platform.OS === "android") device.channels.set(id, channel);
  else console.debug("Notification channels feature is only supported on Android.");
}

export const getPermissionsAsync = async () => device.permission;

/** The user refuses, which iOS takes as final. */
export async function requestPermissionsAsync() {
  device.permission = { status: "denied", granted: false, canAskAgain: Platform.OS === "android" };
  return device.permission;
}

export async function scheduleNotificationAsync({ content, identifier, trigger }: Request) {
  // The content crosses to native code as JSON.
  const request = { identifier, trigger, content: JSON.parse(JSON.stringify(content)) };
  if (!trigger || !("date" in trigger)) {
    device.delivered.push(request);
  } else if (trigger.date > new Date()) {
    // iOS keeps an interval, so the date cannot be read back.
    const storedTrigger = Platform.OS === "ios" ? null : trigger;
    device.scheduled.set(identifier, { ...request, trigger: storedTrigger });
  } else if (Platform.OS === "ios") {
    throw new Error("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE");
  }
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...device.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id: string) => device.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => device.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void device.delivered.splice(0);
export const getLastNotificationResponse = () => device.lastResponse;

export function clearLastNotificationResponse(): void {
  device.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  return { remove: device.responses.subscribe(listener) };
}
