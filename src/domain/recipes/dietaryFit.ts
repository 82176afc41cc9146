import type { FoodId } from "@data/catalog/foods";
import { ALLERGEN_IDS, type AllergenId } from "@data/vocabulary";

import type { Recipe } from "./recipe";
import { getFood } from "../catalog/food";
import { hasDietaryRules, type DietaryProfile } from "../profile/profile";
import { findViolations, type Severity } from "../safety/dietRules";

/** Judges what `foodId` usually contains. Returns `null` if `profile` allows all of it. */
export function getFoodSeverity(foodId: FoodId, profile: DietaryProfile): Severity | null {
  const { allergenIds, dietFlags } = getFood(foodId);
  if (allergenIds.length + dietFlags.length === 0) return null;
  const violations = findViolations([...allergenIds, ...dietFlags], profile);
  if (violations.length === 0) return null;
  return violations.some(({ severity }) => severity === "conflict") ? "conflict" : "caution";
}

/** Keeps the recipes that have no ingredient in conflict with `profile`. */
export function filterAllowedRecipes(
  recipes: readonly Recipe[],
  profile: DietaryProfile,
): Recipe[] {
  const foodIds = new Set(
    recipes.flatMap(({ ingredients }) => ingredients.map(({ foodId }) => foodId)),
  );
  const conflictingIds = new Set(
    [...foodIds].filter((foodId) => getFoodSeverity(foodId, profile) === "conflict"),
  );
  return recipes.filter(
    ({ ingredients }) => !ingredients.some(({ foodId }) => conflictingIds.has(foodId)),
  );
}

export function isRecipeAllowed({ ingredients }: Recipe, profile: DietaryProfile): boolean {
  return ingredients.every(({ foodId }) => getFoodSeverity(foodId, profile) !== "conflict");
}

/** Whether only the pack can tell if `foodId` suits `profile`, as with a stock cube or rennet. */
export function needsLabelCheck(foodId: FoodId, profile: DietaryProfile): boolean {
  if (!hasDietaryRules(profile)) return false;
  const { isCompound, dietFlags } = getFood(foodId);
  const needsCertification =
    (profile.diet === "halal" || profile.diet === "kosher") && dietFlags.includes("meat");
  return isCompound || needsCertification || getFoodSeverity(foodId, profile) === "caution";
}

export function listRecipeAllergens({ ingredients }: Recipe): AllergenId[] {
  const allergenIds = new Set(ingredients.flatMap(({ foodId }) => getFood(foodId).allergenIds));
  return ALLERGEN_IDS.filter((allergenId) => allergenIds.has(allergenId));
}

export function suitsDiet(recipe: Recipe, diet: "vegetarian" | "vegan"): boolean {
  return isRecipeAllowed(recipe, { allergens: [], diet });
}
