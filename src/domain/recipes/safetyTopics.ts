import type { FoodId } from "@data/catalog/foods";

import type { Recipe } from "./recipe";

const RAW_FOODS_BY_TOPIC = {
  poultry: ["whole_chicken", "chicken_breast", "chicken_thigh", "turkey", "duck_breast"],
  pork: ["pork_chop", "pork_tenderloin"],
  mince: ["minced_beef", "sausage", "merguez"],
  eggs: ["egg"],
} satisfies Record<string, FoodId[]>;

export type SafetyTopic = keyof typeof RAW_FOODS_BY_TOPIC;

/** The raw foods of `recipe` that need guidance on handling and cooking. */
export function listSafetyTopics({ ingredients }: Recipe): SafetyTopic[] {
  const foodIds = new Set(ingredients.map(({ foodId }) => foodId));
  const topics = Object.keys(RAW_FOODS_BY_TOPIC) as SafetyTopic[];
  return topics.filter((topic) => RAW_FOODS_BY_TOPIC[topic].some((id) => foodIds.has(id)));
}
