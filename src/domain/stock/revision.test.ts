import fc from "fast-check";

import { FOOD_IDS } from "@data/catalog/foods";
import { STORAGE_LOCATIONS } from "@data/vocabulary";
import { buildStockDraft, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { getFreezerDate, reviseDraft, type RevisionContext } from "./revision";
import type { StockDraft } from "./stockItem";
import { getFood } from "../catalog/food";

const IN_STOCK: RevisionContext = { history: [], addedDate: getDateIn(-2), today: TODAY };
const NOT_IN_STOCK: RevisionContext = { ...IN_STOCK, addedDate: null };
const OPENED_DAYS = getFood("milk").shelfLife.openedDays ?? NaN;
const FROZEN_DAYS = getFood("milk").shelfLife.frozenDays ?? NaN;

function buildMilk(overrides: Partial<StockDraft> = {}): StockDraft {
  return buildStockDraft({ foodId: "milk", expiryDate: getDateIn(5), ...overrides });
}

describe("reviseDraft", () => {
  it("never changes a date that the user set, whatever else is chosen", () => {
    const locations = fc.constantFrom(...STORAGE_LOCATIONS);
    const choices = fc.record(
      { foodId: fc.constantFrom(null, ...FOOD_IDS), location: locations, isOpened: fc.boolean() },
      { requiredKeys: [] },
    );
    const contexts = fc.constantFrom(IN_STOCK, NOT_IN_STOCK);

    fc.assert(
      fc.property(locations, choices, contexts, (location, choice, context) => {
        expect(reviseDraft(buildMilk({ location }), choice, context)).toMatchObject({
          expiryDate: getDateIn(5),
          isDateEstimated: false,
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it("adds a use-within date on opening", () => {
    expect(reviseDraft(buildMilk(), { isOpened: true }, IN_STOCK)).toMatchObject({
      openedDate: TODAY,
      useWithinDate: getDateIn(OPENED_DAYS),
    });
  });

  it("removes the use-within date when the item is marked sealed again", () => {
    const opened = buildMilk({ openedDate: TODAY, useWithinDate: getDateIn(3) });

    expect(reviseDraft(opened, { isOpened: false }, IN_STOCK).useWithinDate).toBeNull();
  });

  it("extends an estimate from the day of freezing", () => {
    const milk = buildMilk({ isDateEstimated: true });

    expect(reviseDraft(milk, { location: "freezer" }, IN_STOCK)).toMatchObject({
      expiryDate: getDateIn(FROZEN_DAYS),
      frozenDate: TODAY,
    });
  });

  it("drops an accepted freezer date when the item stays in the fridge after all", () => {
    const choices = { acceptsFreezerDate: true, location: "fridge" } as const;

    expect(reviseDraft(buildMilk(), choices, IN_STOCK).expiryDate).toBe(getDateIn(5));
  });

  it("suspends the use-within date in the freezer", () => {
    const opened = buildMilk({ openedDate: TODAY, useWithinDate: getDateIn(3) });

    expect(reviseDraft(opened, { location: "freezer" }, IN_STOCK).useWithinDate).toBeNull();
  });

  it("keeps a use-within date that has passed when the item is frozen", () => {
    const opened = buildMilk({ openedDate: getDateIn(-4), useWithinDate: getDateIn(-1) });

    expect(reviseDraft(opened, { location: "freezer" }, IN_STOCK).useWithinDate).toBe(
      getDateIn(-1),
    );
  });

  it("adds a use-within date on thawing, counted from the thaw", () => {
    const frozen = buildMilk({ location: "freezer", openedDate: getDateIn(-30) });

    expect(reviseDraft(frozen, { location: "fridge" }, IN_STOCK).useWithinDate).toBe(getDateIn(1));
  });

  it("does not thaw a draft that is not in stock yet", () => {
    const draft = buildMilk({ location: "freezer" });

    expect(reviseDraft(draft, { location: "fridge" }, NOT_IN_STOCK).useWithinDate).toBeNull();
  });

  it("identifies the food again when an item without a barcode is renamed", () => {
    expect(reviseDraft(buildMilk(), { name: "Eggs" }, IN_STOCK).foodId).toBe("egg");
  });

  it("keeps a scanned product's food when it is renamed", () => {
    const milk = buildMilk({ barcode: "3560070894222" });

    expect(reviseDraft(milk, { name: "Eggs" }, IN_STOCK).foodId).toBe("milk");
  });

  it("re-estimates from the day added when the food is corrected", () => {
    const milk = buildMilk({ isDateEstimated: true });
    const eggDays = getFood("egg").shelfLife.sealedDays ?? NaN;

    expect(reviseDraft(milk, { foodId: "egg" }, IN_STOCK).expiryDate).toBe(getDateIn(eggDays - 2));
  });
});

describe("getFreezerDate", () => {
  it("offers the catalog's frozen shelf life", () => {
    expect(getFreezerDate(buildMilk(), TODAY)).toBe(getDateIn(FROZEN_DAYS));
  });

  it("offers nothing for food past its use-by date", () => {
    expect(getFreezerDate(buildMilk({ expiryDate: getDateIn(-1) }), TODAY)).toBeNull();
  });

  it("offers nothing for best-before food past its use-within date", () => {
    const thawed = buildMilk({ dateType: "best_before", useWithinDate: getDateIn(-1) });

    expect(getFreezerDate(thawed, TODAY)).toBeNull();
  });

  it("offers nothing earlier than the current date", () => {
    expect(getFreezerDate(buildMilk({ expiryDate: getDateIn(999) }), TODAY)).toBeNull();
  });
});
