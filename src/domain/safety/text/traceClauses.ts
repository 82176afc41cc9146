import { TRACE_CLAUSE_WORDS } from "@data/safety/markers";

import { isCommonWord } from "./findTerms";
import { isSentenceStart, type Marker, type ParsedText } from "./parseText";
import type { Token } from "./tokenize";
import { defineWordSet } from "./wordSet";

const isTraceClauseWord = defineWordSet(TRACE_CLAUSE_WORDS);

/** Tells whether `token` is a word of an ingredient list that no allergen list would hold. */
function isIngredientWord(token: Token | undefined): boolean {
  return isCommonWord(token) && !isTraceClauseWord(token);
}

/**
 * Returns the end of the clause that `marker` opens, at most `limit`. Besides a full stop and a
 * closing bracket, the first item that reads like an ingredient ends it: one with a percentage, or,
 * in a clause that began in the middle of a list, one with a word such as "flour" or "powder".
 */
function findClauseEnd(text: ParsedText, marker: Marker, limit: number): number {
  const isInsideList = !isSentenceStart(text.tokens, marker.start);
  let depth = 0;
  let lastSeparator: number | null = null;
  for (let index = marker.end; index < limit; index += 1) {
    const kind = text.tokens[index]?.kind;
    if (kind === "." || (kind === ")" && depth === 0)) return index;
    if (kind === "(") depth += 1;
    if (kind === ")") depth -= 1;
    if (kind === "," && depth === 0) lastSeparator = index;
    if (lastSeparator === null) continue;
    if (kind === "%" || (isInsideList && isIngredientWord(text.tokens[index])))
      return lastSeparator;
  }
  return limit;
}

/** Returns, for each token, whether it lies in a "may contain" clause. */
export function findTraceClauses(text: ParsedText): boolean[] {
  const isTrace = new Array<boolean>(text.tokens.length).fill(false);
  const boundaries = text.markers.filter(
    ({ value }) => value === "traceStart" || value === "ingredientsStart",
  );
  boundaries.forEach((marker, index) => {
    if (marker.value !== "traceStart") return;
    const limit = boundaries[index + 1]?.start ?? text.tokens.length;
    isTrace.fill(true, marker.end, findClauseEnd(text, marker, limit));
  });
  return isTrace;
}
