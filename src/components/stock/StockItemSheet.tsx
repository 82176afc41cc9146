import { StockEditor } from "./editor/StockEditor";
import type { StockEditorTarget } from "./editor/StockEditorTarget";
import { Sheet } from "../layout/Sheet";

type StockItemSheetProps = { target: StockEditorTarget | null; onClose: () => void };

/** Adds an item, edits one, or edits a draft without saving it. Closed while `target` is `null`. */
export function StockItemSheet({ target, onClose }: StockItemSheetProps) {
  if (!target) return null;
  return (
    <Sheet onClose={onClose}>
      <StockEditor target={target} />
    </Sheet>
  );
}
