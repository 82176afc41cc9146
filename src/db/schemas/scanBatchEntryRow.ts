import { z } from "zod";

import type { ScanBatchEntry } from "@domain/product/scanBatch";
import { stockDraftSchema } from "@domain/stock/stockItem";

import { booleanColumnSchema, createJsonColumnSchema } from "./columns";
import { barcodeColumnSchema } from "./productRows";

export const scanBatchEntryRowSchema = z
  .object({
    id: z.string(),
    barcode: barcodeColumnSchema,
    draft: createJsonColumnSchema(stockDraftSchema),
    is_edited: booleanColumnSchema,
    is_separate: booleanColumnSchema,
    scan_index: z.int(),
  })
  .transform((row): ScanBatchEntry => ({
    id: row.id,
    barcode: row.barcode,
    draft: row.draft,
    isEdited: row.is_edited,
    isSeparate: row.is_separate,
    scanIndex: row.scan_index,
  }));
