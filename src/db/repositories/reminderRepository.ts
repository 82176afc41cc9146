import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { ReminderItem } from "@domain/reminders/reminderPlan";

import type { Executor } from "../Database";
import { booleanColumnSchema } from "../schemas/columns";
import { selectRows } from "../statements";

const reminderItemSchema = z.object({
  id: z.string(),
  name: z.string(),
  dueDate: z.string(),
  isEstimated: booleanColumnSchema,
  addedAt: z.string(),
});

/**
 * Active items due on or after `firstDate`, by due date. A use-within date does not count as an
 * estimate: it starts long after the item was added, so a single reminder could already be past.
 */
export function listReminderItems(
  executor: Executor,
  firstDate: CalendarDate,
): Promise<ReminderItem[]> {
  return selectRows(
    executor,
    reminderItemSchema,
    `SELECT id, name, due_date AS dueDate, added_at AS addedAt,
       is_date_estimated AND due_date IS NOT use_within_date AS isEstimated
     FROM stock_items WHERE status = 'active' AND due_date >= ? ORDER BY due_date, name_key, id`,
    [firstDate],
  );
}
