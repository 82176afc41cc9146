import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@contexts/ServicesContext";
import { getRecallSyncState } from "@db/repositories/recallSyncStateRepository";
import { countDaysBetween, toCalendarDate } from "@domain/date/calendarDate";
import { getFeedStatus, type FeedStatus, type RecallSyncState } from "@domain/recalls/recallSync";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useFormatters } from "./useFormatters";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";
import { useToday } from "./useToday";

export function useRecallSyncStateQuery() {
  return useDatabaseQuery({
    queryKey: ["recallSyncState"],
    tables: ["recall_sync_state"],
    read: ({ database }) => getRecallSyncState(database),
  });
}

/** Follows the clock, so a feed turns stale while it is on screen. */
export function useFeedStatus(syncState: RecallSyncState): FeedStatus {
  const { clock } = useServices();
  return useSyncExternalStore(
    (listener) => clock.subscribe(listener),
    () => getFeedStatus(syncState, clock.getNow()),
  );
}

/** "Updated today at 08:12". */
export function useSyncTimeText(lastSyncedAt: Date | null): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const today = useToday();
  if (lastSyncedAt === null) return t("recalls.sync.never");
  const date = toCalendarDate(lastSyncedAt);
  const time = formatTime(lastSyncedAt);
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return t("recalls.sync.today", { time });
  if (dayCount === 1) return t("recalls.sync.yesterday", { time });
  return t("recalls.sync.date", { date: formatDate(date, today), time });
}

export function useSyncRecallsMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useSessionMutation(syncRecalls, {
    onSuccess: (result) => {
      if (result === "offline") showSnackbar({ text: t("recalls.feed.offlineRefresh") });
    },
  });
}
