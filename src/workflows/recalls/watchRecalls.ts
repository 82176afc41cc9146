import type { Session } from "../session";
import { checkQueuedItems } from "./checkStock";
import { notifyNewMatches, scheduleStaleFeedNotification } from "./recallNotifications";
import { isRecallSyncRunning, syncRecalls, syncRecallsIfDue } from "./syncRecalls";

/** The tables whose triggers queue an item for matching. */
const MATCHED_TABLES = ["stock_items", "products", "product_corrections"];

/** How often an open app looks whether a sync is due, which also retries a failed one. */
const POLL_INTERVAL_MS = 15 * 60_000;

async function checkChangedItems(session: Session): Promise<void> {
  // Yields first, so that the reads that redraw the tapped row go ahead.
  await session.services.clock.sleep(0);
  await checkQueuedItems(session);
  // A running sync ends with one notification for all the matches.
  if (!isRecallSyncRunning(session)) await notifyNewMatches(session);
}

async function refreshNotifications(session: Session): Promise<void> {
  await checkChangedItems(session);
  await scheduleStaleFeedNotification(session);
}

/**
 * Keeps the feed, the matches and their notifications current while the app is open. Returns the
 * function that stops it. `onError` receives database and notification failures.
 */
export function watchRecalls(session: Session, onError: (error: unknown) => void): () => void {
  const { database, services, signal } = session;
  let lastPollTimeMs = services.clock.getNow().getTime();

  function startTask(task: (session: Session) => Promise<unknown>): void {
    task(session).catch((error: unknown) => {
      if (!signal.aborted) onError(error);
    });
  }

  function pollSync(): void {
    const nowMs = services.clock.getNow().getTime();
    if (Math.abs(nowMs - lastPollTimeMs) < POLL_INTERVAL_MS) return;
    lastPollTimeMs = nowMs;
    startTask(syncRecallsIfDue);
  }

  const unsubscribeFunctions = [
    database.subscribe(MATCHED_TABLES, () => startTask(checkChangedItems)),
    database.subscribe(["profile"], () => startTask(refreshNotifications)),
    services.clock.subscribe(pollSync),
    services.network.subscribe(() => startTask(syncRecallsIfDue)),
    services.appState.subscribeToForeground(() => {
      startTask(syncRecallsIfDue);
      // The notification permission may have been granted in the meantime.
      startTask(refreshNotifications);
    }),
  ];
  startTask(syncRecalls);
  startTask(checkChangedItems);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
