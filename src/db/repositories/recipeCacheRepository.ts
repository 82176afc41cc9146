import type { RecipeMatch } from "@domain/recipes/ranking";
import type { Recipe } from "@domain/recipes/recipe";

import type { Executor } from "../Database";
import { recipeCacheRowSchema, toRecipeCacheRow } from "../schemas/recipeCacheRow";
import { insertRows, selectRows } from "../statements";

/** Skips a row that no longer parses, as after an update that removed one of its foods. */
export async function listCachedRecipes(executor: Executor): Promise<Recipe[]> {
  const rowSchema = recipeCacheRowSchema.nullable().catch(null);
  const recipes = await selectRows(executor, rowSchema, "SELECT * FROM recipe_cache ORDER BY id");
  return recipes.filter((recipe) => recipe !== null);
}

export async function replaceCachedRecipes(
  transaction: Executor,
  matches: readonly RecipeMatch[],
  fetchedAt: Date,
): Promise<void> {
  await transaction.run("DELETE FROM recipe_cache");
  await insertRows(
    transaction,
    "recipe_cache",
    matches.map((match) => toRecipeCacheRow(match, fetchedAt)),
  );
}
