import type { Language } from "@data/vocabulary";
import type { Executor } from "@db/Database";
import { searchStockHistory } from "@db/repositories/stockHistoryRepository";
import { searchFoods } from "@domain/catalog/searchFoods";
import type { StockSubject } from "@domain/stock/stockItem";
import { normalizeText } from "@domain/text/normalize";

const MAX_SUGGESTION_COUNT = 6;

export type NameSuggestion = Pick<StockSubject, "name" | "foodId" | "category">;

/** The user's own recent names first, then the catalog's. Blank `text` gives the recent names. */
export async function suggestStockNames(
  executor: Executor,
  text: string,
  language: Language,
): Promise<NameSuggestion[]> {
  const entries = await searchStockHistory(executor, text, MAX_SUGGESTION_COUNT);
  const ownNameKeys = new Set(entries.map((entry) => normalizeText(entry.name)));
  const catalogMatches = searchFoods(text, language, MAX_SUGGESTION_COUNT).filter(
    ({ name }) => !ownNameKeys.has(normalizeText(name)),
  );
  return [
    ...entries.map(({ name, foodId, category }) => ({ name, foodId, category })),
    ...catalogMatches.map(({ name, food }) => ({ name, foodId: food.id, category: food.category })),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
