import { buildCandidate, buildRecipe, buildStockIndex } from "@test/helpers/recipeFixtures";

import { filterMatches, listRecipeFilters, type RecipeSearch } from "./filters";
import { matchRecipe } from "./ranking";

const stock = buildStockIndex([buildCandidate("egg")]);
const matches = [
  buildRecipe(["egg"], { title: "Omelette", language: "fr", course: "breakfast", minutes: 20 }),
  buildRecipe(["stewing_beef"], { title: "Bœuf à l’ail", language: "fr", minutes: 120 }),
  buildRecipe(["leek"], { title: "Velouté", language: "fr", course: "soup", minutes: 21 }),
].map((recipe) => matchRecipe(recipe, stock));

function listTitles(search: Partial<RecipeSearch>): string[] {
  return filterMatches(matches, { text: "", filters: [], ...search }).map(
    ({ recipe }) => recipe.title,
  );
}

describe("search", () => {
  it("ignores case and accents", () => {
    expect(listTitles({ text: " VELOUTE " })).toEqual(["Velouté"]);
  });

  it("finds an ingredient by the start of its name, and not inside another word", () => {
    expect(listTitles({ text: "oeuf" })).toEqual(["Omelette"]);
  });

  it("finds words in any order, also after an apostrophe", () => {
    expect(listTitles({ text: "ail boeuf" })).toEqual(["Bœuf à l’ail"]);
  });

  it("treats % as a literal", () => {
    expect(listTitles({ text: "%" })).toEqual([]);
  });
});

describe("filters", () => {
  it.each([
    ["nothingMissing", ["Omelette"]],
    ["quick", ["Omelette"]],
    ["vegetarian", ["Omelette", "Velouté"]],
    ["vegan", ["Velouté"]],
  ] as const)("%s keeps %j", (filter, expected) => {
    expect(listTitles({ filters: [filter] })).toEqual(expected);
  });

  it("require every condition", () => {
    expect(listTitles({ filters: ["quick", "vegan"] })).toEqual([]);
  });

  it("accept any of several courses", () => {
    expect(listTitles({ filters: ["soup", "breakfast"] })).toEqual(["Omelette", "Velouté"]);
  });
});

it("offers a vegetarian only the diet filter that narrows the results", () => {
  const filters = listRecipeFilters("vegetarian");
  expect(filters.filter((filter) => filter.startsWith("veg"))).toEqual(["vegan"]);
});
