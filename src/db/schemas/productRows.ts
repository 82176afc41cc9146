import { z } from "zod";

import { LIST_CATEGORIES } from "@data/vocabulary";
import { isFoodId } from "@domain/catalog/food";
import type { Identification } from "@domain/catalog/identification";
import { MAX_NAME_LENGTH } from "@domain/input/fieldSchemas";
import { LOOKUP_STATUSES, type Product, type ProductSummary } from "@domain/product/product";
import { productFactsSchema, type PackSize } from "@domain/product/productFacts";
import { summarizeProduct } from "@domain/product/summarizeProduct";
import type { ProductAnalysis } from "@domain/safety/productAnalysis";
import { foodIdSchema } from "@domain/stock/stockItem";

import { createJsonColumnSchema } from "./columns";

export const barcodeColumnSchema = z.string().regex(/^\d{8,}$/);

const correctionColumnSchema = createJsonColumnSchema(
  z.object({
    name: z.string().min(1).max(MAX_NAME_LENGTH).exactOptional(),
    brand: z.string().max(MAX_NAME_LENGTH).nullable().exactOptional(),
    category: z.enum(LIST_CATEGORIES).exactOptional(),
    foodId: foodIdSchema.exactOptional(),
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

const optionalTextSchema = z.string().nullable();

const summaryColumnsSchema = z.object({
  barcode: z.string(),
  lookup_status: z.enum(LOOKUP_STATUSES),
  name: optionalTextSchema,
  brand: optionalTextSchema,
  pack_size: optionalTextSchema,
  identification: optionalTextSchema,
  analysis: optionalTextSchema,
  correction: correctionColumnSchema.nullable(),
});

/**
 * Parses JSON that the app computed from validated facts. It is not validated again, because that
 * would be most of the cost of a page of rows. `ANALYZER_VERSION` guards its shape.
 */
function parseDerivedColumn<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}

/** A food that a later catalog has dropped reads as no food. */
function parseIdentification(json: string | null): Identification | null {
  const identification = parseDerivedColumn<Identification>(json);
  const isFoodDropped = identification?.foodId && !isFoodId(identification.foodId);
  return isFoodDropped ? { ...identification, foodId: null } : identification;
}

function toProductSummary(row: z.infer<typeof summaryColumnsSchema>): ProductSummary {
  return summarizeProduct({
    barcode: row.barcode,
    lookupStatus: row.lookup_status,
    name: row.name,
    brand: row.brand,
    packSize: parseDerivedColumn<PackSize>(row.pack_size),
    identification: parseIdentification(row.identification),
    analysis: parseDerivedColumn<ProductAnalysis>(row.analysis),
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
