import { addAmounts } from "./addAmounts";

describe("addAmounts", () => {
  it("adds decimals exactly", () => {
    const sum = addAmounts({ quantity: "0.1", unit: "kg" }, { quantity: "0.2", unit: "kg" });
    expect(sum).toEqual({ quantity: "0.3", unit: "kg" });
  });

  it("adds grams to kilograms", () => {
    const sum = addAmounts({ quantity: "500", unit: "g" }, { quantity: "1", unit: "kg" });
    expect(sum).toEqual({ quantity: "1.5", unit: "kg" });
  });

  it("switches to litres when millilitres would pass the limit", () => {
    const sum = addAmounts({ quantity: "9000", unit: "ml" }, { quantity: "2000", unit: "ml" });
    expect(sum).toEqual({ quantity: "11", unit: "l" });
  });

  it("caps a count at the limit", () => {
    const sum = addAmounts({ quantity: "9999", unit: "pcs" }, { quantity: "1", unit: "pcs" });
    expect(sum).toEqual({ quantity: "9999", unit: "pcs" });
  });
});
