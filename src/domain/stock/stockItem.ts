import { z } from "zod";

import type { FoodId } from "@data/catalog/foods";
import {
  DATE_TYPES,
  LIST_CATEGORIES,
  STORAGE_LOCATIONS,
  UNITS,
  type ListCategory,
  type StorageLocation,
} from "@data/vocabulary";

import { isFoodId } from "../catalog/food";

/** What is being stocked. A product whose lookup has not finished has its barcode as `name`. */
export type StockSubject = {
  barcode: string | null;
  name: string;
  brand: string | null;
  foodId: FoodId | null;
  category: ListCategory;
  /** Where the product is kept, if that is known to differ from its food's default. */
  location?: StorageLocation | null;
};

export const optionalDateSchema = z.iso.date().nullable();

export const quantitySchema = z.string().regex(/^\d+(\.\d+)?$/);

/** An id that the catalog no longer has reads as no food. */
export const foodIdSchema = z
  .string()
  .nullable()
  .transform((id) => (id !== null && isFoodId(id) ? id : null));

export const stockDraftSchema = z.object({
  barcode: z.string().nullable(),
  name: z.string().min(1),
  brand: z.string().nullable(),
  lot: z.string().nullable(),
  foodId: foodIdSchema,
  isFoodUserSet: z.boolean(),
  category: z.enum(LIST_CATEGORIES),
  /** Exact decimal, such as "1.25". */
  quantity: quantitySchema,
  unit: z.enum(UNITS),
  location: z.enum(STORAGE_LOCATIONS),
  isLocationUserSet: z.boolean(),
  expiryDate: optionalDateSchema,
  dateType: z.enum(DATE_TYPES),
  /** `false` once the user has set `expiryDate`, to a day or to none. */
  isDateEstimated: z.boolean(),
  openedDate: optionalDateSchema,
  /** The day the item moved into the freezer, if later than the day it was added. */
  frozenDate: optionalDateSchema,
  thawedDate: optionalDateSchema,
  /** The limit that opening or thawing sets. It never replaces `expiryDate`. */
  useWithinDate: optionalDateSchema,
});

/** Everything that the editor can set: a stock item before it is saved. */
export type StockDraft = z.infer<typeof stockDraftSchema>;

export const STOCK_STATUSES = ["active", "consumed", "discarded"] as const;
export type StockStatus = (typeof STOCK_STATUSES)[number];

export type StockItem = StockDraft & {
  id: string;
  status: StockStatus;
  /** ISO 8601 instant. */
  addedAt: string;
  /** ISO 8601 instant at which the item was consumed or discarded. */
  endedAt: string | null;
};

export function hasPlaceholderName({ name, barcode }: Pick<StockSubject, "name" | "barcode">) {
  return name === barcode;
}
