import { loadRecipeCollection } from "@data/recipes/loadRecipeCollection";
import type { DictionaryEntry } from "@data/recipes/recipeDefinition";

import type { Translator } from "./Translator";

let dictionary: Map<string, DictionaryEntry> | undefined;

function buildDictionary(): Map<string, DictionaryEntry> {
  const definitions = Object.values(loadRecipeCollection()).flat();
  const entries = definitions.flatMap(({ title, steps }) => [title, ...steps]);
  return new Map(entries.map((entry) => [entry.en, entry]));
}

/** Looks up whole titles and steps by their English text. */
export const dictionaryTranslator: Translator = {
  async translate(texts, language) {
    const entries = (dictionary ??= buildDictionary());
    return texts.map((text) => {
      const entry = entries.get(text);
      if (!entry) throw new Error(`The dictionary has no entry for text "${text}"`);
      return entry[language];
    });
  },
};
