import { createFakeTranslator } from "@test/fakes/fakeTranslator";
import { createTestSession } from "@test/helpers/createTestSession";
import { getBundledRecipeId, listBundledRecipes } from "@test/helpers/recipeFixtures";
import { TODAY } from "@test/helpers/stockFixtures";

import { findRecipeDetail } from "./findRecipeDetail";

it("translates the titles, and the steps of the opened recipe only", async () => {
  const translator = createFakeTranslator();
  const session = await createTestSession({ translator, profile: { language: "es" } });
  const detail = await findRecipeDetail(session, 1, TODAY);
  const titles = (await listBundledRecipes()).map(({ title }) => title);
  expect(translator.requestedTexts).toEqual([...titles, ...(detail?.recipe.steps ?? [])]);
});

it("keeps the steps in English when the translator fails", async () => {
  const translator = createFakeTranslator();
  const session = await createTestSession({ translator, profile: { language: "es" } });
  const translatedDetail = await findRecipeDetail(session, 1, TODAY);
  translator.isFailing = true;
  const detail = await findRecipeDetail(session, 1, TODAY);
  expect(detail?.steps).toEqual({ texts: translatedDetail?.recipe.steps, language: "en" });
});

it("finds no recipe that conflicts with the profile", async () => {
  const session = await createTestSession({ profile: { allergens: ["eggs"] } });
  expect(
    await findRecipeDetail(session, await getBundledRecipeId("Spinach omelette"), TODAY),
  ).toBeNull();
});
