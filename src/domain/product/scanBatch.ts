import Decimal from "decimal.js";

import type { ProductSummary } from "./product";
import { MAX_QUANTITY } from "../input/fieldSchemas";
import type { DietaryProfile } from "../profile/profile";
import type { MatchKind } from "../recalls/recallMatch";
import type { Severity } from "../safety/dietRules";
import { getSafetyVerdict, type SafetyVerdict } from "../safety/verdict";
import { stockDraftSchema, type StockDraft, type StockItem } from "../stock/stockItem";

/** One stored line of the batch. */
export type ScanBatchEntry = {
  id: string;
  barcode: string;
  draft: StockDraft;
  isEdited: boolean;
  /** The user said that this pack is none of the items stocked without a barcode. */
  isSeparate: boolean;
  /** Increases with each scan, so the highest is the pack scanned last. */
  scanIndex: number;
};

/** An entry with everything that is known about it now. */
export type ScanBatchRow = {
  entry: ScanBatchEntry;
  /** What will be saved: the entry's draft, completed by the lookup. */
  draft: StockDraft;
  product: ProductSummary | null;
  /** The stock item without a barcode that this pack updates instead of duplicating. */
  matchingItem: StockItem | null;
  /** The strongest open recall. */
  recallKind: MatchKind | null;
};

export function addOnePiece(draft: StockDraft): StockDraft {
  const quantity = Decimal.min(new Decimal(draft.quantity).plus(1), MAX_QUANTITY).toFixed();
  return { ...draft, quantity };
}

/**
 * Combines a scanned `draft` with the stock `item` that is the same pack. The item's values win
 * unless the user edited the row, and an estimate never replaces a date that the user set.
 */
export function mergeWithStockItem(
  draft: StockDraft,
  item: StockItem,
  isEdited: boolean,
): StockDraft {
  if (isEdited) {
    const keepsItemDate = draft.isDateEstimated && !item.isDateEstimated;
    const { expiryDate, dateType, isDateEstimated } = keepsItemDate ? item : draft;
    return { ...draft, expiryDate, dateType, isDateEstimated };
  }
  return {
    ...stockDraftSchema.parse(item),
    barcode: draft.barcode,
    brand: item.brand ?? draft.brand,
    quantity:
      item.unit === "pcs" ? Decimal.max(item.quantity, draft.quantity).toFixed() : item.quantity,
  };
}

export function getRowVerdict({ product }: ScanBatchRow, profile: DietaryProfile): SafetyVerdict {
  return getSafetyVerdict(product ? product.analysis : "pending", profile);
}

/** The worst finding about `row`. A recall counts as a conflict; missing data is no finding. */
export function getWarningSeverity(row: ScanBatchRow, profile: DietaryProfile): Severity | null {
  if (row.recallKind !== null) return "conflict";
  return getRowVerdict(row, profile).reasons[0]?.severity ?? null;
}
