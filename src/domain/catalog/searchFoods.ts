import { COMMON_FOOD_IDS } from "@data/catalog/commonFoods";
import { FOODS, type Food } from "@data/catalog/foods";
import type { Language } from "@data/vocabulary";

import { createLazyValue } from "../text/createLazyValue";
import { splitWords } from "../text/normalize";

/** `name` is the display name or the synonym that matched, ready to fill a name field. */
export type FoodSuggestion = { food: Food; name: string };

const PLURAL_SUFFIX = /(?<=...)s$/;

type SearchEntry = FoodSuggestion & {
  /** Each folded word follows a space, so that " cre" matches only the start of a word. */
  searchText: string;
  isSynonym: boolean;
};

/** In the order that breaks ties of rank: common foods first, then short names. */
function createSearchEntries(language: Language): SearchEntry[] {
  const entries = FOODS.flatMap((food) =>
    [food.names[language], ...food.synonyms[language]].map((name, index) => ({
      food,
      name: name.charAt(0).toUpperCase() + name.slice(1),
      searchText: ` ${splitWords(name).join(" ")}`,
      isSynonym: index > 0,
    })),
  );
  const isCommon = (entry: SearchEntry) => Number(COMMON_FOOD_IDS.has(entry.food.id));
  return entries.sort(
    (first, second) =>
      isCommon(second) - isCommon(first) || first.searchText.length - second.searchText.length,
  );
}

const SEARCH_ENTRY_GETTERS: Record<Language, () => SearchEntry[]> = {
  en: createLazyValue(() => createSearchEntries("en")),
  fr: createLazyValue(() => createSearchEntries("fr")),
  es: createLazyValue(() => createSearchEntries("es")),
};

export function getSearchEntries(language: Language): SearchEntry[] {
  return SEARCH_ENTRY_GETTERS[language]();
}

/** Lower is better: the whole name, the start of a name, the start of a synonym, a later word. */
function rankEntry(
  { searchText, isSynonym }: SearchEntry,
  query: string,
  singularQuery: string,
): number {
  if (searchText === query) return 0;
  return (searchText.startsWith(singularQuery) ? 1 : 3) + (isSynonym ? 1 : 0);
}

/** Foods with a name in which each word of `text` starts a word; one suggestion for each food. */
export function searchFoods(text: string, language: Language, limit: number): FoodSuggestion[] {
  const words = splitWords(text);
  const prefixes = words.map((word) => ` ${word.replace(PLURAL_SUFFIX, "")}`);
  if (prefixes.length === 0) return [];
  const query = ` ${words.join(" ")}`;
  const singularQuery = query.replace(PLURAL_SUFFIX, "");

  const entriesByRank: SearchEntry[][] = [];
  const matches = prefixes.reduce(
    (entries, prefix) => entries.filter((entry) => entry.searchText.includes(prefix)),
    getSearchEntries(language),
  );
  for (const entry of matches)
    (entriesByRank[rankEntry(entry, query, singularQuery)] ??= []).push(entry);

  const suggestions = new Map<Food, FoodSuggestion>();
  for (const { food, name } of entriesByRank.flat()) {
    if (suggestions.size === limit) break;
    if (!suggestions.has(food)) suggestions.set(food, { food, name });
  }
  return [...suggestions.values()];
}
