import type { DietaryLabel, Substance } from "@data/safety/substances";
import type { Language } from "@data/vocabulary";

/** How a substance is known to be in a product, from the strongest evidence to the weakest. */
export const EVIDENCE_KINDS = [
  /** An ingredient, or one of the provider's tags. */
  "ingredient",
  /** A "may contain" statement. */
  "trace",
  /** An ambiguous ingredient (oats, bacon flavour), or the provider's "maybe" status. */
  "possible",
  /** A word in the name of a product that has no readable text. */
  "name",
] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

export type Finding = {
  substance: Substance;
  evidence: EvidenceKind;
  /** The first few words that name the substance, as printed. Empty if only a tag names it. */
  words: string[];
  /** The words of each translation of the record, where they differ from `words`. */
  localizedWords?: Partial<Record<Language, string[]>>;
};

export type DataGap = "no_ingredients" | "unreadable" | "unsupported_language" | "too_long";

/** What a product contains. It does not depend on the profile, so it is stored with the product. */
export type ProductAnalysis = {
  /** At most one finding per substance: the one with the strongest evidence. */
  findings: Finding[];
  labels: DietaryLabel[];
  /** Why the absence of a finding proves nothing, or `null` if the ingredients were read. */
  dataGap: DataGap | null;
};
