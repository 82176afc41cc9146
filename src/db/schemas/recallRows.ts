import { z } from "zod";

import { DATE_TYPES } from "@data/vocabulary";
import type { FeedRecall, RecallLot, RecallNotice } from "@domain/recalls/recall";
import type { ProductAliases, RecallCriteria } from "@domain/recalls/recallCriteria";
import type { RecallSyncState } from "@domain/recalls/recallSync";
import {
  RECALL_CATEGORIES,
  RECALL_INSTRUCTIONS,
  RECALL_RISKS,
} from "@domain/recalls/recallVocabulary";

import { booleanColumnSchema, createJsonColumnSchema } from "./columns";

/** A record that this many complete syncs did not return is withdrawn. */
const WITHDRAWN_MISSING_SYNC_COUNT = 2;

/** Sorts after every `published_at`. */
export const END_OF_TIME = "9999";

const nullableTextSchema = z.string().nullable();
const textListSchema = z.array(z.string());

export const FEED_RECALL_COLUMNS = `recalls.id, recalls.version, recalls.published_at,
  recalls.category, recalls.title, recalls.brand, recalls.risks, recalls.reason,
  recalls.image_url, recalls.is_seen, recalls.missing_sync_count`;

export const feedColumnsSchema = z.object({
  id: z.string(),
  version: z.int(),
  published_at: z.string(),
  category: z.enum(RECALL_CATEGORIES),
  title: z.string(),
  brand: nullableTextSchema,
  risks: createJsonColumnSchema(z.array(z.enum(RECALL_RISKS))),
  reason: nullableTextSchema,
  image_url: nullableTextSchema,
  is_seen: booleanColumnSchema,
  missing_sync_count: z.int(),
});

export function toFeedRecall(row: z.infer<typeof feedColumnsSchema>): FeedRecall {
  return {
    id: row.id,
    version: row.version,
    publishedAt: row.published_at,
    category: row.category,
    title: row.title,
    brand: row.brand,
    risks: row.risks,
    reason: row.reason,
    imageUrl: row.image_url,
    isSeen: row.is_seen,
    isWithdrawn: row.missing_sync_count >= WITHDRAWN_MISSING_SYNC_COUNT,
  };
}

export const feedRecallRowSchema = feedColumnsSchema.transform(toFeedRecall);

export const lotsColumnSchema = createJsonColumnSchema(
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

export const productAliasRowSchema = z
  .object({
    barcode: z.string(),
    provider_values: createJsonColumnSchema(
      z.tuple([nullableTextSchema, nullableTextSchema, textListSchema]),
    ).nullable(),
    corrected_name: nullableTextSchema,
    corrected_brand: nullableTextSchema,
  })
  .transform((row): [string, ProductAliases] => {
    const [name = null, frenchName = null, brands = []] = row.provider_values ?? [];
    return [
      row.barcode,
      { names: [name, frenchName, row.corrected_name], brands: [...brands, row.corrected_brand] },
    ];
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
