import { useQueryClient } from "@tanstack/react-query";

import { getTickedItemIds, setListItemTicked } from "@db/repositories/listItemRepository";
import type { ListItem } from "@domain/shopping/shoppingList";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";

const getTicksQueryKey = (listId: string) => ["listItemTicks", listId];

function useTicksQuery<Selection>(listId: string, select: (itemIds: string[]) => Selection) {
  return useDatabaseQuery({
    queryKey: getTicksQueryKey(listId),
    tables: ["list_item_ticks", "list_items"],
    read: ({ database }) => getTickedItemIds(database, listId),
    select,
  });
}

export function useTickedItemIds(listId: string): string[] {
  return useTicksQuery(listId, (itemIds) => itemIds).data ?? [];
}

/** Loads the ticks without following them, so that a screen can wait for them once. */
export function useTicksLoadedQuery(listId: string) {
  return useTicksQuery(listId, () => true);
}

export function useIsTripStarted(listId: string): boolean {
  return useTicksQuery(listId, (itemIds) => itemIds.length > 0).data ?? false;
}

/** Re-renders its caller only when this item's tick changes. */
export function useIsItemTicked({ id, listId }: Pick<ListItem, "id" | "listId">): boolean {
  return useTicksQuery(listId, (itemIds) => itemIds.includes(id)).data ?? false;
}

/** Optimistic: the tick shows before it is written, and is read back if the write fails. */
export function useTickItemMutation(listId: string) {
  const queryClient = useQueryClient();
  const queryKey = getTicksQueryKey(listId);

  return useSessionMutation(
    ({ database }, { itemId, isTicked }: { itemId: string; isTicked: boolean }) =>
      setListItemTicked(database, itemId, isTicked),
    {
      onMutate: async ({ itemId, isTicked }) => {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<string[]>(queryKey, (itemIds = []) => {
          const otherIds = itemIds.filter((id) => id !== itemId);
          return isTicked ? [...otherIds, itemId] : otherIds;
        });
      },
      onError: () => queryClient.invalidateQueries({ queryKey }),
    },
  );
}
