import { z } from "zod";

import type { CalendarDate } from "@domain/date/calendarDate";
import type { Store, StoreSummary } from "@domain/prices/store";
import { sortByName } from "@domain/text/sortByName";

import type { Executor } from "../Database";
import { storeRowSchema } from "../schemas/shoppingRows";
import { insertRows, selectRow, selectRows } from "../statements";

const storeSchema = storeRowSchema.transform((row): Store => ({
  id: row.id,
  name: row.name,
  isFavourite: row.is_favourite,
}));

/** Favourites first, then by name. SQLite's collations do not ignore accents. */
export async function getStores(executor: Executor): Promise<Store[]> {
  const stores = await selectRows(executor, storeSchema, "SELECT * FROM stores");
  return sortByName(stores).sort(
    (first, second) => Number(second.isFavourite) - Number(first.isFavourite),
  );
}

export async function getStoreSummaries(executor: Executor): Promise<StoreSummary[]> {
  const counts = await selectRows(
    executor,
    z.object({ store_id: z.string(), price_count: z.int() }),
    "SELECT store_id, count(*) AS price_count FROM price_records GROUP BY store_id",
  );
  const priceCounts = new Map(counts.map((row) => [row.store_id, row.price_count]));
  const stores = await getStores(executor);
  return stores.map((store) => ({ ...store, priceCount: priceCounts.get(store.id) ?? 0 }));
}

/** The store of the last price entered, if that price is dated `date`. */
export function findStorePricedOn(executor: Executor, date: CalendarDate): Promise<Store | null> {
  return selectRow(
    executor,
    storeSchema,
    `SELECT stores.* FROM stores
     JOIN (SELECT store_id, date FROM price_records ORDER BY rowid DESC LIMIT 1) ON store_id = id
     WHERE date = ?`,
    [date],
  );
}

export function saveStore(executor: Executor, store: Store): Promise<void> {
  const row = { id: store.id, name: store.name, is_favourite: Number(store.isFavourite) };
  return insertRows(executor, "stores", [row], ["id"]);
}

/** Its price records go with it. */
export async function deleteStore(executor: Executor, storeId: string): Promise<void> {
  await executor.run("DELETE FROM stores WHERE id = ?", [storeId]);
}
