import { useSyncExternalStore } from "react";

import { useSession } from "@contexts/SessionContext";
import { findProductPhoto } from "@db/repositories/productPhotoRepository";
import { findProduct, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { getLookupState, type LookupState } from "@domain/product/lookupState";
import type { LookupStatus, ProductCorrection } from "@domain/product/product";
import { correctProduct } from "@workflows/products/correctProduct";
import { getLookupQueue } from "@workflows/products/LookupQueue";
import { requestProductLookup } from "@workflows/products/requestProductLookup";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useIsOnline } from "./useIsOnline";
import { useSessionMutation } from "./useSessionMutation";

/** `data` is `null` until a lookup of `barcode` has been requested. */
export function useProductQuery(barcode: string) {
  return useDatabaseQuery({
    queryKey: ["product", barcode],
    tables: PRODUCT_TABLES,
    read: ({ database }) => findProduct(database, barcode),
  });
}

export function useProductPhotoQuery(barcode: string | null) {
  return useDatabaseQuery({
    queryKey: ["productPhoto", barcode],
    tables: ["product_photos"],
    enabled: barcode !== null,
    read: async ({ database }) => (barcode === null ? null : findProductPhoto(database, barcode)),
  });
}

export function useLookupState(barcode: string, status: LookupStatus = "pending"): LookupState {
  const queue = getLookupQueue(useSession());
  const isOnline = useIsOnline();
  const activity = useSyncExternalStore(
    (listener) => queue.subscribe(listener),
    () => queue.getActivity(barcode),
  );
  return getLookupState(status, activity, isOnline);
}

export function useRequestProductLookupMutation() {
  return useSessionMutation(requestProductLookup);
}

export function useCorrectProductMutation(barcode: string) {
  return useSessionMutation(({ database }, correction: ProductCorrection) =>
    database.runInTransaction((transaction) => correctProduct(transaction, barcode, correction)),
  );
}
