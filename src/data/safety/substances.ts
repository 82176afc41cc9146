import { ALLERGEN_IDS, type AllergenId } from "../vocabulary";

/** What the diets care about, besides the allergens. */
export const DIET_FLAGS = [
  "pork",
  /** Meat or poultry of a stated species other than pig. */
  "meat",
  /** Meat, fat or casing whose species is not stated, and so may be pork. */
  "unspecified_meat",
  /** Gelatin or collagen whose species is not stated. */
  "gelatin",
  /** Rennet whose origin is not stated. */
  "rennet",
  "carmine",
  "honey",
  "alcohol",
  /** Any other product of a killed animal, such as calf rennet or insect flour. */
  "non_vegetarian",
  /** Any other product of a live animal, such as beeswax or lanolin. */
  "non_vegan",
] as const;
export type DietFlag = (typeof DIET_FLAGS)[number];

export const SUBSTANCES = [...ALLERGEN_IDS, ...DIET_FLAGS] as const;
export type Substance = AllergenId | DietFlag;

export function isAllergen(substance: Substance): substance is AllergenId {
  return ALLERGEN_IDS.some((allergenId) => allergenId === substance);
}

/** The claims on a pack that change a verdict. */
export const DIETARY_LABELS = [
  "gluten_free",
  "lactose_free",
  "vegetarian",
  "vegan",
  "pork_free",
  "halal",
  "kosher",
] as const;
export type DietaryLabel = (typeof DIETARY_LABELS)[number];
