import { updateProfile } from "@db/repositories/profileRepository";
import { createFakeTranslator } from "@test/fakes/fakeTranslator";
import { createTestSession } from "@test/helpers/createTestSession";
import {
  addFood,
  createControlledRecipeSource,
  getBundledRecipeId,
  listBundledRecipes,
} from "@test/helpers/recipeFixtures";
import { TODAY } from "@test/helpers/stockFixtures";

import { findRecipeDetail } from "./findRecipeDetail";
import { suggestRecipes } from "./suggestRecipes";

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

it("opens a suggested recipe without asking the source again", async () => {
  const recipeSource = createControlledRecipeSource();
  const session = await createTestSession({ recipeSource });
  await suggestRecipes(session, TODAY);
  await findRecipeDetail(session, 1, TODAY);
  expect(recipeSource.requests).toHaveLength(1);
});

it("translates the title again after a change of language", async () => {
  const session = await createTestSession();
  await suggestRecipes(session, TODAY);
  await updateProfile(session.database, { language: "fr" });
  expect((await findRecipeDetail(session, 1, TODAY))?.recipe.title).toBe("Omelette aux épinards");
});

it.each([
  ["a kind of it", "spaghetti", "pasta"],
  ["a substitute", "gruyere", "gruyere"],
] as const)("finds an ingredient in stock as %s", async (_label, foodId, expectedId) => {
  const session = await createTestSession();
  await addFood(session, foodId);
  const recipeId = await getBundledRecipeId("Creamy mushroom pasta");
  expect((await findRecipeDetail(session, recipeId, TODAY))?.usedIds).toEqual([expectedId]);
});
