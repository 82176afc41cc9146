import { updateProfile } from "@db/repositories/profileRepository";
import { suitsDiet } from "@domain/recipes/dietaryFit";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import {
  addFood,
  createControlledRecipeSource,
  listBundledRecipes,
  SOON,
} from "@test/helpers/recipeFixtures";
import { TODAY } from "@test/helpers/stockFixtures";

import { fetchRecipes } from "./fetchRecipes";
import { suggestRecipes } from "./suggestRecipes";

let recipeSource: ReturnType<typeof createControlledRecipeSource>;
let session: TestSession;

beforeEach(async () => {
  recipeSource = createControlledRecipeSource();
  session = await createTestSession({ recipeSource });
});

const fetchEnglishRecipes = () => fetchRecipes(session, new Map(), "en");

async function fillCache() {
  await fetchEnglishRecipes();
  await session.services.clock.advance(0);
}

describe("while the source works", () => {
  it("resolves before the cache is written", async () => {
    await fetchEnglishRecipes();
    expect(await session.database.getAll("SELECT id FROM recipe_cache")).toEqual([]);
  });

  it("writes the same results once", async () => {
    const onChange = jest.fn();
    session.database.subscribe(["recipe_cache"], onChange);
    await fillCache();
    await fillCache();
    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it("repeats a failed write on the next fetch", async () => {
    session.services.sqlite.failStatements({ pattern: /INSERT INTO recipe_cache/, count: 1 });
    await fillCache();
    await fillCache();
    expect(await session.database.getAll("SELECT id FROM recipe_cache")).not.toEqual([]);
  });
});

describe("when the source fails", () => {
  it("rejects if nothing is cached", async () => {
    recipeSource.isFailing = true;
    await expect(fetchEnglishRecipes()).rejects.toThrow("unreachable");
  });

  describe("after an earlier success", () => {
    beforeEach(async () => {
      await fillCache();
      recipeSource.isFailing = true;
    });

    it("returns the cached recipes whole", async () => {
      const recipes = (await listBundledRecipes()).sort((left, right) => left.id - right.id);
      expect(await fetchEnglishRecipes()).toEqual({ recipes, isCached: true });
    });

    it("ranks them against the current stock", async () => {
      await addFood(session, "leek", SOON);
      const { matches } = await suggestRecipes(session, TODAY);
      expect(matches[0]?.useFirstIds).toEqual(["leek"]);
    });

    it("hides those that conflict with the current profile", async () => {
      await updateProfile(session.database, { diet: "vegan" });
      const { matches } = await suggestRecipes(session, TODAY);
      expect(new Set(matches.map(({ recipe }) => suitsDiet(recipe, "vegan")))).toEqual(
        new Set([true]),
      );
    });

    it("skips a cached recipe with a food that the catalog no longer has", async () => {
      const ingredients = JSON.stringify([{ foodId: "removed_food", amount: null }]);
      await session.database.run("UPDATE recipe_cache SET ingredients = ? WHERE id <> 1", [
        ingredients,
      ]);
      expect((await fetchEnglishRecipes()).recipes.map(({ id }) => id)).toEqual([1]);
    });
  });
});
