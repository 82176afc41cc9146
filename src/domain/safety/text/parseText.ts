import {
  ADDITIVE_CONJUNCTIONS,
  ALTERNATIVE_CONJUNCTIONS,
  DESCRIPTIVE_WORDS,
  LINKING_WORDS,
  MARKERS,
  STAPLE_WORDS,
  type MarkerKind,
} from "@data/safety/markers";

import { findTerms, type TermMatch } from "./findTerms";
import { PhraseIndex, type PhraseMatch, type TokenRange } from "./PhraseIndex";
import { tokenize, type Token } from "./tokenize";
import { defineWordSet } from "./wordSet";
import { createLazyValue } from "../../text/createLazyValue";

export type Marker = PhraseMatch<MarkerKind>;

export type ParsedText = {
  tokens: Token[];
  terms: TermMatch[];
  markers: Marker[];
  /** For each token inside a term, the union of the terms that overlap there. */
  termRanges: (TokenRange | undefined)[];
};

export const isLinkingWord = defineWordSet(LINKING_WORDS);
export const isDescriptiveWord = defineWordSet(DESCRIPTIVE_WORDS);
export const isStapleWord = defineWordSet(STAPLE_WORDS);
export const isAlternativeConjunction = defineWordSet(ALTERNATIVE_CONJUNCTIONS);
export const isConjunction = defineWordSet(`${ALTERNATIVE_CONJUNCTIONS}, ${ADDITIVE_CONJUNCTIONS}`);

const getMarkerIndex = createLazyValue(() => {
  const index = new PhraseIndex<MarkerKind>();
  for (const kind of Object.keys(MARKERS) as MarkerKind[]) index.addPhrases(MARKERS[kind], kind);
  return index;
});

function findMarkers(tokens: Token[]): Marker[] {
  const index = getMarkerIndex();
  const markers: Marker[] = [];
  for (let start = 0; start < tokens.length;) {
    const [longest] = index.findMatchesAt(tokens, start);
    if (longest) markers.push(longest);
    start = longest?.end ?? start + 1;
  }
  return markers;
}

function listTermRanges(tokenCount: number, terms: TermMatch[]): ParsedText["termRanges"] {
  const ranges = new Array<TokenRange | undefined>(tokenCount).fill(undefined);
  for (const { start, end } of terms) {
    const range = ranges[start] ?? { start, end };
    range.end = Math.max(range.end, end);
    ranges.fill(range, start, end);
  }
  return ranges;
}

export function parseText(text: string): ParsedText {
  const tokens = tokenize(text);
  const terms = findTerms(tokens);
  return {
    tokens,
    terms,
    markers: findMarkers(tokens),
    termRanges: listTermRanges(tokens.length, terms),
  };
}

export function isSentenceStart(tokens: Token[], index: number): boolean {
  return index === 0 || tokens[index - 1]?.kind === ".";
}
