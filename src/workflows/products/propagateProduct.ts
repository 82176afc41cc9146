import type { Executor } from "@db/Database";
import { renamePricedProduct } from "@db/repositories/priceRepository";
import { findProduct } from "@db/repositories/productRepository";
import { toStockSubject } from "@domain/product/product";

import { completeStockItems } from "../stock/completeStockItems";

/** Passes the current name and food of `barcode` to the stock and prices saved without them. */
export async function propagateProduct(transaction: Executor, barcode: string): Promise<void> {
  const product = await findProduct(transaction, barcode);
  if (!product) return;
  await completeStockItems(transaction, toStockSubject(product));
  if (product.name) await renamePricedProduct(transaction, barcode, product.name);
}
