import { z } from "zod";

import type { PricedProduct, PriceEntry, PriceRecord } from "@domain/prices/priceRecord";
import { getProductKey, type ProductReference } from "@domain/prices/productKey";
import type { ShoppingList } from "@domain/shopping/shoppingList";
import { normalizeText } from "@domain/text/normalize";

import type { Executor } from "../Database";
import { pricedProductRowSchema, priceRecordRowSchema } from "../schemas/shoppingRows";
import { buildSearchCondition, insertRows, JSON_LIST, selectRows } from "../statements";

// Ranges and formats were checked on entry. Checking them again would dominate a page read.
const storePriceRowSchema = priceRecordRowSchema.extend({
  price_cents: z.number(),
  date: z.string(),
  store_name: z.string(),
});

const itemPriceRowSchema = storePriceRowSchema.extend({ item_id: z.string() });

function toPriceRecord(row: z.output<typeof storePriceRowSchema>): PriceRecord {
  return {
    id: row.id,
    storeId: row.store_id,
    storeName: row.store_name,
    priceCents: row.price_cents,
    priceUnit: row.price_unit,
    date: row.date,
  };
}

const pricedProductSchema = pricedProductRowSchema.transform((row): PricedProduct => ({
  productKey: row.product_key,
  barcode: row.barcode,
  name: row.name,
}));

const SELECT_RECORDS = `
  SELECT record.*, stores.name AS store_name
  FROM price_records AS record JOIN stores ON stores.id = record.store_id`;

/** Of two records with the same date, the one entered last is the later. */
const LATEST_FIRST = "ORDER BY record.date DESC, record.rowid DESC";

/** Every record of one product, latest first. */
export async function getPriceHistory(
  executor: Executor,
  productKey: string,
): Promise<PriceRecord[]> {
  const sql = `${SELECT_RECORDS} WHERE record.product_key = ? ${LATEST_FIRST}`;
  const rows = await selectRows(executor, storePriceRowSchema, sql, [productKey]);
  return rows.map(toPriceRecord);
}

/** For each product key, its latest record per store and price unit, latest first. */
export async function getCurrentPrices(
  executor: Executor,
  productKeys: readonly string[],
): Promise<Map<string, PriceRecord[]>> {
  const rows = await selectRows(
    executor,
    storePriceRowSchema,
    `${SELECT_RECORDS}
     WHERE record.product_key IN ${JSON_LIST} AND record.rowid = (
       SELECT rowid FROM price_records
       WHERE store_id = record.store_id AND product_key = record.product_key
         AND price_unit = record.price_unit
       ORDER BY date DESC, rowid DESC LIMIT 1
     ) ${LATEST_FIRST}`,
    [JSON.stringify(productKeys)],
  );
  const pricesByProduct = new Map<string, PriceRecord[]>();
  for (const row of rows) {
    const records = pricesByProduct.get(row.product_key) ?? [];
    records.push(toPriceRecord(row));
    pricesByProduct.set(row.product_key, records);
  }
  return pricesByProduct;
}

/**
 * By item id, the record that estimates each item of a list: the latest in the item's price unit
 * at the list's store, else at any store.
 */
export async function getEstimateRecords(
  executor: Executor,
  { id: listId, storeId }: Pick<ShoppingList, "id" | "storeId">,
): Promise<Map<string, PriceRecord>> {
  const selectLatest = (storeCondition: string) => `(
    SELECT rowid FROM price_records
    WHERE product_key = item.product_key AND ${storeCondition}
      AND price_unit = CASE item.unit WHEN 'g' THEN 'kg' WHEN 'ml' THEN 'l' ELSE item.unit END
    ORDER BY date DESC, rowid DESC LIMIT 1
  )`;
  const rows = await selectRows(
    executor,
    itemPriceRowSchema,
    `SELECT record.*, stores.name AS store_name, item.id AS item_id
     FROM list_items AS item
     JOIN price_records AS record
       ON record.rowid = coalesce(${selectLatest("store_id = ?")}, ${selectLatest("TRUE")})
     JOIN stores ON stores.id = record.store_id
     WHERE item.list_id = ?`,
    [storeId, listId],
  );
  return new Map(rows.map((row) => [row.item_id, toPriceRecord(row)]));
}

/** One page of the products that have a price, by name. */
export function searchPricedProducts(
  executor: Executor,
  searchText: string,
  page: { limit: number; offset: number },
): Promise<PricedProduct[]> {
  const condition = buildSearchCondition("search_text", searchText);
  return selectRows(
    executor,
    pricedProductSchema,
    `SELECT * FROM priced_products WHERE ${condition.sql}
     ORDER BY search_text, product_key LIMIT ? OFFSET ?`,
    [...condition.parameters, page.limit, page.offset],
  );
}

export type ProductPrice = PriceEntry & { id: string; product: ProductReference };

/** Inserts each record, or corrects the record that has its id. Needs a transaction. */
export async function savePriceRecords(transaction: Executor, prices: readonly ProductPrice[]) {
  const productRows = prices.map(({ product }) => ({
    product_key: getProductKey(product),
    barcode: product.barcode,
    name: product.name,
    search_text: normalizeText(product.name),
  }));
  const recordRows = prices.map((price) => ({
    id: price.id,
    product_key: getProductKey(price.product),
    store_id: price.storeId,
    price_cents: price.priceCents,
    price_unit: price.priceUnit,
    date: price.date,
  }));
  await insertRows(transaction, "priced_products", productRows, ["product_key"]);
  await insertRows(transaction, "price_records", recordRows, ["id"]);
}

/** Keeps the index in step with a product that was looked up or corrected after it was priced. */
export async function renamePricedProduct(executor: Executor, barcode: string, name: string) {
  await executor.run(
    "UPDATE priced_products SET name = ?, search_text = ? WHERE product_key = ? AND name <> ?",
    [name, normalizeText(name), barcode, name],
  );
}

export async function deletePriceRecord(executor: Executor, recordId: string): Promise<void> {
  await executor.run("DELETE FROM price_records WHERE id = ?", [recordId]);
}

/** Removes from the index the products whose last record was deleted. */
export async function deleteProductsWithoutPrices(executor: Executor): Promise<void> {
  await executor.run(
    `DELETE FROM priced_products WHERE NOT EXISTS (
       SELECT 1 FROM price_records WHERE product_key = priced_products.product_key
     )`,
  );
}
