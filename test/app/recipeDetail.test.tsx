import { screen, waitFor } from "@testing-library/react-native";

import { getListItems } from "@db/repositories/listItemRepository";
import { findLastUsedShoppingList } from "@db/repositories/shoppingListRepository";
import { listActiveStockItems } from "@db/repositories/stockRepository";
import { addFood, getBundledRecipeId, SOON } from "@test/helpers/recipeFixtures";
import { renderApp, type RenderAppOptions, type TestApp } from "@test/helpers/renderApp";
import { getDateIn } from "@test/helpers/stockFixtures";
import type { Session } from "@workflows/session";

const OMELETTE = "Spinach omelette";

async function openRecipe(title: string, options?: RenderAppOptions) {
  const app = await renderApp(options);
  app.navigate("RecipeDetail", { recipeId: await getBundledRecipeId(title) });
  return app;
}

async function pressButton({ user }: TestApp, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

async function getStockNames({ session }: TestApp) {
  return (await listActiveStockItems(session.database)).map(({ name }) => name);
}

async function getListContent({ session: { database } }: TestApp) {
  const list = await findLastUsedShoppingList(database);
  const items = list ? await getListItems(database, list.id) : [];
  return items.map(({ name, quantity, unit }) => `${name} ${quantity} ${unit}`).sort();
}

describe("ingredients", () => {
  it("are marked in stock or missing", async () => {
    await openRecipe(OMELETTE, { seed: (session) => addFood(session, "egg") });
    expect(await screen.findByRole("button", { name: /^Eggs/ })).toHaveTextContent(/In stock/);
    expect(screen.getAllByText("Missing")).toHaveLength(2);
  });

  it("name the item that replaces them", async () => {
    await openRecipe(OMELETTE, { seed: (session) => addFood(session, "chard") });
    expect(await screen.findByText("“Swiss chard” will do")).toBeOnTheScreen();
  });

  it("scale with the servings", async () => {
    const app = await openRecipe(OMELETTE);
    await pressButton(app, "Increase: Servings");
    expect(screen.getByText("150 g")).toBeOnTheScreen();
  });

  it("scale by a whole batch for a tart", async () => {
    const app = await openRecipe("Quiche Lorraine");
    await pressButton(app, "Increase: Servings");
    expect(screen.getByText(/That makes 2 batches/)).toBeOnTheScreen();
  });

  it("say to check food that is past its best-before date", async () => {
    const dates = { expiryDate: getDateIn(-1), dateType: "best_before" } as const;
    await openRecipe(OMELETTE, { seed: (session) => addFood(session, "butter", dates) });
    expect(await screen.findByText("Check it first")).toBeOnTheScreen();
  });

  it("warn against food that is past its use-by date", async () => {
    await openRecipe(OMELETTE, {
      seed: (session) => addFood(session, "spinach", { expiryDate: getDateIn(-1) }),
    });
    expect(
      await screen.findByText("Don’t use “Spinach”: it is past its use-by date"),
    ).toBeOnTheScreen();
  });

  it("say to check the label of a compound food when a profile is set", async () => {
    await openRecipe("Pea, lettuce and mint soup", { profile: { allergens: ["soy"] } });
    expect(await screen.findByText("Check the label")).toBeOnTheScreen();
  });

  it("stop counting an item once the user corrects its food", async () => {
    const app = await openRecipe(OMELETTE, {
      seed: (session) => addFood(session, "egg", { name: "Easter treats" }),
    });
    await pressButton(app, /^Eggs/);
    await pressButton(app, /Easter treats/);
    await pressButton(app, "None of these");
    await waitFor(() => expect(screen.getAllByText("Missing")).toHaveLength(3));
  });
});

describe("steps", () => {
  it("come with guidance for raw poultry", async () => {
    await openRecipe("Basque chicken");
    expect(await screen.findByText(/Thaw poultry in the fridge/)).toBeOnTheScreen();
  });

  it("keep the screen awake until the recipe is closed", async () => {
    const app = await openRecipe(OMELETTE);
    await screen.findByText(/^Beat the eggs/);
    expect(app.services.keepAwake.isActive()).toBe(true);
    await pressButton(app, "Back");
    expect(app.services.keepAwake.isActive()).toBe(false);
  });

  it.each([
    ["fr", /^Battez les œufs/, "Traduction automatique de l’anglais"],
    ["es", /^Bate los huevos/, "Traducción automática del inglés"],
  ] as const)("are translated and marked as such in %s", async (language, step, marker) => {
    await openRecipe(OMELETTE, { profile: { language } });
    await screen.findByText(step);
    expect(screen.getByText(marker)).toBeOnTheScreen();
  });

  it("have no translation marker in English", async () => {
    await openRecipe(OMELETTE);
    await screen.findByText(/^Beat the eggs/);
    expect(screen.queryByText(/Machine-translated/)).toBeNull();
  });
});

describe("Add missing to list", () => {
  const seed = (session: Session) => addFood(session, "egg");

  it("adds what is missing, in the scaled amount", async () => {
    const app = await openRecipe(OMELETTE, { seed });
    await pressButton(app, "Increase: Servings");
    await pressButton(app, "Add missing to list");
    await screen.findByText(/2 items added/);
    expect(await getListContent(app)).toEqual(["Butter 1 pcs", "Spinach 150 g"]);
  });

  it("adds nothing the second time", async () => {
    const app = await openRecipe(OMELETTE, { seed });
    await pressButton(app, "Add missing to list");
    await screen.findByText(/2 items added/);
    await pressButton(app, "Add missing to list");
    await screen.findByText(/Already on/);
    expect(await getListContent(app)).toEqual(["Butter 1 pcs", "Spinach 100 g"]);
  });
});

describe("I cooked this", () => {
  async function finishEggsAndSpinach() {
    const app = await openRecipe(OMELETTE, {
      async seed(session) {
        await addFood(session, "egg", { ...SOON, quantity: "4" });
        await addFood(session, "spinach", { quantity: "150", unit: "g" });
        await addFood(session, "butter");
      },
    });
    await pressButton(app, "I cooked this");
    await app.user.press(await screen.findByRole("checkbox", { name: /Spinach/ }));
    await pressButton(app, "Mark 2 items as used");
    await screen.findByText(/2 items used/);
    return app;
  }

  it("removes the ticked items from the stock", async () => {
    const app = await finishEggsAndSpinach();
    expect(await getStockNames(app)).toEqual(["Butter"]);
  });

  it("restores them all on Undo", async () => {
    const app = await finishEggsAndSpinach();
    await pressButton(app, "Undo");
    await waitFor(async () =>
      expect(await getStockNames(app)).toEqual(["Eggs", "Butter", "Spinach"]),
    );
  });
});

it("does not show a recipe that conflicts with the profile", async () => {
  await openRecipe(OMELETTE, { profile: { diet: "vegan" } });
  expect(await screen.findByText("This recipe isn’t available")).toBeOnTheScreen();
});
