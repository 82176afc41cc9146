import {
  deletePriceRecord,
  deleteProductsWithoutPrices,
  savePriceRecords,
} from "@db/repositories/priceRepository";
import type { PriceEntry } from "@domain/prices/priceRecord";
import type { ProductReference } from "@domain/prices/productKey";

import { ensureStore } from "./changeStores";
import { resolveProduct } from "./resolveProduct";
import type { Session } from "../session";

export type PriceRequest = Omit<PriceEntry, "storeId"> & {
  id: string;
  product: ProductReference;
  /** A store that does not exist yet is created. */
  storeName: string;
};

/** Adds a record, or with the `id` of an existing one corrects it. Repeating it adds nothing. */
export function recordPrice({ database, services }: Session, request: PriceRequest): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const store = await ensureStore(transaction, services, request.storeName);
    const product = await resolveProduct(transaction, request.product);
    await savePriceRecords(transaction, [{ ...request, product, storeId: store.id }]);
  });
}

export function removePrice({ database }: Session, recordId: string): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await deletePriceRecord(transaction, recordId);
    await deleteProductsWithoutPrices(transaction);
  });
}
