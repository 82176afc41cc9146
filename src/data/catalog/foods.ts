import { isAllergen, type DietFlag } from "../safety/substances";
import type { AllergenId, DateType, Language, ListCategory, StorageLocation } from "../vocabulary";
import { FOOD_DEFINITIONS } from "./definitions";
import type { FoodDefinition, FoodForm } from "./foodDefinition";
import type { IllustrationName } from "./illustrationNames";
import { parseTags } from "./parseLists";

export type FoodId = keyof typeof FOOD_DEFINITIONS;

export type ShelfLife = {
  /** From purchase, in the food's default location; `null` for goods that carry no date. */
  sealedDays: number | null;
  /** From opening or cutting; `null` where opening changes nothing. */
  openedDays: number | null;
  /** In the freezer; `null` for food that does not freeze well. */
  frozenDays: number | null;
};

export type Food = {
  id: FoodId;
  names: Record<Language, string>;
  synonyms: Record<Language, string[]>;
  categoryTags: string[];
  category: ListCategory;
  location: StorageLocation;
  shelfLife: ShelfLife;
  dateType: DateType;
  illustration: IllustrationName;
  /** What the food usually contains. */
  allergenIds: readonly AllergenId[];
  dietFlags: readonly DietFlag[];
  /** Made of several ingredients that vary by brand, so only its label is conclusive. */
  isCompound: boolean;
  /** Assumed to be in every kitchen: water, salt, pepper and cooking oil. */
  isStaple: boolean;
  /** The more generic food that this one can replace in a recipe: spaghetti is pasta. */
  genericId: FoodId | null;
  /** The food that this one becomes in another form: dried grapes are raisins. */
  variantIds: Partial<Record<FoodForm, FoodId>>;
};

function createFood(id: FoodId): Food {
  const definition: FoodDefinition<FoodId> = FOOD_DEFINITIONS[id];
  const [en = "", ...enSynonyms] = definition.en.split(", ");
  const [fr = "", ...frSynonyms] = definition.fr.split(", ");
  const [es = "", ...esSynonyms] = definition.es.split(", ");
  const [sealedDays, openedDays, frozenDays] = definition.days ?? [null, null, null];
  const substances = definition.contains ?? [];
  return {
    id,
    names: { en, fr, es },
    synonyms: { en: enSynonyms, fr: frSynonyms, es: esSynonyms },
    categoryTags: parseTags(definition.tags),
    category: definition.category,
    location: definition.location,
    shelfLife: { sealedDays, openedDays, frozenDays },
    dateType: definition.dateType,
    illustration: definition.illustration,
    allergenIds: substances.filter(isAllergen),
    dietFlags: substances.filter((substance): substance is DietFlag => !isAllergen(substance)),
    isCompound: definition.isCompound ?? false,
    isStaple: definition.isStaple ?? false,
    genericId: definition.genericId ?? null,
    variantIds: definition.variantIds ?? {},
  };
}

export const FOOD_IDS = Object.keys(FOOD_DEFINITIONS) as FoodId[];

export const FOODS: readonly Food[] = FOOD_IDS.map(createFood);
