import type { AllergenId, DateType, Language, ListCategory, StorageLocation } from "../vocabulary";
import type { IllustrationName } from "./illustrationNames";

export type FoodDietFlag = "meat" | "pork" | "gelatin" | "honey" | "alcohol" | "rennet";

/** Days; `null` where the value does not apply. See `ShelfLife`. */
type ShelfLifeDays = readonly [sealed: number | null, opened: number | null, frozen: number | null];

/**
 * One entry of an aisle file. `en`, `fr` and `es` are comma-separated: the display name, then its
 * synonyms. Plurals, accents and prepositions need no synonym.
 */
export type FoodDefinition = Record<Language, string> & {
  category: ListCategory;
  location: StorageLocation;
  dateType: DateType;
  days: ShelfLifeDays;
  illustration: IllustrationName;
  /** Space-separated Open Food Facts categories, without the `en:` prefix. */
  tags?: string;
  allergenIds?: readonly AllergenId[];
  dietFlags?: readonly FoodDietFlag[];
  isCompound?: true;
  isStaple?: true;
  genericId?: string;
};

export type Aisle = Record<string, FoodDefinition>;
