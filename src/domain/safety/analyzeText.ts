import type { DietaryLabel, Substance } from "@data/safety/substances";

import { summarizeMentions } from "./findings";
import type { Finding } from "./productAnalysis";
import { findMentions, type Mention } from "./text/findMentions";
import { parseText } from "./text/parseText";
import { isOtherContent, isReadable } from "./text/readability";

export type TextAnalysis = {
  findings: Finding[];
  /** The substances that the text has a word for, even a negated one or a look-alike. */
  namedSubstances: Set<Substance>;
  isReadable: boolean;
  isOtherContent: boolean;
};

/** The bread of a product labelled gluten-free is not ordinary bread. */
function isExcludedByLabel({ substance, isPreparation }: Mention, labels: DietaryLabel[]): boolean {
  if (!isPreparation) return false;
  if (substance === "gluten") return labels.includes("gluten_free");
  const isMeat = substance === "pork" || substance === "unspecified_meat";
  if (isMeat && labels.includes("vegetarian")) return true;
  return (isMeat || substance === "milk" || substance === "eggs") && labels.includes("vegan");
}

export function analyzeText(
  text: string,
  labels: DietaryLabel[],
  isDeclaredForeign = false,
): TextAnalysis {
  const parsedText = parseText(text);
  const mentions = findMentions(parsedText).filter((item) => !isExcludedByLabel(item, labels));
  return {
    findings: summarizeMentions(text, mentions),
    namedSubstances: new Set(parsedText.terms.map(({ substance }) => substance)),
    isReadable: isReadable(parsedText, isDeclaredForeign),
    isOtherContent: isOtherContent(parsedText),
  };
}
