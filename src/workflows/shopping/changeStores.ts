import { deleteProductsWithoutPrices } from "@db/repositories/priceRepository";
import { deleteStore, getStores, saveStore } from "@db/repositories/storeRepository";
import { findStoreByName, type Store } from "@domain/prices/store";

import type { Session } from "../session";

/** If a store already has that name, resolves to it, so that its prices are not split in two. */
export function createStore(
  { database, services }: Session,
  fields: Omit<Store, "id">,
): Promise<Store> {
  return database.runInTransaction(async (transaction) => {
    const existingStore = findStoreByName(await getStores(transaction), fields.name);
    if (existingStore) return existingStore;
    const store = { ...fields, id: services.generateId() };
    await saveStore(transaction, store);
    return store;
  });
}

/** Deletes the store with its price records. */
export function removeStore({ database }: Session, storeId: string): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await deleteStore(transaction, storeId);
    await deleteProductsWithoutPrices(transaction);
  });
}
