import { buildCandidate, buildRecipe, buildStockIndex } from "@test/helpers/recipeFixtures";

import { buildCookedChecklist } from "./cookedChecklist";

const { ingredients } = buildRecipe(["spinach", "salt"]);

it.each([
  ["0.1", "kg", true],
  ["101", "g", false],
  ["2", "pcs", false],
] as const)("marks %s %s as finished by 100 g: %s", (quantity, unit, expected) => {
  const stock = buildStockIndex([buildCandidate("spinach", { quantity, unit })]);
  expect(buildCookedChecklist(ingredients, stock)[0]?.isLikelyFinished).toBe(expected);
});

it("does not assume that a single piece, which may be a box, is finished", () => {
  const stock = buildStockIndex([buildCandidate("egg")]);
  const [entry] = buildCookedChecklist(
    [{ foodId: "egg", amount: { quantity: 4, unit: "pcs" } }],
    stock,
  );
  expect(entry?.isLikelyFinished).toBe(false);
});

it("marks only the most urgent of two packs as finished", () => {
  const pack = buildCandidate("spinach", { quantity: "100", unit: "g" });
  const stock = buildStockIndex([pack, { ...pack, item: { ...pack.item, id: "second" } }]);
  expect(
    buildCookedChecklist(ingredients, stock).map(({ isLikelyFinished }) => isLikelyFinished),
  ).toEqual([true, false]);
});

it("leaves out staples and excluded items", () => {
  const stock = buildStockIndex([
    buildCandidate("salt"),
    { ...buildCandidate("spinach"), isRecalled: true },
  ]);
  expect(buildCookedChecklist(ingredients, stock)).toEqual([]);
});
