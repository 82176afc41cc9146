import {
  isAlternativeConjunction,
  isConjunction,
  isLinkingWord,
  isSentenceStart,
  type Marker,
  type ParsedText,
} from "./parseText";
import type { TokenRange } from "./PhraseIndex";
import { isWord, type Token } from "./tokenize";

export type Qualifier = "negated" | "flavour" | "imitation";

/** Bounds the scope of a marker, which keeps the analysis linear. */
const MAX_LIST_LENGTH = 20;
const MAX_LINKING_WORDS = 3;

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

function findNegatedList(text: ParsedText, { start, end }: Marker): TokenRange[] {
  if (!isSentenceStart(text.tokens, start)) return findListAfter(text, end, isConjunction);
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

function findScope(
  text: ParsedText,
  marker: Marker,
): [Qualifier, (TokenRange | undefined)[]] | null {
  switch (marker.value) {
    case "negationBefore":
      return ["negated", findListAfter(text, marker.end, isAlternativeConjunction)];
    case "listNegation":
      return ["negated", findNegatedList(text, marker)];
    case "negationAfter":
      return ["negated", findNegatedBefore(text, marker)];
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
