import { useState } from "react";

import type { StockItem } from "@domain/stock/stockItem";
import { useStockActions } from "@hooks/useStockActions";

/** The props that the rows of one list share, and those of the sheet that edits a tapped row. */
export function useStockRowControls() {
  const actions = useStockActions();
  const [editedItem, setEditedItem] = useState<StockItem | null>(null);
  return {
    rowProps: { actions, onPress: setEditedItem },
    sheetProps: {
      target: editedItem && ({ kind: "edit", item: editedItem } as const),
      onClose: () => setEditedItem(null),
    },
  };
}
