import { rankCurrentPrices } from "./priceComparison";
import type { PriceRecord } from "./priceRecord";

function createRecord(storeId: string, priceCents: number, date: string): PriceRecord {
  return { id: storeId + date, storeId, storeName: storeId, priceCents, priceUnit: "pcs", date };
}

function rankStoreIds(records: PriceRecord[]): string[] {
  return rankCurrentPrices(records).map((record) => record.storeId);
}

describe("rankCurrentPrices", () => {
  it("ignores a lower price that the store has since raised", () => {
    const records = [
      createRecord("a", 210, "2027-01-10"),
      createRecord("b", 195, "2027-01-05"),
      createRecord("a", 150, "2027-01-01"),
    ];
    expect(rankStoreIds(records)).toEqual(["b", "a"]);
  });

  it("breaks a tie by the most recent date", () => {
    const records = [createRecord("b", 195, "2027-01-10"), createRecord("a", 195, "2027-01-05")];
    expect(rankStoreIds(records)).toEqual(["b", "a"]);
  });

  it("does not compare a price per piece with a price per kg", () => {
    const records: PriceRecord[] = [
      { ...createRecord("a", 299, "2027-01-10"), priceUnit: "kg" },
      createRecord("b", 45, "2027-01-05"),
    ];
    expect(rankStoreIds(records)).toEqual(["a"]);
  });
});
