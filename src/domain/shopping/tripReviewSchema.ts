import { z } from "zod";

import { nameFieldSchema, priceFieldSchema } from "../input/fieldSchemas";

const reviewedPriceSchema = z.object({
  itemId: z.string(),
  text: z.string(),
  /** The store that the price was carried over from, or `null` if it needs no confirmation. */
  originStoreName: z.string().nullable(),
  isConfirmed: z.boolean(),
  /** The user typed `text`, so choosing another store does not replace it. */
  isTyped: z.boolean(),
});

export type ReviewedPrice = z.infer<typeof reviewedPriceSchema>;

const tripReviewFieldsSchema = z.object({
  recordsPrices: z.boolean(),
  storeName: z.string(),
  prices: z.array(reviewedPriceSchema),
  addsToStock: z.boolean(),
  stockItemIds: z.array(z.string()),
});

export type TripReviewFields = z.infer<typeof tripReviewFieldsSchema>;

function willRecordPrice({ text, originStoreName, isConfirmed }: ReviewedPrice): boolean {
  return text.trim() !== "" && (originStoreName === null || isConfirmed);
}

/** The form shown before a trip is finished. Only the prices that will be recorded are validated. */
export const tripReviewSchema = tripReviewFieldsSchema.transform((fields, context) => {
  function validateField<Output>(schema: z.ZodType<Output>, text: string, path: PropertyKey[]) {
    const result = schema.safeParse(text);
    for (const { message } of result.error?.issues ?? []) {
      context.addIssue({ code: "custom", message, path });
    }
    return result.data;
  }

  const stockItemIds = fields.addsToStock ? fields.stockItemIds : [];
  const hasPrices = fields.prices.some(({ text }) => text.trim() !== "");
  if (!fields.recordsPrices || !hasPrices) return { prices: null, stockItemIds };

  const centsByItemId: Record<string, number> = {};
  for (const [index, price] of fields.prices.entries()) {
    if (!willRecordPrice(price)) continue;
    const cents = validateField(priceFieldSchema, price.text, ["prices", index, "text"]);
    if (cents) centsByItemId[price.itemId] = cents;
  }
  const storeName = validateField(nameFieldSchema, fields.storeName, ["storeName"]) ?? "";
  return { prices: { storeName, centsByItemId }, stockItemIds };
});

export type TripReview = z.output<typeof tripReviewSchema>;
