import { listActiveStockItems } from "@db/repositories/stockRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { attachBarcode, findUnscannedStockItem } from "./attachBarcode";

const PRODUCT = {
  barcode: "3560070894222",
  name: "Plain yogurt 4 x 125 g",
  brand: "Belle Prairie",
  foodId: "yogurt",
} as const;

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

describe("findUnscannedStockItem", () => {
  it("finds a just-added item of the same food", async () => {
    const item = await addTestStockItem(session);

    expect(await findUnscannedStockItem(session.database, PRODUCT, TODAY)).toEqual(item);
  });

  it("ignores an item added two days earlier", async () => {
    await addTestStockItem(session);

    expect(await findUnscannedStockItem(session.database, PRODUCT, getDateIn(2))).toBeNull();
  });

  it("does not match two unidentified foods", async () => {
    await addTestStockItem(session, { foodId: null });
    const subject = { ...PRODUCT, foodId: null };

    expect(await findUnscannedStockItem(session.database, subject, TODAY)).toBeNull();
  });
});

describe("attachBarcode", () => {
  it("adds the barcode and brand to the existing row", async () => {
    const item = await addTestStockItem(session, { quantity: "4", expiryDate: getDateIn(9) });

    await attachBarcode(session.database, item, PRODUCT);

    expect(await listActiveStockItems(session.database)).toEqual([
      { ...item, barcode: PRODUCT.barcode, brand: PRODUCT.brand },
    ]);
  });
});
