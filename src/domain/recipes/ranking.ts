import type { FoodId } from "@data/catalog/foods";

import { findSubstituteId, type StockIndex } from "./ingredientStock";
import type { Recipe } from "./recipe";
import { getFood } from "../catalog/food";

/** A recipe against the stock. Staples are in none of the lists. */
export type RecipeMatch = {
  recipe: Recipe;
  /** One per ingredient in stock: its food, or the stocked food that replaces it. */
  usedIds: FoodId[];
  /** The subset of `usedIds` that has a `soon` or `expired` item. */
  useFirstIds: FoodId[];
  /** The subset of `useFirstIds` that has an `expired` item. */
  checkFirstIds: FoodId[];
  missingIds: FoodId[];
  score: number;
};

export function matchRecipe(recipe: Recipe, stockIndex: StockIndex): RecipeMatch {
  const usedIds: FoodId[] = [];
  const useFirstIds: FoodId[] = [];
  const checkFirstIds: FoodId[] = [];
  const missingIds: FoodId[] = [];
  for (const { foodId } of recipe.ingredients) {
    if (getFood(foodId).isStaple) continue;
    // Items are in order of due date, so the first is the most urgent.
    const usableItem = stockIndex.get(foodId)?.usableItems[0];
    if (!usableItem) {
      missingIds.push(foodId);
      continue;
    }
    const usedId = findSubstituteId(usableItem.item, foodId) ?? foodId;
    usedIds.push(usedId);
    if (usableItem.state !== "fresh") useFirstIds.push(usedId);
    if (usableItem.state === "expired") checkFirstIds.push(usedId);
  }
  const score = 2 * useFirstIds.length + usedIds.length - missingIds.length;
  return { recipe, usedIds, useFirstIds, checkFirstIds, missingIds, score };
}

export function usesUrgentFood(match: RecipeMatch): boolean {
  return match.useFirstIds.length > 0;
}

function compareMatches(left: RecipeMatch, right: RecipeMatch): number {
  return (
    Number(usesUrgentFood(right)) - Number(usesUrgentFood(left)) ||
    right.score - left.score ||
    left.missingIds.length - right.missingIds.length
  );
}

/** Recipes that use urgent food first, then by score. Equal recipes keep their order. */
export function rankRecipes(recipes: readonly Recipe[], stockIndex: StockIndex): RecipeMatch[] {
  return recipes.map((recipe) => matchRecipe(recipe, stockIndex)).sort(compareMatches);
}
