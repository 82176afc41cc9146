import { getOrCreateProduct } from "@db/repositories/productRepository";
import { isLookupDue } from "@domain/product/product";

import { analyzeAndSaveProduct } from "./analyzeStoredProducts";
import { getLookupQueue } from "./LookupQueue";
import { downloadProductPhoto } from "./saveLookupAnswer";
import type { Session } from "../session";

/**
 * Ensures that `barcode` has a product row, and queues a lookup if it has no answer yet or an
 * answer older than 7 days. Resolves without waiting for the network.
 */
export async function requestProductLookup(session: Session, barcode: string): Promise<void> {
  const { database, services } = session;
  const product = await getOrCreateProduct(database, barcode);
  if (product.facts && product.analysis === "pending") {
    await analyzeAndSaveProduct(database, barcode, product.facts);
  }

  if (isLookupDue(product.fetchedAt, services.clock.getNow())) {
    void getLookupQueue(session).enqueue(barcode);
  } else if (product.facts) {
    // The illustration stands in for a missing photo, and the next request tries again.
    downloadProductPhoto(session, barcode, product.facts).catch(() => undefined);
  }
}
