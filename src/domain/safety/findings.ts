import type { Substance } from "@data/safety/substances";

import { EVIDENCE_KINDS, type Finding } from "./productAnalysis";
import type { Mention } from "./text/findMentions";

const MAX_WORDS_PER_FINDING = 3;
const MAX_WORDS_LENGTH = 40;

function formatWords(printedWords: string): string {
  return printedWords
    .slice(0, MAX_WORDS_LENGTH)
    .replace(/[_*\s]+/g, " ")
    .replace(/(['’]) /g, "$1")
    .toLowerCase()
    .replace(/^e(?=[ -]?\d)/, "E");
}

export function toFindings(text: string, mentions: Mention[]): Finding[] {
  return mentions.map(({ substance, evidence, startOffset, endOffset }) => ({
    substance,
    evidence,
    words: [formatWords(text.slice(startOffset, endOffset))],
  }));
}

/** Keeps, for each substance, the strongest evidence and the first distinct words that give it. */
export function mergeFindings(findings: Finding[]): Finding[] {
  const merged = new Map<Substance, Finding>();
  for (const finding of findings) {
    const current = merged.get(finding.substance);
    if (current?.evidence === finding.evidence) {
      const words = [...new Set([...current.words, ...finding.words])];
      merged.set(finding.substance, { ...current, words: words.slice(0, MAX_WORDS_PER_FINDING) });
    } else if (
      !current ||
      EVIDENCE_KINDS.indexOf(finding.evidence) < EVIDENCE_KINDS.indexOf(current.evidence)
    ) {
      merged.set(finding.substance, finding);
    }
  }
  return [...merged.values()];
}
