import { loadRecipeCollection } from "@data/recipes/loadRecipeCollection";
import { COURSES, type Course, type RecipeDefinition } from "@data/recipes/recipeDefinition";
import type { Language } from "@data/vocabulary";
import { getFoodName } from "@domain/catalog/food";
import type { Recipe } from "@domain/recipes/recipe";

import type { RecipeSource } from "./RecipeSource";
import type { Translator } from "../translator/Translator";

function createEnglishRecipe(definition: RecipeDefinition, course: Course): Recipe {
  return {
    id: definition.id,
    title: definition.title.en,
    language: "en",
    course,
    illustration: definition.illustration,
    servings: definition.servings,
    scalesByBatch: definition.scalesByBatch ?? false,
    minutes: definition.minutes,
    ingredients: definition.ingredients.map(([foodId, quantity, unit]) => ({
      foodId,
      amount: quantity && unit ? { quantity, unit } : null,
    })),
    steps: definition.steps.map(({ en }) => en),
  };
}

async function loadRecipes(translator: Translator, language: Language): Promise<Recipe[]> {
  const collection = loadRecipeCollection();
  const recipes = COURSES.flatMap((course) =>
    collection[course].map((definition) => createEnglishRecipe(definition, course)),
  );
  if (language === "en") return recipes;
  const titles = await translator.translate(
    recipes.map(({ title }) => title),
    language,
  );
  return recipes.map((recipe, index) => ({
    ...recipe,
    title: titles[index] ?? recipe.title,
    language,
  }));
}

function sortByRelevance(recipes: Recipe[], names: string[]): Recipe[] {
  const nameSet = new Set(names);
  const countMatches = ({ ingredients }: Recipe) =>
    ingredients.filter(({ foodId }) => nameSet.has(getFoodName(foodId, "en"))).length;
  return recipes
    .map((recipe) => ({ recipe, matchCount: countMatches(recipe) }))
    .sort((left, right) => right.matchCount - left.matchCount)
    .map(({ recipe }) => recipe);
}

/** Suggests the whole bundled collection, so that search and an empty stock still find recipes. */
export function createBundledRecipeSource(translator: Translator): RecipeSource {
  const recipesByLanguage = new Map<Language, Recipe[]>();
  return {
    async suggest(names, language) {
      const recipes = recipesByLanguage.get(language) ?? (await loadRecipes(translator, language));
      recipesByLanguage.set(language, recipes);
      return sortByRelevance(recipes, names);
    },
  };
}
