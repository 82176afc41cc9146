import { z } from "zod";

import type { Executor } from "../Database";
import type { RowPage } from "./backupRepository";
import { booleanColumnSchema } from "../schemas/columns";
import { listItemRowSchema, priceRecordRowSchema, storeRowSchema } from "../schemas/shoppingRows";
import { stockItemRowSchema } from "../schemas/stockItemRow";

const PAGE_SIZE = 40;

const rowIdSchema = z.object({ row_id: z.int() });

export type ExportSource<Item> = {
  countRows(executor: Executor): Promise<number>;
  getPage(executor: Executor, afterRowId: number): Promise<RowPage<Item>>;
};

type ExportQuery = { table: string; extraColumns?: string; joins?: string; condition?: string };

function defineExportSource<Item>(
  rowSchema: z.ZodType<Item>,
  { table, extraColumns, joins = "", condition = "TRUE" }: ExportQuery,
): ExportSource<Item> {
  const columns = [`${table}.rowid AS row_id`, `${table}.*`, extraColumns].filter(Boolean);
  return {
    async countRows(executor) {
      const [row] = await executor.getAll(
        `SELECT count(*) AS total FROM ${table} WHERE ${condition}`,
      );
      return z.object({ total: z.int() }).parse(row).total;
    },
    async getPage(executor, afterRowId) {
      const rows = await executor.getAll(
        `SELECT ${columns.join(", ")} FROM ${table} ${joins}
         WHERE ${condition} AND ${table}.rowid > ? ORDER BY ${table}.rowid LIMIT ?`,
        [afterRowId, PAGE_SIZE],
      );
      return {
        rows: rows.map((row) => rowSchema.parse(row)),
        lastRowId: rows.length > 0 ? rowIdSchema.parse(rows.at(-1)).row_id : afterRowId,
      };
    },
  };
}

export const stockExportSource = defineExportSource(stockItemRowSchema, {
  table: "stock_items",
  condition: "status = 'active'",
});

export const listExportSource = defineExportSource(
  listItemRowSchema.extend({ list_name: z.string(), is_ticked: booleanColumnSchema }),
  {
    table: "list_items",
    extraColumns: "shopping_lists.name AS list_name, item_id IS NOT NULL AS is_ticked",
    joins: `JOIN shopping_lists ON shopping_lists.id = list_id
            LEFT JOIN list_item_ticks ON item_id = list_items.id`,
  },
);

export const priceExportSource = defineExportSource(
  priceRecordRowSchema.extend({
    name: z.string(),
    barcode: z.string().nullable(),
    store_name: z.string(),
  }),
  {
    table: "price_records",
    extraColumns: "priced_products.name, priced_products.barcode, stores.name AS store_name",
    joins: "JOIN priced_products USING (product_key) JOIN stores ON stores.id = store_id",
  },
);

export const storeExportSource = defineExportSource(storeRowSchema, { table: "stores" });
