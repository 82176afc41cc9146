import type { FoodId } from "@data/catalog/foods";

import type { Ingredient, Recipe, RecipeAmount } from "./recipe";

const MAX_SERVINGS = 16;

/** From this many grams or millilitres, a scaled amount is rounded to a multiple of 5. */
const MIN_COARSE_MEASURE = 20;

const INDIVISIBLE_FOOD_IDS: readonly FoodId[] = ["egg", "bay_leaf", "burger_bun", "wheat_tortilla"];

export type ServingsRange = { minimum: number; maximum: number; step: number };

export function getServingsRange({ servings, scalesByBatch }: Recipe): ServingsRange {
  const step = scalesByBatch ? servings : 1;
  return { minimum: step, maximum: MAX_SERVINGS - (MAX_SERVINGS % step), step };
}

function getRoundingIncrement(foodId: FoodId, { quantity, unit }: RecipeAmount): number {
  if (unit === "g" || unit === "ml") return quantity < MIN_COARSE_MEASURE ? 1 : 5;
  if (unit === "tbsp" || unit === "tsp") return 0.25;
  return unit === "pcs" && !INDIVISIBLE_FOOD_IDS.includes(foodId) ? 0.25 : 1;
}

/** Rounds each amount to what a cook can measure, and never to zero. */
export function scaleIngredients(recipe: Recipe, servings: number): Ingredient[] {
  return recipe.ingredients.map(({ foodId, amount }) => {
    if (!amount) return { foodId, amount };
    const exact = { ...amount, quantity: (amount.quantity * servings) / recipe.servings };
    const increment = getRoundingIncrement(foodId, exact);
    const quantity = Math.max(1, Math.round(exact.quantity / increment)) * increment;
    return { foodId, amount: { ...amount, quantity } };
  });
}
