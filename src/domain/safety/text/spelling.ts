import { CORRECTLY_SPELLED_WORDS, TYPO_TOLERANT_WORDS } from "@data/safety/misspellings";

import { createLazyValue } from "../../text/createLazyValue";
import { foldText, splitWords } from "../../text/normalize";

const MIN_CORRECTED_LENGTH = 6;
const PLURAL_ENDING = /^.{2,}[^s][sx]$/;
/** "d’œuf" or "l’orge" without its apostrophe. */
const JOINED_ELISION = /^[dl][aeiouh].{3,}/;
const NON_ASCII = /[^ -~]/;

const getCorrectWords = createLazyValue(() => new Set(splitWords(CORRECTLY_SPELLED_WORDS)));

const getTolerantWordsByInitial = createLazyValue(() => {
  const wordsByInitial = new Map<string, string[]>();
  for (const word of splitWords(TYPO_TOLERANT_WORDS)) {
    wordsByInitial.set(word.charAt(0), [...(wordsByInitial.get(word.charAt(0)) ?? []), word]);
  }
  return wordsByInitial;
});

/** Tells whether one insertion, deletion, substitution or transposition makes the words equal. */
function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposed && first.slice(index + 2) === second.slice(index + 2))
  );
}

function removePluralEnding(word: string): string {
  return PLURAL_ENDING.test(word) ? word.slice(0, -1) : word;
}

function findCorrection(word: string, singular: string): string | undefined {
  if (word.length < MIN_CORRECTED_LENGTH) return undefined;
  if (getCorrectWords().has(word) || getCorrectWords().has(singular)) return undefined;
  return getTolerantWordsByInitial()
    .get(word.charAt(0))
    ?.find((term) => isWithinOneEdit(word, term) || isWithinOneEdit(singular, term));
}

/** Returns the spellings under which `printedWord` is looked up, starting with its folded form. */
export function listWordForms(printedWord: string): string[] {
  const word = NON_ASCII.test(printedWord) ? foldText(printedWord) : printedWord.toLowerCase();
  const singular = removePluralEnding(word);
  const forms = [word, singular];
  if (JOINED_ELISION.test(word)) forms.push(singular.slice(1), word.slice(1));
  const correction = findCorrection(word, singular);
  if (correction) forms.push(correction, removePluralEnding(correction));
  return [...new Set(forms)];
}
