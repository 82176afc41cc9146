import { z } from "zod";

import { productRecordSchema } from "./productRecord";

/**
 * A v2 product response. `status: 0` covers an unknown code (HTTP 404), a code held by a sibling
 * database (404) and an invalid code (200).
 */
export const productResponseSchema = z.union([
  z.object({ status: z.literal(1), product: productRecordSchema }),
  z.object({ status: z.literal(0) }),
]);
