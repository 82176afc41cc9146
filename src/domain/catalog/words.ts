import { STOP_WORDS } from "@data/catalog/words/modifierWords";

import { splitWords } from "../text/normalize";

const STOP_WORD_SET = new Set(STOP_WORDS);
const STARTS_WITH_DIGIT = /^\d/;
const MIN_STEM_LENGTH = 3;

/** The folded words of `text`, without stop words and quantities. */
export function getContentWords(text: string): string[] {
  return splitWords(text).filter(
    (word) => !STOP_WORD_SET.has(word) && !STARTS_WITH_DIGIT.test(word),
  );
}

function removeSuffix(word: string, letter: string): string {
  return word.length > MIN_STEM_LENGTH && word.endsWith(letter) ? word.slice(0, -1) : word;
}

/**
 * Gives the singular and plural of a folded word the same key in all three languages:
 * berry and berries, chou and choux, nuez and nueces. Surgelé and surgelée share one too.
 */
export function stemWord(word: string): string {
  const singular = word.endsWith("ss") ? word : removeSuffix(removeSuffix(word, "s"), "x");
  const stem = removeSuffix(removeSuffix(singular, "e"), "e");
  if (stem.endsWith("y")) return `${stem.slice(0, -1)}i`;
  return stem.endsWith("z") ? `${stem.slice(0, -1)}c` : stem;
}
