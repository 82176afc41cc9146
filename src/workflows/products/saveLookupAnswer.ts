import { fetchProductPhoto, type ProductAnswer } from "@api/openFoodFactsClient";
import { hasProductPhoto, saveProductPhoto } from "@db/repositories/productPhotoRepository";
import { markProductNotFound, saveProductFacts } from "@db/repositories/productRepository";
import type { ProductFacts } from "@domain/product/productFacts";

import { analyzeAndSaveProduct } from "./analyzeStoredProducts";
import { propagateProduct } from "./propagateProduct";
import type { Session } from "../session";

/** Stores the provider's answer together with its analysis, so that no read sees one alone. */
export function saveLookupAnswer(
  { database, services }: Session,
  barcode: string,
  answer: ProductAnswer,
): Promise<void> {
  const now = services.clock.getNow();
  return database.runInTransaction(async (transaction) => {
    if (answer.status === "not_found") return markProductNotFound(transaction, barcode, now);
    await saveProductFacts(transaction, barcode, answer.facts, now);
    await analyzeAndSaveProduct(transaction, barcode, answer.facts);
    await propagateProduct(transaction, barcode);
  });
}

/** Does nothing offline or if the photo is already stored. A failed download keeps the old one. */
export async function downloadProductPhoto(
  { database, services, signal }: Session,
  barcode: string,
  { imageUrl }: ProductFacts,
): Promise<void> {
  if (imageUrl === null || !services.network.isOnline()) return;
  if (await hasProductPhoto(database, barcode, imageUrl)) return;
  const dataUri = await fetchProductPhoto(services.http, imageUrl, signal);
  if (dataUri !== null) await saveProductPhoto(database, barcode, imageUrl, dataUri);
}
