import { z } from "zod";

import { getProductKey } from "@domain/prices/productKey";

import type { Executor } from "../Database";
import { selectRows } from "../statements";

const nameRowSchema = z.object({ name: z.string() }).transform(({ name }) => name);

/** The names of the priced, then the listed, products without a barcode that start with `prefix`. */
export function listTypedProductNames(executor: Executor, prefix: string): Promise<string[]> {
  const firstKey = getProductKey({ barcode: null, name: prefix });
  const lastKey = `${firstKey}\uffff`;
  return selectRows(
    executor,
    nameRowSchema,
    `SELECT name FROM priced_products WHERE product_key BETWEEN ? AND ?
     UNION ALL SELECT name FROM list_item_history WHERE product_key BETWEEN ? AND ?`,
    [firstKey, lastKey, firstKey, lastKey],
  );
}
