import { RecallRequestError } from "@api/rappelConsoClient";
import { deleteOrphanedAnswers } from "@db/repositories/recallAnswerRepository";
import { queueWholeStock } from "@db/repositories/recallCheckRepository";
import { deleteRecallsBefore, markRecallsMissing } from "@db/repositories/recallRepository";
import {
  getRecallSyncState,
  updateRecallSyncState,
} from "@db/repositories/recallSyncStateRepository";
import { addCalendarDays, toCalendarDate, type CalendarDate } from "@domain/date/calendarDate";
import {
  getBackfillProgress,
  getRecentStartDate,
  getRetentionStartDate,
  isSyncDue,
  listBackfillWindows,
  listRecentWindows,
  type SyncWindow,
} from "@domain/recalls/recallSync";

import { defineSessionState, type Session } from "../session";
import { checkQueuedItems } from "./checkStock";
import { notifyNewMatches, scheduleStaleFeedNotification } from "./recallNotifications";
import { storeRecallWindow } from "./storeRecallWindow";

export type RecallSyncResult = "synced" | "skipped" | "offline" | "failed";

/** On the first sync, only the recalls of these last days are unread. */
const FIRST_SYNC_UNSEEN_DAY_COUNT = 7;
const PRUNE_BATCH_SIZE = 25;

const getSyncState = defineSessionState(() => ({
  runningSync: null as Promise<RecallSyncResult> | null,
  /** Whether `runningSync` has yet to request the newest window. */
  isNewestWindowPending: false,
  nextSync: null as Promise<RecallSyncResult> | null,
}));

/** Runs the check in steps of its own, apart from the download before it and the one after it. */
async function checkBetweenDownloads(session: Session): Promise<void> {
  await session.services.clock.sleep(0);
  await checkQueuedItems(session);
  await session.services.clock.sleep(0);
}

async function syncRecentWindows(session: Session, today: CalendarDate): Promise<void> {
  const { database, services } = session;
  const startedAt = services.clock.getNow();
  const { lastSyncedAt, backfillDate } = await getRecallSyncState(database);
  const unseenStartDate = lastSyncedAt
    ? getRetentionStartDate(today)
    : addCalendarDays(today, -FIRST_SYNC_UNSEEN_DAY_COUNT);

  getSyncState(session).isNewestWindowPending = false;
  const replies: { window: SyncWindow; receivedIds: string[] }[] = [];
  for (const window of listRecentWindows(lastSyncedAt, today)) {
    const receivedIds = await storeRecallWindow(session, window, unseenStartDate);
    replies.push({ window, receivedIds });
  }
  await database.runInTransaction(async (transaction) => {
    for (const { window, receivedIds } of replies) {
      if (receivedIds.length > 0) await markRecallsMissing(transaction, window, receivedIds);
    }
    await queueWholeStock(transaction, today);
    await updateRecallSyncState(transaction, {
      lastSyncedAt: startedAt,
      backfillDate: backfillDate ?? getRecentStartDate(today),
      hasFailed: false,
    });
  });
  await checkBetweenDownloads(session);
}

/** Progress is saved after each window, so an interrupted backfill resumes at that window. */
async function runBackfill(session: Session, today: CalendarDate): Promise<void> {
  const { database } = session;
  const { backfillDate } = await getRecallSyncState(database);
  if (backfillDate === null) return;
  for (const window of listBackfillWindows(backfillDate, today)) {
    const receivedIds = await storeRecallWindow(session, window, today);
    await database.runInTransaction(async (transaction) => {
      if (receivedIds.length > 0) await queueWholeStock(transaction, today);
      await updateRecallSyncState(transaction, {
        backfillDate: window.startDate,
        hasFailed: false,
      });
    });
    await checkBetweenDownloads(session);
  }
}

async function pruneRecalls({ database, services }: Session, today: CalendarDate): Promise<void> {
  const retentionDate = getRetentionStartDate(today);
  // If the clock was ahead, the backfill reads the pruned days again once it is corrected.
  await database.runInTransaction((transaction) =>
    updateRecallSyncState(transaction, { backfillDate: retentionDate }),
  );
  while ((await deleteRecallsBefore(database, retentionDate, PRUNE_BATCH_SIZE)) > 0) {
    await services.clock.sleep(0);
  }
  await deleteOrphanedAnswers(database);
}

async function updateFeed(session: Session, readsRecentWindows: boolean): Promise<boolean> {
  const today = toCalendarDate(session.services.clock.getNow());
  try {
    if (readsRecentWindows) await syncRecentWindows(session, today);
    await runBackfill(session, today);
    await pruneRecalls(session, today);
    return true;
  } catch (error) {
    if (!(error instanceof RecallRequestError)) throw error;
    await session.database.runInTransaction(async (transaction) => {
      // The windows that did arrive can hold a match.
      await queueWholeStock(transaction, today);
      await updateRecallSyncState(transaction, { hasFailed: true });
    });
    await checkQueuedItems(session);
    return false;
  }
}

async function runSync(session: Session, readsRecentWindows: boolean): Promise<RecallSyncResult> {
  try {
    const isComplete = await updateFeed(session, readsRecentWindows);
    await notifyNewMatches(session);
    await scheduleStaleFeedNotification(session);
    return isComplete ? "synced" : "failed";
  } catch (error) {
    // Closing the session closes the database under the running sync.
    if (session.signal.aborted) return "skipped";
    throw error;
  }
}

/** Starts one more sync when `runningSync` settles. Every caller until then shares it. */
function queueNextSync(session: Session, runningSync: Promise<unknown>): Promise<RecallSyncResult> {
  const state = getSyncState(session);
  function startNextSync() {
    state.nextSync = null;
    return startSync(session, true);
  }
  state.nextSync ??= runningSync.then(startNextSync, startNextSync);
  return state.nextSync;
}

/** A call joins a running sync, unless it needs the newest window and that is already requested. */
function startSync(session: Session, readsRecentWindows: boolean): Promise<RecallSyncResult> {
  const state = getSyncState(session);
  if (state.runningSync) {
    const canJoin = !readsRecentWindows || state.isNewestWindowPending;
    return canJoin ? state.runningSync : queueNextSync(session, state.runningSync);
  }
  if (!session.services.network.isOnline()) return Promise.resolve("offline");
  state.isNewestWindowPending = readsRecentWindows;
  state.runningSync = runSync(session, readsRecentWindows).finally(() => {
    state.runningSync = null;
  });
  return state.runningSync;
}

/** Syncs now. A failed request is a result; only a database failure rejects. */
export function syncRecalls(session: Session): Promise<RecallSyncResult> {
  return startSync(session, true);
}

/** Syncs if 6 hours have passed. Otherwise resumes an unfinished backfill or retries a failure. */
export async function syncRecallsIfDue(session: Session): Promise<RecallSyncResult> {
  // A running sync usually leaves nothing due, and its failure is not retried at once.
  if ((await getSyncState(session).runningSync) === "failed") return "failed";
  const now = session.services.clock.getNow();
  const state = await getRecallSyncState(session.database);
  if (isSyncDue(state, now)) return startSync(session, true);
  if (getBackfillProgress(state, toCalendarDate(now)) < 1) return startSync(session, false);
  return state.hasFailed ? startSync(session, true) : "skipped";
}

export function isRecallSyncRunning(session: Session): boolean {
  return getSyncState(session).runningSync !== null;
}
