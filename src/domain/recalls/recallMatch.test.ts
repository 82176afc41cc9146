import type { RecallLot } from "./recall";
import { isEarlierRecall } from "./recallMatch";

function buildLot(startDate: string | null, endDate: string | null = null): RecallLot {
  return { code: null, lotText: "a1", dateType: "use_by", startDate, endDate };
}

describe("isEarlierRecall", () => {
  const pack = { addedDate: "2027-01-11", isInFreezer: false, expiryDate: null };
  const expiredLot = buildLot("2027-01-02", "2027-01-10");

  it("is true when every date precedes the day the item was added", () => {
    expect(isEarlierRecall([expiredLot], pack)).toBe(true);
  });

  it("is false when a range ends on the day the item was added", () => {
    expect(isEarlierRecall([buildLot("2027-01-02", "2027-01-11")], pack)).toBe(false);
  });

  it("is false when one lot has no date", () => {
    expect(isEarlierRecall([expiredLot, buildLot(null)], pack)).toBe(false);
  });

  it("is false without lots", () => {
    expect(isEarlierRecall([], pack)).toBe(false);
  });

  it("is false for an item in the freezer", () => {
    expect(isEarlierRecall([expiredLot], { ...pack, isInFreezer: true })).toBe(false);
  });

  it("is false when the item's own date is in a recalled range", () => {
    expect(isEarlierRecall([expiredLot], { ...pack, expiryDate: "2027-01-05" })).toBe(false);
  });
});
