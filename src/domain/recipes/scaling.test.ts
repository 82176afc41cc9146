import { buildRecipe, listBundledRecipes } from "@test/helpers/recipeFixtures";

import { getServingsRange, scaleIngredients } from "./scaling";

describe("scaleIngredients", () => {
  it.each([
    ["flour", 250, "g", 3, 190],
    ["butter", 15, "g", 2, 8],
    ["egg", 3, "pcs", 3, 2],
    ["egg", 1, "pcs", 1, 1],
    ["onion", 1, "pcs", 3, 0.75],
    ["cumin", 0.5, "tsp", 1, 0.25],
    ["garlic", 2, "clove", 8, 4],
  ] as const)(
    "scales %s from %d %s for 4 to %d servings as %d",
    (foodId, quantity, unit, servings, expected) => {
      const ingredients = [{ foodId, amount: { quantity, unit } }];
      const [scaled] = scaleIngredients(buildRecipe([], { servings: 4, ingredients }), servings);
      expect(scaled?.amount).toEqual({ quantity: expected, unit });
    },
  );

  it("leaves every bundled recipe unchanged at its own servings", async () => {
    for (const recipe of await listBundledRecipes()) {
      expect(scaleIngredients(recipe, recipe.servings)).toEqual(recipe.ingredients);
    }
  });
});

it("steps a recipe that fills one tin by whole batches", () => {
  const range = getServingsRange(buildRecipe([], { servings: 6, scalesByBatch: true }));
  expect(range).toEqual({ minimum: 6, maximum: 12, step: 6 });
});
