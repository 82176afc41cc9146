import { saveStockItems } from "@db/repositories/stockRepository";
import type { StockItem } from "@domain/stock/stockItem";
import { getConsumedRatio } from "@domain/waste/wasteSummary";
import { createTestSession } from "@test/helpers/createTestSession";
import { buildStockItem, TODAY } from "@test/helpers/stockFixtures";

import { readWasteSummary } from "./readWasteSummary";

/** Each item is discarded on 5 January unless it says otherwise. */
async function readSummaryOf(items: Partial<StockItem>[]) {
  const { database } = await createTestSession();
  const endedAt = new Date(2027, 0, 5).toISOString();
  await saveStockItems(
    database,
    items.map((item, index) =>
      buildStockItem({ id: `${index}`, status: "discarded", endedAt, ...item }),
    ),
  );
  return readWasteSummary(database, TODAY);
}

describe("readWasteSummary", () => {
  it("lists six months up to the current one, empty ones included", async () => {
    const { months } = await readSummaryOf([]);
    expect(months.map(({ firstDate }) => firstDate)).toEqual([
      "2026-08-01",
      "2026-09-01",
      "2026-10-01",
      "2026-11-01",
      "2026-12-01",
      "2027-01-01",
    ]);
  });

  it("counts consumed and discarded items, and no active one", async () => {
    const { months } = await readSummaryOf([
      {},
      { status: "consumed" },
      { status: "consumed" },
      { status: "active", endedAt: null },
    ]);
    expect(months.at(-1)).toMatchObject({ consumedCount: 2, discardedCount: 1 });
  });

  it("splits months at local midnight", async () => {
    const { months } = await readSummaryOf([
      { endedAt: new Date(2026, 11, 31, 23, 59).toISOString() },
      { endedAt: new Date(2027, 0, 1).toISOString() },
    ]);
    expect(months.map(({ discardedCount }) => discardedCount)).toEqual([0, 0, 0, 0, 1, 1]);
  });

  it("leaves out toiletries", async () => {
    const { months } = await readSummaryOf([{ foodId: "soap", category: "hygiene" }]);
    expect(months.at(-1)).toMatchObject({ discardedCount: 0 });
  });

  it("ranks foods by discards, whatever each item was named", async () => {
    const { mostDiscarded } = await readSummaryOf([
      { name: "Bananas", foodId: "banana" },
      { name: "Laitue", foodId: "lettuce" },
      { name: "Iceberg", foodId: "lettuce" },
    ]);
    expect(mostDiscarded).toMatchObject([
      { foodId: "lettuce", discardedCount: 2 },
      { foodId: "banana", discardedCount: 1 },
    ]);
  });

  it("groups items without a food by name", async () => {
    const { mostDiscarded } = await readSummaryOf([
      { name: "Bigos", foodId: null },
      { name: "bigos", foodId: null },
      { name: "Dal", foodId: null },
    ]);
    expect(mostDiscarded.map(({ name }) => name)).toEqual(["Bigos", "Dal"]);
  });

  it("does not rank a discard from before the six months", async () => {
    const { mostDiscarded } = await readSummaryOf([
      { endedAt: new Date(2026, 6, 31).toISOString() },
    ]);
    expect(mostDiscarded).toEqual([]);
  });
});

describe("getConsumedRatio", () => {
  it("stays under 100% while anything was discarded", () => {
    expect(getConsumedRatio({ consumedCount: 999, discardedCount: 1 })).toBe(0.99);
  });
});
