import type { Substance } from "../safety/substances";
import type { Language } from "../vocabulary";
import type { IllustrationName } from "./illustrationNames";
import type { Storage } from "./storage";

/** A state that changes how long a food keeps, or what a recipe can do with it. */
export type FoodForm =
  | "frozen"
  | "canned"
  | "dried"
  | "smoked"
  | "roasted"
  | "prepared"
  | "leftover"
  | "imitation"
  | "flavoured"
  | "fresh";

/** See `ShelfLife`. */
type ShelfLifeDays = readonly [sealed: number | null, opened: number | null, frozen: number | null];

/**
 * One entry of an aisle file; `Food` documents the shared fields. `en`, `fr` and `es` are
 * comma-separated: the display name, then its synonyms. Plurals and accents need no synonym.
 */
export type FoodDefinition<Id extends string = string> = Storage &
  Record<Language, string> & {
    /** Space-separated Open Food Facts categories; `en:` is the default prefix. */
    tags?: string;
    /** Absent for goods that carry no date. */
    days?: ShelfLifeDays;
    illustration: IllustrationName;
    contains?: readonly Substance[];
    isCompound?: true;
    isStaple?: true;
    genericId?: Id;
    variantIds?: Partial<Record<FoodForm, Id>>;
  };

export type Aisle = Record<string, FoodDefinition>;
