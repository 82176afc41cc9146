import { productRecordSchema } from "@api/validators/productRecord";
import type { Substance } from "@data/safety/substances";
import { analyzeProduct } from "@domain/safety/analyzeProduct";
import type { EvidenceKind, ProductAnalysis } from "@domain/safety/productAnalysis";

/** Analyses an Open Food Facts `product` object. */
export function analyzeRecord(record: Record<string, unknown>): ProductAnalysis {
  return analyzeProduct(productRecordSchema.parse(record));
}

export function listSubstances({ findings }: ProductAnalysis, evidence: EvidenceKind): Substance[] {
  return findings.filter((finding) => finding.evidence === evidence).map((item) => item.substance);
}

/** Returns the substances that `text` names with `evidence`, in order of appearance. */
export function findInText(text: string, evidence: EvidenceKind = "ingredient"): Substance[] {
  return listSubstances(analyzeRecord({ ingredients_text: text }), evidence);
}
