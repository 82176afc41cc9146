import { buildStockDraft, getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { computeUseWithinDate } from "./shelfLife";

describe("computeUseWithinDate", () => {
  it.each([
    { location: "fridge", expectedDate: getDateIn(3) },
    { location: "pantry", expectedDate: null },
    { location: "freezer", expectedDate: null },
  ] as const)("limits opened unknown food in the $location to $expectedDate", (example) => {
    const item = buildStockDraft({ foodId: null, location: example.location, openedDate: TODAY });

    expect(computeUseWithinDate(item)).toBe(example.expectedDate);
  });

  it("gives thawed unknown food one day", () => {
    const item = buildStockDraft({ foodId: null, thawedDate: TODAY });

    expect(computeUseWithinDate(item)).toBe(getDateIn(1));
  });
});
