import { needsAnswer } from "@domain/recalls/recallMatch";

import { useStockMatchesQuery } from "./recallMatches";

/** The number of matches that wait for an answer. */
export function useRecallBadgeCount(): number {
  return useStockMatchesQuery((matches) => matches.filter(needsAnswer).length).data ?? 0;
}
