import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { findChangedFields } from "@domain/stock/revision";
import type { StockDraft } from "@domain/stock/stockItem";
import { useAddStockItemMutation, useSaveStockItemMutation } from "@hooks/stock";
import { useSnackbar } from "@hooks/useSnackbar";
import { selectStockLocation } from "@redux/stockViewSlice";
import { useAppDispatch } from "@redux/store";

import type { StockEditorTarget } from "./StockEditorTarget";
import { useCloseSheet } from "../../layout/Sheet";

/** Saves to wherever `target` says, then closes the sheet. A failure leaves the sheet open. */
export function useSaveStockDraft(target: StockEditorTarget) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const showSnackbar = useSnackbar();
  const { mutateAsync: addItem } = useAddStockItemMutation();
  const { mutateAsync: updateItem } = useSaveStockItemMutation();

  async function saveDraft(draft: StockDraft) {
    const { name, location } = draft;
    if (target.kind === "draft") {
      await target.onSave(draft);
    } else if (target.kind === "add") {
      await addItem(draft);
      dispatch(selectStockLocation(location));
      showSnackbar({ text: t(`stock.snackbar.added.${location}`, { name }) });
    } else {
      await updateItem({ id: target.item.id, draft: findChangedFields(target.item, draft) });
      const hasMoved = location !== target.item.location;
      showSnackbar({
        text: t(hasMoved ? `stock.snackbar.moved.${location}` : "stock.snackbar.saved", { name }),
      });
    }
  }

  return useMutation({ mutationFn: saveDraft, onSuccess: () => closeSheet() });
}
