import { ALLERGEN_IDS, type AllergenId } from "@data/vocabulary";

import { findTerms } from "./text/findTerms";
import { tokenize } from "./text/tokenize";

/**
 * Returns the allergens that prose names, such as the reason of a recall. Negations count too:
 * "présence de gluten dans un produit sans gluten" and "absence de mention du lait" both concern
 * someone who avoids that allergen.
 */
export function findAllergensInText(text: string): AllergenId[] {
  const terms = findTerms(tokenize(text)).filter(({ kind }) => kind === "certain");
  return ALLERGEN_IDS.filter((id) => terms.some(({ substance }) => substance === id));
}
