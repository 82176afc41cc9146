import { CLAIM_DENIALS } from "@data/safety/markers";

import {
  isAlternativeConjunction,
  isConjunction,
  isLinkingWord,
  isSentenceStart,
  isStapleWord,
  type Marker,
  type ParsedText,
} from "./parseText";
import { PhraseIndex, type TokenRange } from "./PhraseIndex";
import { isWord, type Token } from "./tokenize";
import { createLazyValue } from "../../text/createLazyValue";

/** `denied`: the text refuses to promise that the term is absent. */
export type Qualifier = "negated" | "denied" | "flavour" | "imitation";

/** Bounds the scope of a marker, which keeps the analysis linear. */
const MAX_LIST_LENGTH = 20;
const MAX_LINKING_WORDS = 3;
const MAX_DENIAL_DISTANCE = 10;

const getDenialIndex = createLazyValue(() => {
  const index = new PhraseIndex<true>();
  index.addPhrases(CLAIM_DENIALS, true);
  return index;
});

function findTermAfter({ tokens, termRanges }: ParsedText, start: number): TokenRange | undefined {
  for (let index = start; index <= start + MAX_LINKING_WORDS; index += 1) {
    const range = termRanges[index];
    if (range) return { start: index, end: range.end };
    if (!isLinkingWord(tokens[index])) break;
  }
  return undefined;
}

function findTermBefore({ termRanges }: ParsedText, end: number): TokenRange | undefined {
  const range = termRanges[end - 1];
  return range && { start: range.start, end };
}

/** Follows "milk, egg or soy" from `start`, for as long as terms and joiners alternate. */
function findListAfter(
  text: ParsedText,
  start: number,
  isJoiner: (token: Token | undefined) => boolean,
): TokenRange[] {
  const ranges: TokenRange[] = [];
  let range = findTermAfter(text, start);
  while (range && ranges.length < MAX_LIST_LENGTH) {
    ranges.push(range);
    if (!isJoiner(text.tokens[range.end])) break;
    const joinerCount = isConjunction(text.tokens[range.end + 1]) ? 2 : 1;
    range = findTermAfter(text, range.end + joinerCount);
  }
  return ranges;
}

/** Tells whether a recipe follows `start`, as in "Free from gluten, milk, sugar, salt". */
function isFollowedByIngredients({ tokens }: ParsedText, start: number): boolean {
  for (const token of tokens.slice(start, start + MAX_LIST_LENGTH)) {
    if (token.kind === "." || token.kind === ":" || isConjunction(token)) return false;
    if (token.kind === "%" || isStapleWord(token)) return true;
  }
  return false;
}

function findNegatedList(text: ParsedText, { start, end }: Marker): TokenRange[] {
  if (!isSentenceStart(text.tokens, start) || isFollowedByIngredients(text, end)) {
    return findListAfter(text, end, isConjunction);
  }
  const listStart = text.tokens[end]?.kind === ":" ? end + 1 : end;
  return findListAfter(text, listStart, (token) => token?.kind === "," || isConjunction(token));
}

/** "Nut and gluten free." negates both terms; "milk and gluten-free oats" negates only gluten. */
function findNegatedBefore(text: ParsedText, { start, end }: Marker): (TokenRange | undefined)[] {
  const last = findTermBefore(text, start);
  if (!last || isWord(text.tokens[end]) || !isConjunction(text.tokens[last.start - 1]))
    return [last];
  const previous = findTermBefore(text, last.start - 1);
  const isClaim = previous && isSentenceStart(text.tokens, previous.start);
  return isClaim ? [last, previous] : [last];
}

/** A denial earlier in the same phrase reverses the negation that `marker` makes. */
function getNegation({ tokens }: ParsedText, { start }: Marker): Qualifier {
  const firstIndex = start - MAX_DENIAL_DISTANCE;
  for (let index = start - 1; index >= firstIndex && isWord(tokens[index]); index -= 1) {
    if (getDenialIndex().findMatchesAt(tokens, index).length > 0) return "denied";
  }
  return "negated";
}

function findScope(
  text: ParsedText,
  marker: Marker,
): [Qualifier, (TokenRange | undefined)[]] | null {
  switch (marker.value) {
    case "negationBefore":
      return [getNegation(text, marker), findListAfter(text, marker.end, isAlternativeConjunction)];
    case "listNegation":
      return [getNegation(text, marker), findNegatedList(text, marker)];
    case "negationAfter":
      return [getNegation(text, marker), findNegatedBefore(text, marker)];
    case "flavourBefore":
      return ["flavour", [findTermAfter(text, marker.end)]];
    case "flavourAfter":
      return ["flavour", [findTermBefore(text, marker.start)]];
    case "imitationBefore":
      return ["imitation", [findTermAfter(text, marker.end)]];
    case "imitationAfter":
      return ["imitation", [findTermBefore(text, marker.start)]];
    default:
      return null;
  }
}

/** Returns the qualifier of each token that a marker applies to, by token index. */
export function findQualifiers(text: ParsedText): Map<number, Qualifier> {
  const qualifiers = new Map<number, Qualifier>();
  for (const marker of text.markers) {
    const scope = findScope(text, marker);
    if (!scope) continue;
    const [qualifier, ranges] = scope;
    for (const range of ranges) {
      if (!range) continue;
      for (let index = range.start; index < range.end; index += 1) {
        if (qualifiers.get(index) !== "negated") qualifiers.set(index, qualifier);
      }
    }
  }
  return qualifiers;
}
