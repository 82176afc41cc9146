import {
  deleteStockItemRow,
  findStockItem,
  listActiveStockItems,
  saveStockItems,
} from "@db/repositories/stockRepository";
import { subtractQuantity } from "@domain/stock/quantity";
import { findChangedFields } from "@domain/stock/revision";
import type { StockDraft, StockItem, StockStatus } from "@domain/stock/stockItem";

import type { Session } from "../session";

/** `after` is `null` for a deleted item. Pass the change to `undoStockChange` to revert it. */
export type StockChange = { before: StockItem; after: StockItem | null };

/** Resolves to `null` if the item is no longer active, so a repeated tap changes nothing. */
function changeActiveItem(
  { database }: Session,
  id: string,
  applyChange: (item: StockItem) => StockItem | null,
): Promise<StockChange | null> {
  return database.runInTransaction(async (transaction) => {
    const before = await findStockItem(transaction, id);
    if (before?.status !== "active") return null;
    const after = applyChange(before);
    await (after ? saveStockItems(transaction, [after]) : deleteStockItemRow(transaction, id));
    return { before, after };
  });
}

function endItem({ services }: Session, item: StockItem, status: StockStatus): StockItem {
  return { ...item, status, endedAt: services.clock.getNow().toISOString() };
}

export function updateStockItem(session: Session, id: string, changes: Partial<StockDraft>) {
  return changeActiveItem(session, id, (item) => ({ ...item, ...changes }));
}

export function consumeStockItem(session: Session, id: string) {
  return changeActiveItem(session, id, (item) => endItem(session, item, "consumed"));
}

/** Consumes those of `ids` that are still active, all or none. */
export function consumeStockItems(
  session: Session,
  ids: readonly string[],
): Promise<StockChange[]> {
  return session.database.runInTransaction(async (transaction) => {
    const items = await listActiveStockItems(transaction, { kind: "ids", ids });
    const changes = items.map((before) => ({
      before,
      after: endItem(session, before, "consumed"),
    }));
    await saveStockItems(
      transaction,
      changes.map(({ after }) => after),
    );
    return changes;
  });
}

/** Lowers the quantity by exactly `usedQuantity`. Reaching zero consumes the item. */
export function consumeStockQuantity(session: Session, id: string, usedQuantity: string) {
  return changeActiveItem(session, id, (item) => {
    const remainder = { ...item, quantity: subtractQuantity(item.quantity, usedQuantity) };
    return remainder.quantity === "0" ? endItem(session, remainder, "consumed") : remainder;
  });
}

export function discardStockItem(session: Session, id: string) {
  return changeActiveItem(session, id, (item) => endItem(session, item, "discarded"));
}

/** For an entry made by mistake: it leaves no trace in the history or the waste summary. */
export function deleteStockItem(session: Session, id: string) {
  return changeActiveItem(session, id, () => null);
}

/** Reverts only the fields that each change set, and inserts a deleted item again. */
export function undoStockChanges(session: Session, changes: readonly StockChange[]): Promise<void> {
  return session.database.runInTransaction(async (transaction) => {
    for (const { before, after } of changes) {
      const current = await findStockItem(transaction, before.id);
      const item = current && after ? { ...current, ...findChangedFields(after, before) } : before;
      await saveStockItems(transaction, [item]);
    }
  });
}

export function undoStockChange(session: Session, change: StockChange): Promise<void> {
  return undoStockChanges(session, [change]);
}
