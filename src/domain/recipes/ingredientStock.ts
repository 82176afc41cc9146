import { FOOD_IDS, type FoodId } from "@data/catalog/foods";
import { SUBSTITUTIONS } from "@data/recipes/substitutions";

import { getFoodSeverity } from "./dietaryFit";
import type { Ingredient } from "./recipe";
import { getFoodLineage } from "../catalog/food";
import type { CalendarDate } from "../date/calendarDate";
import { getExpiryState, type ExpiryState } from "../expiry/expiryState";
import { hasDietaryRules, type DietaryProfile, type Profile } from "../profile/profile";
import type { ProductAnalysis } from "../safety/productAnalysis";
import { getSafetyVerdict } from "../safety/verdict";
import type { StockItem } from "../stock/stockItem";

/** What ranking needs of a stock item. */
export type IngredientItem = Pick<
  StockItem,
  | "id"
  | "barcode"
  | "name"
  | "foodId"
  | "dateType"
  | "isDateEstimated"
  | "expiryDate"
  | "useWithinDate"
>;

/** An active item that maps to a food, with what is known about its safety. */
export type StockCandidate<Item = IngredientItem> = {
  item: Item;
  foodId: FoodId;
  analysis: ProductAnalysis | "pending" | null;
  isRecalled: boolean;
};

export type ExclusionReason = "recalled" | "past_use_by" | "profile";

/** The stock that matches one ingredient, each list in the order of the candidates. */
export type IngredientStock<Item> = {
  usableItems: { item: Item; state: ExpiryState }[];
  excludedItems: { item: Item; reason: ExclusionReason }[];
};

export type StockIndex<Item = IngredientItem> = ReadonlyMap<FoodId, IngredientStock<Item>>;

function isPastUseBy(
  { dateType, isDateEstimated, expiryDate }: IngredientItem,
  today: CalendarDate,
) {
  return dateType === "use_by" && !isDateEstimated && expiryDate !== null && expiryDate < today;
}

function mayBreakProfile({ foodId, analysis }: StockCandidate, profile: DietaryProfile): boolean {
  if (!hasDietaryRules(profile)) return false;
  const { status, reasons, dataGap } = getSafetyVerdict(analysis, profile);
  if (reasons.length > 0) return true;
  // A pack whose ingredients were read settles a doubt about its food, but never a conflict.
  const wasPackRead = status !== "pending" && dataGap === null;
  const severity = getFoodSeverity(foodId, profile);
  return severity === "conflict" || (severity === "caution" && !wasPackRead);
}

function findExclusionReason(
  candidate: StockCandidate,
  profile: DietaryProfile,
  today: CalendarDate,
): ExclusionReason | null {
  if (candidate.isRecalled) return "recalled";
  if (isPastUseBy(candidate.item, today)) return "past_use_by";
  return mayBreakProfile(candidate, profile) ? "profile" : null;
}

/** The ingredients that a stocked `foodId` can serve as. */
function listServedIngredientIds(foodId: FoodId): FoodId[] {
  return [...getFoodLineage(foodId), ...(SUBSTITUTIONS[foodId] ?? [])];
}

/** The food of `item` if it only replaces `ingredientId`, or `null` if it is one of its kinds. */
export function findSubstituteId({ foodId }: IngredientItem, ingredientId: FoodId): FoodId | null {
  return foodId && !getFoodLineage(foodId).includes(ingredientId) ? foodId : null;
}

/** The foods that can serve as at least one of `ingredients`. */
export function listMatchingFoodIds(ingredients: readonly Ingredient[]): FoodId[] {
  const ingredientIds = new Set(ingredients.map(({ foodId }) => foodId));
  return FOOD_IDS.filter((foodId) =>
    listServedIngredientIds(foodId).some((id) => ingredientIds.has(id)),
  );
}

/** Files each candidate under every ingredient that it can serve as. */
export function indexStock<Item extends IngredientItem>(
  candidates: readonly StockCandidate<Item>[],
  profile: DietaryProfile & Pick<Profile, "warnDays">,
  today: CalendarDate,
): StockIndex<Item> {
  const index = new Map<FoodId, IngredientStock<Item>>();
  for (const candidate of candidates) {
    const { item, foodId } = candidate;
    const reason = findExclusionReason(candidate, profile, today);
    const state = getExpiryState(item, today, profile.warnDays);
    for (const ingredientId of listServedIngredientIds(foodId)) {
      const stock = index.get(ingredientId) ?? { usableItems: [], excludedItems: [] };
      index.set(ingredientId, stock);
      if (reason) stock.excludedItems.push({ item, reason });
      else stock.usableItems.push({ item, state });
    }
  }
  return index;
}

export function listUsableFoodIds(stockIndex: StockIndex): FoodId[] {
  return [...stockIndex]
    .filter(([, { usableItems }]) => usableItems.length > 0)
    .map(([foodId]) => foodId);
}
