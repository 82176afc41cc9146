import fc from "fast-check";

import { DIETS, PROFILE_ALLERGEN_IDS } from "@data/vocabulary";
import { updateProfile } from "@db/repositories/profileRepository";
import { getFood } from "@domain/catalog/food";
import { findViolations } from "@domain/safety/dietRules";
import { createTestSession } from "@test/helpers/createTestSession";
import {
  addFood,
  createControlledRecipeSource,
  listBundledRecipes,
  SOON,
} from "@test/helpers/recipeFixtures";
import { SAMPLE_BARCODES, seedProducts } from "@test/helpers/sampleData";
import { getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { findTopRecipe, suggestRecipes } from "./suggestRecipes";
import { syncRecalls } from "../recalls/syncRecalls";
import type { Session } from "../session";

async function listUsedIds(session: Session) {
  const { matches } = await suggestRecipes(session, TODAY);
  return [...new Set(matches.flatMap(({ usedIds }) => usedIds))];
}

describe("suggestRecipes", () => {
  it("suggests the whole collection for an empty stock", async () => {
    const { matches } = await suggestRecipes(await createTestSession(), TODAY);
    expect(matches).toHaveLength((await listBundledRecipes()).length);
  });

  it("sends the source only the generic names of usable stock", async () => {
    const recipeSource = createControlledRecipeSource();
    const session = await createTestSession({ recipeSource, profile: { language: "fr" } });
    await addFood(session, "egg", { name: "Œufs de Mamie", brand: "Ferme Dorée" });
    await addFood(session, "ham", { expiryDate: getDateIn(-1) });
    await suggestRecipes(session, TODAY);
    expect(recipeSource.requests).toEqual([[["Eggs"], "fr"]]);
  });

  it("never suggests a recipe that conflicts with the profile", async () => {
    const session = await createTestSession();
    const profiles = fc.record({
      allergens: fc.subarray([...PROFILE_ALLERGEN_IDS]),
      diet: fc.constantFrom(...DIETS),
    });
    const property = fc.asyncProperty(profiles, async (profile) => {
      await updateProfile(session.database, profile);
      const { matches } = await suggestRecipes(session, TODAY);
      const foods = matches.flatMap(({ recipe }) =>
        recipe.ingredients.map(({ foodId }) => getFood(foodId)),
      );
      const substances = foods.flatMap(({ allergenIds, dietFlags }) => [
        ...allergenIds,
        ...dietFlags,
      ]);
      expect(
        findViolations(substances, profile).filter(({ severity }) => severity === "conflict"),
      ).toEqual([]);
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });

  it("counts the recipes that the profile hides", async () => {
    const session = await createTestSession({ profile: { allergens: ["peanuts"] } });
    const peanutRecipes = (await listBundledRecipes()).filter(({ ingredients }) =>
      ingredients.some(({ foodId }) => foodId === "peanuts"),
    );
    expect((await suggestRecipes(session, TODAY)).hiddenCount).toBe(peanutRecipes.length);
  });

  it("uses no food that is past its use-by date", async () => {
    const session = await createTestSession();
    await addFood(session, "ham", { expiryDate: getDateIn(-1) });
    await addFood(session, "leek");
    expect(await listUsedIds(session)).toEqual(["leek"]);
  });

  it("uses no food that has an open recall", async () => {
    const session = await createTestSession();
    await addFood(session, "goat_cheese", { barcode: SAMPLE_BARCODES.goatCheese });
    await addFood(session, "leek");
    session.services.providers.rappelConso.publishFixedRecall();
    await syncRecalls(session);
    expect(await listUsedIds(session)).toEqual(["leek"]);
  });

  it.each([
    [[], ["dark_chocolate"]],
    [["tree_nuts"], []],
  ] as const)(
    "with allergens %j, uses %j of a bar that may contain nuts",
    async (allergens, expected) => {
      const session = await createTestSession({ profile: { allergens: [...allergens] } });
      await seedProducts(session, ["darkChocolate"]);
      await addFood(session, "dark_chocolate", { barcode: SAMPLE_BARCODES.darkChocolate });
      expect(await listUsedIds(session)).toEqual(expected);
    },
  );

  it("uses no item whose typed name holds a profile allergen", async () => {
    const session = await createTestSession({ profile: { allergens: ["tree_nuts"] } });
    await addFood(session, "bread", { name: "Pain aux noix" });
    expect(await listUsedIds(session)).toEqual([]);
  });
});

describe("findTopRecipe", () => {
  it("finds a recipe for the food that is due", async () => {
    const session = await createTestSession();
    await addFood(session, "leek", SOON);
    expect((await findTopRecipe(session, TODAY))?.useFirstIds).toEqual(["leek"]);
  });

  it("finds none if no recipe uses the food that is due", async () => {
    const session = await createTestSession();
    await addFood(session, "croissant", SOON);
    expect(await findTopRecipe(session, TODAY)).toBeNull();
  });

  it("does not ask the source while nothing is due", async () => {
    const recipeSource = createControlledRecipeSource();
    const session = await createTestSession({ recipeSource });
    await addFood(session, "leek");
    await findTopRecipe(session, TODAY);
    expect(recipeSource.requests).toEqual([]);
  });
});
