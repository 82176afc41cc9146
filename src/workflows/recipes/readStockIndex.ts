import type { FoodId } from "@data/catalog/foods";
import type { Executor } from "@db/Database";
import { getProductSummaries } from "@db/repositories/productRepository";
import { getRecalledItemIds } from "@db/repositories/recallMatchRepository";
import { listActiveStockItems } from "@db/repositories/stockRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { hasDietaryRules, type Profile } from "@domain/profile/profile";
import { indexStock, type StockCandidate, type StockIndex } from "@domain/recipes/ingredientStock";
import { analyzeName } from "@domain/safety/analyzeProduct";
import type { StockItem } from "@domain/stock/stockItem";

type MappedItem = StockItem & { foodId: FoodId };

/** Reads the tables of `STOCK_ENTRY_TABLES`. Products are read only if the profile has rules. */
export async function readStockIndex(
  executor: Executor,
  profile: Profile,
  today: CalendarDate,
): Promise<StockIndex> {
  const activeItems = await listActiveStockItems(executor);
  const items = activeItems.filter((item): item is MappedItem => item.foodId !== null);
  const recalledIds = await getRecalledItemIds(
    executor,
    items.map(({ id }) => id),
  );
  const needsAnalysis = hasDietaryRules(profile);
  const barcodes = needsAnalysis ? items.flatMap(({ barcode }) => barcode ?? []) : [];
  const products = await getProductSummaries(executor, barcodes);

  const candidates = items.map((item): StockCandidate => {
    const product = item.barcode ? products.get(item.barcode) : undefined;
    const analysis = needsAnalysis ? (product?.analysis ?? analyzeName(item.name)) : null;
    return { item, foodId: item.foodId, analysis, isRecalled: recalledIds.has(item.id) };
  });
  return indexStock(candidates, profile, today);
}
