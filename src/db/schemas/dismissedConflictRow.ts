import { z } from "zod";

export const dismissedConflictRowSchema = z
  .object({ barcode: z.string().min(1), rule_id: z.string().min(1) })
  .transform((row) => ({ barcode: row.barcode, ruleId: row.rule_id }));

export type DismissedConflict = z.infer<typeof dismissedConflictRowSchema>;
