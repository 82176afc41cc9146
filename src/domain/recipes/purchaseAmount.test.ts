import { getPurchaseAmount } from "./purchaseAmount";

it("buys loose food by weight", () => {
  expect(getPurchaseAmount({ foodId: "potato", amount: { quantity: 700, unit: "g" } })).toEqual({
    quantity: "700",
    unit: "g",
  });
});

it("rounds half a lemon up to a whole one", () => {
  expect(getPurchaseAmount({ foodId: "lemon", amount: { quantity: 0.5, unit: "pcs" } })).toEqual({
    quantity: "1",
    unit: "pcs",
  });
});

it.each([
  ["butter", 100],
  ["parsley", 10],
] as const)("gives no amount for %s, which is sold by the pack", (foodId, quantity) => {
  expect(getPurchaseAmount({ foodId, amount: { quantity, unit: "g" } })).toBeNull();
});
