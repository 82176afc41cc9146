import type { TFunction } from "i18next";

import type { Reminder } from "@domain/reminders/reminderPlan";
import type { ScheduledNotification } from "@services/notifications/NotificationService";

export const REMINDER_ID_PREFIX = "reminder-";

/** One line for the items due that morning, and one for those due `warnDays` later. */
export function createReminderNotification(
  { date, triggerAt, items }: Reminder,
  warnDays: number,
  t: TFunction,
): ScheduledNotification {
  const listNames = (isDueThatDay: boolean) => {
    const group = items.filter((item) => (item.dueDate === date) === isDueThatDay);
    return [...new Set(group.map((item) => item.name))].join(", ");
  };
  const dueNames = listNames(true);
  const upcomingNames = listNames(false);
  const lines = [
    dueNames && t("stock.reminder.dueToday", { names: dueNames }),
    upcomingNames && t("stock.reminder.dueLater", { names: upcomingNames, count: warnDays }),
  ];
  return {
    id: `${REMINDER_ID_PREFIX}${date}`,
    channel: "reminders",
    title: t("stock.reminder.title", { count: items.length }),
    body: lines.filter(Boolean).join("\n"),
    target: { kind: "stockItems", itemIds: items.map((item) => item.id) },
    triggerAt,
  };
}
