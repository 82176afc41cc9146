import type { Executor } from "@db/Database";
import { countActiveStockItems, type StockFilter } from "@db/repositories/stockRepository";
import { addCalendarDays, toCalendarDate, type CalendarDate } from "@domain/date/calendarDate";
import { getPostponedDate } from "@domain/overdue/overdueReason";
import type { StockItem } from "@domain/stock/stockItem";

import type { Session } from "../session";
import {
  consumeStockItem,
  discardStockItem,
  updateStockItem,
  type StockChange,
} from "../stock/changeStockItem";
import { readStockEntries, type StockEntry } from "../stock/readStockEntries";

export type ReviewAnswer = "consumed" | "discarded" | "kept";

/** `change` is `null` when the answer left the item as it was. */
export type ReviewDecision = { itemId: string; answer: ReviewAnswer; change: StockChange | null };

/** `remainingCount` includes `entry`, which is `null` once no item is left. */
export type ReviewQueue = { entry: StockEntry | null; remainingCount: number };

/** Finds the longest overdue item outside `skippedIds`, which are overdue items already answered. */
export async function readReviewQueue(
  executor: Executor,
  today: CalendarDate,
  skippedIds: readonly string[],
): Promise<ReviewQueue> {
  const filter: StockFilter = { kind: "due", lastDate: addCalendarDays(today, -1) };
  const entries = await readStockEntries(executor, filter, {
    limit: skippedIds.length + 1,
    offset: 0,
  });
  return {
    entry: entries.find(({ item }) => !skippedIds.includes(item.id)) ?? null,
    remainingCount: (await countActiveStockItems(executor, filter)) - skippedIds.length,
  };
}

async function keepItem(session: Session, item: StockItem): Promise<StockChange | null> {
  const expiryDate = getPostponedDate(item, toCalendarDate(session.services.clock.getNow()));
  return expiryDate === null ? null : updateStockItem(session, item.id, { expiryDate });
}

const ANSWER_HANDLERS: Record<ReviewAnswer, typeof keepItem> = {
  consumed: (session, { id }) => consumeStockItem(session, id),
  discarded: (session, { id }) => discardStockItem(session, id),
  kept: keepItem,
};

export async function answerOverdueItem(
  session: Session,
  item: StockItem,
  answer: ReviewAnswer,
): Promise<ReviewDecision> {
  return { itemId: item.id, answer, change: await ANSWER_HANDLERS[answer](session, item) };
}
