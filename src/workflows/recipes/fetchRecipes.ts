import type { Language } from "@data/vocabulary";
import { listCachedRecipes, replaceCachedRecipes } from "@db/repositories/recipeCacheRepository";
import { getFoodName } from "@domain/catalog/food";
import { listUsableFoodIds, type StockIndex } from "@domain/recipes/ingredientStock";
import { matchRecipe } from "@domain/recipes/ranking";
import type { Recipe } from "@domain/recipes/recipe";

import { defineSessionState, type Session } from "../session";

type FetchedRecipes = { recipes: Recipe[]; isCached: boolean };

/** `resultKey` identifies the results that this session last wrote to the cache. */
const getCacheState = defineSessionState(() => ({ resultKey: "" }));

/** Every recipe that the source has returned in this session, by id. */
const getFetchedRecipes = defineSessionState(() => new Map<number, Recipe>());

/** Skips results that differ only in order: the cache is ranked again whenever it is read. */
async function cacheRecipes(session: Session, recipes: Recipe[], stockIndex: StockIndex) {
  const { database, services, signal } = session;
  await services.clock.sleep(0);
  const state = getCacheState(session);
  const resultKey = recipes
    .map(({ id, language }) => `${id}${language}`)
    .sort()
    .join();
  if (signal.aborted || resultKey === state.resultKey) return;
  const matches = recipes.map((recipe) => matchRecipe(recipe, stockIndex));
  await database.runInTransaction((transaction) =>
    replaceCachedRecipes(transaction, matches, services.clock.getNow()),
  );
  state.resultKey = resultKey;
}

/** Asks the source, or reads the cache if it fails. Rejects with its error if the cache is empty. */
export async function fetchRecipes(
  session: Session,
  stockIndex: StockIndex,
  language: Language,
): Promise<FetchedRecipes> {
  const names = listUsableFoodIds(stockIndex).map((foodId) => getFoodName(foodId, "en"));
  try {
    const recipes = await session.services.recipeSource.suggest(names, language);
    const fetchedRecipes = getFetchedRecipes(session);
    for (const recipe of recipes) fetchedRecipes.set(recipe.id, recipe);
    // The results do not wait for the write. If it fails, the next fetch repeats it.
    cacheRecipes(session, recipes, stockIndex).catch(() => undefined);
    return { recipes, isCached: false };
  } catch (error) {
    const recipes = await listCachedRecipes(session.database);
    if (recipes.length === 0) throw error;
    return { recipes, isCached: true };
  }
}

/** A recipe that the source has already returned in `language`, even if it no longer would. */
export function findFetchedRecipe(
  session: Session,
  recipeId: number,
  language: Language,
): Recipe | undefined {
  const recipe = getFetchedRecipes(session).get(recipeId);
  return recipe?.language === language ? recipe : undefined;
}
