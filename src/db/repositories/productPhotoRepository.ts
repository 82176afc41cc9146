import type { Executor } from "../Database";
import { productPhotoRowSchema } from "../schemas/productRows";
import { insertRows, selectRow } from "../statements";

const dataUriRowSchema = productPhotoRowSchema
  .pick({ data_uri: true })
  .transform((row) => row.data_uri);

/** Returns the photo as a `data:` URI. */
export function findProductPhoto(executor: Executor, barcode: string): Promise<string | null> {
  const sql = "SELECT data_uri FROM product_photos WHERE barcode = ?";
  return selectRow(executor, dataUriRowSchema, sql, [barcode]);
}

export async function hasProductPhoto(
  executor: Executor,
  barcode: string,
  sourceUrl: string,
): Promise<boolean> {
  const sql = "SELECT 1 FROM product_photos WHERE barcode = ? AND source_url = ?";
  const rows = await executor.getAll(sql, [barcode, sourceUrl]);
  return rows.length > 0;
}

export function saveProductPhoto(
  executor: Executor,
  barcode: string,
  sourceUrl: string,
  dataUri: string,
): Promise<void> {
  const row = { barcode, source_url: sourceUrl, data_uri: dataUri };
  return insertRows(executor, "product_photos", [row], ["barcode"]);
}
