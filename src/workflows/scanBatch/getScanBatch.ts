import type { Executor } from "@db/Database";
import { getProductSummaries, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { findSubjectRecalls, RECALL_LOOKUP_TABLES } from "@db/repositories/recallLookupRepository";
import { listScanBatchEntries, SCAN_BATCH_TABLE } from "@db/repositories/scanBatchRepository";
import { getStockHistory } from "@db/repositories/stockHistoryRepository";
import { STOCK_TABLE } from "@db/repositories/stockRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { toStockSubject, type ProductSummary } from "@domain/product/product";
import { mergeWithStockItem, type ScanBatchRow } from "@domain/product/scanBatch";
import { isEarlierRecall } from "@domain/recalls/recallMatch";
import { findItemForProduct } from "@domain/shopping/listEntry";
import type { StockDraft } from "@domain/stock/stockItem";
import { canCompleteDraft, completeDraft } from "@domain/stock/suggestion";

import { listUnscannedStockItems } from "../stock/attachBarcode";

/** Every table that `getScanBatch` reads. */
export const SCAN_BATCH_READ_TABLES = [
  SCAN_BATCH_TABLE,
  STOCK_TABLE,
  ...PRODUCT_TABLES,
  ...RECALL_LOOKUP_TABLES,
];

type ResolvedEntry = Omit<ScanBatchRow, "recallKind">;

async function completeFromProduct(
  executor: Executor,
  draft: StockDraft,
  product: ProductSummary | null,
  today: CalendarDate,
): Promise<StockDraft> {
  const subject = product && toStockSubject(product);
  if (!subject || !canCompleteDraft(draft, subject)) return draft;
  return completeDraft(draft, subject, await getStockHistory(executor, subject), today);
}

/**
 * Returns each entry with the draft to save. Lookup results are applied on read, so one that
 * arrives while its row is being edited is not lost.
 */
export async function resolveScanBatchEntries(
  executor: Executor,
  today: CalendarDate,
): Promise<ResolvedEntry[]> {
  const entries = await listScanBatchEntries(executor);
  if (entries.length === 0) return [];
  const barcodes = entries.map(({ barcode }) => barcode);
  const products = await getProductSummaries(executor, barcodes);

  const scans: Omit<ResolvedEntry, "matchingItem">[] = [];
  for (const entry of entries) {
    const product = products.get(entry.barcode) ?? null;
    const draft = await completeFromProduct(executor, entry.draft, product, today);
    scans.push({ entry, product, draft });
  }

  const drafts = scans.map(({ draft }) => draft);
  let unmatchedItems = await listUnscannedStockItems(executor, drafts, today);
  const resolvedEntries: ResolvedEntry[] = [];
  // Oldest first, so that a later scan never takes the stock item that an earlier one matched.
  for (const { entry, product, draft: scannedDraft } of scans.toReversed()) {
    const candidateItems = entry.isSeparate ? [] : unmatchedItems;
    const matchingItem = findItemForProduct(candidateItems, scannedDraft) ?? null;
    unmatchedItems = unmatchedItems.filter((item) => item !== matchingItem);
    const draft = matchingItem
      ? mergeWithStockItem(scannedDraft, matchingItem, entry.isEdited)
      : scannedDraft;
    resolvedEntries.unshift({ entry, draft, product, matchingItem });
  }
  return resolvedEntries;
}

/** The rows of the "Put away" sheet, with the pack scanned last at the top. */
export async function getScanBatch(
  executor: Executor,
  today: CalendarDate,
): Promise<ScanBatchRow[]> {
  const resolvedEntries = await resolveScanBatchEntries(executor, today);
  const drafts = resolvedEntries.map(({ draft }) => draft);
  const openRecalls = (await findSubjectRecalls(executor, drafts)).filter(
    ({ lots, subject: { location, expiryDate } }) =>
      !isEarlierRecall(lots, { addedDate: today, isInFreezer: location === "freezer", expiryDate }),
  );
  return resolvedEntries.map((resolvedEntry) => {
    const kinds = openRecalls
      .filter(({ subject }) => subject === resolvedEntry.draft)
      .map(({ kind }) => kind);
    const recallKind = kinds.includes("barcode") ? "barcode" : (kinds[0] ?? null);
    return { ...resolvedEntry, recallKind };
  });
}
