import { listIngredientItems } from "@db/repositories/ingredientItemRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { countActiveStockItems } from "@db/repositories/stockRepository";
import { addCalendarDays, type CalendarDate } from "@domain/date/calendarDate";
import { filterAllowedRecipes } from "@domain/recipes/dietaryFit";
import { rankRecipes, usesUrgentFood, type RecipeMatch } from "@domain/recipes/ranking";

import { fetchRecipes } from "./fetchRecipes";
import { readStockIndex } from "./readStockIndex";
import type { Session } from "../session";

export type RecipeSuggestions = {
  matches: RecipeMatch[];
  /** The number of recipes that conflict with the profile. */
  hiddenCount: number;
  /** The source failed, and `matches` come from the cache. */
  isCached: boolean;
};

export async function suggestRecipes(
  session: Session,
  today: CalendarDate,
): Promise<RecipeSuggestions> {
  const profile = await getProfile(session.database);
  const items = await listIngredientItems(session.database);
  const stockIndex = await readStockIndex(session.database, items, profile, today);
  const { recipes, isCached } = await fetchRecipes(session, stockIndex, profile.language);
  const matches = rankRecipes(filterAllowedRecipes(recipes, profile), stockIndex);
  return { matches, hiddenCount: recipes.length - matches.length, isCached };
}

/** The best recipe that uses urgent food. With nothing due, the recipes are not even loaded. */
export async function findTopRecipe(
  session: Session,
  today: CalendarDate,
): Promise<RecipeMatch | null> {
  const { warnDays } = await getProfile(session.database);
  const lastDate = addCalendarDays(today, warnDays);
  if ((await countActiveStockItems(session.database, { kind: "due", lastDate })) === 0) return null;
  // Lets Home draw before the recipes load.
  await session.services.clock.sleep(0);
  const [topMatch] = (await suggestRecipes(session, today)).matches;
  return topMatch && usesUrgentFood(topMatch) ? topMatch : null;
}
