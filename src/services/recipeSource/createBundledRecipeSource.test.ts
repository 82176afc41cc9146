import { createFakeTranslator } from "@test/fakes/fakeTranslator";

import { createBundledRecipeSource } from "./createBundledRecipeSource";

it("returns first the recipe that has the most of the names", async () => {
  const source = createBundledRecipeSource(createFakeTranslator());
  const [recipe] = await source.suggest(
    ["Cherries", "Eggs", "Milk", "Flour", "Sugar", "Butter"],
    "fr",
  );
  expect(recipe).toMatchObject({ title: "[fr] Cherry clafoutis", language: "fr" });
});

it("translates nothing for English", async () => {
  const translator = createFakeTranslator();
  await createBundledRecipeSource(translator).suggest([], "en");
  expect(translator.requestedTexts).toEqual([]);
});

it("translates the titles once for each language", async () => {
  const translator = createFakeTranslator();
  const source = createBundledRecipeSource(translator);
  await source.suggest([], "es");
  const recipes = await source.suggest(["Eggs"], "es");
  expect(translator.requestedTexts).toHaveLength(recipes.length);
});
