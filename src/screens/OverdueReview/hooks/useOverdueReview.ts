import { useState } from "react";

import { triggerHaptic } from "@components/feedback/haptics";
import type { StockItem } from "@domain/stock/stockItem";
import { useDatabaseQuery } from "@hooks/useDatabaseQuery";
import { useSessionMutation } from "@hooks/useSessionMutation";
import { useToday } from "@hooks/useToday";
import {
  answerOverdueItem,
  readReviewQueue,
  type ReviewAnswer,
  type ReviewDecision,
} from "@workflows/overdue/reviewOverdueItems";
import { undoStockChange } from "@workflows/stock/changeStockItem";
import { STOCK_ENTRY_TABLES } from "@workflows/stock/readStockEntries";

/** Each answer is saved at once, and can be undone, latest first, until the screen closes. */
export function useOverdueReview() {
  const today = useToday();
  const [decisions, setDecisions] = useState<ReviewDecision[]>([]);
  const skippedIds = decisions
    .filter(({ answer, change }) => answer === "kept" && change === null)
    .map(({ itemId }) => itemId);

  const { data, isError, refetch } = useDatabaseQuery({
    queryKey: ["overdue", today, skippedIds],
    tables: STOCK_ENTRY_TABLES,
    keepsPreviousData: true,
    read: ({ database }) => readReviewQueue(database, today, skippedIds),
  });

  const answerMutation = useSessionMutation(
    (session, { item, answer }: { item: StockItem; answer: ReviewAnswer }) =>
      answerOverdueItem(session, item, answer),
    { onSuccess: (decision) => setDecisions((previous) => [...previous, decision]) },
  );

  const undoMutation = useSessionMutation(
    async (session, { change }: ReviewDecision) => {
      if (change) await undoStockChange(session, change);
    },
    {
      onSuccess: (_, decision) =>
        setDecisions((previous) => previous.filter((other) => other !== decision)),
    },
  );

  function answerItem(item: StockItem, answer: ReviewAnswer) {
    // An answered item stays on screen until the next one is read.
    if (answerMutation.isPending || decisions.at(-1)?.itemId === item.id) return;
    triggerHaptic("selection");
    answerMutation.mutate({ item, answer });
  }

  function undoLastAnswer() {
    const decision = decisions.at(-1);
    if (decision) undoMutation.mutate(decision);
  }

  return { queue: data, isError, refetch, decisions, answerItem, undoLastAnswer };
}
