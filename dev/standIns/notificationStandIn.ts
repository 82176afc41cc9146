import type { Clock } from "@services/clock/Clock";
import type {
  NotificationChannel,
  NotificationMessage,
  NotificationService,
  NotificationTarget,
  ScheduledNotification,
} from "@services/notifications/NotificationService";
import type { PermissionStatus } from "@services/permission";

import { createEmitter } from "./emitter";
import { createPermissionStandIn, type PermissionState } from "./permissionStandIn";

const IOS_PENDING_LIMIT = 64;

export type NotificationStandIn = NotificationService & {
  permission: PermissionState;
  getChannelNames(): Record<NotificationChannel, string> | null;
  /** The scheduled notifications that are not yet due, earliest first. */
  getPending(): ScheduledNotification[];
  /** The notifications that the user has seen, oldest first. */
  getDelivered(): NotificationMessage[];
  subscribeToDeliveries(listener: (message: NotificationMessage) => void): () => void;
  /** Without a subscriber, the tap is kept for the next one, like a tap that launches the app. */
  simulateTap(message: Pick<NotificationMessage, "target">): void;
};

/** An in-memory notification centre with the limits of iOS, the stricter platform. */
export function createNotificationStandIn(
  clock: Clock,
  permissionStatus: PermissionStatus,
): NotificationStandIn {
  const permissionStandIn = createPermissionStandIn(permissionStatus);
  const pendingById = new Map<string, ScheduledNotification>();
  const taps = createEmitter<[NotificationTarget]>();
  const deliveries = createEmitter<[NotificationMessage]>();
  let deliveredMessages: NotificationMessage[] = [];
  let channelNames: Record<NotificationChannel, string> | null = null;
  let launchTarget: NotificationTarget | null = null;

  function deliverMessage(message: NotificationMessage) {
    if (permissionStandIn.permission.status !== "granted") return;
    deliveredMessages.push(message);
    deliveries.emit(message);
  }

  function getPending() {
    return [...pendingById.values()].sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime());
  }

  clock.subscribe(() => {
    for (const notification of getPending()) {
      if (notification.triggerAt > clock.getNow()) return;
      pendingById.delete(notification.id);
      deliverMessage(notification);
    }
  });

  return {
    ...permissionStandIn,
    async configureChannels(names) {
      channelNames = names;
    },
    getScheduled: async () => getPending(),
    async schedule(notification) {
      const { id, triggerAt } = notification;
      if (triggerAt <= clock.getNow()) {
        throw new Error(`triggerAt must be in the future; received ${triggerAt.toISOString()}`);
      }
      if (!pendingById.has(id) && pendingById.size >= IOS_PENDING_LIMIT) {
        throw new Error(
          `iOS keeps ${IOS_PENDING_LIMIT} pending notifications; id "${id}" is extra`,
        );
      }
      pendingById.set(id, notification);
    },
    async showNow(message) {
      pendingById.delete(message.id);
      deliverMessage(message);
    },
    async cancel(id) {
      pendingById.delete(id);
    },
    async clearAll() {
      pendingById.clear();
      deliveredMessages = [];
    },
    subscribeToTaps(listener) {
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return taps.subscribe(listener);
    },
    getChannelNames: () => channelNames,
    getPending,
    getDelivered: () => [...deliveredMessages],
    subscribeToDeliveries: deliveries.subscribe,
    simulateTap({ target }) {
      if (taps.hasListeners()) taps.emit(target);
      else launchTarget = target;
    },
  };
}
