import { NUTRITION_TABLE_WORDS } from "@data/safety/commonWords";

import { isCommonWord } from "./findTerms";
import type { ParsedText } from "./parseText";
import { isWord } from "./tokenize";
import { defineWordSet } from "./wordSet";

const MIN_COUNTED_WORD_LENGTH = 3;
const MIN_RECOGNIZED_SHARE = 0.4;
/** A nutrition table gives itself away within this many words. */
const OPENING_WORD_COUNT = 8;

const isNutritionWord = defineWordSet(NUTRITION_TABLE_WORDS);

export function isNutritionTable({ tokens }: ParsedText): boolean {
  return tokens.filter(isWord).slice(0, OPENING_WORD_COUNT).some(isNutritionWord);
}

/** Returns the share of the words of `text` that are English, French, Spanish or INCI ingredients. */
export function measureRecognizedShare({ tokens, terms }: ParsedText): number {
  const isTerm = new Array<boolean>(tokens.length).fill(false);
  for (const { start, end, isSupportedLanguage } of terms) {
    if (isSupportedLanguage) isTerm.fill(true, start, end);
  }
  let wordCount = 0;
  let recognizedCount = 0;
  tokens.forEach((token, index) => {
    if (!isWord(token) || token.endOffset - token.startOffset < MIN_COUNTED_WORD_LENGTH) return;
    wordCount += 1;
    if (isTerm[index] || isCommonWord(token)) recognizedCount += 1;
  });
  return wordCount === 0 ? 0 : recognizedCount / wordCount;
}

/** Tells whether `text` is an ingredient list in a supported language. */
export function isReadable(text: ParsedText): boolean {
  return !isNutritionTable(text) && measureRecognizedShare(text) >= MIN_RECOGNIZED_SHARE;
}
