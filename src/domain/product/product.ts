import type { FoodId } from "@data/catalog/foods";
import type { ListCategory, StorageLocation } from "@data/vocabulary";

import type { PackSize, ProductFacts } from "./productFacts";
import type { ProductAnalysis } from "../safety/productAnalysis";
import type { StockSubject } from "../stock/stockItem";

export const LOOKUP_STATUSES = ["pending", "found", "not_found"] as const;
export type LookupStatus = (typeof LOOKUP_STATUSES)[number];

/** The fields of a product that the user can correct. */
export type ProductIdentity = {
  name: string | null;
  brand: string | null;
  category: ListCategory;
  foodId: FoodId | null;
};

/** Only the fields that the user changed, so that the others keep following the provider. */
export type ProductCorrection = Partial<ProductIdentity>;

/** What a row needs to show a product, in the profile's language and with corrections applied. */
export type ProductSummary = ProductIdentity & {
  barcode: string;
  lookupStatus: LookupStatus;
  /** Where the provider's data says it is kept; `null` leaves the choice to the food's default. */
  location: StorageLocation | null;
  packSize: PackSize | null;
  /** The first parameter of `getSafetyVerdict`. */
  analysis: ProductAnalysis | "pending" | null;
};

export type Product = ProductSummary & {
  /** `null` unless `lookupStatus` is `found`. */
  facts: ProductFacts | null;
  /** When the provider last answered, as an ISO 8601 instant. */
  fetchedAt: string | null;
};

const REFRESH_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/** A `fetchedAt` in the future means that the clock was wrong, so the age is unknown. */
export function isLookupDue(fetchedAt: string | null, now: Date): boolean {
  if (fetchedAt === null) return true;
  const ageMs = now.getTime() - Date.parse(fetchedAt);
  return ageMs < 0 || ageMs >= REFRESH_INTERVAL_MS;
}

/** Older cosmetics records have no product type, so the category also decides. */
export function isFoodProduct({ facts, category }: Product): boolean {
  return facts?.productType === "food" && category !== "hygiene" && category !== "household";
}

/** Returns the fields of `editedIdentity` that differ from `currentIdentity`. */
export function findCorrectedFields(
  currentIdentity: ProductIdentity,
  editedIdentity: ProductIdentity,
): ProductCorrection {
  const { name, brand, category, foodId } = editedIdentity;
  return {
    ...(name !== currentIdentity.name && { name }),
    ...(brand !== currentIdentity.brand && { brand }),
    ...(category !== currentIdentity.category && { category }),
    ...(foodId !== currentIdentity.foodId && { foodId }),
  };
}

/** A product without a name is stocked under its barcode, and renamed when it gets one. */
export function toStockSubject(product: ProductSummary): StockSubject & { barcode: string } {
  const { barcode, name, brand, foodId, category, location } = product;
  return { barcode, name: name ?? barcode, brand, foodId, category, location };
}
