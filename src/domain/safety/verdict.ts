import type { DietaryLabel, Substance } from "@data/safety/substances";

import {
  findViolations,
  requiresCertification,
  type CertifiedDiet,
  type RestrictedDiet,
  type Violation,
} from "./dietRules";
import type { DataGap, Finding, ProductAnalysis } from "./productAnalysis";
import { hasDietaryRules, type DietaryProfile } from "../profile/profile";

export type SafetyStatus = "conflict" | "caution" | "unverified" | "pending" | "no_conflict";

/** A finding that breaks a rule. `label` is a claim on the pack that says otherwise. */
export type SafetyReason = Violation & Finding & { label: "gluten_free" | "lactose_free" | null };

export type SafetyVerdict = {
  status: SafetyStatus;
  /** Conflicts before cautions, and within each, allergens before the diet. */
  reasons: SafetyReason[];
  dataGap: DataGap | null;
  /** The profile's diet, if it needs a certification that no label confirms. */
  unverifiedCertification: CertifiedDiet | null;
  /** Nothing was checked, so `no_conflict` must not be shown as an all-clear. */
  isProfileEmpty: boolean;
};

/** The labels that settle a diet's cautions. No label overrides a conflict. */
const CONFIRMING_LABELS: Record<RestrictedDiet, DietaryLabel[]> = {
  vegetarian: ["vegetarian", "vegan"],
  vegan: ["vegan"],
  pork_free: ["pork_free", "halal", "kosher", "vegetarian", "vegan"],
  halal: ["halal"],
  kosher: ["kosher"],
};

/** The catch-all flags, which add nothing beside a reason that names the substance. */
const GENERIC_FLAGS: Substance[] = ["non_vegetarian", "non_vegan"];

const NO_DATA: ProductAnalysis = { findings: [], labels: [], dataGap: "no_ingredients" };

function getOpposingLabel({ rule }: Violation, labels: DietaryLabel[]): SafetyReason["label"] {
  if (rule.id === "gluten" && labels.includes("gluten_free")) return "gluten_free";
  if (rule.id === "lactose" && labels.includes("lactose_free")) return "lactose_free";
  return null;
}

function createReason(
  finding: Finding,
  violation: Violation,
  labels: DietaryLabel[],
): SafetyReason {
  const label = getOpposingLabel(violation, labels);
  const isCertain = finding.evidence === "ingredient" && label !== "lactose_free";
  return { ...finding, ...violation, label, severity: isCertain ? violation.severity : "caution" };
}

function isSettledByLabel({ rule, severity }: SafetyReason, labels: DietaryLabel[]): boolean {
  if (rule.kind !== "diet" || severity === "conflict") return false;
  return CONFIRMING_LABELS[rule.id].some((label) => labels.includes(label));
}

function isRedundant(reason: SafetyReason, reasons: SafetyReason[]): boolean {
  if (!GENERIC_FLAGS.includes(reason.substance) || reason.words.length > 0) return false;
  return reasons.some(
    (other) =>
      other.rule.kind === "diet" &&
      (other.severity === "conflict" || reason.severity === "caution") &&
      GENERIC_FLAGS.indexOf(other.substance) < GENERIC_FLAGS.indexOf(reason.substance),
  );
}

function getRank({ severity, rule }: SafetyReason): number {
  return (severity === "conflict" ? 0 : 2) + (rule.kind === "allergen" ? 0 : 1);
}

function findReasons(analysis: ProductAnalysis, profile: DietaryProfile): SafetyReason[] {
  const candidates = analysis.findings
    .flatMap((finding) =>
      findViolations([finding.substance], profile).map((violation) =>
        createReason(finding, violation, analysis.labels),
      ),
    )
    .filter((reason) => !isSettledByLabel(reason, analysis.labels));
  const reasons = candidates.filter((reason) => !isRedundant(reason, candidates));
  return reasons.sort((first, second) => getRank(first) - getRank(second));
}

function getStatus(verdict: Omit<SafetyVerdict, "status">): SafetyStatus {
  const [firstReason] = verdict.reasons;
  if (firstReason) return firstReason.severity;
  if (verdict.dataGap) return "unverified";
  return verdict.unverifiedCertification ? "caution" : "no_conflict";
}

/** `analysis` is `"pending"` while the lookup runs, and `null` if there is no product data. */
export function getSafetyVerdict(
  analysis: ProductAnalysis | "pending" | null,
  profile: DietaryProfile,
): SafetyVerdict {
  const isProfileEmpty = !hasDietaryRules(profile);
  if (analysis === "pending") {
    return {
      status: "pending",
      reasons: [],
      dataGap: null,
      unverifiedCertification: null,
      isProfileEmpty,
    };
  }
  const { labels, dataGap } = analysis ?? NO_DATA;
  const { diet } = profile;
  const verdict = {
    reasons: findReasons(analysis ?? NO_DATA, profile),
    dataGap,
    unverifiedCertification: requiresCertification(diet) && !labels.includes(diet) ? diet : null,
    isProfileEmpty,
  };
  return { ...verdict, status: getStatus(verdict) };
}
