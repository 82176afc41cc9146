import type { Language } from "@data/vocabulary";
import type { Executor } from "@db/Database";
import { getProfile } from "@db/repositories/profileRepository";
import { deleteOutdatedAnswers } from "@db/repositories/recallAnswerRepository";
import {
  dequeueItemIds,
  getStockCoverage,
  listItemsToCheck,
} from "@db/repositories/recallCheckRepository";
import { findBarcodeRecalls, findSubjectRecalls } from "@db/repositories/recallLookupRepository";
import {
  getStockMatches,
  replaceMatches,
  type MatchRecord,
} from "@db/repositories/recallMatchRepository";
import { getRecallSyncState } from "@db/repositories/recallSyncStateRepository";
import type { CheckedItem } from "@db/schemas/recallMatchRows";
import { getFoodName, isFoodId } from "@domain/catalog/food";
import { toCalendarDate, type CalendarDate } from "@domain/date/calendarDate";
import { isEarlierRecall, type StockCoverage, type StockMatch } from "@domain/recalls/recallMatch";
import type { RecallSyncState } from "@domain/recalls/recallSync";

import type { Session } from "../session";

const BATCH_SIZE = 100;

/** A scanned product gets its French name from its cached record instead. */
function findFrenchName({ barcode, foodId }: CheckedItem, language: Language): string | null {
  const needsTranslation = language !== "fr" && barcode === null;
  return needsTranslation && foodId !== null && isFoodId(foodId) ? getFoodName(foodId, "fr") : null;
}

async function findMatches(executor: Executor, items: CheckedItem[]): Promise<MatchRecord[]> {
  const { language } = await getProfile(executor);
  const activeItems = items
    .filter(({ status }) => status === "active")
    .map((item) => ({ ...item, frenchName: findFrenchName(item, language) }));
  const consumedItems = items.filter(({ status }) => status === "consumed");
  const results = [
    ...(await findSubjectRecalls(executor, activeItems)),
    ...(await findBarcodeRecalls(executor, consumedItems)),
  ];
  return results.map(({ subject: item, recall, kind, lots }) => ({
    itemId: item.id,
    recallId: recall.id,
    kind,
    lots,
    isEarlier: isEarlierRecall(lots, {
      addedDate: toCalendarDate(new Date(item.addedAt)),
      isInFreezer: item.location === "freezer",
      expiryDate: item.expiryDate,
    }),
  }));
}

/** Returns the number of items taken from the queue. */
async function checkNextBatch(transaction: Executor, today: CalendarDate): Promise<number> {
  const itemIds = await dequeueItemIds(transaction, BATCH_SIZE);
  if (itemIds.length === 0) return 0;
  const items = await listItemsToCheck(transaction, itemIds, today);
  const matches = await findMatches(transaction, items);
  await replaceMatches(transaction, itemIds, matches);
  await deleteOutdatedAnswers(transaction, matches);
  return itemIds.length;
}

/** Matches the queued items, in batches that yield. Concurrent calls share the queue. */
export async function checkQueuedItems({ database, services, signal }: Session): Promise<void> {
  const today = toCalendarDate(services.clock.getNow());
  while (!signal.aborted) {
    const itemCount = await database.runInTransaction((transaction) =>
      checkNextBatch(transaction, today),
    );
    if (itemCount < BATCH_SIZE) return;
    await services.clock.sleep(0);
  }
}

export type StockCheck = StockCoverage & { matches: StockMatch[]; syncState: RecallSyncState };

async function selectStockCheck(executor: Executor, today: CalendarDate): Promise<StockCheck> {
  return {
    matches: await getStockMatches(executor, today),
    syncState: await getRecallSyncState(executor),
    ...(await getStockCoverage(executor)),
  };
}

/** Reads in the transaction that empties the queue, so the result is never ahead of the matcher. */
export async function readStockCheck(session: Session, today: CalendarDate): Promise<StockCheck> {
  const check = await session.database.runInTransaction(async (transaction) => {
    const itemCount = await checkNextBatch(transaction, today);
    return itemCount < BATCH_SIZE ? selectStockCheck(transaction, today) : null;
  });
  if (check) return check;
  await session.services.clock.sleep(0);
  return readStockCheck(session, today);
}
