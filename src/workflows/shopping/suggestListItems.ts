import type { Language } from "@data/vocabulary";
import type { Executor } from "@db/Database";
import {
  getRecentListItems,
  searchListItemHistory,
} from "@db/repositories/listItemHistoryRepository";
import { searchFoods } from "@domain/catalog/searchFoods";
import type { ProductReference } from "@domain/prices/productKey";
import { hasPlaceholderName } from "@domain/stock/stockItem";
import { normalizeText } from "@domain/text/normalize";

const MAX_SUGGESTION_COUNT = 12;

function selectDistinctNames(references: readonly ProductReference[]): ProductReference[] {
  const referencesByName = new Map<string, ProductReference>();
  for (const { name, barcode } of references) {
    const key = normalizeText(name);
    if (!referencesByName.has(key) && !hasPlaceholderName({ name, barcode })) {
      referencesByName.set(key, { name, barcode });
    }
  }
  return [...referencesByName.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/**
 * For an empty `typedName`, the recent items. Otherwise the names that start with it, then those
 * that contain it, each with the user's own before the catalog's.
 */
export async function suggestListItems(
  executor: Executor,
  listId: string,
  typedName: string,
  language: Language,
): Promise<ProductReference[]> {
  if (typedName === "") {
    return selectDistinctNames(await getRecentListItems(executor, listId, MAX_SUGGESTION_COUNT));
  }
  const ownItems = await searchListItemHistory(executor, typedName, MAX_SUGGESTION_COUNT);
  const foods = searchFoods(typedName, language, MAX_SUGGESTION_COUNT);
  const matches = [...ownItems, ...foods.map(({ name }) => ({ name, barcode: null }))];
  const prefix = normalizeText(typedName);
  const prefixMatches = matches.filter(({ name }) => normalizeText(name).startsWith(prefix));
  return selectDistinctNames([...prefixMatches, ...matches]);
}
