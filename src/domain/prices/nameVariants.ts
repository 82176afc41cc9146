import type { Language } from "@data/vocabulary";

import { identifyName } from "../catalog/identifyName";
import { stemWord } from "../catalog/words";
import { normalizeText, splitWords } from "../text/normalize";

function stemName(name: string): string {
  return splitWords(name).map(stemWord).join(" ");
}

/** The start that the singular and plural of `name` share once normalized: "nue" for "Nuez". */
export function getVariantPrefix(name: string): string {
  const [firstWord = ""] = splitWords(name);
  return stemWord(firstWord).slice(0, -1);
}

/**
 * Returns the one of `knownNames` that is `name` in the singular or plural, else `name`. Both must
 * be the same catalog food, since "Pâté" and "Pâtes" share a stem too.
 */
export function selectKnownName(
  name: string,
  knownNames: readonly string[],
  language: Language,
): string {
  const stemmedName = stemName(name);
  const variants = knownNames.filter((knownName) => stemName(knownName) === stemmedName);
  if (variants.some((variant) => normalizeText(variant) === normalizeText(name))) return name;
  const isSameFood = (variant: string) => {
    const { foodId } = identifyName(variant, language);
    return foodId !== null && foodId === identifyName(name, language).foodId;
  };
  return variants.find(isSameFood) ?? name;
}
