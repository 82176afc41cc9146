import type { LookupStatus, ProductCorrection, ProductSummary } from "./product";
import type { PackSize } from "./productFacts";
import type { Identification } from "../catalog/identification";
import { identifyName } from "../catalog/identifyName";
import { analyzeName } from "../safety/analyzeProduct";
import type { ProductAnalysis } from "../safety/productAnalysis";

/** The stored parts of a product: the provider's values, what was derived, and the user's edits. */
export type ProductSources = {
  barcode: string;
  lookupStatus: LookupStatus;
  name: string | null;
  brand: string | null;
  packSize: PackSize | null;
  identification: Identification | null;
  /** `null` without facts, and while the stored analysis is from another analyzer version. */
  analysis: ProductAnalysis | null;
  correction: ProductCorrection;
};

/** The user's name for a product adds findings when there are no ingredients, and removes none. */
function resolveAnalysis(sources: ProductSources): ProductSummary["analysis"] {
  const { analysis, lookupStatus, correction } = sources;
  if (analysis && analysis.dataGap === null) return analysis;

  const nameAnalysis = correction.name ? analyzeName(correction.name) : null;
  const nameFindings = nameAnalysis?.findings ?? [];
  if (analysis) {
    const substances = analysis.findings.map(({ substance }) => substance);
    const addedFindings = nameFindings.filter(({ substance }) => !substances.includes(substance));
    return { ...analysis, findings: [...analysis.findings, ...addedFindings] };
  }
  return lookupStatus === "not_found" || nameFindings.length > 0 ? nameAnalysis : "pending";
}

function resolveIdentification(sources: ProductSources): Identification | null {
  const { identification, name, correction } = sources;
  return name === null && correction.name ? identifyName(correction.name) : identification;
}

export function summarizeProduct(sources: ProductSources): ProductSummary {
  const { barcode, lookupStatus, name, brand, packSize, correction } = sources;
  const identification = resolveIdentification(sources);
  const isReclassified = "foodId" in correction || "category" in correction;
  return {
    barcode,
    lookupStatus,
    name,
    brand,
    packSize,
    foodId: identification?.foodId ?? null,
    category: identification?.category ?? "other",
    location: isReclassified ? null : (identification?.location ?? null),
    ...correction,
    analysis: resolveAnalysis(sources),
  };
}
