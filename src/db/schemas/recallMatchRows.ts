import { z } from "zod";

import { STORAGE_LOCATIONS } from "@data/vocabulary";
import { toCalendarDate } from "@domain/date/calendarDate";
import { MATCH_ANSWERS, MATCH_KINDS, type StockMatch } from "@domain/recalls/recallMatch";
import { STOCK_STATUSES } from "@domain/stock/stockItem";

import { booleanColumnSchema, createJsonColumnSchema } from "./columns";
import { feedColumnsSchema, lotsColumnSchema, toFeedRecall } from "./recallRows";

const nullableTextSchema = z.string().nullable();

/** The columns of `stock_items` that the matcher reads. */
export const checkedItemRowSchema = z.object({
  id: z.string(),
  barcode: nullableTextSchema,
  name: z.string(),
  brand: nullableTextSchema,
  foodId: nullableTextSchema,
  location: z.enum(STORAGE_LOCATIONS),
  expiryDate: nullableTextSchema,
  addedAt: z.string(),
  status: z.enum(STOCK_STATUSES),
});
export type CheckedItem = z.infer<typeof checkedItemRowSchema>;

export const stockMatchRowSchema = feedColumnsSchema
  .extend({
    kind: z.enum(MATCH_KINDS),
    is_earlier: booleanColumnSchema,
    lots: lotsColumnSchema,
    answer: z.enum(MATCH_ANSWERS).nullable(),
    item_id: z.string(),
    name: z.string(),
    barcode: nullableTextSchema,
    lot: nullableTextSchema,
    location: z.enum(STORAGE_LOCATIONS),
    expiry_date: nullableTextSchema,
    is_date_estimated: booleanColumnSchema,
    ended_at: nullableTextSchema,
  })
  .transform((row): StockMatch => ({
    recall: toFeedRecall(row),
    kind: row.kind,
    isEarlier: row.is_earlier,
    lots: row.lots,
    answer: row.answer,
    item: {
      id: row.item_id,
      name: row.name,
      barcode: row.barcode,
      lot: row.lot,
      location: row.location,
      expiryDate: row.expiry_date,
      isDateEstimated: row.is_date_estimated,
      consumedDate: row.ended_at === null ? null : toCalendarDate(new Date(row.ended_at)),
    },
  }));

const matchKeyColumns = { item_id: z.string().min(1), recall_id: z.string().min(1) };

export const recallAnswerRowSchema = z.object({
  ...matchKeyColumns,
  answer: z.enum(MATCH_ANSWERS),
  coverage_keys: createJsonColumnSchema(z.array(z.string())),
});

export const recallNotificationRowSchema = z.object({
  ...matchKeyColumns,
  recall_version: z.int().nonnegative(),
  coverage_keys: createJsonColumnSchema(z.array(z.string())),
});
