import { findStorePricedOn, getStores, getStoreSummaries } from "@db/repositories/storeRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { removeStore, writeStore } from "@workflows/shopping/changeStores";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";

export function useStoresQuery() {
  return useDatabaseQuery({
    queryKey: ["stores"],
    tables: ["stores"],
    read: ({ database }) => getStores(database),
  });
}

export function useStoreSummariesQuery() {
  return useDatabaseQuery({
    queryKey: ["storeSummaries"],
    tables: ["stores", "price_records"],
    read: ({ database }) => getStoreSummaries(database),
  });
}

/** The store to preselect for a new price: the one last priced today, or the only one. */
export function useLikelyStoreQuery(today: CalendarDate) {
  return useDatabaseQuery({
    queryKey: ["likelyStore", today],
    tables: ["stores", "price_records"],
    read: async ({ database }) => {
      const stores = await getStores(database);
      const onlyStore = stores.length === 1 ? stores[0] : undefined;
      return onlyStore ?? findStorePricedOn(database, today);
    },
  });
}

export function useSaveStoreMutation() {
  return useSessionMutation(writeStore);
}

export function useDeleteStoreMutation() {
  return useSessionMutation(removeStore);
}
