import { COMMON_INGREDIENT_WORDS } from "@data/safety/commonWords";
import { OTHER_LANGUAGE_TERMS } from "@data/safety/otherLanguages";
import { SUBSTANCES, type Substance } from "@data/safety/substances";
import type { TermSet } from "@data/safety/TermSet";
import { TERM_SETS } from "@data/safety/termSets";

import { parseFoldedPhrases, PhraseIndex, type TokenRange } from "./PhraseIndex";
import type { Token } from "./tokenize";
import { defineWordSet } from "./wordSet";
import { createLazyValue } from "../../text/createLazyValue";

type TermEntry = { substance: Substance; kind: keyof TermSet; isSupportedLanguage: boolean };
type FragmentEntry = TermEntry & { fragment: string };

export type TermMatch = TermEntry & TokenRange;

/** Between phrases of equal length, the earlier kind decides. */
const TERM_KINDS = [
  "lookAlikes",
  "certain",
  "prepared",
  "standalone",
  "ambiguous",
  "ambiguousPrepared",
] as const;
const FRAGMENT_KEY_LENGTH = 3;

export const isCommonWord = defineWordSet(COMMON_INGREDIENT_WORDS);

function createOtherLanguageEntry(substance: Substance, kind: keyof TermSet): TermEntry {
  return { substance, kind, isSupportedLanguage: false };
}

const getTermIndex = createLazyValue(() => {
  const index = new PhraseIndex<TermEntry>();
  for (const substance of SUBSTANCES) {
    for (const kind of TERM_KINDS) {
      index.addPhrases(TERM_SETS[substance][kind], { substance, kind, isSupportedLanguage: true });
    }
    const { words, lookAlikes } = OTHER_LANGUAGE_TERMS[substance] ?? {};
    index.addPhrases(lookAlikes, createOtherLanguageEntry(substance, "lookAlikes"));
    index.addPhrases(words, createOtherLanguageEntry(substance, "certain"));
  }
  return index;
});

/** Fragments by their first characters, longest first. */
const getFragmentIndex = createLazyValue(() => {
  const entries = SUBSTANCES.flatMap((substance) => {
    const { fragments, lookAlikeFragments } = OTHER_LANGUAGE_TERMS[substance] ?? {};
    const createEntries = (list: string | undefined, kind: keyof TermSet) =>
      parseFoldedPhrases(list).map((fragment) => ({
        ...createOtherLanguageEntry(substance, kind),
        fragment,
      }));
    return [
      ...createEntries(lookAlikeFragments, "lookAlikes"),
      ...createEntries(fragments, "certain"),
    ];
  }).sort((first, second) => second.fragment.length - first.fragment.length);

  const index = new Map<string, FragmentEntry[]>();
  for (const entry of entries) {
    const key = entry.fragment.slice(0, FRAGMENT_KEY_LENGTH);
    index.set(key, [...(index.get(key) ?? []), entry]);
  }
  return index;
});

/** Drops each match that lies inside an earlier one of its substance. Expects ascending starts. */
function removeNestedMatches(matches: TermMatch[]): TermMatch[] {
  const endsBySubstance = new Map<Substance, number>();
  return matches.filter(({ substance, end }) => {
    if (end <= (endsBySubstance.get(substance) ?? 0)) return false;
    endsBySubstance.set(substance, end);
    return true;
  });
}

function findFragments(word: string): TermEntry[] {
  const index = getFragmentIndex();
  const matches: TermMatch[] = [];
  for (let start = 0; start <= word.length - FRAGMENT_KEY_LENGTH; start += 1) {
    const entries = index.get(word.slice(start, start + FRAGMENT_KEY_LENGTH));
    if (!entries) continue;
    for (const entry of entries) {
      if (!word.startsWith(entry.fragment, start)) continue;
      matches.push({ ...entry, start, end: start + entry.fragment.length });
    }
  }
  return removeNestedMatches(matches).filter(({ kind }) => kind === "certain");
}

/** Returns the terms and look-alikes in `tokens`, in order, before any context is considered. */
export function findTerms(tokens: Token[]): TermMatch[] {
  const index = getTermIndex();
  const matches: TermMatch[] = [];
  tokens.forEach((token, start) => {
    const phrases = index.findMatchesAt(tokens, start);
    for (const { value, end } of phrases) matches.push({ ...value, start, end });
    if (token.kind !== "word" || isCommonWord(token)) return;
    for (const entry of findFragments(token.forms[0] ?? "")) {
      matches.push({ ...entry, start, end: start + 1 });
    }
  });
  return removeNestedMatches(matches);
}
