import type { FoodId } from "../catalog/foods";
import type { Language } from "../vocabulary";

export const COURSES = ["main", "salad", "soup", "side", "breakfast", "dessert"] as const;
export type Course = (typeof COURSES)[number];

/** `tbsp` is 15 ml and `tsp` is 5 ml. Spanish has one word for a slice of ham and one for bread. */
export const RECIPE_UNITS = [
  "g",
  "ml",
  "pcs",
  "tbsp",
  "tsp",
  "clove",
  "slice",
  "breadSlice",
  "sprig",
  "pinch",
] as const;
export type RecipeUnit = (typeof RECIPE_UNITS)[number];

export const DISH_ILLUSTRATIONS = [
  "bowl",
  "bread",
  "burger",
  "cake",
  "casserole",
  "curry",
  "custard",
  "drink",
  "fish",
  "fondue",
  "noodles",
  "paella",
  "pancakes",
  "pasta",
  "pie",
  "pizza",
  "potato",
  "poultry",
  "rice",
  "roast",
  "salad",
  "sandwich",
  "shellfish",
  "skillet",
  "soup",
  "steak",
  "stew",
  "sundae",
  "wrap",
] as const;
export type DishIllustration = (typeof DISH_ILLUSTRATIONS)[number];

/** One entry of the translator's dictionary: the English source beside its translations. */
export type DictionaryEntry = Record<Language, string>;

/** Seasoning has no quantity. */
type IngredientDefinition = [foodId: FoodId] | [foodId: FoodId, quantity: number, unit: RecipeUnit];

export type RecipeDefinition = {
  /** Permanent: the cache and the routes refer to it. */
  id: number;
  title: DictionaryEntry;
  illustration: DishIllustration;
  servings: number;
  /** The dish fills one tin or pan, so it scales only by whole multiples of `servings`. */
  scalesByBatch?: true;
  /** From start to serving, with any resting and chilling. */
  minutes: number;
  /** Every food that the steps use. The first two are drawn on the card. */
  ingredients: IngredientDefinition[];
  /** They give shares ("half the butter"), never amounts, so they hold for any servings. */
  steps: DictionaryEntry[];
};
