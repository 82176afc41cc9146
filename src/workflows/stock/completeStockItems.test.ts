import { findStockItem, listActiveStockItems } from "@db/repositories/stockRepository";
import { getFood } from "@domain/catalog/food";
import { toLocalInstant } from "@domain/date/calendarDate";
import type { StockDraft } from "@domain/stock/stockItem";
import { createTestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { addStockItems } from "./addStockItems";
import { discardStockItem } from "./changeStockItem";
import { completeStockItems } from "./completeStockItems";
import { suggestStockDraft } from "./suggestStockDraft";

const barcode = "3560070894222";
const PENDING = { barcode, name: barcode, brand: null, foodId: null, category: "other" } as const;
const FOUND = {
  barcode,
  name: "Whole milk",
  brand: "Belle Prairie",
  foodId: "milk",
  category: "dairy",
} as const;

/** Stocks a pending product today, and completes it two days later. */
async function stockThenComplete(userChanges: Partial<StockDraft>) {
  const { database, services } = await createTestSession();
  const draft = await suggestStockDraft(database, PENDING, TODAY);
  await addStockItems(database, services, [{ ...draft, ...userChanges }]);
  await services.clock.setNow(toLocalInstant(getDateIn(2)));
  await completeStockItems(database, FOUND);
  return (await listActiveStockItems(database))[0];
}

describe("completeStockItems", () => {
  it("fills in the product, with a date counted from the day the item was added", async () => {
    expect(await stockThenComplete({})).toMatchObject({
      ...FOUND,
      location: "fridge",
      expiryDate: getDateIn(getFood("milk").shelfLife.sealedDays ?? NaN),
      isDateEstimated: true,
    });
  });

  it("names an item that was discarded before the lookup", async () => {
    const session = await createTestSession();
    const { id } = await addTestStockItem(session, PENDING);
    await discardStockItem(session, id);

    await completeStockItems(session.database, FOUND);

    expect(await findStockItem(session.database, id)).toMatchObject({
      ...FOUND,
      status: "discarded",
    });
  });

  it.each<[string, Partial<StockDraft>]>([
    ["name", { name: "Breakfast milk" }],
    ["brand", { brand: "Corner shop" }],
    ["food", { foodId: "yogurt", isFoodUserSet: true }],
    ["location", { location: "pantry", isLocationUserSet: true }],
    ["date", { expiryDate: getDateIn(40), isDateEstimated: false }],
    ["absence of a date", { expiryDate: null, isDateEstimated: false }],
  ])("keeps the %s that the user set", async (_field, userChanges) => {
    expect(await stockThenComplete(userChanges)).toMatchObject({ ...FOUND, ...userChanges });
  });
});
