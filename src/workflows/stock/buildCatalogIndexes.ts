import type { Language } from "@data/vocabulary";
import { getSearchEntries } from "@domain/catalog/searchFoods";
import { getTermIndex } from "@domain/catalog/termIndex";

import type { Session } from "../session";

/** Builds the lazy indexes ahead of the first keystroke or scan, and yields before each. */
export async function buildCatalogIndexes(
  { services, signal }: Session,
  language: Language,
): Promise<void> {
  for (const buildIndex of [getTermIndex, () => getSearchEntries(language)]) {
    await services.clock.sleep(0, signal);
    buildIndex();
  }
}
