import { z } from "zod";

import { DATE_TYPES, LIST_CATEGORIES, STORAGE_LOCATIONS, UNITS } from "@data/vocabulary";
import { getDueDate } from "@domain/expiry/expiryState";
import {
  foodIdSchema,
  optionalDateSchema,
  quantitySchema,
  STOCK_STATUSES,
  type StockItem,
} from "@domain/stock/stockItem";
import { normalizeText } from "@domain/text/normalize";

import type { Row } from "../statements";
import { booleanColumnSchema } from "./columns";

export const stockItemRowSchema = z
  .object({
    id: z.string(),
    barcode: z.string().nullable(),
    name: z.string().min(1),
    brand: z.string().nullable(),
    lot: z.string().nullable(),
    food_id: foodIdSchema,
    is_food_user_set: booleanColumnSchema,
    category: z.enum(LIST_CATEGORIES),
    quantity: quantitySchema,
    unit: z.enum(UNITS),
    location: z.enum(STORAGE_LOCATIONS),
    is_location_user_set: booleanColumnSchema,
    expiry_date: optionalDateSchema,
    date_type: z.enum(DATE_TYPES),
    is_date_estimated: booleanColumnSchema,
    opened_date: optionalDateSchema,
    frozen_date: optionalDateSchema,
    thawed_date: optionalDateSchema,
    use_within_date: optionalDateSchema,
    status: z.enum(STOCK_STATUSES),
    added_at: z.iso.datetime(),
    ended_at: z.iso.datetime().nullable(),
  })
  .transform((row): StockItem => ({
    id: row.id,
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    lot: row.lot,
    foodId: row.food_id,
    isFoodUserSet: row.is_food_user_set,
    category: row.category,
    quantity: row.quantity,
    unit: row.unit,
    location: row.location,
    isLocationUserSet: row.is_location_user_set,
    expiryDate: row.expiry_date,
    dateType: row.date_type,
    isDateEstimated: row.is_date_estimated,
    openedDate: row.opened_date,
    frozenDate: row.frozen_date,
    thawedDate: row.thawed_date,
    useWithinDate: row.use_within_date,
    status: row.status,
    addedAt: row.added_at,
    endedAt: row.ended_at,
  }));

/** Adds the derived columns that queries sort and search on. */
export function toStockItemRow(item: StockItem): Row {
  return {
    id: item.id,
    barcode: item.barcode,
    name: item.name,
    brand: item.brand,
    lot: item.lot,
    food_id: item.foodId,
    is_food_user_set: Number(item.isFoodUserSet),
    category: item.category,
    name_key: normalizeText(item.name),
    search_text: normalizeText([item.name, item.brand, item.barcode].join(" ")),
    quantity: item.quantity,
    unit: item.unit,
    location: item.location,
    is_location_user_set: Number(item.isLocationUserSet),
    expiry_date: item.expiryDate,
    date_type: item.dateType,
    is_date_estimated: Number(item.isDateEstimated),
    opened_date: item.openedDate,
    frozen_date: item.frozenDate,
    thawed_date: item.thawedDate,
    use_within_date: item.useWithinDate,
    due_date: getDueDate(item),
    status: item.status,
    added_at: item.addedAt,
    ended_at: item.endedAt,
  };
}
