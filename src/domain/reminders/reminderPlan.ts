import { addCalendarDays, toLocalInstant, type CalendarDate } from "../date/calendarDate";

const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications; the other four are left to recalls. */
const MAX_REMINDER_COUNT = 60;
/** iOS rejects a trigger that passes while it is being scheduled. */
const SCHEDULING_MARGIN_MS = 5000;

export type ReminderItem = {
  id: string;
  name: string;
  dueDate: CalendarDate;
  isEstimated: boolean;
  /** ISO 8601 instant. */
  addedAt: string;
};

/** One morning's notification. */
export type Reminder = { date: CalendarDate; triggerAt: Date; items: ReminderItem[] };

type Morning = Pick<Reminder, "date" | "triggerAt">;

function listMornings(dueDate: CalendarDate, warnDays: number): Morning[] {
  return [addCalendarDays(dueDate, -warnDays), dueDate].map((date) => ({
    date,
    triggerAt: toLocalInstant(date, REMINDER_HOUR),
  }));
}

/** An estimate is named once, on the first morning that falls after the item was added. */
function selectMornings(item: ReminderItem, mornings: Morning[]): Morning[] {
  if (!item.isEstimated) return mornings;
  const addedAt = new Date(item.addedAt);
  return mornings.filter(({ triggerAt }) => triggerAt > addedAt).slice(0, 1);
}

/** The nearest future mornings, in order. Each keeps its items in the order of `items`. */
export function planReminders(
  items: readonly ReminderItem[],
  warnDays: number,
  now: Date,
): Reminder[] {
  const earliestTime = now.getTime() + SCHEDULING_MARGIN_MS;
  const morningsByDueDate = new Map<CalendarDate, Morning[]>();
  const reminders = new Map<CalendarDate, Reminder>();
  for (const item of items) {
    const mornings = morningsByDueDate.get(item.dueDate) ?? listMornings(item.dueDate, warnDays);
    morningsByDueDate.set(item.dueDate, mornings);
    for (const morning of selectMornings(item, mornings)) {
      if (morning.triggerAt.getTime() < earliestTime) continue;
      const reminder = reminders.get(morning.date) ?? { ...morning, items: [] };
      reminder.items.push(item);
      reminders.set(morning.date, reminder);
    }
  }
  return [...reminders.values()]
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
