import type { Substance } from "@data/safety/substances";
import type { Diet, ProfileAllergenId } from "@data/vocabulary";

import type { DietaryProfile } from "../profile/profile";

export type RestrictedDiet = Exclude<Diet, "none">;
export type CertifiedDiet = "halal" | "kosher";
export type Severity = "conflict" | "caution";

/** One choice of the profile: an allergen or the diet. */
export type DietaryRule =
  { kind: "allergen"; id: ProfileAllergenId } | { kind: "diet"; id: RestrictedDiet };

export type Violation = { rule: DietaryRule; substance: Substance; severity: Severity };

const NON_VEGETARIAN_SUBSTANCES: Substance[] = [
  "pork",
  "meat",
  "unspecified_meat",
  "fish",
  "crustaceans",
  "molluscs",
  "gelatin",
  "carmine",
  "non_vegetarian",
];

const DIET_RULES: Record<RestrictedDiet, Record<Severity, Substance[]>> = {
  vegetarian: { conflict: NON_VEGETARIAN_SUBSTANCES, caution: ["rennet"] },
  vegan: {
    conflict: [...NON_VEGETARIAN_SUBSTANCES, "milk", "eggs", "honey", "non_vegan"],
    caution: ["rennet"],
  },
  pork_free: { conflict: ["pork"], caution: ["unspecified_meat", "gelatin"] },
  halal: {
    conflict: ["pork", "alcohol"],
    caution: ["unspecified_meat", "gelatin", "rennet", "carmine"],
  },
  kosher: {
    conflict: ["pork", "alcohol"],
    caution: ["unspecified_meat", "gelatin", "rennet", "carmine", "crustaceans", "molluscs"],
  },
};

/** These diets depend on how a food was made, which no ingredient list shows. */
export function requiresCertification(diet: Diet): diet is CertifiedDiet {
  return diet === "halal" || diet === "kosher";
}

function findAllergenViolations(substance: Substance, allergens: ProfileAllergenId[]): Violation[] {
  return allergens
    .filter((id) => (id === "lactose" ? "milk" : id) === substance)
    .map((id) => ({ rule: { kind: "allergen", id }, substance, severity: "conflict" }));
}

function findDietViolations(substance: Substance, diet: Diet): Violation[] {
  if (diet === "none") return [];
  return (["conflict", "caution"] as const)
    .filter((severity) => DIET_RULES[diet][severity].includes(substance))
    .map((severity) => ({ rule: { kind: "diet", id: diet }, substance, severity }));
}

/** Judges substances that are known to be present. An empty result means that `profile` allows all. */
export function findViolations(
  substances: readonly Substance[],
  profile: DietaryProfile,
): Violation[] {
  return substances.flatMap((substance) => [
    ...findAllergenViolations(substance, profile.allergens),
    ...findDietViolations(substance, profile.diet),
  ]);
}
