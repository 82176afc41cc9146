import { z } from "zod";

import { FOOD_IDS } from "@data/catalog/foods";
import { COURSES, DISH_ILLUSTRATIONS, RECIPE_UNITS } from "@data/recipes/recipeDefinition";
import { LANGUAGES } from "@data/vocabulary";
import type { RecipeMatch } from "@domain/recipes/ranking";
import type { Recipe } from "@domain/recipes/recipe";

import type { Row } from "../statements";
import { booleanColumnSchema, createJsonColumnSchema } from "./columns";

const ingredientSchema = z.object({
  foodId: z.enum(FOOD_IDS),
  amount: z.object({ quantity: z.number().positive(), unit: z.enum(RECIPE_UNITS) }).nullable(),
});

/** Leaves out the used and missed ingredients, which describe the stock at `fetched_at`. */
export const recipeCacheRowSchema = z
  .object({
    id: z.int(),
    title: z.string(),
    lang: z.enum(LANGUAGES),
    course: z.enum(COURSES),
    illustration: z.enum(DISH_ILLUSTRATIONS),
    servings: z.int().positive(),
    scales_by_batch: booleanColumnSchema,
    minutes: z.int().positive(),
    ingredients: createJsonColumnSchema(z.array(ingredientSchema)),
    steps: createJsonColumnSchema(z.array(z.string())),
  })
  .transform(({ lang, scales_by_batch, ...columns }): Recipe => ({
    ...columns,
    language: lang,
    scalesByBatch: scales_by_batch,
  }));

export function toRecipeCacheRow(
  { recipe, usedIds, missingIds }: RecipeMatch,
  fetchedAt: Date,
): Row {
  return {
    id: recipe.id,
    title: recipe.title,
    lang: recipe.language,
    course: recipe.course,
    illustration: recipe.illustration,
    servings: recipe.servings,
    scales_by_batch: Number(recipe.scalesByBatch),
    minutes: recipe.minutes,
    ingredients: JSON.stringify(recipe.ingredients),
    used_ingredients: JSON.stringify(usedIds),
    missed_ingredients: JSON.stringify(missingIds),
    steps: JSON.stringify(recipe.steps),
    fetched_at: fetchedAt.toISOString(),
  };
}
