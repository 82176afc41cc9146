import type { Language } from "@data/vocabulary";
import { getProfile } from "@db/repositories/profileRepository";
import { listActiveStockItems } from "@db/repositories/stockRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { isRecipeAllowed } from "@domain/recipes/dietaryFit";
import { listMatchingFoodIds, type StockIndex } from "@domain/recipes/ingredientStock";
import { matchRecipe, type RecipeMatch } from "@domain/recipes/ranking";
import type { StockItem } from "@domain/stock/stockItem";
import type { Translator } from "@services/translator/Translator";

import { findFetchedRecipe } from "./fetchRecipes";
import { readStockIndex } from "./readStockIndex";
import { suggestRecipes } from "./suggestRecipes";
import type { Session } from "../session";

export type TranslatedSteps = { texts: string[]; language: Language };

export type RecipeDetail = RecipeMatch & {
  /** Only the items that match an ingredient of the recipe. */
  stockIndex: StockIndex<StockItem>;
  steps: TranslatedSteps;
};

/** Falls back to the English source if the translator fails. */
async function translateSteps(
  translator: Translator,
  texts: string[],
  language: Language,
): Promise<TranslatedSteps> {
  if (language === "en") return { texts, language };
  try {
    return { texts: await translator.translate(texts, language), language };
  } catch {
    return { texts, language: "en" };
  }
}

/** Resolves to `null` if the source has no recipe `recipeId`, or it conflicts with the profile. */
export async function findRecipeDetail(
  session: Session,
  recipeId: number,
  today: CalendarDate,
): Promise<RecipeDetail | null> {
  const profile = await getProfile(session.database);
  const recipe =
    findFetchedRecipe(session, recipeId, profile.language) ??
    (await suggestRecipes(session, today)).matches.find((match) => match.recipe.id === recipeId)
      ?.recipe;
  if (!recipe || !isRecipeAllowed(recipe, profile)) return null;
  const foodIds = listMatchingFoodIds(recipe.ingredients);
  const items = await listActiveStockItems(session.database, { kind: "foods", foodIds });
  const stockIndex = await readStockIndex(session.database, items, profile, today);
  const steps = await translateSteps(session.services.translator, recipe.steps, profile.language);
  return { ...matchRecipe(recipe, stockIndex), stockIndex, steps };
}
