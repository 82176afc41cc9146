import type { FoodId } from "@data/catalog/foods";
import { getFood } from "@domain/catalog/food";
import type { DietaryProfile } from "@domain/profile/profile";
import { indexStock, type StockCandidate } from "@domain/recipes/ingredientStock";
import type { Recipe } from "@domain/recipes/recipe";
import type { StockDraft, StockItem } from "@domain/stock/stockItem";
import { createBundledRecipeSource } from "@services/recipeSource/createBundledRecipeSource";
import { dictionaryTranslator } from "@services/translator/dictionaryTranslator";
import type { Session } from "@workflows/session";

import { addTestStockItem, buildStockItem, getDateIn, TODAY } from "./stockFixtures";

export const SOON = { expiryDate: getDateIn(1) };

/** A main course for two with 100 g of each of `foodIds`. */
export function buildRecipe(foodIds: FoodId[], overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 1,
    title: "Test dish",
    language: "en",
    course: "main",
    illustration: "skillet",
    servings: 2,
    scalesByBatch: false,
    minutes: 30,
    ingredients: foodIds.map((foodId) => ({ foodId, amount: { quantity: 100, unit: "g" } })),
    steps: ["Cook."],
    ...overrides,
  };
}

export function buildCandidate(
  foodId: FoodId,
  draft: Partial<StockDraft> = {},
): StockCandidate<StockItem> {
  const item = buildStockItem({ id: foodId, foodId, ...draft });
  return { item, foodId, analysis: null, isRecalled: false };
}

export function buildStockIndex(
  candidates: StockCandidate<StockItem>[],
  profile: Partial<DietaryProfile> = {},
) {
  return indexStock(candidates, { allergens: [], diet: "none", warnDays: 3, ...profile }, TODAY);
}

/** Stocks one undated `foodId` under its English name. */
export function addFood(session: Session, foodId: FoodId, draft: Partial<StockDraft> = {}) {
  const { names, category } = getFood(foodId);
  return addTestStockItem(session, { name: names.en, foodId, category, ...draft });
}

export function listBundledRecipes(): Promise<Recipe[]> {
  return createBundledRecipeSource(dictionaryTranslator).suggest([], "en");
}

export async function getBundledRecipeId(title: string): Promise<number> {
  const recipe = (await listBundledRecipes()).find((candidate) => candidate.title === title);
  if (!recipe) throw new Error(`No bundled recipe has title "${title}"`);
  return recipe.id;
}

/** The bundled source, which records its requests and can be made to fail. */
export function createControlledRecipeSource() {
  const bundledSource = createBundledRecipeSource(dictionaryTranslator);
  const source = {
    isFailing: false,
    requests: [] as Parameters<typeof bundledSource.suggest>[],
    async suggest(...parameters: Parameters<typeof bundledSource.suggest>) {
      source.requests.push(parameters);
      if (source.isFailing) throw new Error("The recipe source is unreachable");
      return bundledSource.suggest(...parameters);
    },
  };
  return source;
}

/** Fresh food that French and Spanish households buy most often. */
export const COMMON_PERISHABLE_IDS: FoodId[] = [
  "milk",
  "egg",
  "butter",
  "yogurt",
  "cream",
  "creme_fraiche",
  "fromage_blanc",
  "cream_cheese",
  "emmental",
  "comte",
  "mozzarella",
  "goat_cheese",
  "camembert",
  "feta",
  "parmesan",
  "chicken_breast",
  "chicken_thigh",
  "turkey",
  "minced_beef",
  "beef_steak",
  "sausage",
  "lardons",
  "ham",
  "cured_ham",
  "chorizo",
  "salmon",
  "smoked_salmon",
  "cod",
  "prawns",
  "bread",
  "baguette",
  "sliced_bread",
  "apple",
  "banana",
  "orange",
  "clementine",
  "lemon",
  "pear",
  "strawberry",
  "grape",
  "peach",
  "kiwi",
  "melon",
  "avocado",
  "tomato",
  "cucumber",
  "lettuce",
  "spinach",
  "carrot",
  "potato",
  "onion",
  "garlic",
  "leek",
  "courgette",
  "aubergine",
  "bell_pepper",
  "mushroom",
  "broccoli",
  "cauliflower",
  "green_beans",
];
