import type { Executor } from "@db/Database";
import { getOrCreateProduct, mergeProductCorrection } from "@db/repositories/productRepository";
import type { ProductCorrection } from "@domain/product/product";

import { propagateProduct } from "./propagateProduct";

/**
 * Saves the user's edit of a product, or a manual product: a correction of a barcode that has no
 * facts. A pending lookup still runs, so the provider's allergens are added when it answers.
 */
export async function correctProduct(
  transaction: Executor,
  barcode: string,
  correction: ProductCorrection,
): Promise<void> {
  await getOrCreateProduct(transaction, barcode);
  await mergeProductCorrection(transaction, barcode, correction);
  await propagateProduct(transaction, barcode);
}
