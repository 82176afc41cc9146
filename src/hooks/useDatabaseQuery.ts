import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from "@tanstack/react-query";

import { useSession } from "@contexts/SessionContext";
import type { Session } from "@workflows/session";

type DatabaseQueryOptions = {
  /** Holds every value that the read depends on. */
  queryKey: QueryKey;
  /** A commit to any of these tables refetches the query. */
  tables: readonly string[];
  enabled?: boolean;
  /** `false` defers refetching, for a costly read on a screen that is not in view. */
  subscribed?: boolean;
  /** Shows the previous key's data while a new key loads, as when a search is typed. */
  keepsPreviousData?: boolean;
};

export function useDatabaseQuery<Data, Selection = Data>({
  read,
  tables,
  keepsPreviousData,
  ...options
}: DatabaseQueryOptions & {
  read: (session: Session) => Promise<Data>;
  select?: (data: Data) => Selection;
}) {
  const session = useSession();
  const queryFn = () => read(session);
  return useQuery({
    ...options,
    queryFn,
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** A read pages either by `offset`, or by the sort key of `previousItem`. */
export type PageRange<Item> = { limit: number; offset: number; previousItem?: Item };

const PAGE_SIZE = 30;

/** `data` is the rows of the pages loaded so far; `loadNextPage` suits a list's `onEndReached`. */
export function usePagedDatabaseQuery<Item>({
  readPage,
  tables,
  keepsPreviousData,
  ...options
}: DatabaseQueryOptions & {
  readPage: (session: Session, range: PageRange<Item>) => Promise<Item[]>;
}) {
  const session = useSession();
  const firstPage: PageRange<Item> = { limit: PAGE_SIZE, offset: 0 };
  const queryFn = ({ pageParam }: { pageParam: PageRange<Item> }) => readPage(session, pageParam);
  const query = useInfiniteQuery({
    ...options,
    queryFn,
    initialPageParam: firstPage,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE
        ? undefined
        : { limit: PAGE_SIZE, offset: pages.length * PAGE_SIZE, previousItem: lastPage.at(-1) },
    select: ({ pages }) => pages.flat(),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });

  async function loadNextPage(): Promise<void> {
    // Without `cancelRefetch: false`, the next page would discard a refetch after a write.
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  return { data: query.data, isError: query.isError, refetch: query.refetch, loadNextPage };
}
