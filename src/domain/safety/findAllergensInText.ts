import { ALLERGEN_IDS, type AllergenId } from "@data/vocabulary";

import { splitWords } from "../text/normalize";

/** Returns the allergens that free text names, such as the reason of a recall. */
export function findAllergensInText(text: string): AllergenId[] {
  const words = splitWords(text);
  return ALLERGEN_IDS.filter((allergenId) => words.includes(allergenId));
}
