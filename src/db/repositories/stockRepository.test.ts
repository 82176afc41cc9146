import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";
import { consumeStockItem } from "@workflows/stock/changeStockItem";

import {
  countStockItemsByLocation,
  listActiveStockItems,
  type StockFilter,
} from "./stockRepository";

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

async function listNames(filter: StockFilter) {
  return (await listActiveStockItems(session.database, filter)).map(({ name }) => name);
}

describe("listActiveStockItems", () => {
  it("sorts by the earlier of the two dates, with undated items last", async () => {
    await addTestStockItem(session, { name: "Capers" });
    await addTestStockItem(session, { name: "Ham", expiryDate: getDateIn(4) });
    await addTestStockItem(session, {
      name: "Milk",
      expiryDate: getDateIn(9),
      useWithinDate: getDateIn(2),
    });

    expect(await listNames({ kind: "location", location: "fridge" })).toEqual([
      "Milk",
      "Ham",
      "Capers",
    ]);
  });

  it.each([
    ["cre", ["Crème fraîche"]],
    ["oeuf", ["Œufs"]],
    ["prairie", ["Œufs"]],
    ["%", ["Chocolat 70%"]],
    ["_", []],
  ])("searches every location for %s", async (text, expectedNames) => {
    await addTestStockItem(session, { name: "Crème fraîche" });
    await addTestStockItem(session, { name: "Œufs", brand: "Belle Prairie" });
    await addTestStockItem(session, { name: "Chocolat 70%", location: "pantry" });

    expect(await listNames({ kind: "search", text })).toEqual(expectedNames);
  });
});

describe("countStockItemsByLocation", () => {
  it("counts active items only", async () => {
    await addTestStockItem(session, { location: "pantry" });
    await consumeStockItem(session, (await addTestStockItem(session)).id);

    expect(await countStockItemsByLocation(session.database)).toEqual({
      fridge: 0,
      freezer: 0,
      pantry: 1,
    });
  });
});
