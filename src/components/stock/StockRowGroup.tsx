import type { StockEntry } from "@workflows/stock/readStockEntries";

import { StockItemSheet } from "./StockItemSheet";
import { StockRow } from "./StockRow";
import { useStockRowControls } from "./useStockRowControls";
import { RowGroup } from "../layout/RowGroup";

/** A card of a few stock rows. Long lists use `StockList`. */
export function StockRowGroup({ entries }: { entries: readonly StockEntry[] }) {
  const { rowProps, sheetProps } = useStockRowControls();
  return (
    <>
      <RowGroup>
        {entries.map((entry) => (
          <StockRow key={entry.item.id} entry={entry} showsLocation {...rowProps} />
        ))}
      </RowGroup>
      <StockItemSheet {...sheetProps} />
    </>
  );
}
