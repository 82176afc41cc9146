import { z } from "zod";

import type { PermissionStatus } from "../permission";

/** What a tap on a notification opens. */
export const notificationTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("stockItems"), itemIds: z.array(z.string()) }),
  z.object({ kind: z.literal("recallMatches") }),
  z.object({ kind: z.literal("recallFeed") }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export type NotificationChannel = "reminders" | "recalls";

export type NotificationMessage = {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type ScheduledNotification = NotificationMessage & { triggerAt: Date };

export interface NotificationService {
  /** Creates or renames the Android channels. Call it before `requestPermission`. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getScheduled(): Promise<ScheduledNotification[]>;
  /** `triggerAt` must be in the future: iOS rejects a past time and Android drops it. */
  schedule(notification: ScheduledNotification): Promise<void>;
  showNow(message: NotificationMessage): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  clearAll(): Promise<void>;
  /** Reports taps, the one that launched the app included. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
