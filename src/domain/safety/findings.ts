import type { Substance } from "@data/safety/substances";

import { EVIDENCE_KINDS, type Finding } from "./productAnalysis";
import type { Mention } from "./text/findMentions";

const MAX_WORDS_PER_FINDING = 3;
const MAX_WORDS_LENGTH = 40;

function formatWords(printedWords: string): string {
  return printedWords
    .slice(0, MAX_WORDS_LENGTH)
    .replace(/-\s+/g, "-")
    .replace(/[_*\s]+/g, " ")
    .replace(/(['’]) /g, "$1")
    .toLowerCase()
    .replace(/^e(?=[ -]?\d)/, "E");
}

/** Keeps, for each substance, the first of the items with the strongest evidence. */
export function selectStrongest<Item extends Mention | Finding>(items: Item[]): Item[] {
  const strongestItems = new Map<Substance, Item>();
  for (const item of items) {
    const current = strongestItems.get(item.substance);
    const rank = EVIDENCE_KINDS.indexOf(item.evidence);
    if (!current || rank < EVIDENCE_KINDS.indexOf(current.evidence)) {
      strongestItems.set(item.substance, item);
    }
  }
  return [...strongestItems.values()];
}

/** Returns one finding per substance of `mentions`, with the first distinct words that prove it. */
export function summarizeMentions(text: string, mentions: Mention[]): Finding[] {
  return selectStrongest(mentions).map(({ substance, evidence }) => {
    const words = mentions
      .filter((mention) => mention.substance === substance && mention.evidence === evidence)
      .map(({ startOffset, endOffset }) => formatWords(text.slice(startOffset, endOffset)));
    return { substance, evidence, words: [...new Set(words)].slice(0, MAX_WORDS_PER_FINDING) };
  });
}
