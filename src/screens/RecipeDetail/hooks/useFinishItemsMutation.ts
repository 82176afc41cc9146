import { useTranslation } from "react-i18next";

import { useSessionMutation } from "@hooks/useSessionMutation";
import { useSnackbar } from "@hooks/useSnackbar";
import { consumeStockItems, undoStockChanges } from "@workflows/stock/changeStockItem";

/** Consumes the items with the given ids, and offers one Undo for all of them. */
export function useFinishItemsMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: undoChanges } = useSessionMutation(undoStockChanges);
  return useSessionMutation(consumeStockItems, {
    onSuccess: (changes) =>
      showSnackbar({
        text: t("recipes.cooked.done", { count: changes.length }),
        actions: [{ label: t("common.actions.undo"), onPress: () => undoChanges(changes) }],
      }),
  });
}
