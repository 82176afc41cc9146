import { normalizeText } from "../text/normalize";

export type Store = { id: string; name: string; isFavourite: boolean };

export type StoreSummary = Store & { priceCount: number };

/** Ignores case, accents and spacing. */
export function findStoreByName(stores: readonly Store[], name: string): Store | undefined {
  return stores.find((store) => normalizeText(store.name) === normalizeText(name));
}
