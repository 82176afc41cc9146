import { getFood } from "@domain/catalog/food";
import { toLocalInstant } from "@domain/date/calendarDate";
import type { StockDraft, StockSubject } from "@domain/stock/stockItem";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { addTestStockItem, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { suggestStockDraft } from "./suggestStockDraft";

const MILK: StockSubject = {
  barcode: null,
  name: "Milk",
  brand: null,
  foodId: "milk",
  category: "dairy",
};
const EGGS: StockSubject = { ...MILK, name: "Eggs", foodId: "egg" };
const MILK_DAYS = getFood("milk").shelfLife.sealedDays ?? NaN;
const LAST_ENTRY_DAY = -30;

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession({ now: toLocalInstant(getDateIn(LAST_ENTRY_DAY)) });
});

function addLastEntry(subject: StockSubject, overrides: Partial<StockDraft>) {
  const { barcode, name, foodId } = subject;
  const dateType = foodId ? getFood(foodId).dateType : "best_before";
  return addTestStockItem(session, { barcode, name, foodId, dateType, ...overrides });
}

function suggestDraft(subject: StockSubject) {
  return suggestStockDraft(session.database, subject, TODAY);
}

describe("suggestStockDraft", () => {
  it("takes the location, date and date type of a new product from the catalog", async () => {
    expect(await suggestDraft(MILK)).toMatchObject({
      location: "fridge",
      expiryDate: getDateIn(MILK_DAYS),
      dateType: "use_by",
      isDateEstimated: true,
    });
  });

  it("estimates from the category when the food is unknown", async () => {
    expect(await suggestDraft({ ...MILK, foodId: null, category: "meat" })).toMatchObject({
      location: "fridge",
      expiryDate: getDateIn(2),
      dateType: "use_by",
    });
  });

  it("suggests no date for a household product", async () => {
    const draft = await suggestDraft({ ...MILK, foodId: null, category: "household" });

    expect(draft.expiryDate).toBeNull();
  });

  it("prefers the location that the user chose last", async () => {
    await addLastEntry(EGGS, { location: "freezer", isLocationUserSet: true });
    await addLastEntry(EGGS, { location: "pantry", isLocationUserSet: true });

    expect(await suggestDraft({ ...EGGS, name: "EGGS" })).toMatchObject({ location: "pantry" });
  });

  it("repeats the duration that the user set last, as an estimate", async () => {
    await addLastEntry(EGGS, { expiryDate: getDateIn(LAST_ENTRY_DAY + 40) });

    expect(await suggestDraft(EGGS)).toMatchObject({
      expiryDate: getDateIn(40),
      isDateEstimated: true,
    });
  });

  it("caps the last duration by the catalog for use-by food", async () => {
    await addLastEntry(MILK, { expiryDate: getDateIn(LAST_ENTRY_DAY + 40) });

    expect(await suggestDraft(MILK)).toMatchObject({ expiryDate: getDateIn(MILK_DAYS) });
  });

  it("ignores a duration from another location", async () => {
    await addLastEntry(MILK, { location: "pantry", expiryDate: getDateIn(LAST_ENTRY_DAY + 1) });

    expect(await suggestDraft(MILK)).toMatchObject({ expiryDate: getDateIn(MILK_DAYS) });
  });

  it("ignores an entry that was already past its date when added", async () => {
    await addLastEntry(MILK, { expiryDate: getDateIn(LAST_ENTRY_DAY - 2) });

    expect(await suggestDraft(MILK)).toMatchObject({ expiryDate: getDateIn(MILK_DAYS) });
  });

  it("ignores the location of an entry that was frozen later", async () => {
    await addLastEntry(MILK, { location: "freezer", isLocationUserSet: true, frozenDate: TODAY });

    expect(await suggestDraft(MILK)).toMatchObject({ location: "fridge" });
  });

  it("remembers the food that the user corrected for a barcode", async () => {
    const product = { ...MILK, barcode: "3560070894222" };
    await addLastEntry(product, { foodId: "yogurt", isFoodUserSet: true });

    expect(await suggestDraft(product)).toMatchObject({ foodId: "yogurt" });
  });
});
