import type { ListContent } from "@domain/shopping/listEntry";

import { useTicksLoadedQuery } from "./listItemTicks";
import { useListContentQuery } from "./shoppingLists";

export type ListState =
  | { status: "loading" }
  | { status: "error"; retry: () => void }
  | { status: "deleted" }
  | { status: "ready"; content: ListContent };

/** A list is ready once its ticks are loaded too, so that no row first shows as unticked. */
export function useListState(listId: string): ListState {
  const { data: content, isError, refetch } = useListContentQuery(listId);
  const ticks = useTicksLoadedQuery(listId);

  if (isError || ticks.isError) {
    return { status: "error", retry: () => void Promise.all([refetch(), ticks.refetch()]) };
  }
  if (content === undefined || !ticks.data) return { status: "loading" };
  return content ? { status: "ready", content } : { status: "deleted" };
}
