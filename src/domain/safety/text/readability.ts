import {
  CHEMICAL_NAME_PATTERN,
  NEUTRAL_WORDS,
  NUTRITION_TABLE_WORDS,
} from "@data/safety/commonWords";

import { isCommonWord } from "./findTerms";
import { isDescriptiveWord, type ParsedText } from "./parseText";
import { isWord, type Token } from "./tokenize";
import { isTraceClauseWord } from "./traceClauses";
import { defineWordSet } from "./wordSet";

const MIN_COUNTED_WORD_LENGTH = 3;
const MIN_RECOGNIZED_SHARE = 0.5;
/** Related languages share words ("quinoa", "sal"), so overruling a declared language takes more. */
const MIN_RECOGNIZED_SHARE_IF_FOREIGN = 0.7;
/** A nutrition table has one of its own words among this many first words. */
const OPENING_WORD_COUNT = 8;

const isNeutralWord = defineWordSet(NEUTRAL_WORDS);
const isNutritionWord = defineWordSet(NUTRITION_TABLE_WORDS);
/** "Nutritional yeast" is an ingredient. */
const isYeastWord = defineWordSet("yeast, levure, levadura");

function isCountedWord(token: Token): boolean {
  const length = token.endOffset - token.startOffset;
  return isWord(token) && length >= MIN_COUNTED_WORD_LENGTH && !isNeutralWord(token);
}

function isIngredientWord(token: Token): boolean {
  return isCommonWord(token) || token.forms.some((form) => CHEMICAL_NAME_PATTERN.test(form));
}

/** Returns the share of the words of `text` that are English, French, Spanish or INCI ingredients. */
function measureRecognizedShare({ tokens, terms, markers }: ParsedText): number {
  const roles = new Array<"term" | "marker" | null>(tokens.length).fill(null);

  for (const { start, end, isSupportedLanguage } of terms) {
    if (isSupportedLanguage) roles.fill("term", start, end);
  }
  // A negated word is left out with its marker: "Gluten-free" alone lists no ingredient.
  for (const { start, end, value } of markers) {
    const isNegationBefore = value === "negationBefore" || value === "listNegation";
    const startIndex = value === "negationAfter" ? Math.max(0, start - 1) : start;
    roles.fill("marker", startIndex, isNegationBefore ? end + 1 : end);
  }
  let wordCount = 0;
  let recognizedCount = 0;
  tokens.forEach((token, index) => {
    if (roles[index] === "marker" || !isCountedWord(token)) return;
    wordCount += 1;
    if (roles[index] === "term" || isIngredientWord(token)) recognizedCount += 1;
  });
  return wordCount === 0 ? 0 : recognizedCount / wordCount;
}

function isNutritionTable({ tokens }: ParsedText): boolean {
  const words = tokens.filter(isWord);
  return words
    .slice(0, OPENING_WORD_COUNT)
    .some(
      (word, index) =>
        isNutritionWord(word) && !isYeastWord(words[index - 1]) && !isYeastWord(words[index + 1]),
    );
}

/** "May contain nuts" or "Contains sulphites", with no other food named, lists no ingredients. */
function isAllergenStatement({ tokens, markers, termRanges }: ParsedText): boolean {
  const [marker] = markers;
  if (marker?.value !== "traceStart" && marker?.value !== "declarationStart") return false;
  if (tokens.slice(0, marker.start).some(isCountedWord)) return false;
  return !tokens.some(
    (token, index) => !termRanges[index] && isCommonWord(token) && !isTraceClauseWord(token),
  );
}

/** Tells whether `text` is recognisably something else than an ingredient list. */
export function isOtherContent(text: ParsedText): boolean {
  return isNutritionTable(text) || isAllergenStatement(text);
}

/** "Keep frozen" and "produit frais" have ingredient words, but name no food. */
function hasFoodName({ tokens, termRanges }: ParsedText): boolean {
  return tokens.some(
    (token, index) => termRanges[index] || (isIngredientWord(token) && !isDescriptiveWord(token)),
  );
}

/** Tells whether `text` is an ingredient list in a supported language. */
export function isReadable(text: ParsedText, isDeclaredForeign = false): boolean {
  const minShare = isDeclaredForeign ? MIN_RECOGNIZED_SHARE_IF_FOREIGN : MIN_RECOGNIZED_SHARE;
  return !isOtherContent(text) && hasFoodName(text) && measureRecognizedShare(text) >= minShare;
}
