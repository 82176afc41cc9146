import { ACCOMPANIMENT_WORDS } from "@data/safety/markers";

import { isCommonWord, type TermMatch } from "./findTerms";
import { isConjunction, isDescriptiveWord, isLinkingWord, type ParsedText } from "./parseText";
import { isWord } from "./tokenize";
import { defineWordSet } from "./wordSet";

/** These bound how far a term looks, in tokens, which keeps the analysis linear. */
const MAX_BRACKET_LENGTH = 20;
const MAX_ADJECTIVE_COUNT = 4;

const isAccompanimentWord = defineWordSet(ACCOMPANIMENT_WORDS);

export function isPreparation({ kind }: TermMatch): boolean {
  return kind === "prepared" || kind === "standalone" || kind === "ambiguousPrepared";
}

function isFoodWord({ tokens, termRanges }: ParsedText, index: number): boolean {
  const token = tokens[index];
  return !isDescriptiveWord(token) && (isCommonWord(token) || termRanges[index] !== undefined);
}

/** Tells whether a list of foods in brackets follows, as in "biscuit 20% (rice flour, sugar)". */
export function hasOwnIngredients(text: ParsedText, { end }: TermMatch): boolean {
  let depth = 0;
  let adjectiveCount = 0;
  let hasComma = false;
  let hasFood = false;
  for (const [offset, token] of text.tokens.slice(end, end + MAX_BRACKET_LENGTH).entries()) {
    if (token.kind === "(") depth += 1;
    if (token.kind === ")") depth -= 1;
    if (depth < 0 || token.kind === "." || (depth === 0 && token.kind === ",")) return false;
    if (depth > 0) {
      hasComma ||= token.kind === ",";
      hasFood ||= isFoodWord(text, end + offset);
      if (hasComma && hasFood) return true;
    } else if (isWord(token)) {
      // Past these, the brackets belong to another ingredient.
      adjectiveCount += 1;
      if (adjectiveCount > MAX_ADJECTIVE_COUNT || isConjunction(token)) return false;
    }
  }
  return false;
}

/** Returns the index of the first token from `start`, in the direction `step`, that is no adjective. */
function skipAdjectives({ tokens }: ParsedText, start: number, step: 1 | -1): number {
  let index = start;
  for (let count = 0; count < MAX_ADJECTIVE_COUNT; count += 1) {
    const token = tokens[index];
    if (isAccompanimentWord(token) || !(isDescriptiveWord(token) || isLinkingWord(token))) break;
    index += step;
  }
  return index;
}

/** True of "organic flour" and "pain aux noix"; false of "lentil flour" and "flour (rice)". */
export function isWholeIngredient(text: ParsedText, { start, end }: TermMatch): boolean {
  const { tokens } = text;
  if (tokens[start]?.kind === "number") {
    return tokens[start - 1]?.kind === "(" && !isWord(tokens[end]);
  }
  const previousToken = tokens[skipAdjectives(text, start - 1, -1)];
  const nextIndex = skipAdjectives(text, end, 1);
  const nextToken = tokens[nextIndex];
  if (isWord(previousToken)) return false;
  if (nextToken?.kind === "(") return !isFoodWord(text, skipAdjectives(text, nextIndex + 1, 1));
  return !isWord(nextToken) || isAccompanimentWord(nextToken);
}
