import type { StorageLocation } from "@data/vocabulary";
import type { StockDraft, StockItem, StockSubject } from "@domain/stock/stockItem";

export type StockEditorTarget =
  /** Without `subject`, the user types a name. `location` is the segment they came from. */
  | { kind: "add"; subject?: StockSubject; location?: StorageLocation; name?: string }
  | { kind: "edit"; item: StockItem }
  /** The sheet closes once `onSave` resolves, and stays open with its values if it rejects. */
  | {
      kind: "draft";
      draft: StockDraft;
      onSave: (draft: StockDraft) => unknown;
      onRemove: () => void;
    };
