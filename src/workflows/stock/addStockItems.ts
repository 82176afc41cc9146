import type { Executor } from "@db/Database";
import { saveStockItems } from "@db/repositories/stockRepository";
import type { StockDraft, StockItem } from "@domain/stock/stockItem";
import type { Services } from "@services/Services";

/** Stores each draft as a row of its own: rows never merge. `executor` can be a transaction. */
export async function addStockItems(
  executor: Executor,
  { clock, generateId }: Pick<Services, "clock" | "generateId">,
  drafts: readonly StockDraft[],
): Promise<StockItem[]> {
  const addedAt = clock.getNow().toISOString();
  const items = drafts.map((draft): StockItem => ({
    ...draft,
    id: generateId(),
    status: "active",
    addedAt,
    endedAt: null,
  }));
  await saveStockItems(executor, items);
  return items;
}
