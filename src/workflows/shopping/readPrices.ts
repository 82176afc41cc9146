import type { Executor } from "@db/Database";
import {
  getCurrentPrices,
  getPriceHistory,
  searchPricedProducts,
} from "@db/repositories/priceRepository";
import { getProductSummaries, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { rankCurrentPrices } from "@domain/prices/priceComparison";
import type { PricedProduct, PriceRecord } from "@domain/prices/priceRecord";
import { getProductKey, type ProductReference } from "@domain/prices/productKey";
import type { ProductSummary } from "@domain/product/product";

export const PRICE_TABLES = ["priced_products", "price_records", "stores", ...PRODUCT_TABLES];

/** `records` is latest first. */
export type ProductPrices = { records: PriceRecord[]; summary: ProductSummary | null };

export type PriceIndexEntry = PricedProduct & {
  summary: ProductSummary | null;
  /** Each store's latest record, lowest first. */
  currentPrices: PriceRecord[];
};

export async function readProductPrices(
  executor: Executor,
  product: ProductReference,
): Promise<ProductPrices> {
  const records = await getPriceHistory(executor, getProductKey(product));
  const summaries = await getProductSummaries(executor, product.barcode ? [product.barcode] : []);
  return { records, summary: summaries.get(product.barcode ?? "") ?? null };
}

export async function readPriceIndexPage(
  executor: Executor,
  searchText: string,
  page: { limit: number; offset: number },
): Promise<PriceIndexEntry[]> {
  const products = await searchPricedProducts(executor, searchText, page);
  const barcodes = products.flatMap((product) => product.barcode ?? []);
  const summaries = await getProductSummaries(executor, barcodes);
  const productKeys = products.map((product) => product.productKey);
  const pricesByProduct = await getCurrentPrices(executor, productKeys);
  return products.map((product) => ({
    ...product,
    summary: summaries.get(product.barcode ?? "") ?? null,
    currentPrices: rankCurrentPrices(pricesByProduct.get(product.productKey) ?? []),
  }));
}
