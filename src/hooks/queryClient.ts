import { QueryClient, type Query } from "@tanstack/react-query";

import type { Database } from "@db/Database";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tables: readonly string[] };
  }
}

/** Reads are local: they never pause offline, never retry, and stay fresh until a write. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", retry: false },
    },
  });
}

/** Refetches each query after a commit to one of its tables. Returns the unsubscribe function. */
export function invalidateOnChange(queryClient: QueryClient, database: Database): () => void {
  return database.subscribe("all", (changedTables) => {
    const readsChangedTable = (query: Query) =>
      query.meta?.tables.some((table) => changedTables.includes(table)) ?? false;
    // Invalidation does not restart a first fetch, which may have read rows before this commit.
    void queryClient.cancelQueries({
      predicate: (query) => query.state.data === undefined && readsChangedTable(query),
    });
    void queryClient.invalidateQueries({ predicate: readsChangedTable });
  });
}
