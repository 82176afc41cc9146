import { z } from "zod";

import { LIST_CATEGORIES, UNITS } from "@data/vocabulary";
import { MAX_NAME_LENGTH } from "@domain/input/fieldSchemas";
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS, PRICE_UNITS } from "@domain/money/money";
import { foodIdSchema } from "@domain/stock/stockItem";

import { booleanColumnSchema } from "./columns";

// One schema per table, in foreign-key order, with the column names of the table.

const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
const barcodeSchema = z.string().regex(/^\d+$/).nullable();
const quantitySchema = z.string().regex(/^(?=.*[1-9])\d{1,4}(\.\d{1,3})?$/);
const priceCentsSchema = z.int().min(MIN_PRICE_CENTS).max(MAX_PRICE_CENTS);

export const storeRowSchema = z.object({
  id: z.string(),
  name: nameSchema,
  is_favourite: booleanColumnSchema,
});

export const shoppingListRowSchema = z.object({
  id: z.string(),
  name: nameSchema,
  store_id: z.string().nullable(),
  created_at: z.iso.datetime(),
  last_used_at: z.iso.datetime(),
});

export const listItemRowSchema = z.object({
  id: z.string(),
  list_id: z.string(),
  product_key: z.string(),
  barcode: barcodeSchema,
  name: nameSchema,
  food_id: foodIdSchema,
  category: z.enum(LIST_CATEGORIES),
  quantity: quantitySchema,
  unit: z.enum(UNITS),
  est_unit_price_cents: priceCentsSchema.nullable(),
  price_store_id: z.string().nullable(),
});

export const listItemTickRowSchema = z.object({ item_id: z.string() });

export const listItemHistoryRowSchema = z.object({
  product_key: z.string(),
  barcode: barcodeSchema,
  name: nameSchema,
  search_text: z.string(),
  corrected_category: z.enum(LIST_CATEGORIES).nullable(),
  quantity: quantitySchema,
  unit: z.enum(UNITS),
  last_added_at: z.iso.datetime(),
});

export const pricedProductRowSchema = z.object({
  product_key: z.string(),
  barcode: barcodeSchema,
  name: nameSchema,
  search_text: z.string(),
});

export const priceRecordRowSchema = z.object({
  id: z.string(),
  product_key: z.string(),
  store_id: z.string(),
  price_cents: priceCentsSchema,
  price_unit: z.enum(PRICE_UNITS),
  date: z.iso.date(),
});
