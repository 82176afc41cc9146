import { deleteScanBatchEntries } from "@db/repositories/scanBatchRepository";
import { saveStockItems } from "@db/repositories/stockRepository";
import { toCalendarDate } from "@domain/date/calendarDate";

import { resolveScanBatchEntries } from "./getScanBatch";
import { requestReminderPermission } from "../reminders/requestReminderPermission";
import type { Session } from "../session";
import { addStockItems } from "../stock/addStockItems";

/**
 * Moves the whole batch into stock in one transaction, and returns the number of rows. A second
 * call finds the batch empty and adds nothing.
 */
export async function addScanBatchToStock(session: Session): Promise<number> {
  const { database, services } = session;
  const rowCount = await database.runInTransaction(async (transaction) => {
    const rows = await resolveScanBatchEntries(
      transaction,
      toCalendarDate(services.clock.getNow()),
    );
    const newDrafts = rows.flatMap(({ draft, matchingItem }) => (matchingItem ? [] : [draft]));
    const updatedItems = rows.flatMap(({ draft, matchingItem }) =>
      matchingItem ? [{ ...matchingItem, ...draft }] : [],
    );
    await addStockItems(transaction, services, newDrafts);
    await saveStockItems(transaction, updatedItems);
    await deleteScanBatchEntries(
      transaction,
      rows.map(({ entry }) => entry),
    );
    return rows.length;
  });
  if (rowCount > 0) void requestReminderPermission(session);
  return rowCount;
}
