import { setShoppingListStore } from "@db/repositories/shoppingListRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  createTestList,
  createTestStore,
  readListEntries,
  recordTestPrice,
} from "@test/helpers/shoppingFixtures";

describe("the estimated price of a list item", () => {
  let session: TestSession;
  let marketId: string;
  let cornerShopId: string;

  beforeEach(async () => {
    session = await createTestSession();
    const recordMilkPrice = (storeName: string, priceCents: number, date: string) =>
      recordTestPrice(session, { name: "Milk", storeName, priceCents, date });
    marketId = (await recordMilkPrice("Market", 105, "2027-01-02")).id;
    await recordMilkPrice("Market", 99, "2026-12-01");
    cornerShopId = (await recordMilkPrice("Corner shop", 130, "2027-01-08")).id;
  });

  it("is the latest record at the chosen store", async () => {
    const { listId } = await createTestList(session, [{ name: "milk" }]);
    await setShoppingListStore(session.database, listId, marketId);
    const [entry] = await readListEntries(session, listId);
    expect(entry?.price).toEqual({ unitPriceCents: 105, storeId: marketId });
  });

  it("is the latest record anywhere when the chosen store has none", async () => {
    const { listId } = await createTestList(session, [{ name: "Milk" }]);
    const newStore = await createTestStore(session, "New store");
    await setShoppingListStore(session.database, listId, newStore.id);
    const [entry] = await readListEntries(session, listId);
    expect(entry?.price).toEqual({ unitPriceCents: 130, storeId: cornerShopId });
  });

  it("is the typed price when there is one", async () => {
    const { listId } = await createTestList(session, [{ name: "Milk", priceCents: 111 }]);
    const [entry] = await readListEntries(session, listId);
    expect(entry?.price).toEqual({ unitPriceCents: 111, storeId: null });
  });

  it("is the price per kg for an item listed in grams", async () => {
    await recordTestPrice(session, {
      name: "Ham",
      storeName: "Market",
      priceCents: 1890,
      priceUnit: "kg",
    });
    const { listId } = await createTestList(session, [{ name: "Ham", quantity: "200", unit: "g" }]);
    const [entry] = await readListEntries(session, listId);
    expect(entry?.price).toEqual({ unitPriceCents: 1890, storeId: marketId });
  });

  it("is missing for litres when the records are per piece", async () => {
    const { listId } = await createTestList(session, [{ name: "Milk", quantity: "2", unit: "l" }]);
    const [entry] = await readListEntries(session, listId);
    expect(entry?.price).toBeNull();
  });
});
