import { z } from "zod";

import { productRecordSchema } from "@api/validators/productRecord";
import { DIETS, ALLERGEN_IDS } from "@data/vocabulary";
import { identifyProduct } from "@domain/catalog/identifyProduct";
import { analyzeProduct } from "@domain/safety/analyzeProduct";
import type { EvidenceKind, ProductAnalysis } from "@domain/safety/productAnalysis";
import { getSafetyVerdict } from "@domain/safety/verdict";

const codeSchema = z.object({ code: z.string().nullable().catch(null) });

function listAllergenIds({ findings }: ProductAnalysis, evidence: EvidenceKind) {
  return ALLERGEN_IDS.filter((id) =>
    findings.some((finding) => finding.substance === id && finding.evidence === evidence),
  );
}

function evaluateProduct(record: unknown) {
  const facts = productRecordSchema.parse(record);
  const analysis = analyzeProduct(facts);
  const { category, location } = identifyProduct(facts);
  return {
    code: codeSchema.parse(record).code,
    allergenIds: listAllergenIds(analysis, "ingredient"),
    traceAllergenIds: listAllergenIds(analysis, "trace"),
    dietConflicts: DIETS.filter(
      (diet) => getSafetyVerdict(analysis, { allergens: [], diet }).status === "conflict",
    ),
    canVerify: analysis.dataGap === null,
    category,
    location,
  };
}

export function evaluateProducts(records: unknown[]): unknown[] {
  return records.map(evaluateProduct);
}
