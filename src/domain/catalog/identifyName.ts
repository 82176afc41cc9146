import { FROZEN, GROCERY, OTHER, type Storage } from "@data/catalog/storage";
import type { Language } from "@data/vocabulary";

import { applyForms } from "./applyForms";
import { toIdentification, type Identification } from "./identification";
import { parseName, type ParsedName } from "./parseName";

/** The aisle of a name that holds no known noun, such as "Surgelés". */
function guessStorage({ forms }: ParsedName): Storage {
  if (forms.includes("frozen")) return FROZEN;
  return forms.includes("canned") || forms.includes("dried") ? GROCERY : OTHER;
}

/** `name` may be in any of the three languages; `language` decides where it reads in several. */
export function identifyName(name: string, language: Language = "en"): Identification {
  const parsedName = parseName(name, language);
  const { head, forms, isHeadUncertain } = parsedName;
  if (!head) return toIdentification({ food: null, storage: guessStorage(parsedName) });
  const { food, storage } = applyForms(head, forms);
  return toIdentification({ food: isHeadUncertain ? null : food, storage });
}
