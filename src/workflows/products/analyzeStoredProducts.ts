import type { Executor } from "@db/Database";
import {
  findProduct,
  listUnanalyzedBarcodes,
  saveProductAnalysis,
} from "@db/repositories/productRepository";
import { identifyProduct } from "@domain/catalog/identifyProduct";
import type { ProductFacts } from "@domain/product/productFacts";
import { analyzeProduct } from "@domain/safety/analyzeProduct";

import type { Session } from "../session";

const BATCH_SIZE = 10;

export function analyzeAndSaveProduct(
  executor: Executor,
  barcode: string,
  facts: ProductFacts,
): Promise<void> {
  return saveProductAnalysis(executor, barcode, analyzeProduct(facts), identifyProduct(facts));
}

/**
 * Analyses the products that an app update or a restored backup left without a current analysis.
 * Until then their verdict is `pending`.
 */
export async function analyzeStoredProducts({
  database,
  services,
  signal,
}: Session): Promise<void> {
  const barcodes = await listUnanalyzedBarcodes(database);
  for (let offset = 0; offset < barcodes.length && !signal.aborted; offset += BATCH_SIZE) {
    await database.runInTransaction(async (transaction) => {
      for (const barcode of barcodes.slice(offset, offset + BATCH_SIZE)) {
        const product = await findProduct(transaction, barcode);
        if (product?.facts) await analyzeAndSaveProduct(transaction, barcode, product.facts);
      }
    });
    await services.clock.sleep(0, signal);
  }
}
