import { TRACE_CLAUSE_WORDS } from "@data/safety/markers";

import { isCommonWord } from "./findTerms";
import {
  isConjunction,
  isSentenceStart,
  isStapleWord,
  type Marker,
  type ParsedText,
} from "./parseText";
import type { Token } from "./tokenize";
import { defineWordSet } from "./wordSet";

export const isTraceClauseWord = defineWordSet(TRACE_CLAUSE_WORDS);

/** Tells whether `token` belongs to an ingredient rather than to a list of allergens. */
function isIngredientToken(token: Token, isInsideList: boolean): boolean {
  if (token.kind === "%" || isStapleWord(token)) return true;
  return isInsideList && isCommonWord(token) && !isTraceClauseWord(token);
}

/**
 * Returns the end of the clause that `marker` opens, at most `limit`. A full stop or a closing
 * bracket ends it. If the ingredients resume first, as in "may contain nuts and soy, butter, salt",
 * it ends at the earliest comma that it can, so that no ingredient passes for a trace.
 */
function findClauseEnd({ tokens }: ParsedText, marker: Marker, limit: number): number {
  const isInsideList = !isSentenceStart(tokens, marker.start);
  let depth = 0;
  let earliestEnd: number | null = null;
  let latestSeparator: number | null = null;
  for (const [offset, token] of tokens.slice(marker.end, limit).entries()) {
    const index = marker.end + offset;
    if (token.kind === "." || (token.kind === ")" && depth === 0)) return index;
    if (token.kind === "(") depth += 1;
    if (token.kind === ")") depth -= 1;
    if (token.kind === "," && depth === 0) {
      earliestEnd ??= index;
      latestSeparator = index;
    }
    if (isConjunction(token)) earliestEnd = null;
    if (latestSeparator !== null && isIngredientToken(token, isInsideList)) {
      return earliestEnd ?? latestSeparator;
    }
  }
  return limit;
}

/** Returns, for each token, whether it lies in a "may contain" clause. */
export function findTraceClauses(text: ParsedText): boolean[] {
  const isTrace = new Array<boolean>(text.tokens.length).fill(false);
  const boundaries = text.markers.filter(
    ({ value }) =>
      value === "traceStart" || value === "declarationStart" || value === "ingredientsStart",
  );
  boundaries.forEach((marker, index) => {
    if (marker.value !== "traceStart") return;
    const limit = boundaries[index + 1]?.start ?? text.tokens.length;
    isTrace.fill(true, marker.end, findClauseEnd(text, marker, limit));
  });
  return isTrace;
}
