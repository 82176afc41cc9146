import type { AllergenId } from "../vocabulary";

/** The Open Food Facts tag of each allergen, in `allergens_tags` and `traces_tags`. */
export const ALLERGENS_BY_TAG: ReadonlyMap<string, AllergenId> = new Map([
  ["en:gluten", "gluten"],
  ["en:crustaceans", "crustaceans"],
  ["en:eggs", "eggs"],
  ["en:fish", "fish"],
  ["en:peanuts", "peanuts"],
  ["en:soybeans", "soy"],
  ["en:milk", "milk"],
  ["en:nuts", "tree_nuts"],
  ["en:celery", "celery"],
  ["en:mustard", "mustard"],
  ["en:sesame-seeds", "sesame"],
  ["en:sulphur-dioxide-and-sulphites", "sulphites"],
  ["en:lupin", "lupin"],
  ["en:molluscs", "molluscs"],
]);
