import type { FoodId } from "@data/catalog/foods";
import type { IllustrationName } from "@data/catalog/illustrationNames";
import type { ListCategory } from "@data/vocabulary";
import { getFood } from "@domain/catalog/food";

import { FOOD_ICONS } from "./foodIcons";
import type { IllustrationSource } from "../media/Illustration";

const CATEGORY_ILLUSTRATIONS: Record<ListCategory, IllustrationName> = {
  produce: "leafy-green",
  meat: "cut-of-meat",
  dairy: "glass-of-milk",
  bakery: "bread",
  frozen: "snowflake",
  grocery: "canned-food",
  drinks: "cup-with-straw",
  hygiene: "lotion-bottle",
  household: "broom",
  other: "shopping-bags",
};

export function getFoodIllustration(
  foodId: FoodId | null,
  category: ListCategory = "other",
): IllustrationSource {
  return FOOD_ICONS[foodId ? getFood(foodId).illustration : CATEGORY_ILLUSTRATIONS[category]];
}
