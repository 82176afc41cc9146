import type { Executor } from "@db/Database";
import { findProduct } from "@db/repositories/productRepository";
import { toStockSubject } from "@domain/product/product";

import { completeStockItems } from "../stock/completeStockItems";

/** Passes the current name and food of `barcode` to the items that were stocked without them. */
export async function completeProductStock(transaction: Executor, barcode: string): Promise<void> {
  const product = await findProduct(transaction, barcode);
  if (product) await completeStockItems(transaction, toStockSubject(product));
}
