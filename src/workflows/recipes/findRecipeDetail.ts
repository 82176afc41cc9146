import type { Language } from "@data/vocabulary";
import { getProfile } from "@db/repositories/profileRepository";
import { listActiveStockItems } from "@db/repositories/stockRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { isRecipeAllowed } from "@domain/recipes/dietaryFit";
import type { StockIndex } from "@domain/recipes/ingredientStock";
import { matchRecipe, type RecipeMatch } from "@domain/recipes/ranking";
import type { StockItem } from "@domain/stock/stockItem";
import type { Translator } from "@services/translator/Translator";

import { fetchRecipes } from "./fetchRecipes";
import { readStockIndex } from "./readStockIndex";
import type { Session } from "../session";

export type TranslatedSteps = { texts: string[]; language: Language };

export type RecipeDetail = RecipeMatch & {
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
  const items = await listActiveStockItems(session.database);
  const stockIndex = await readStockIndex(session.database, items, profile, today);
  const { recipes } = await fetchRecipes(session, stockIndex, profile.language);
  const recipe = recipes.find(({ id }) => id === recipeId);
  if (!recipe || !isRecipeAllowed(recipe, profile)) return null;
  const steps = await translateSteps(session.services.translator, recipe.steps, profile.language);
  return { ...matchRecipe(recipe, stockIndex), stockIndex, steps };
}
