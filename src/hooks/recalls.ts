import {
  getRecallFeedPage,
  hasUnseenRecalls,
  markAllRecallsSeen,
  markRecallSeen,
  type RecallFeedFilter,
} from "@db/repositories/recallFeedRepository";
import { findProductRecalls, RECALL_LOOKUP_TABLES } from "@db/repositories/recallLookupRepository";
import { findRecall } from "@db/repositories/recallRepository";
import type { FeedRecall } from "@domain/recalls/recall";
import type { RecallSubject } from "@domain/recalls/recallMatch";

import { useDatabaseQuery, usePagedDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useToday } from "./useToday";

const FEED_TABLES = ["recalls"];

export function useRecallFeedQuery(filter: RecallFeedFilter) {
  return usePagedDatabaseQuery<FeedRecall>({
    queryKey: ["recalls", "feed", filter],
    tables: FEED_TABLES,
    keepsPreviousData: true,
    readPage: ({ database }, { previousItem = null, limit }) =>
      getRecallFeedPage(database, filter, previousItem, limit),
  });
}

export function useRecallQuery(recallId: string) {
  return useDatabaseQuery({
    queryKey: ["recalls", "detail", recallId],
    tables: FEED_TABLES,
    read: ({ database }) => findRecall(database, recallId),
  });
}

export function useHasUnseenRecallsQuery() {
  return useDatabaseQuery({
    queryKey: ["recalls", "hasUnseen"],
    tables: FEED_TABLES,
    read: ({ database }) => hasUnseenRecalls(database),
  });
}

/** The scan-time check: the recalls of a product, whether or not it is in stock. */
export function useProductRecallsQuery({ barcode, name, brand }: RecallSubject) {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["recalls", "product", barcode, name, brand, today],
    tables: RECALL_LOOKUP_TABLES,
    read: ({ database }) => findProductRecalls(database, { barcode, name, brand }, today),
  });
}

/** Also `true` until the check has succeeded, so that a green banner never precedes it. */
export function useHasOpenRecall(subject: RecallSubject): boolean {
  const { data: recalls } = useProductRecallsQuery(subject);
  return recalls?.some(({ isEarlier }) => !isEarlier) ?? true;
}

export function useMarkRecallSeenMutation() {
  return useSessionMutation(({ database }, recallId: string) => markRecallSeen(database, recallId));
}

export function useMarkAllRecallsSeenMutation() {
  return useSessionMutation(({ database }) => markAllRecallsSeen(database));
}
