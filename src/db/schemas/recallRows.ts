import { z } from "zod";

import { ALLERGEN_IDS, DATE_TYPES, STORAGE_LOCATIONS } from "@data/vocabulary";
import { toCalendarDate } from "@domain/date/calendarDate";
import type { FeedRecall, RecallLot, RecallNotice } from "@domain/recalls/recall";
import { MATCH_ANSWERS, MATCH_KINDS, type StockMatch } from "@domain/recalls/recallMatch";
import type { RecallCriteria } from "@domain/recalls/recallMatcher";
import type { RecallSyncState } from "@domain/recalls/recallSync";
import {
  RECALL_CATEGORIES,
  RECALL_INSTRUCTIONS,
  RECALL_RISKS,
} from "@domain/recalls/recallVocabulary";

import { booleanColumnSchema, createJsonColumnSchema } from "./columns";

/** A record that this many complete syncs did not return is withdrawn. */
const WITHDRAWN_MISSING_SYNC_COUNT = 2;

const nullableTextSchema = z.string().nullable();
const textListSchema = z.array(z.string());

export const FEED_RECALL_COLUMNS = `recalls.id, recalls.version, recalls.published_at,
  recalls.category, recalls.title, recalls.brand, recalls.risks, recalls.allergen_ids,
  recalls.image_url, recalls.is_seen, recalls.missing_sync_count`;

const feedColumnsSchema = z.object({
  id: z.string(),
  version: z.int(),
  published_at: z.string(),
  category: z.enum(RECALL_CATEGORIES),
  title: z.string(),
  brand: nullableTextSchema,
  risks: createJsonColumnSchema(z.array(z.enum(RECALL_RISKS))),
  allergen_ids: createJsonColumnSchema(z.array(z.enum(ALLERGEN_IDS))),
  image_url: nullableTextSchema,
  is_seen: booleanColumnSchema,
  missing_sync_count: z.int(),
});

function toFeedRecall(row: z.infer<typeof feedColumnsSchema>): FeedRecall {
  return {
    id: row.id,
    version: row.version,
    publishedAt: row.published_at,
    category: row.category,
    title: row.title,
    brand: row.brand,
    risks: row.risks,
    allergenIds: row.allergen_ids,
    imageUrl: row.image_url,
    isSeen: row.is_seen,
    isWithdrawn: row.missing_sync_count >= WITHDRAWN_MISSING_SYNC_COUNT,
  };
}

export const feedRecallRowSchema = feedColumnsSchema.transform(toFeedRecall);

const lotsColumnSchema = createJsonColumnSchema(
  z.array(
    z.object({
      code: nullableTextSchema,
      lotText: nullableTextSchema,
      dateType: z.enum(DATE_TYPES).nullable(),
      startDate: nullableTextSchema,
      endDate: nullableTextSchema,
    }) satisfies z.ZodType<RecallLot>,
  ),
);

const criteriaColumnSchema = createJsonColumnSchema(
  z.object({
    barcodes: textListSchema,
    barcodePrefixes: textListSchema,
    lacksBarcode: z.boolean(),
    brands: z.array(textListSchema),
    titleTerms: textListSchema,
    descriptionTerms: textListSchema,
  }) satisfies z.ZodType<RecallCriteria>,
);

const noticeColumnSchema = createJsonColumnSchema(
  z.object({
    description: nullableTextSchema,
    packaging: nullableTextSchema,
    reason: nullableTextSchema,
    otherRisks: textListSchema,
    instructions: z.array(z.enum(RECALL_INSTRUCTIONS)),
    otherInstructions: textListSchema,
    healthAdvice: nullableTextSchema,
    distributors: nullableTextSchema,
    saleArea: nullableTextSchema,
    saleStartDate: nullableTextSchema,
    saleEndDate: nullableTextSchema,
    compensation: nullableTextSchema,
    contact: nullableTextSchema,
    additionalInformation: nullableTextSchema,
    noticeUrl: nullableTextSchema,
    productListUrl: nullableTextSchema,
  }) satisfies z.ZodType<RecallNotice>,
);

export const storedRecallRowSchema = feedColumnsSchema
  .extend({ criteria: criteriaColumnSchema, lots: lotsColumnSchema, notice: noticeColumnSchema })
  .transform((row) => ({
    ...toFeedRecall(row),
    barcodes: row.criteria.barcodes,
    lots: row.lots,
    notice: row.notice,
  }));

export const recallWithLotsRowSchema = feedColumnsSchema
  .extend({ lots: lotsColumnSchema })
  .transform((row) => ({ recall: toFeedRecall(row), lots: row.lots }));

export const recallCandidateRowSchema = z
  .object({
    recall_id: z.string(),
    lookup_keys: createJsonColumnSchema(textListSchema),
    criteria: criteriaColumnSchema,
  })
  .transform((row) => ({ recallId: row.recall_id, keys: row.lookup_keys, criteria: row.criteria }));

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
  coverage_keys: createJsonColumnSchema(textListSchema),
});

export const recallNotificationRowSchema = z.object({
  ...matchKeyColumns,
  recall_version: z.int().nonnegative(),
  coverage_keys: createJsonColumnSchema(textListSchema),
});

export const recallSyncStateRowSchema = z
  .object({
    last_synced_at: z.iso.datetime().nullable(),
    backfill_date: z.iso.date().nullable(),
    has_failed: booleanColumnSchema,
  })
  .transform((row): RecallSyncState => ({
    lastSyncedAt: row.last_synced_at === null ? null : new Date(row.last_synced_at),
    backfillDate: row.backfill_date,
    hasFailed: row.has_failed,
  }));
