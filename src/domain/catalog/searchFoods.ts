import { FOODS, type Food } from "@data/catalog/foods";
import type { Language } from "@data/vocabulary";

import { normalizeText } from "../text/normalize";

/** `name` is the display name or the synonym that matched, ready to fill a name field. */
export type FoodSuggestion = { food: Food; name: string };

export function searchFoods(text: string, language: Language, limit: number): FoodSuggestion[] {
  const query = normalizeText(text);
  if (query === "") return [];
  return FOODS.filter((food) => normalizeText(food.names[language]).includes(query))
    .slice(0, limit)
    .map((food) => ({ food, name: food.names[language] }));
}
