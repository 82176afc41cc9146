import { z } from "zod";

import { LIST_CATEGORIES, STORAGE_LOCATIONS } from "@data/vocabulary";
import { isFoodId } from "@domain/catalog/food";
import { MAX_NAME_LENGTH } from "@domain/input/fieldSchemas";
import { LOOKUP_STATUSES, type Product } from "@domain/product/product";
import { packSizeSchema, productFactsSchema } from "@domain/product/productFacts";
import { summarizeProduct } from "@domain/product/summarizeProduct";
import { productAnalysisSchema } from "@domain/safety/productAnalysis";

import { createJsonColumnSchema } from "./columns";

export const barcodeColumnSchema = z.string().regex(/^\d{8,}$/);

/** A food that a later catalog has dropped reads as no food. */
const foodIdSchema = z
  .string()
  .transform((id) => (isFoodId(id) ? id : null))
  .nullable();

const correctionColumnSchema = createJsonColumnSchema(
  z.object({
    name: z.string().min(1).max(MAX_NAME_LENGTH).exactOptional(),
    brand: z.string().max(MAX_NAME_LENGTH).nullable().exactOptional(),
    category: z.enum(LIST_CATEGORIES).exactOptional(),
    foodId: foodIdSchema.exactOptional(),
  }),
);

const identificationColumnSchema = createJsonColumnSchema(
  z.object({
    foodId: foodIdSchema,
    category: z.enum(LIST_CATEGORIES),
    location: z.enum(STORAGE_LOCATIONS),
  }),
);

export const productRowSchema = z.object({
  barcode: barcodeColumnSchema,
  lookup_status: z.enum(LOOKUP_STATUSES),
  fetched_at: z.iso.datetime().nullable(),
  facts: createJsonColumnSchema(productFactsSchema).nullable(),
});

export const productCorrectionRowSchema = z.object({
  barcode: barcodeColumnSchema,
  correction: correctionColumnSchema,
});

export const productPhotoRowSchema = z.object({
  barcode: barcodeColumnSchema,
  source_url: z.string(),
  data_uri: z.string().regex(/^data:image\/(jpeg|png|webp);base64,/),
});

const summaryColumnsSchema = z.object({
  barcode: z.string(),
  lookup_status: z.enum(LOOKUP_STATUSES),
  name: z.string().nullable(),
  brand: z.string().nullable(),
  pack_size: createJsonColumnSchema(packSizeSchema).nullable(),
  identification: identificationColumnSchema.nullable(),
  analysis: createJsonColumnSchema(productAnalysisSchema).nullable(),
  correction: correctionColumnSchema.nullable(),
});

function toProductSummary(row: z.infer<typeof summaryColumnsSchema>) {
  return summarizeProduct({
    barcode: row.barcode,
    lookupStatus: row.lookup_status,
    name: row.name,
    brand: row.brand,
    packSize: row.pack_size,
    identification: row.identification,
    analysis: row.analysis,
    correction: row.correction ?? {},
  });
}

export const productSummaryRowSchema = summaryColumnsSchema.transform(toProductSummary);

export const productDetailRowSchema = summaryColumnsSchema
  .extend(productRowSchema.shape)
  .transform((row): Product => ({
    ...toProductSummary(row),
    facts: row.facts,
    fetchedAt: row.fetched_at,
  }));
