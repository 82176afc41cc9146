import { ALLERGENS_BY_TAG } from "@data/safety/providerTags";

import type { EvidenceKind, Finding, ProductAnalysis } from "./productAnalysis";
import type { ProductFacts } from "../product/productFacts";

/** Increment when a rule or a term changes, so that stored analyses are recomputed. */
export const ANALYZER_VERSION = 1;

function findInTags(tags: string[], evidence: EvidenceKind): Finding[] {
  return tags.flatMap((tag) => {
    const substance = ALLERGENS_BY_TAG.get(tag);
    return substance ? [{ substance, evidence, words: [] }] : [];
  });
}

export function analyzeProduct(facts: ProductFacts): ProductAnalysis {
  const traceTags = facts.traceTags.filter((tag) => !facts.allergenTags.includes(tag));
  return {
    findings: [...findInTags(facts.allergenTags, "ingredient"), ...findInTags(traceTags, "trace")],
    labels: [],
    dataGap: facts.ingredientTags.length > 0 ? null : "no_ingredients",
  };
}

/** Analyses an item known only by `name`: a manual product, or an item without a barcode. */
export function analyzeName(_name: string): ProductAnalysis {
  return { findings: [], labels: [], dataGap: "no_ingredients" };
}
