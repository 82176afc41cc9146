import { buildStockDraft, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { getOverdueReason, getPostponedDate } from "./overdueReason";
import type { StockDraft } from "../stock/stockItem";

function buildOverdueItem(overrides: Partial<StockDraft>): StockDraft {
  return buildStockDraft({ expiryDate: getDateIn(-1), ...overrides });
}

const ESTIMATED_BEST_BEFORE = { dateType: "best_before", isDateEstimated: true } as const;

describe("getOverdueReason", () => {
  it("ranks a passed use-by date above a passed use-within date", () => {
    expect(getOverdueReason(buildOverdueItem({ useWithinDate: getDateIn(-3) }), TODAY)).toBe(
      "use_by",
    );
  });

  it("ranks a passed use-within date above a passed best-before date", () => {
    const item = buildOverdueItem({ dateType: "best_before", useWithinDate: getDateIn(-1) });
    expect(getOverdueReason(item, TODAY)).toBe("use_within");
  });
});

describe("getPostponedDate", () => {
  it("adds half the shelf life to today", () => {
    const carrots = buildOverdueItem({ ...ESTIMATED_BEST_BEFORE, foodId: "carrot" });
    expect(getPostponedDate(carrots, TODAY)).toBe(getDateIn(7));
  });

  it("adds 30 days at most", () => {
    const rice = buildOverdueItem({ ...ESTIMATED_BEST_BEFORE, foodId: "rice", location: "pantry" });
    expect(getPostponedDate(rice, TODAY)).toBe(getDateIn(30));
  });

  it.each<[string, Partial<StockDraft>]>([
    ["a date that the user set", { dateType: "best_before" }],
    ["a use-by estimate", { isDateEstimated: true }],
    [
      "an item past its use-within date",
      { ...ESTIMATED_BEST_BEFORE, useWithinDate: getDateIn(-1) },
    ],
  ])("does not postpone %s", (_, overrides) => {
    expect(getPostponedDate(buildOverdueItem(overrides), TODAY)).toBeNull();
  });
});
