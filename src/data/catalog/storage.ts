import type { DateType, ListCategory, StorageLocation } from "../vocabulary";

/** Where a food is bought, where it is kept, and which kind of date it carries. */
export type Storage = { category: ListCategory; location: StorageLocation; dateType: DateType };

function defineStorage(
  category: ListCategory,
  location: StorageLocation,
  dateType: DateType,
): Storage {
  return { category, location, dateType };
}

export const PRODUCE = defineStorage("produce", "pantry", "best_before");
export const CHILLED_PRODUCE = defineStorage("produce", "fridge", "best_before");
export const PREPARED_PRODUCE = defineStorage("produce", "fridge", "use_by");
export const FRESH_MEAT = defineStorage("meat", "fridge", "use_by");
export const CURED_MEAT = defineStorage("meat", "fridge", "best_before");
export const FRESH_DAIRY = defineStorage("dairy", "fridge", "use_by");
export const DAIRY = defineStorage("dairy", "fridge", "best_before");
export const LONG_LIFE_DAIRY = defineStorage("dairy", "pantry", "best_before");
export const BAKERY = defineStorage("bakery", "pantry", "best_before");
export const CHILLED_BAKERY = defineStorage("bakery", "fridge", "use_by");
export const FROZEN = defineStorage("frozen", "freezer", "best_before");
export const GROCERY = defineStorage("grocery", "pantry", "best_before");
export const CHILLED_GROCERY = defineStorage("grocery", "fridge", "use_by");
export const CHILLED_PRESERVE = defineStorage("grocery", "fridge", "best_before");
export const DRINKS = defineStorage("drinks", "pantry", "best_before");
export const CHILLED_DRINKS = defineStorage("drinks", "fridge", "use_by");
export const HYGIENE = defineStorage("hygiene", "pantry", "best_before");
export const HOUSEHOLD = defineStorage("household", "pantry", "best_before");
export const OTHER = defineStorage("other", "pantry", "best_before");
