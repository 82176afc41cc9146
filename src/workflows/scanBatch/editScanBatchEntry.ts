import { getOrCreateProduct } from "@db/repositories/productRepository";
import { saveScanBatchEntries } from "@db/repositories/scanBatchRepository";
import type { ScanBatchEntry } from "@domain/product/scanBatch";
import { hasPlaceholderName, type StockDraft } from "@domain/stock/stockItem";

import { correctProduct } from "../products/correctProduct";
import type { Session } from "../session";

/** Saves the edited `draft`. Naming a product that has no name also names it for later scans. */
export function editScanBatchEntry(
  { database }: Session,
  entry: ScanBatchEntry,
  draft: StockDraft,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await saveScanBatchEntries(transaction, [{ ...entry, draft, isEdited: true }]);
    const product = await getOrCreateProduct(transaction, entry.barcode);
    if (product.name !== null || hasPlaceholderName(draft)) return;

    const { name, brand } = draft;
    await correctProduct(transaction, entry.barcode, brand === null ? { name } : { name, brand });
  });
}
