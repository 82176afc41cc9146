import type { FoodId } from "@data/catalog/foods";
import type { ListCategory, StorageLocation } from "@data/vocabulary";

import type { Candidate } from "./applyForms";

/**
 * `category` and `location` are best guesses; `foodId` is `null` unless the food is certain.
 * `location` can differ from the food's default: frozen salmon is `salmon` in the freezer.
 */
export type Identification = {
  foodId: FoodId | null;
  category: ListCategory;
  location: StorageLocation;
};

export function toIdentification({ food, storage }: Candidate): Identification {
  return { foodId: food?.id ?? null, category: storage.category, location: storage.location };
}
