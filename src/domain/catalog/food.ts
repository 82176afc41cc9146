import { FOODS, type Food, type FoodId } from "@data/catalog/foods";
import type { Language, ListCategory, StorageLocation } from "@data/vocabulary";

const THAWED_DAYS = 1;

const FOODS_BY_ID = Object.fromEntries(FOODS.map((food) => [food.id, food])) as Record<
  FoodId,
  Food
>;

export function isFoodId(value: string): value is FoodId {
  return Object.hasOwn(FOODS_BY_ID, value);
}

export function getFood(id: FoodId): Food {
  return FOODS_BY_ID[id];
}

export function getFoodName(id: FoodId, language: Language): string {
  return getFood(id).names[language];
}

/** `id`, then each more generic food that it can replace: Comté, hard cheese, cheese. */
export function getFoodLineage(id: FoodId): FoodId[] {
  const { genericId } = getFood(id);
  return genericId ? [id, ...getFoodLineage(genericId)] : [id];
}

/** Days that `food` keeps sealed in `location`, or `null` when no estimate is safe. */
export function getShelfLifeDays(food: Food, location: StorageLocation): number | null {
  if (location === "freezer") return food.shelfLife.frozenDays;
  if (food.location === "freezer") return location === "fridge" ? THAWED_DAYS : null;
  const isUnrefrigerated = food.location === "fridge" && location === "pantry";
  return isUnrefrigerated && food.dateType === "use_by" ? null : food.shelfLife.sealedDays;
}

/** Whether `food` is `genericFood` or one of its kinds. False when either is unknown. */
export function isKindOf(food: Food | null, genericFood: Food | null): boolean {
  return food !== null && genericFood !== null && getFoodLineage(food.id).includes(genericFood.id);
}

export function isEdible({ category }: { category: ListCategory }): boolean {
  return category !== "hygiene" && category !== "household" && category !== "other";
}
