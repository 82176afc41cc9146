import { Mutex } from "async-mutex";
import { addDays } from "date-fns/addDays";

import { getProfile } from "@db/repositories/profileRepository";
import {
  filterUnnotifiedMatches,
  markMatchesNotified,
} from "@db/repositories/recallAnswerRepository";
import { getStockMatches } from "@db/repositories/recallMatchRepository";
import { getRecallSyncState } from "@db/repositories/recallSyncStateRepository";
import { toCalendarDate, toLocalInstant } from "@domain/date/calendarDate";
import { needsAnswer } from "@domain/recalls/recallMatch";
import { i18n } from "@i18n/i18n";
import { describeMatches } from "@i18n/recallTexts";

import { defineSessionState, type Session } from "../session";

const STALE_FEED_NOTIFICATION_ID = "recalls-stale-feed";
const STALE_FEED_DAY_COUNT = 7;
const STALE_FEED_HOUR = 10;

const getMutex = defineSessionState(() => new Mutex());

/** Returns `null` when the user or the system has turned notifications off. */
async function findNotificationTranslator({ database, services }: Session) {
  const { language, notificationsOn } = await getProfile(database);
  const isAllowed = notificationsOn && (await services.notifications.getPermission()) === "granted";
  return isAllowed ? i18n.getFixedT(language) : null;
}

/** Shows one notification for all the matches that have not had one. */
export function notifyNewMatches(session: Session): Promise<void> {
  const { database, services, signal } = session;
  return getMutex(session).runExclusive(async () => {
    const allMatches = await getStockMatches(database, toCalendarDate(services.clock.getNow()));
    const matches = await filterUnnotifiedMatches(database, allMatches.filter(needsAnswer));
    if (!matches[0]) return;
    const t = await findNotificationTranslator(session);
    if (!t || signal.aborted) return;
    // Shown before it is recorded, so that a kill in between cannot lose it. The repeat after such
    // a kill has the same id, and replaces it.
    await services.notifications.showNow({
      id: `recall-match-${matches[0].recall.id}-${matches[0].item.id}`,
      channel: "recalls",
      ...describeMatches(t, matches),
      target: { kind: "recallMatches" },
    });
    await markMatchesNotified(database, matches);
  });
}

/** Keeps one "Recalls not checked for a week" notification scheduled after the last sync. */
export function scheduleStaleFeedNotification(session: Session): Promise<void> {
  const { database, services, signal } = session;
  return getMutex(session).runExclusive(async () => {
    const { lastSyncedAt } = await getRecallSyncState(database);
    if (lastSyncedAt === null) return;
    const t = await findNotificationTranslator(session);
    if (!t) return services.notifications.cancel(STALE_FEED_NOTIFICATION_ID);
    // A background sync often runs at night, so the hour is fixed.
    const triggerDate = toCalendarDate(addDays(lastSyncedAt, STALE_FEED_DAY_COUNT));
    const triggerAt = toLocalInstant(triggerDate, STALE_FEED_HOUR);
    if (triggerAt <= services.clock.getNow() || signal.aborted) return;
    await services.notifications.schedule({
      id: STALE_FEED_NOTIFICATION_ID,
      channel: "recalls",
      title: t("recalls.staleNotification.title"),
      body: t("recalls.staleNotification.body"),
      target: { kind: "recallFeed" },
      triggerAt,
    });
  });
}
