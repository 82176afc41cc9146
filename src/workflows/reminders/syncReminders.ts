import { Mutex } from "async-mutex";

import { getProfile } from "@db/repositories/profileRepository";
import { listReminderItems } from "@db/repositories/reminderRepository";
import { toCalendarDate } from "@domain/date/calendarDate";
import { planReminders } from "@domain/reminders/reminderPlan";
import { i18n } from "@i18n/i18n";
import type { ScheduledNotification } from "@services/notifications/NotificationService";

import { defineSessionState, type Session } from "../session";
import { createReminderNotification, REMINDER_ID_PREFIX } from "./createReminderNotification";

const getSyncState = defineSessionState(() => ({
  mutex: new Mutex(),
  queuedSync: null as Promise<void> | null,
}));

async function planNotifications({ services, database }: Session) {
  const { language, notificationsOn, warnDays } = await getProfile(database);
  const t = i18n.getFixedT(language);
  await services.notifications.configureChannels({
    reminders: t("stock.channels.reminders"),
    recalls: t("stock.channels.recalls"),
  });
  if (!notificationsOn || (await services.notifications.getPermission()) !== "granted") return [];

  const now = services.clock.getNow();
  const items = await listReminderItems(database, toCalendarDate(now));
  return planReminders(items, warnDays, now).map((reminder) =>
    createReminderNotification(reminder, warnDays, t),
  );
}

function getSignature({ id, title, body, target, triggerAt }: ScheduledNotification): string {
  return JSON.stringify([id, title, body, target, triggerAt]);
}

async function applyPlan(session: Session): Promise<void> {
  const { notifications } = session.services;
  const planned = await planNotifications(session);
  const scheduled = await notifications.getScheduled();
  const plannedIds = new Set(planned.map(({ id }) => id));
  const scheduledSignatures = new Set(scheduled.map(getSignature));

  // Cancelling first keeps the pending count under the iOS limit throughout.
  for (const { id } of scheduled) {
    if (id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id)) await notifications.cancel(id);
  }
  for (const notification of planned) {
    if (session.signal.aborted) return;
    if (scheduledSignatures.has(getSignature(notification))) continue;
    await notifications.schedule(notification);
  }
}

/**
 * Makes the system's pending reminders equal the plan, and leaves other notifications alone.
 * Runs are serialized, and the calls made while one is queued share it.
 */
export function syncReminders(session: Session): Promise<void> {
  const state = getSyncState(session);
  state.queuedSync ??= state.mutex.runExclusive(async () => {
    // Lets the screen draw the change that caused this run first.
    await session.services.clock.sleep(0, session.signal);
    state.queuedSync = null;
    if (!session.signal.aborted) await applyPlan(session);
  });
  return state.queuedSync;
}

/** Starts a sync without waiting. After a failure, the next change or foreground repairs the list. */
export function startReminderSync(session: Session): void {
  syncReminders(session).catch(() => undefined);
}
