import { match } from "ts-pattern";

import type { FoodForm } from "@data/catalog/foodDefinition";
import { FOODS, type Food } from "@data/catalog/foods";
import { FROZEN, GROCERY, type Storage } from "@data/catalog/storage";

import { getFood, getFoodLineage, isEdible } from "./food";

/** A food that is `null` when only its aisle is known. */
export type Candidate = { food: Food | null; storage: Storage };

/** Earlier forms take precedence: tinned cooked lentils are tinned. */
const FORM_ORDER: FoodForm[] = [
  "imitation",
  "fresh",
  "canned",
  "dried",
  "smoked",
  "prepared",
  "roasted",
  "flavoured",
  "leftover",
  "frozen",
];

function isPerishable({ category, location }: Storage): boolean {
  return location === "fridge" || category === "produce";
}

function hasAnimalOrigin({ category }: Storage): boolean {
  return category === "meat" || category === "dairy";
}

/** A kind inherits the variants of its generic food: dried raspberries are dried fruit. */
function findVariant(food: Food, form: FoodForm): Food | null {
  const variantId = getFoodLineage(food.id)
    .map((id) => getFood(id).variantIds[form])
    .find((id) => id !== undefined);
  return variantId ? getFood(variantId) : null;
}

/** Smoked salmon is smoked already. */
function isVariantInForm(food: Food, form: FoodForm): boolean {
  return FOODS.some(({ variantIds }) => variantIds[form] === food.id);
}

function freeze({ food }: Candidate): Candidate {
  // "Tuna" alone means the tin, and frozen tuna does not.
  const freshFood = food && (findVariant(food, "fresh") ?? food);
  return { food: freshFood?.shelfLife.frozenDays ? freshFood : null, storage: FROZEN };
}

/** Drops the food wherever `form` would make its shelf life or its use in a recipe wrong. */
function applyForm(candidate: Candidate, form: FoodForm): Candidate {
  const { food, storage } = candidate;
  const variant = food && findVariant(food, form);
  if (variant) return { food: variant, storage: variant };

  if (food && isVariantInForm(food, form)) return candidate;

  const aisleOnly = { food: null, storage };
  const shelfStable = { food: null, storage: GROCERY };
  const isCompound = food?.isCompound ?? false;
  const isPantryGrocery = storage.category === "grocery" && storage.location === "pantry";
  return match<FoodForm, Candidate>(form)
    .with("frozen", () => freeze(candidate))
    .with("canned", () =>
      isPerishable(storage) && storage.category !== "dairy" ? shelfStable : candidate,
    )
    .with("dried", () => {
      if (!isPerishable(storage)) return candidate;
      return storage.category === "meat" ? aisleOnly : shelfStable;
    })
    .with("smoked", "roasted", () => (isPerishable(storage) && !isCompound ? aisleOnly : candidate))
    .with("prepared", () =>
      isCompound ? candidate : { food: null, storage: { ...storage, location: "fridge" } },
    )
    .with("leftover", () => ({ food: getFood("leftovers"), storage: getFood("leftovers") }))
    .with("flavoured", () => (isCompound ? candidate : aisleOnly))
    .with("imitation", () => (hasAnimalOrigin(storage) ? aisleOnly : candidate))
    .with("fresh", () =>
      isPantryGrocery ? { food: null, storage: { ...storage, location: "fridge" } } : candidate,
    )
    .exhaustive();
}

export function applyForms(candidate: Candidate, forms: FoodForm[]): Candidate {
  if (!isEdible(candidate.storage)) return candidate;
  return FORM_ORDER.filter((form) => forms.includes(form)).reduce(applyForm, candidate);
}
