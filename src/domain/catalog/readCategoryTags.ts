import type { FoodForm } from "@data/catalog/foodDefinition";
import { FOODS, type Food } from "@data/catalog/foods";
import { parseTags } from "@data/catalog/parseLists";
import { TAG_FORM_PATTERNS, TAG_RULES } from "@data/catalog/providerCategories";
import { DAIRY, DRINKS, GROCERY, type Storage } from "@data/catalog/storage";

import { isKindOf } from "./food";
import { parseName } from "./parseName";
import { createLazyValue } from "../text/createLazyValue";
import { splitWords } from "../text/normalize";

export type TagReading = {
  /** The most specific catalog food among the tags. */
  food: Food | null;
  storage: Storage | null;
  forms: FoodForm[];
};

const getFoodsByTag = createLazyValue(
  () => new Map(FOODS.flatMap((food) => food.categoryTags.map((tag) => [tag, food] as const))),
);

const getTagRules = createLazyValue(() =>
  TAG_RULES.map(({ storage, tags }) => ({ storage, tags: new Set(parseTags(tags)) })),
);

/** Some records hold display text where a tag belongs: "fr:Produits laitiers". */
function normalizeTag(tag: string): string {
  const hasPrefix = tag[2] === ":";
  return `${hasPrefix ? tag.slice(0, 2) : "en"}:${splitWords(hasPrefix ? tag.slice(3) : tag).join("-")}`;
}

/** Tags run from general to specific, so the last food wins unless an earlier one is its kind. */
function findTaggedFood(tags: string[]): Food | null {
  const foods = tags.flatMap((tag) => getFoodsByTag().get(tag) ?? []);
  const food = foods.reduce<Food | null>(
    (best, next) => (isKindOf(best, next) ? best : next),
    null,
  );
  // Tagged both raisins and almonds, a product is a mixture and neither of the two.
  const isMixture = foods.some(
    (other) => other.category === food?.category && !isKindOf(food, other),
  );
  return isMixture && !food?.isCompound ? null : food;
}

/** Contributors often add the root frozen category to biscuits, juices and yogurts by mistake. */
function isStrayFrozenTag(tag: string, storage: Storage | undefined): boolean {
  return tag === "en:frozen-foods" && [GROCERY, DRINKS, DAIRY].some((aisle) => aisle === storage);
}

export function readCategoryTags(categoryTags: string[]): TagReading {
  const tags = categoryTags.map(normalizeTag);
  const rule = getTagRules().find((candidate) => tags.some((tag) => candidate.tags.has(tag)));
  const formTags = tags.filter((tag) => !isStrayFrozenTag(tag, rule?.storage));
  const formPatterns = TAG_FORM_PATTERNS.filter(({ pattern }) =>
    formTags.some((tag) => pattern.test(tag)),
  );
  return {
    food: findTaggedFood(tags),
    storage: rule?.storage ?? null,
    forms: formPatterns.map(({ form }) => form),
  };
}

/** Reads tags outside the provider's taxonomy ("es:quesos-curados") as names, specific ones first. */
export function guessStorageFromTagText(categoryTags: string[]): Storage | null {
  const heads = categoryTags.map((tag) => parseName(normalizeTag(tag).slice(3), "en").head);
  return heads.findLast((head) => head !== null)?.storage ?? null;
}
