import type { Executor } from "@db/Database";
import { getProductSummaries } from "@db/repositories/productRepository";
import { getRecalledItemIds } from "@db/repositories/recallMatchRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { hasDietaryRules, type Profile } from "@domain/profile/profile";
import { indexStock, type IngredientItem, type StockIndex } from "@domain/recipes/ingredientStock";
import { analyzeName } from "@domain/safety/analyzeProduct";

/** Indexes `items`, which are in order of due date, with their recall matches and analyses. */
export async function readStockIndex<Item extends IngredientItem>(
  executor: Executor,
  items: readonly Item[],
  profile: Profile,
  today: CalendarDate,
): Promise<StockIndex<Item>> {
  const recalledIds = await getRecalledItemIds(
    executor,
    items.map(({ id }) => id),
  );
  const needsAnalysis = hasDietaryRules(profile);
  const barcodes = needsAnalysis ? items.flatMap(({ barcode }) => barcode ?? []) : [];
  const products = await getProductSummaries(executor, barcodes);

  const candidates = items.flatMap((item) => {
    if (!item.foodId) return [];
    const product = item.barcode ? products.get(item.barcode) : undefined;
    const analysis = needsAnalysis ? (product?.analysis ?? analyzeName(item.name)) : null;
    return [{ item, foodId: item.foodId, analysis, isRecalled: recalledIds.has(item.id) }];
  });
  return indexStock(candidates, profile, today);
}
