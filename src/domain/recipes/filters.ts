import { COURSES, type Course } from "@data/recipes/recipeDefinition";

import { suitsDiet } from "./dietaryFit";
import type { RecipeMatch } from "./ranking";
import type { Recipe } from "./recipe";
import { getFoodName } from "../catalog/food";
import type { DietaryProfile } from "../profile/profile";
import { normalizeText } from "../text/normalize";

const MAX_QUICK_MINUTES = 20;

const CONDITIONS = {
  nothingMissing: ({ missingIds }: RecipeMatch) => missingIds.length === 0,
  quick: ({ recipe }: RecipeMatch) => recipe.minutes <= MAX_QUICK_MINUTES,
  vegetarian: ({ recipe }: RecipeMatch) => suitsDiet(recipe, "vegetarian"),
  vegan: ({ recipe }: RecipeMatch) => suitsDiet(recipe, "vegan"),
};
type Condition = keyof typeof CONDITIONS;

const CONDITION_NAMES = Object.keys(CONDITIONS) as Condition[];

export type RecipeFilter = Condition | Course;

const IMPLIED_CONDITIONS: Partial<Record<DietaryProfile["diet"], Condition[]>> = {
  vegetarian: ["vegetarian"],
  vegan: ["vegetarian", "vegan"],
};

/** Leaves out the filters that every recipe allowed by `diet` passes. */
export function listRecipeFilters(diet: DietaryProfile["diet"]): RecipeFilter[] {
  const conditions = CONDITION_NAMES.filter((name) => !IMPLIED_CONDITIONS[diet]?.includes(name));
  return [...conditions, ...COURSES];
}

export type RecipeSearch = { text: string; filters: RecipeFilter[] };

function getSearchText({ title, ingredients, language }: Recipe): string {
  const names = ingredients.map(({ foodId }) => getFoodName(foodId, language));
  return normalizeText([title, ...names].join(" "));
}

/** Whether `word` starts a word of `text`: "oeuf" finds "œufs" and not "bœuf". */
function hasWordPrefix(text: string, word: string): boolean {
  return ` ${text.replace(/['-]/g, " ")}`.includes(` ${word}`);
}

/** Keeps the matches that meet every condition, any chosen course, and every search word. */
export function filterMatches(
  matches: readonly RecipeMatch[],
  { text, filters }: RecipeSearch,
): RecipeMatch[] {
  const conditions = CONDITION_NAMES.filter((name) => filters.includes(name));
  const courses = COURSES.filter((course) => filters.includes(course));
  const words = normalizeText(text)
    .split(/[ ',-]/)
    .filter(Boolean);
  return matches.filter((match) => {
    if (courses.length > 0 && !courses.includes(match.recipe.course)) return false;
    if (!conditions.every((name) => CONDITIONS[name](match))) return false;
    if (words.length === 0) return true;
    const searchText = getSearchText(match.recipe);
    return words.every((word) => hasWordPrefix(searchText, word));
  });
}
