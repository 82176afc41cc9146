import { z } from "zod";

import { DIETARY_LABELS, SUBSTANCES } from "@data/safety/substances";
import { LANGUAGES } from "@data/vocabulary";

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

const findingSchema = z.object({
  substance: z.enum(SUBSTANCES),
  evidence: z.enum(EVIDENCE_KINDS),
  /** The first few words that name the substance, as printed. Empty if only a tag names it. */
  words: z.array(z.string()),
  /** The words of each translation of the record, where they differ from `words`. */
  localizedWords: z.partialRecord(z.enum(LANGUAGES), z.array(z.string())).optional(),
});
export type Finding = z.infer<typeof findingSchema>;

const dataGapSchema = z.enum(["no_ingredients", "unreadable", "unsupported_language", "too_long"]);
export type DataGap = z.infer<typeof dataGapSchema>;

export const productAnalysisSchema = z.object({
  /** At most one finding per substance: the one with the strongest evidence. */
  findings: z.array(findingSchema),
  labels: z.array(z.enum(DIETARY_LABELS)),
  /** Why the absence of a finding proves nothing, or `null` if the ingredients were read. */
  dataGap: dataGapSchema.nullable(),
});

/** What a product contains. It does not depend on the profile, so it is stored with the product. */
export type ProductAnalysis = z.infer<typeof productAnalysisSchema>;
