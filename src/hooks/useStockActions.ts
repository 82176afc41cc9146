import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";

import type { StockItem } from "@domain/stock/stockItem";
import type { Session } from "@workflows/session";
import {
  consumeStockItem,
  consumeStockQuantity,
  deleteStockItem,
  discardStockItem,
  undoStockChange,
  type StockChange,
} from "@workflows/stock/changeStockItem";

import { useAddToList } from "./useAddToList";
import { useFormatters } from "./useFormatters";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";

type ChangeRequest = (session: Session) => Promise<StockChange | null>;
type ActionCallbacks = { onSuccess?: () => void; onError?: () => void };

export type StockActions = ReturnType<typeof useStockActions>;

/** The ways to take an item out of stock. Each shows a snackbar that offers Undo. */
export function useStockActions() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const showSnackbar = useSnackbar();
  const addToList = useAddToList();
  const { mutate: undoChange } = useSessionMutation(undoStockChange);

  function announceChange(change: StockChange | null) {
    if (!change) return;
    const { name, barcode } = change.before;
    const text = match(change.after)
      .with(null, () => t("stock.snackbar.deleted", { name }))
      .with({ status: "consumed" }, () => t("stock.snackbar.consumed", { name }))
      .with({ status: "discarded" }, () => t("stock.snackbar.discarded", { name }))
      .otherwise(({ quantity, unit }) =>
        t("stock.snackbar.remaining", { name, quantity: formatQuantity(quantity, unit) }),
      );
    const undo = { label: t("common.actions.undo"), onPress: () => undoChange(change) };
    const restock = {
      label: t("stock.actions.addToList"),
      onPress: () => addToList([{ name, barcode }]),
    };
    showSnackbar({ text, actions: change.after?.status === "consumed" ? [restock, undo] : [undo] });
  }

  const { mutate: applyChange } = useSessionMutation(
    (session, request: ChangeRequest) => request(session),
    { onSuccess: announceChange },
  );

  return {
    consume: ({ id }: StockItem, callbacks?: ActionCallbacks) =>
      applyChange((session) => consumeStockItem(session, id), callbacks),
    consumeOne: ({ id }: StockItem, callbacks?: ActionCallbacks) =>
      applyChange((session) => consumeStockQuantity(session, id, "1"), callbacks),
    consumePart: ({ id }: StockItem, quantity: string, callbacks?: ActionCallbacks) =>
      applyChange((session) => consumeStockQuantity(session, id, quantity), callbacks),
    discard: ({ id }: StockItem, callbacks?: ActionCallbacks) =>
      applyChange((session) => discardStockItem(session, id), callbacks),
    remove: ({ id }: StockItem, callbacks?: ActionCallbacks) =>
      applyChange((session) => deleteStockItem(session, id), callbacks),
  };
}
