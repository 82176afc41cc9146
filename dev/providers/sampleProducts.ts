import { computeCheckDigit, normalizeBarcode } from "@domain/barcode/barcode";

import { CHILLED_RECORDS } from "./sampleProductRecords/chilled";
import { EDGE_CASE_RECORDS } from "./sampleProductRecords/edgeCases";
import { FROZEN_RECORDS } from "./sampleProductRecords/frozen";
import { PANTRY_RECORDS } from "./sampleProductRecords/pantry";

/** The `product` object of an Open Food Facts response. */
export type ProductRecord = { code: string; [field: string]: unknown };

/** Invented products and brands. Most codes have GS1's unassigned prefix 399. */
export const SAMPLE_RECORDS = {
  ...CHILLED_RECORDS,
  ...FROZEN_RECORDS,
  ...PANTRY_RECORDS,
  ...EDGE_CASE_RECORDS,
} satisfies Record<string, ProductRecord>;

export type SampleProductId = keyof typeof SAMPLE_RECORDS;

/** The normalized barcode of each sample. */
export const SAMPLE_BARCODES = Object.fromEntries(
  Object.entries(SAMPLE_RECORDS).map(([id, { code }]) => [id, normalizeBarcode(code)]),
) as Record<SampleProductId, string>;

/** A valid code that the stand-in does not know. */
export const UNKNOWN_BARCODE = "3990001009997";

/** Returns a valid EAN-13 that is distinct for each `index` and belongs to no sample. */
export function generateBarcode(index: number): string {
  const payload = `3998${String(index).padStart(8, "0")}`;
  return payload + computeCheckDigit(payload);
}

/** What the preview offers to scan when there is no camera. */
export const SCANNER_SAMPLES = [
  { barcode: SAMPLE_BARCODES.wheatBread, label: "Wholemeal bread" },
  { barcode: SAMPLE_BARCODES.greekYogurt, label: "Greek yogurt" },
  { barcode: SAMPLE_BARCODES.darkChocolate, label: "Dark chocolate" },
  { barcode: SAMPLE_BARCODES.goatCheese, label: "Goat’s cheese" },
  { barcode: SAMPLE_BARCODES.smokedLardons, label: "Lardons" },
  { barcode: SAMPLE_BARCODES.almondBodyLotion, label: "Body lotion" },
  { barcode: SAMPLE_BARCODES.noIngredients, label: "No ingredients" },
  { barcode: UNKNOWN_BARCODE, label: "Unknown code" },
];
