import { useTranslation } from "react-i18next";

import { deleteMatchAnswer, saveMatchAnswer } from "@db/repositories/recallAnswerRepository";
import { getStockMatches, STOCK_MATCH_TABLES } from "@db/repositories/recallMatchRepository";
import type { MatchAnswer, StockMatch } from "@domain/recalls/recallMatch";
import { readStockCheck } from "@workflows/recalls/checkStock";
import { discardStockItem, undoStockChange } from "@workflows/stock/changeStockItem";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";
import { useToday } from "./useToday";

export function useStockMatchesQuery<Selection>(select: (matches: StockMatch[]) => Selection) {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["recallMatches", "list", today],
    tables: STOCK_MATCH_TABLES,
    read: ({ database }) => getStockMatches(database, today),
    select,
  });
}

export function useStockCheckQuery() {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ["recallMatches", "stockCheck", today],
    tables: STOCK_MATCH_TABLES,
    read: (session) => readStockCheck(session, today),
  });
}

export function useReopenMatchMutation() {
  return useSessionMutation(({ database }, { item, recall }: StockMatch) =>
    deleteMatchAnswer(database, item.id, recall.id),
  );
}

export function useAnswerMatchMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: reopenMatch } = useReopenMatchMutation();
  return useSessionMutation(
    ({ database }, { match, answer }: { match: StockMatch; answer: MatchAnswer }) =>
      saveMatchAnswer(database, match, answer),
    {
      onSuccess: (_result, { match }) =>
        showSnackbar({
          text: t("recalls.match.dismissed", { name: match.item.name }),
          actions: [{ label: t("common.actions.undo"), onPress: () => reopenMatch(match) }],
        }),
    },
  );
}

/** "Thrown away or returned". */
export function useDisposeMatchedItemMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: undoChange } = useSessionMutation(undoStockChange);
  return useSessionMutation(discardStockItem, {
    onSuccess: (change) => {
      if (!change) return;
      showSnackbar({
        text: t("recalls.match.disposed", { name: change.before.name }),
        actions: [{ label: t("common.actions.undo"), onPress: () => undoChange(change) }],
      });
    },
  });
}
