import type { Executor } from "@db/Database";
import { getProductSummaries, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { getRecalledItemIds, OPEN_MATCH_TABLES } from "@db/repositories/recallMatchRepository";
import { listActiveStockItems, STOCK_TABLE } from "@db/repositories/stockRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { hasDietaryRules, type Profile } from "@domain/profile/profile";
import { indexStock, type StockCandidate, type StockIndex } from "@domain/recipes/ingredientStock";
import { analyzeName } from "@domain/safety/analyzeProduct";

export const STOCK_INDEX_TABLES = [STOCK_TABLE, ...PRODUCT_TABLES, ...OPEN_MATCH_TABLES];

export async function readStockIndex(
  executor: Executor,
  profile: Profile,
  today: CalendarDate,
): Promise<StockIndex> {
  const items = await listActiveStockItems(executor);
  const recalledIds = await getRecalledItemIds(
    executor,
    items.map(({ id }) => id),
  );
  const needsAnalysis = hasDietaryRules(profile);
  const barcodes = needsAnalysis ? items.flatMap(({ barcode }) => barcode ?? []) : [];
  const products = await getProductSummaries(executor, barcodes);

  const candidates = items.flatMap((item): StockCandidate[] => {
    if (!item.foodId) return [];
    const product = item.barcode ? products.get(item.barcode) : undefined;
    const analysis = needsAnalysis ? (product?.analysis ?? analyzeName(item.name)) : null;
    return [{ item, foodId: item.foodId, analysis, isRecalled: recalledIds.has(item.id) }];
  });
  return indexStock(candidates, profile, today);
}
