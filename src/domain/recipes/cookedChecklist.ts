import type { StockIndex } from "./ingredientStock";
import type { Ingredient, RecipeAmount } from "./recipe";
import { getFood } from "../catalog/food";
import type { StockItem } from "../stock/stockItem";

export type ChecklistEntry = { item: StockItem; isLikelyFinished: boolean };

const RECIPE_EQUIVALENTS = {
  pcs: { unit: "pcs", factor: 1 },
  g: { unit: "g", factor: 1 },
  kg: { unit: "g", factor: 1000 },
  ml: { unit: "ml", factor: 1 },
  l: { unit: "ml", factor: 1000 },
} as const;

function isUsedUp(item: StockItem, amount: RecipeAmount | null): boolean {
  // "1 pcs" is the default quantity, and may be a whole box of eggs.
  if (item.unit === "pcs" && item.quantity === "1") return false;
  const { unit, factor } = RECIPE_EQUIVALENTS[item.unit];
  return amount?.unit === unit && amount.quantity >= Number(item.quantity) * factor;
}

/** Lists each usable item once. Only an ingredient's most urgent item can be marked as finished. */
export function buildCookedChecklist(
  ingredients: readonly Ingredient[],
  stockIndex: StockIndex<StockItem>,
): ChecklistEntry[] {
  const entries = new Map<string, ChecklistEntry>();
  for (const { foodId, amount } of ingredients) {
    if (getFood(foodId).isStaple) continue;
    stockIndex.get(foodId)?.usableItems.forEach(({ item }, index) => {
      if (entries.has(item.id)) return;
      entries.set(item.id, { item, isLikelyFinished: index === 0 && isUsedUp(item, amount) });
    });
  }
  return [...entries.values()];
}
