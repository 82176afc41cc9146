import { z } from "zod";

import type { Identification } from "@domain/catalog/identification";
import { MAX_NAME_LENGTH } from "@domain/input/fieldSchemas";
import type { Product, ProductCorrection, ProductSummary } from "@domain/product/product";
import type { ProductFacts } from "@domain/product/productFacts";
import { ANALYZER_VERSION } from "@domain/safety/analyzeProduct";
import type { ProductAnalysis } from "@domain/safety/productAnalysis";

import type { Executor } from "../Database";
import {
  productCorrectionRowSchema,
  productDetailRowSchema,
  productSummaryRowSchema,
} from "../schemas/productRows";
import { insertRows, JSON_LIST, selectRow, selectRows } from "../statements";

/** Every table that a product or a summary is read from. `profile` selects the name's language. */
export const PRODUCT_TABLES = ["products", "product_analyses", "product_corrections", "profile"];

// A provider's name is cut to the length that stock and list items accept.
const SUMMARY_COLUMNS = `
  barcode, lookup_status, identification, correction,
  substr(coalesce(
    facts ->> ('$.localizedNames.' || (SELECT language FROM profile)),
    facts ->> '$.name',
    facts ->> '$.localizedNames.en',
    facts ->> '$.localizedNames.fr',
    facts ->> '$.localizedNames.es',
    facts ->> '$.genericName'
  ), 1, ${MAX_NAME_LENGTH}) AS name,
  substr(facts ->> '$.brands[0]', 1, ${MAX_NAME_LENGTH}) AS brand,
  facts ->> '$.packSize' AS pack_size,
  iif(analyzer_version = ${ANALYZER_VERSION}, analysis, NULL) AS analysis`;

const JOINED_TABLES = `
  products
  LEFT JOIN product_analyses USING (barcode)
  LEFT JOIN product_corrections USING (barcode)`;

const barcodeRowSchema = z.object({ barcode: z.string() }).transform((row) => row.barcode);

/** A barcode that was never looked up has no entry. */
export async function getProductSummaries(
  executor: Executor,
  barcodes: readonly string[],
): Promise<Map<string, ProductSummary>> {
  if (barcodes.length === 0) return new Map();
  const summaries = await selectRows(
    executor,
    productSummaryRowSchema,
    `SELECT ${SUMMARY_COLUMNS} FROM ${JOINED_TABLES} WHERE barcode IN ${JSON_LIST}`,
    [JSON.stringify(barcodes)],
  );
  return new Map(summaries.map((summary) => [summary.barcode, summary]));
}

export function findProduct(executor: Executor, barcode: string): Promise<Product | null> {
  return selectRow(
    executor,
    productDetailRowSchema,
    `SELECT ${SUMMARY_COLUMNS}, fetched_at, facts FROM ${JOINED_TABLES} WHERE barcode = ?`,
    [barcode],
  );
}

/** Oldest first. */
export function listPendingBarcodes(executor: Executor): Promise<string[]> {
  const sql = "SELECT barcode FROM products WHERE lookup_status = 'pending' ORDER BY rowid";
  return selectRows(executor, barcodeRowSchema, sql);
}

/** Newest first: the products whose analysis is missing or from another analyzer version. */
export function listUnanalyzedBarcodes(executor: Executor): Promise<string[]> {
  return selectRows(
    executor,
    barcodeRowSchema,
    `SELECT barcode FROM products LEFT JOIN product_analyses USING (barcode)
     WHERE lookup_status = 'found' AND analyzer_version IS NOT ? ORDER BY products.rowid DESC`,
    [ANALYZER_VERSION],
  );
}

/** A barcode seen for the first time gets a row whose lookup is pending. */
export async function getOrCreateProduct(executor: Executor, barcode: string): Promise<Product> {
  const product = await findProduct(executor, barcode);
  if (product) return product;
  await executor.run(
    "INSERT INTO products (barcode, lookup_status) VALUES (?, 'pending') ON CONFLICT DO NOTHING",
    [barcode],
  );
  return getOrCreateProduct(executor, barcode);
}

export function saveProductFacts(
  executor: Executor,
  barcode: string,
  facts: ProductFacts,
  fetchedAt: Date,
): Promise<void> {
  const row = {
    barcode,
    lookup_status: "found",
    fetched_at: fetchedAt.toISOString(),
    facts: JSON.stringify(facts),
  };
  return insertRows(executor, "products", [row], ["barcode"]);
}

/** Facts from an earlier lookup are kept, so that a deleted record clears no allergen. */
export async function markProductNotFound(
  executor: Executor,
  barcode: string,
  fetchedAt: Date,
): Promise<void> {
  await executor.run(
    `UPDATE products SET lookup_status = iif(facts IS NULL, 'not_found', 'found'), fetched_at = ?
     WHERE barcode = ?`,
    [fetchedAt.toISOString(), barcode],
  );
}

export function saveProductAnalysis(
  executor: Executor,
  barcode: string,
  analysis: ProductAnalysis,
  identification: Identification,
): Promise<void> {
  const row = {
    barcode,
    analyzer_version: ANALYZER_VERSION,
    analysis: JSON.stringify(analysis),
    identification: JSON.stringify(identification),
  };
  return insertRows(executor, "product_analyses", [row], ["barcode"]);
}

/** Adds `correction` to the fields that the user corrected before. */
export async function mergeProductCorrection(
  transaction: Executor,
  barcode: string,
  correction: ProductCorrection,
): Promise<void> {
  const currentRow = await selectRow(
    transaction,
    productCorrectionRowSchema,
    "SELECT * FROM product_corrections WHERE barcode = ?",
    [barcode],
  );
  const row = { barcode, correction: JSON.stringify({ ...currentRow?.correction, ...correction }) };
  await insertRows(transaction, "product_corrections", [row], ["barcode"]);
}
