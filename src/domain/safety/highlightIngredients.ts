import { isAllergen } from "@data/safety/substances";
import type { Language } from "@data/vocabulary";

import type { Severity } from "./dietRules";
import type { ProductAnalysis } from "./productAnalysis";
import { findMentions, type Mention } from "./text/findMentions";
import { parseText } from "./text/parseText";
import type { SafetyReason } from "./verdict";
import type { ProductFacts } from "../product/productFacts";

/** `allergen` marks an allergen that the profile does not avoid. */
export type Highlight = Severity | "allergen";
export type TextSegment = { text: string; highlight: Highlight | null };

const HIGHLIGHTS_BY_PRIORITY: Highlight[] = ["allergen", "caution", "conflict"];

/** Returns the ingredients in `language` if the provider has them, else as first entered. */
export function selectIngredientsText(facts: ProductFacts, language: Language): string | null {
  const texts = facts.localizedIngredientsTexts;
  return texts[language] ?? facts.ingredientsText ?? Object.values(texts)[0] ?? null;
}

function removeMarkup(text: string): string {
  // As in `tokenize`, a line break separates ingredients only in a text without commas.
  const spacing = text.includes(",") ? /\s+/g : /[^\S\n]+/g;
  return text
    .replace(/(\p{L})_+(?=\p{L})/gu, "$1 ")
    .replaceAll("_", "")
    .replace(spacing, " ");
}

function getHighlight(
  { substance, evidence }: Mention,
  { findings }: ProductAnalysis,
  reasons: SafetyReason[],
): Highlight | null {
  const reason = reasons.find((candidate) => candidate.substance === substance);
  if (reason) return evidence === "ingredient" ? reason.severity : "caution";
  const isListed = findings.some((finding) => finding.substance === substance);
  return isListed && isAllergen(substance) && evidence !== "possible" ? "allergen" : null;
}

/** Splits `sourceText`, without its markup, into plain and highlighted runs. */
export function highlightIngredients(
  sourceText: string,
  analysis: ProductAnalysis,
  reasons: SafetyReason[],
): TextSegment[] {
  const text = removeMarkup(sourceText);
  const mentions = findMentions(parseText(text));
  const highlights = new Array<Highlight | null>(text.length).fill(null);
  for (const highlight of HIGHLIGHTS_BY_PRIORITY) {
    for (const mention of mentions) {
      if (getHighlight(mention, analysis, reasons) !== highlight) continue;
      highlights.fill(highlight, mention.startOffset, mention.endOffset);
    }
  }

  const segments: TextSegment[] = [];
  let startOffset = 0;
  highlights.forEach((highlight, offset) => {
    if (highlights[offset + 1] === highlight) return;
    segments.push({ text: text.slice(startOffset, offset + 1), highlight });
    startOffset = offset + 1;
  });
  return segments;
}
