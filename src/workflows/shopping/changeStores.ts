import type { Executor } from "@db/Database";
import { deleteProductsWithoutPrices } from "@db/repositories/priceRepository";
import { setShoppingListStore } from "@db/repositories/shoppingListRepository";
import { deleteStore, getStores, saveStore } from "@db/repositories/storeRepository";
import { findStoreByName, type Store } from "@domain/prices/store";
import type { Services } from "@services/Services";

import type { Session } from "../session";

/** Resolves to the store named `name`, creating it if there is none. */
export async function ensureStore(
  transaction: Executor,
  { generateId }: Services,
  name: string,
): Promise<Store> {
  const existingStore = findStoreByName(await getStores(transaction), name);
  if (existingStore) return existingStore;
  const store = { id: generateId(), name, isFavourite: false };
  await saveStore(transaction, store);
  return store;
}

/** Adds a store, or with the `id` of an existing one changes it. */
export function writeStore(
  { database, services }: Session,
  { id, name, isFavourite }: Omit<Store, "id"> & { id?: string },
): Promise<Store> {
  return database.runInTransaction(async (transaction) => {
    const storeId = id ?? (await ensureStore(transaction, services, name)).id;
    const store = { id: storeId, name, isFavourite };
    await saveStore(transaction, store);
    return store;
  });
}

/** Sets the store at which a list is shopped. A store that does not exist yet is created. */
export function selectListStore(
  { database, services }: Session,
  listId: string,
  storeName: string,
): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const store = await ensureStore(transaction, services, storeName);
    await setShoppingListStore(transaction, listId, store.id);
  });
}

/** Deletes the store with its price records. */
export function removeStore({ database }: Session, storeId: string): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await deleteStore(transaction, storeId);
    await deleteProductsWithoutPrices(transaction);
  });
}
