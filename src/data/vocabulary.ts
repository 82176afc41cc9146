/** Closed sets of identifiers shared by the bundled content, the rules and the database. */

export const LANGUAGES = ["en", "fr", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The 14 allergens of Regulation (EU) No 1169/2011, Annex II. */
export const ALLERGEN_IDS = [
  "gluten",
  "crustaceans",
  "eggs",
  "fish",
  "peanuts",
  "soy",
  "milk",
  "tree_nuts",
  "celery",
  "mustard",
  "sesame",
  "sulphites",
  "lupin",
  "molluscs",
] as const;
export type AllergenId = (typeof ALLERGEN_IDS)[number];

export const PROFILE_ALLERGEN_IDS = [...ALLERGEN_IDS, "lactose"] as const;
export type ProfileAllergenId = (typeof PROFILE_ALLERGEN_IDS)[number];

export const DIETS = ["none", "vegetarian", "vegan", "pork_free", "halal", "kosher"] as const;
export type Diet = (typeof DIETS)[number];

export const LIST_CATEGORIES = [
  "produce",
  "meat",
  "dairy",
  "bakery",
  "frozen",
  "grocery",
  "drinks",
  "hygiene",
  "household",
  "other",
] as const;
export type ListCategory = (typeof LIST_CATEGORIES)[number];

export const STORAGE_LOCATIONS = ["fridge", "freezer", "pantry"] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

export const DATE_TYPES = ["use_by", "best_before"] as const;
export type DateType = (typeof DATE_TYPES)[number];

export const UNITS = ["pcs", "g", "kg", "ml", "l"] as const;
export type Unit = (typeof UNITS)[number];
