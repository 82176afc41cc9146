import { buildRecipe } from "@test/helpers/recipeFixtures";

import { filterAllowedRecipes, listRecipeAllergens, needsLabelCheck } from "./dietaryFit";

describe("filterAllowedRecipes", () => {
  it("hides a recipe whose compound ingredient usually holds a profile allergen", () => {
    const recipes = [buildRecipe(["rice", "soy_sauce"])];
    expect(filterAllowedRecipes(recipes, { allergens: ["gluten"], diet: "none" })).toEqual([]);
  });

  it("hides a recipe with wine from a halal diet", () => {
    const recipes = [buildRecipe(["mussels", "white_wine"])];
    expect(filterAllowedRecipes(recipes, { allergens: [], diet: "halal" })).toEqual([]);
  });

  it("keeps a recipe that only calls for caution", () => {
    const recipes = [buildRecipe(["feta"])];
    expect(filterAllowedRecipes(recipes, { allergens: [], diet: "vegetarian" })).toEqual(recipes);
  });
});

describe("needsLabelCheck", () => {
  it.each([
    ["pesto", "none", false],
    ["pesto", "pork_free", true],
    ["carrot", "pork_free", false],
    ["feta", "vegetarian", true],
    ["chicken_breast", "halal", true],
  ] as const)("for %s and diet %s is %s", (foodId, diet, expected) => {
    expect(needsLabelCheck(foodId, { allergens: [], diet })).toBe(expected);
  });
});

it("derives a recipe's allergens from its foods, each once", () => {
  expect(listRecipeAllergens(buildRecipe(["butter", "milk", "egg", "flour"]))).toEqual([
    "gluten",
    "eggs",
    "milk",
  ]);
});
