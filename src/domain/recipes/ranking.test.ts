import { buildCandidate, buildRecipe, buildStockIndex, SOON } from "@test/helpers/recipeFixtures";
import { getDateIn } from "@test/helpers/stockFixtures";

import { matchRecipe, rankRecipes } from "./ranking";

const EXPIRED = { expiryDate: getDateIn(-1), dateType: "best_before" } as const;

describe("matchRecipe", () => {
  it("scores 2 × urgent + used − missing", () => {
    const stock = buildStockIndex([
      buildCandidate("egg", SOON),
      buildCandidate("butter", EXPIRED),
      buildCandidate("flour"),
    ]);
    const recipe = buildRecipe(["egg", "butter", "flour", "milk"]);
    expect(matchRecipe(recipe, stock).score).toBe(2 * 2 + 3 - 1);
  });

  it("counts water, salt, pepper and oil as neither used nor missing", () => {
    const stock = buildStockIndex([buildCandidate("olive_oil", SOON)]);
    const recipe = buildRecipe(["water", "salt", "black_pepper", "olive_oil", "vegetable_oil"]);
    expect(matchRecipe(recipe, stock)).toMatchObject({ usedIds: [], missingIds: [], score: 0 });
  });

  it("counts an ingredient once however many items match it", () => {
    const stock = buildStockIndex([buildCandidate("egg", SOON), buildCandidate("egg", SOON)]);
    expect(matchRecipe(buildRecipe(["egg"]), stock).score).toBe(3);
  });

  it("marks only expired food to be checked first", () => {
    const stock = buildStockIndex([buildCandidate("egg", SOON), buildCandidate("butter", EXPIRED)]);
    expect(matchRecipe(buildRecipe(["egg", "butter"]), stock).checkFirstIds).toEqual(["butter"]);
  });
});

describe("rankRecipes", () => {
  const stock = buildStockIndex([
    buildCandidate("egg", SOON),
    buildCandidate("rice"),
    buildCandidate("peas"),
    buildCandidate("onion"),
  ]);

  it("puts a recipe that uses urgent food above one with a higher score", () => {
    const recipes = [
      buildRecipe(["rice", "peas", "onion"], { id: 1 }),
      buildRecipe(["egg", "flour", "milk", "sugar"], { id: 2 }),
    ];
    expect(rankRecipes(recipes, stock).map(({ recipe }) => recipe.id)).toEqual([2, 1]);
  });

  it("orders each group by score", () => {
    const recipes = [
      buildRecipe(["rice", "ham"]),
      buildRecipe(["egg", "ham"]),
      buildRecipe(["rice"]),
      buildRecipe(["egg", "rice"]),
    ];
    expect(rankRecipes(recipes, stock).map(({ score }) => score)).toEqual([4, 2, 1, 0]);
  });

  it("breaks a tie in favour of fewer missing ingredients", () => {
    const recipes = [
      buildRecipe(["rice", "peas", "ham"], { id: 1 }),
      buildRecipe(["rice"], { id: 2 }),
    ];
    expect(rankRecipes(recipes, stock).map(({ recipe }) => recipe.id)).toEqual([2, 1]);
  });
});
