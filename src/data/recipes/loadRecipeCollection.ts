import type { Course, RecipeDefinition } from "./recipeDefinition";

/** Evaluates the recipe modules on first use, which keeps them off the launch path. */
export async function loadRecipeCollection(): Promise<Record<Course, RecipeDefinition[]>> {
  const { RECIPES_BY_COURSE } = await import("./collection");
  return RECIPES_BY_COURSE;
}
