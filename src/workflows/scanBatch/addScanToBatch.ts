import { getOrCreateProduct } from "@db/repositories/productRepository";
import {
  findCountedEntry,
  getNextScanIndex,
  saveScanBatchEntries,
} from "@db/repositories/scanBatchRepository";
import { toCalendarDate } from "@domain/date/calendarDate";
import { toStockSubject } from "@domain/product/product";
import { addOnePiece } from "@domain/product/scanBatch";

import { requestProductLookup } from "../products/requestProductLookup";
import type { Session } from "../session";
import { suggestStockDraft } from "../stock/suggestStockDraft";

/** Counts one more pack of `barcode`. */
export async function addScanToBatch(session: Session, barcode: string): Promise<void> {
  const { clock, generateId } = session.services;
  await session.database.runInTransaction(async (transaction) => {
    const scanIndex = await getNextScanIndex(transaction);
    const countedEntry = await findCountedEntry(transaction, barcode);
    if (countedEntry) {
      const draft = addOnePiece(countedEntry.draft);
      return saveScanBatchEntries(transaction, [{ ...countedEntry, draft, scanIndex }]);
    }
    const subject = toStockSubject(await getOrCreateProduct(transaction, barcode));
    const draft = await suggestStockDraft(transaction, subject, toCalendarDate(clock.getNow()));
    const entry = {
      id: generateId(),
      barcode,
      draft,
      isEdited: false,
      isSeparate: false,
      scanIndex,
    };
    return saveScanBatchEntries(transaction, [entry]);
  });
  await requestProductLookup(session, barcode);
}
