import { FOODS } from "@data/catalog/foods";
import { LANGUAGES, type Language } from "@data/vocabulary";

import type { Identification } from "./identification";
import { normalizeText } from "../text/normalize";

export function identifyName(name: string, language?: Language): Identification {
  const key = normalizeText(name);
  const languages = language ? [language, ...LANGUAGES] : LANGUAGES;
  const food = FOODS.find(({ names }) =>
    languages.some((code) => normalizeText(names[code]) === key),
  );
  return {
    foodId: food?.id ?? null,
    category: food?.category ?? "other",
    location: food?.location ?? "pantry",
  };
}
