import { z } from "zod";

import { dismissedConflictRowSchema } from "./dismissedConflictRow";
import { productCorrectionRowSchema, productRowSchema } from "./productRows";
import { profileRowSchema } from "./profileRow";
import { recallAnswerRowSchema, recallNotificationRowSchema } from "./recallMatchRows";
import {
  listItemHistoryRowSchema,
  listItemRowSchema,
  listItemTickRowSchema,
  pricedProductRowSchema,
  priceRecordRowSchema,
  shoppingListRowSchema,
  storeRowSchema,
} from "./shoppingRows";
import { stockItemRowSchema } from "./stockItemRow";

/** The tables that a backup carries, parents before children, with the schema of their rows. */
export const BACKUP_ROW_SCHEMAS = {
  profile: profileRowSchema,
  products: productRowSchema,
  product_corrections: productCorrectionRowSchema,
  stock_items: stockItemRowSchema,
  dismissed_conflicts: dismissedConflictRowSchema,
  stores: storeRowSchema,
  shopping_lists: shoppingListRowSchema,
  list_items: listItemRowSchema,
  list_item_ticks: listItemTickRowSchema,
  list_item_history: listItemHistoryRowSchema,
  priced_products: pricedProductRowSchema,
  price_records: priceRecordRowSchema,
  recall_answers: recallAnswerRowSchema,
  recall_notifications: recallNotificationRowSchema,
};

export type BackupTable = keyof typeof BACKUP_ROW_SCHEMAS;

export const BACKUP_TABLES = Object.keys(BACKUP_ROW_SCHEMAS) as BackupTable[];

/** Tables that a backup leaves out and that must not outlive the data that a restore replaces. */
export const TRANSIENT_TABLES = ["scan_batch_entries"] as const;

export const backupLineSchema = z.object({
  table: z.enum(BACKUP_TABLES),
  row: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
});
