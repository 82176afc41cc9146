import type { Executor } from "@db/Database";
import { getProductSummaries, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { getOpenMatchKinds, OPEN_MATCH_TABLES } from "@db/repositories/recallMatchRepository";
import {
  listActiveStockItems,
  STOCK_TABLE,
  type StockFilter,
  type StockRange,
} from "@db/repositories/stockRepository";
import type { ProductSummary } from "@domain/product/product";
import { hasDietaryRules, type DietaryProfile } from "@domain/profile/profile";
import type { MatchKind } from "@domain/recalls/recallMatch";
import { analyzeName } from "@domain/safety/analyzeProduct";
import { getSafetyVerdict, type SafetyVerdict } from "@domain/safety/verdict";
import type { StockItem } from "@domain/stock/stockItem";

/** A stock item with the warnings that its row shows. */
export type StockEntry = {
  item: StockItem;
  verdict: SafetyVerdict | null;
  recallKind: MatchKind | null;
};

export const STOCK_ENTRY_TABLES = [STOCK_TABLE, ...PRODUCT_TABLES, ...OPEN_MATCH_TABLES];

/** An item without a barcode has no label to check, so only a warning from its name is shown. */
function getItemVerdict(
  { barcode, name }: StockItem,
  products: Map<string, ProductSummary>,
  profile: DietaryProfile,
): SafetyVerdict | null {
  if (!hasDietaryRules(profile)) return null;
  if (barcode !== null) return getSafetyVerdict(products.get(barcode)?.analysis ?? null, profile);
  const verdict = getSafetyVerdict(analyzeName(name), profile);
  return verdict.reasons.length > 0 ? verdict : null;
}

export async function readStockEntries(
  executor: Executor,
  filter: StockFilter,
  range?: StockRange,
): Promise<StockEntry[]> {
  const items = await listActiveStockItems(executor, filter, range);
  const profile = await getProfile(executor);
  const barcodes = hasDietaryRules(profile) ? items.flatMap((item) => item.barcode ?? []) : [];
  const products = await getProductSummaries(executor, barcodes);
  const recallKinds = await getOpenMatchKinds(
    executor,
    items.map((item) => item.id),
  );
  return items.map((item) => ({
    item,
    verdict: getItemVerdict(item, products, profile),
    recallKind: recallKinds.get(item.id) ?? null,
  }));
}
