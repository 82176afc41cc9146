import { getOrCreateProduct } from "@db/repositories/productRepository";
import { listScanBatchEntries, saveScanBatchEntries } from "@db/repositories/scanBatchRepository";
import { toCalendarDate } from "@domain/date/calendarDate";
import { toStockSubject } from "@domain/product/product";
import { addOnePiece } from "@domain/product/scanBatch";

import { requestProductLookup } from "../products/requestProductLookup";
import type { Session } from "../session";
import { suggestStockDraft } from "../stock/suggestStockDraft";

/** Counts one more pack of `barcode`. A row that the user changed to a weight is not a count. */
export async function addScanToBatch(session: Session, barcode: string): Promise<void> {
  const { clock, generateId } = session.services;
  await session.database.runInTransaction(async (transaction) => {
    const entries = await listScanBatchEntries(transaction);
    const scanIndex = (entries[0]?.scanIndex ?? 0) + 1;
    const countedEntry = entries.find(
      (entry) => entry.barcode === barcode && entry.draft.unit === "pcs",
    );
    if (countedEntry) {
      const draft = addOnePiece(countedEntry.draft);
      return saveScanBatchEntries(transaction, [{ ...countedEntry, draft, scanIndex }]);
    }
    const subject = toStockSubject(await getOrCreateProduct(transaction, barcode));
    const draft = await suggestStockDraft(transaction, subject, toCalendarDate(clock.getNow()));
    const entry = { id: generateId(), barcode, draft, isEdited: false, scanIndex };
    return saveScanBatchEntries(transaction, [entry]);
  });
  await requestProductLookup(session, barcode);
}
