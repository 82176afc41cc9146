import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

const RECIPE_IDS = { spinachOmelette: 1, quiche: 56, chickenCurry: 84, unknown: 0 };

async function scrollDown({ page }: PreviewApp, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

function pressButton({ page }: PreviewApp, name: string) {
  return page.getByRole("button", { name }).last().click();
}

function failRecipeSource(app: PreviewApp) {
  return app.evaluate(({ services }) => {
    services.recipeSource.suggest = () => Promise.reject(new Error("The source is unreachable"));
  });
}

export const scenarios: Scenarios = {
  async suggestions(app, capture) {
    const { page, t } = app;
    await app.seed();
    await app.setProfile({ adConsent: "non_personalised" });
    await app.openTab("Recipes");
    await capture("ranked");
    await page.getByRole("checkbox", { name: t("recipes.filters.nothingMissing") }).click();
    await page.getByRole("checkbox", { name: t("recipes.filters.quick") }).click();
    await scrollDown(app, 5000);
    await capture("filtered, with the ad slot");
    await pressButton(app, t("common.actions.search"));
    await page.getByRole("searchbox").fill("zzz");
    await capture("no results");
    await pressButton(app, t("recipes.noResults.action"));
    await app.setProfile({ allergens: ["gluten"], diet: "vegetarian" });
    await pressButton(app, t("common.actions.search"));
    await page.getByRole("searchbox").fill("tomat");
    await capture("search, with a profile");
  },

  async detail(app, capture) {
    const { page, t } = app;
    await app.seed();
    await app.navigate("RecipeDetail", { recipeId: RECIPE_IDS.spinachOmelette });
    await capture("nothing missing");
    await scrollDown(app, 5000);
    await capture("steps");
    await pressButton(app, t("recipes.cooked.action"));
    await capture("cooked checklist");
    await pressButton(app, t("recipes.cooked.confirm", { count: 1 }));
    await page.getByRole("button", { name: t("common.actions.undo") }).waitFor();
    await capture("cooked, with Undo");
  },

  async ingredients(app, capture) {
    const { t } = app;
    await app.seed();
    await app.setProfile({ allergens: ["peanuts"] });
    await app.navigate("RecipeDetail", { recipeId: RECIPE_IDS.quiche });
    await pressButton(app, t("common.actions.increase", { label: t("recipes.detail.servings") }));
    await scrollDown(app, 300);
    await capture("two batches, label checks and an excluded item");
    await pressButton(app, t("recipes.ingredient.useFirst"));
    await capture("matched items");
    await pressButton(app, t("common.locations.fridge"));
    await capture("correcting a food");
  },

  async "empty stock"(app, capture) {
    await app.openTab("Recipes");
    await capture("empty stock");
    await app.navigate("RecipeDetail", { recipeId: RECIPE_IDS.chickenCurry });
    await pressButton(app, app.t("recipes.detail.addMissing"));
    await capture("added to the list");
    await app.navigate("RecipeDetail", { recipeId: RECIPE_IDS.unknown });
    await capture("unavailable recipe");
  },

  async cached(app) {
    await app.openTab("Recipes");
    await app.waitForIdle();
    await failRecipeSource(app);
    await app.setProfile({ diet: "pork_free" });
  },

  async error(app) {
    await failRecipeSource(app);
    await app.openTab("Recipes");
  },

  async loading(app, capture) {
    await app.evaluate(({ services }) => {
      services.recipeSource.suggest = () => new Promise(() => undefined);
    });
    await app.openTab("Recipes");
    await capture("loading");
    await app.navigate("RecipeDetail", { recipeId: RECIPE_IDS.quiche });
    await capture("loading a recipe");
  },
};
