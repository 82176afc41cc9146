import type { Language } from "@data/vocabulary";
import type { Executor } from "@db/Database";
import { searchStockNames } from "@db/repositories/stockHistoryRepository";
import { searchFoods } from "@domain/catalog/searchFoods";
import { normalizeText } from "@domain/text/normalize";

const MAX_SUGGESTION_COUNT = 6;

/** The user's own recent names first, then the catalog's. Blank `text` gives the recent names. */
export async function suggestStockNames(
  executor: Executor,
  text: string,
  language: Language,
): Promise<string[]> {
  const ownNames = await searchStockNames(executor, text, MAX_SUGGESTION_COUNT);
  const ownNameKeys = new Set(ownNames.map(normalizeText));
  const catalogNames = searchFoods(text, language, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name)
    .filter((name) => !ownNameKeys.has(normalizeText(name)));
  return [...new Set([...ownNames, ...catalogNames])].slice(0, MAX_SUGGESTION_COUNT);
}
