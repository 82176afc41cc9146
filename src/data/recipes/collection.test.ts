import { LANGUAGES } from "@data/vocabulary";
import { getFood, getFoodName, isFoodId } from "@domain/catalog/food";
import { identifyName } from "@domain/catalog/identifyName";
import { isRecipeAllowed, suitsDiet } from "@domain/recipes/dietaryFit";
import type { Recipe } from "@domain/recipes/recipe";
import { listSafetyTopics } from "@domain/recipes/safetyTopics";
import { findAllergensInText } from "@domain/safety/findAllergensInText";
import { COMMON_PERISHABLE_IDS, listBundledRecipes } from "@test/helpers/recipeFixtures";

import { RECIPES_BY_COURSE } from "./collection";

const definitions = Object.values(RECIPES_BY_COURSE).flat();
const entries = definitions.flatMap(({ title, steps }) => [title, ...steps]);

let recipes: Recipe[];
beforeAll(async () => {
  recipes = await listBundledRecipes();
});

const listTitles = (predicate: (recipe: Recipe) => boolean) =>
  recipes.filter(predicate).map(({ title }) => title);
const listDuplicates = <Value>(values: Value[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);
const listFoodIds = ({ ingredients }: Recipe) => ingredients.map(({ foodId }) => foodId);
const getMethod = ({ steps }: Recipe) => steps.join(" ");

describe("the collection", () => {
  it("has at least 125 recipes", () => {
    expect(recipes.length).toBeGreaterThanOrEqual(125);
  });

  it("has at least 40 vegetarian recipes", () => {
    expect(listTitles((recipe) => suitsDiet(recipe, "vegetarian")).length).toBeGreaterThanOrEqual(
      40,
    );
  });

  it("has at least 20 vegan recipes", () => {
    expect(listTitles((recipe) => suitsDiet(recipe, "vegan")).length).toBeGreaterThanOrEqual(20);
  });

  it("has at least 40 gluten-free recipes", () => {
    const titles = listTitles((recipe) =>
      isRecipeAllowed(recipe, { allergens: ["gluten"], diet: "none" }),
    );
    expect(titles.length).toBeGreaterThanOrEqual(40);
  });

  it("uses each of the 60 commonest perishables in at least 2 recipes", () => {
    const coveredIds = COMMON_PERISHABLE_IDS.filter(
      (foodId) => listTitles((recipe) => listFoodIds(recipe).includes(foodId)).length >= 2,
    );
    expect(coveredIds).toEqual(COMMON_PERISHABLE_IDS);
    expect(new Set(coveredIds).size).toBe(60);
  });

  it("gives each recipe its own id", () => {
    expect(listDuplicates(recipes.map(({ id }) => id))).toEqual([]);
  });
});

describe("the ingredients", () => {
  it("are all in the catalog", () => {
    expect(recipes.flatMap(listFoodIds).filter((foodId) => !isFoodId(foodId))).toEqual([]);
  });

  it.each(LANGUAGES)("are recognised by their name in %s once put on a list", (language) => {
    const foodIds = [...new Set(recipes.flatMap(listFoodIds))];
    expect(
      foodIds.filter((id) => identifyName(getFoodName(id, language), language).foodId !== id),
    ).toEqual([]);
  });

  it("appear once in a recipe", () => {
    expect(recipes.flatMap((recipe) => listDuplicates(listFoodIds(recipe)))).toEqual([]);
  });

  it("have an amount, except salt and pepper", () => {
    const foodIds = recipes.flatMap(({ ingredients }) =>
      ingredients.filter(({ amount }) => !amount).map(({ foodId }) => foodId),
    );
    expect(new Set(foodIds)).toEqual(new Set(["salt", "black_pepper"]));
  });

  it("account for every allergen that the steps name", () => {
    const omissions = recipes.flatMap((recipe) => {
      const listedIds = listFoodIds(recipe).flatMap((foodId) => getFood(foodId).allergenIds);
      return findAllergensInText(getMethod(recipe))
        .filter((allergenId) => !listedIds.includes(allergenId))
        .map((allergenId) => `${recipe.title}: ${allergenId}`);
    });
    expect(omissions).toEqual([]);
  });
});

describe("the steps", () => {
  it("state no weight, volume or spoon count, so that they hold for any servings", () => {
    expect(listTitles((recipe) => /\d\s?(g|kg|ml|l|tbsp|tsp)\b/.test(getMethod(recipe)))).toEqual(
      [],
    );
  });

  it.each([
    ["poultry", /74\s°C/],
    ["pork", /71\s°C/],
    ["mince", /71\s°C|cooked through/],
    ["eggs", /\b(set|hard)\b|7[14]\s°C/],
  ] as const)("say when %s is safely cooked", (topic, pattern) => {
    const titles = listTitles(
      (recipe) => listSafetyTopics(recipe).includes(topic) && !pattern.test(getMethod(recipe)),
    );
    expect(titles).toEqual([]);
  });
});

describe("the dictionary", () => {
  it("has every text in every language", () => {
    expect(
      entries.filter((entry) => LANGUAGES.some((language) => !entry[language].trim())),
    ).toEqual([]);
  });

  it("leaves no step in English", () => {
    const steps = definitions.flatMap((definition) => definition.steps);
    expect(steps.filter(({ en, fr, es }) => en === fr || en === es)).toEqual([]);
  });

  it("has one entry for each English text", () => {
    expect(listDuplicates(entries.map(({ en }) => en))).toEqual([]);
  });

  it.each(["fr", "es"] as const)("keeps the times, sizes and temperatures in %s", (language) => {
    const listNumbers = (text: string) => new Set(text.match(/\d+/g));
    const serialize = (text: string) => [...listNumbers(text)].sort().join();
    expect(entries.filter((entry) => serialize(entry[language]) !== serialize(entry.en))).toEqual(
      [],
    );
  });

  it.each(["fr", "es"] as const)("keeps the number of sentences in %s", (language) => {
    const countSentences = (text: string) => text.match(/\.(\s|$)/g)?.length;
    expect(
      entries.filter((entry) => countSentences(entry[language]) !== countSentences(entry.en)),
    ).toEqual([]);
  });
});
