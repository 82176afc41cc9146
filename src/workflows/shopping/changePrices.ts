import {
  deletePriceRecord,
  deleteProductsWithoutPrices,
  savePriceRecords,
  type ProductPrice,
} from "@db/repositories/priceRepository";

import type { Session } from "../session";

/** Adds a record, or with the `id` of an existing one corrects it. */
export function recordPrice(
  { database, services }: Session,
  price: Omit<ProductPrice, "id"> & { id?: string },
): Promise<void> {
  const id = price.id ?? services.generateId();
  return database.runInTransaction((transaction) =>
    savePriceRecords(transaction, [{ ...price, id }]),
  );
}

export function removePrice({ database }: Session, recordId: string): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await deletePriceRecord(transaction, recordId);
    await deleteProductsWithoutPrices(transaction);
  });
}
