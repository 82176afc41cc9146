import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useSession } from "@contexts/SessionContext";
import {
  deleteShoppingList,
  getShoppingListSummaries,
  renameShoppingList,
} from "@db/repositories/shoppingListRepository";
import type { ShoppingList } from "@domain/shopping/shoppingList";
import { selectListStore } from "@workflows/shopping/changeStores";
import { createShoppingList } from "@workflows/shopping/createShoppingList";
import { finishShoppingTrip, type TripSummary } from "@workflows/shopping/finishShoppingTrip";
import { LIST_CONTENT_TABLES, readListContent } from "@workflows/shopping/readListContent";
import { shareShoppingList } from "@workflows/shopping/shareShoppingList";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";
import { useToday } from "./useToday";

/** With `subscribed` false, a screen out of view does not follow every tick of a trip. */
export function useShoppingListsQuery({ subscribed }: { subscribed: boolean }) {
  return useDatabaseQuery({
    queryKey: ["shoppingLists"],
    tables: ["shopping_lists", "list_items", "list_item_ticks"],
    subscribed,
    read: ({ database }) => getShoppingListSummaries(database),
  });
}

export function useListContentQuery(listId: string) {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["listContent", listId, today],
    tables: LIST_CONTENT_TABLES,
    keepsPreviousData: true,
    read: ({ database }) => readListContent(database, listId, today),
  });
}

export function useCreateShoppingListMutation(onSuccess: (list: ShoppingList) => void) {
  return useSessionMutation(
    ({ database, services }, name: string | undefined) =>
      createShoppingList(database, services, name),
    { onSuccess },
  );
}

export function useRenameShoppingListMutation(listId: string) {
  return useSessionMutation(({ database }, name: string) =>
    renameShoppingList(database, listId, name),
  );
}

export function useDeleteShoppingListMutation(listId: string, onSuccess?: () => void) {
  return useSessionMutation(({ database }) => deleteShoppingList(database, listId), { onSuccess });
}

export function useSelectListStoreMutation(listId: string) {
  return useSessionMutation((session, storeName: string) =>
    selectListStore(session, listId, storeName),
  );
}

export function useShareShoppingListMutation(listId: string) {
  const { t } = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: () => shareShoppingList(session, listId),
    onError: () => showSnackbar({ text: t("lists.shareFailed"), isError: true }),
  });
}

export function useFinishShoppingTripMutation(onSuccess: (summary: TripSummary) => void) {
  return useSessionMutation(finishShoppingTrip, { onSuccess });
}
