import type { FoodId } from "@data/catalog/foods";
import type { Course, DishIllustration, RecipeUnit } from "@data/recipes/recipeDefinition";
import type { Language } from "@data/vocabulary";

export type RecipeAmount = { quantity: number; unit: RecipeUnit };

/** `amount` is `null` for seasoning. */
export type Ingredient = { foodId: FoodId; amount: RecipeAmount | null };

export type Recipe = {
  id: number;
  title: string;
  /** The language of `title`. */
  language: Language;
  course: Course;
  illustration: DishIllustration;
  servings: number;
  scalesByBatch: boolean;
  minutes: number;
  ingredients: Ingredient[];
  /** In English. They go through the `Translator` when the recipe is opened. */
  steps: string[];
};
