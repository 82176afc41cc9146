import { getTickedItemIds } from "@db/repositories/listItemRepository";
import { getPriceHistory } from "@db/repositories/priceRepository";
import { listActiveStockItems } from "@db/repositories/stockRepository";
import { getStores } from "@db/repositories/storeRepository";
import { getProductKey } from "@domain/prices/productKey";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { createTestList, readListEntries } from "@test/helpers/shoppingFixtures";

import { finishShoppingTrip, type ShoppingTrip } from "./finishShoppingTrip";

describe("finishShoppingTrip", () => {
  let session: TestSession;
  let trip: ShoppingTrip;

  const readApplePrices = () =>
    getPriceHistory(session.database, getProductKey({ barcode: null, name: "apples" }));
  const readStock = () => listActiveStockItems(session.database);
  const readState = async () => ({
    prices: await readApplePrices(),
    stock: await readStock(),
    stores: await getStores(session.database),
    entries: await readListEntries(session, trip.listId),
    tickedIds: await getTickedItemIds(session.database, trip.listId),
  });

  beforeEach(async () => {
    session = await createTestSession();
    const { listId, itemIds } = await createTestList(session, [
      { name: "Apples", quantity: "500", unit: "g", isTicked: true },
      { name: "Bin bags", isTicked: true },
      { name: "Butter" },
    ]);
    const applesId = itemIds[0]!;
    const prices = { storeName: "Market", centsByItemId: { [applesId]: 249 } };
    trip = { listId, prices, stockItemIds: [applesId] };
  });

  it("records a weighed item per kg, under its name, at the store, today", async () => {
    await finishShoppingTrip(session, trip);
    expect(await readApplePrices()).toMatchObject([
      { storeName: "Market", priceCents: 249, priceUnit: "kg", date: "2027-01-11" },
    ]);
  });

  it("keeps only the unticked items on the list", async () => {
    await finishShoppingTrip(session, trip);
    expect(await readListEntries(session, trip.listId)).toMatchObject([{ name: "Butter" }]);
  });

  it("stocks the chosen items with their quantity and an estimated date", async () => {
    await finishShoppingTrip(session, trip);
    expect(await readStock()).toMatchObject([
      { name: "Apples", quantity: "500", unit: "g", isDateEstimated: true },
    ]);
  });

  it("records once when called twice at the same time", async () => {
    await Promise.all([finishShoppingTrip(session, trip), finishShoppingTrip(session, trip)]);
    expect(await readApplePrices()).toHaveLength(1);
    expect(await readStock()).toHaveLength(1);
  });

  it.each([
    "INSERT INTO priced_products",
    "INSERT INTO price_records",
    "INSERT INTO stock_items",
    "DELETE FROM list_items",
    "UPDATE shopping_lists",
    "COMMIT",
  ])("changes nothing when %s fails", async (statement) => {
    const expectedState = await readState();
    session.services.sqlite.failStatements({ pattern: new RegExp(statement), count: 1 });

    await expect(finishShoppingTrip(session, trip)).rejects.toThrow("disk I/O error");
    expect(await readState()).toEqual(expectedState);
  });
});
