import type { Executor } from "@db/Database";
import { getStockHistory, listUnnamedPastItems } from "@db/repositories/stockHistoryRepository";
import { listActiveStockItems, saveStockItems } from "@db/repositories/stockRepository";
import type { StockSubject } from "@domain/stock/stockItem";
import { canCompleteDraft, completeDraft, getAddedDate } from "@domain/stock/suggestion";

/**
 * Gives the items stocked before the lookup of `subject` their name, food and suggested date.
 * Past items are included, since the waste summary and recall matches show their names.
 */
export async function completeStockItems(
  transaction: Executor,
  subject: StockSubject & { barcode: string },
): Promise<void> {
  const { barcode } = subject;
  const items = [
    ...(await listActiveStockItems(transaction, { kind: "barcode", barcode })),
    ...(await listUnnamedPastItems(transaction, barcode)),
  ];
  const incompleteItems = items.filter((item) => canCompleteDraft(item, subject));
  if (incompleteItems.length === 0) return;

  const incompleteIds = new Set(incompleteItems.map((item) => item.id));
  const entries = await getStockHistory(transaction, subject);
  const history = entries.filter((entry) => !incompleteIds.has(entry.id));
  await saveStockItems(
    transaction,
    incompleteItems.map((item) => completeDraft(item, subject, history, getAddedDate(item))),
  );
}
