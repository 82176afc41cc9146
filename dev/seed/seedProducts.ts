import { productRecordSchema } from "@api/validators/productRecord";
import { saveLookupAnswer } from "@workflows/products/saveLookupAnswer";
import type { Session } from "@workflows/session";

import { SAMPLE_BARCODES, SAMPLE_RECORDS, type SampleProductId } from "../providers/sampleProducts";

/** Caches the given samples, or all of them, without spending the provider's rate limit. */
export async function seedProducts(
  session: Session,
  productIds = Object.keys(SAMPLE_RECORDS) as SampleProductId[],
): Promise<void> {
  for (const productId of productIds) {
    const facts = productRecordSchema.parse(SAMPLE_RECORDS[productId]);
    await saveLookupAnswer(session, SAMPLE_BARCODES[productId], { status: "found", facts });
  }
}
