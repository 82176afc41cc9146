import { act, screen } from "@testing-library/react-native";

import { updateProfile } from "@db/repositories/profileRepository";
import { addFood, createControlledRecipeSource, SOON } from "@test/helpers/recipeFixtures";
import { renderApp, type RenderAppOptions, type TestApp } from "@test/helpers/renderApp";
import { getDateIn } from "@test/helpers/stockFixtures";
import type { Session } from "@workflows/session";

const OMELETTE = { name: /Spinach omelette/ };

async function stockOmelette(session: Session) {
  await addFood(session, "egg", SOON);
  await addFood(session, "spinach", SOON);
  await addFood(session, "butter");
}

async function openRecipes(options?: RenderAppOptions) {
  const app = await renderApp(options);
  app.navigate("Tabs", { screen: "Recipes" });
  return app;
}

async function searchRecipes({ user }: TestApp, text: string) {
  await user.press(screen.getByRole("button", { name: "Search" }));
  await user.paste(screen.getByLabelText("Search recipes or ingredients"), text);
}

describe("a card", () => {
  it("names what to use first and what else it uses", async () => {
    await openRecipes({ seed: stockOmelette });
    expect(await screen.findByRole("button", OMELETTE)).toHaveTextContent(
      /Use first: eggs, spinach.*Nothing missing.*Also uses butter/,
    );
  });

  it("names what is missing", async () => {
    const app = await openRecipes({ seed: (session) => addFood(session, "egg") });
    await searchRecipes(app, "spinach omelette");
    expect(await screen.findByRole("button", OMELETTE)).toHaveTextContent(
      /Missing: spinach, butter/,
    );
  });

  it("says to check food that is past an estimated date", async () => {
    await openRecipes({
      seed: (session) =>
        addFood(session, "leek", { expiryDate: getDateIn(-1), isDateEstimated: true }),
    });
    expect(await screen.findAllByText("Check it first: leeks")).not.toHaveLength(0);
  });

  it("opens its recipe", async () => {
    const app = await openRecipes({ seed: stockOmelette });
    await app.user.press(await screen.findByRole("button", OMELETTE));
    expect(await screen.findByRole("heading", OMELETTE)).toBeOnTheScreen();
  });
});

describe("the list", () => {
  it("offers the scanner beside the recipes when the stock is empty", async () => {
    const app = await openRecipes();
    await screen.findAllByText(/^Missing: /);
    await app.user.press(screen.getByRole("button", { name: /Nothing to cook with yet/ }));
    expect(app.getRouteName()).toBe("Scanner");
  });

  it("keeps only complete recipes under Nothing missing", async () => {
    const app = await openRecipes({ seed: stockOmelette });
    await screen.findAllByText(/^Missing: /);
    await app.user.press(screen.getByRole("checkbox", { name: "Nothing missing" }));
    expect(screen.queryByText(/^Missing: /)).toBeNull();
  });

  it("returns to all recipes from a search without results", async () => {
    const app = await openRecipes({ seed: stockOmelette });
    await searchRecipes(app, "zzz");
    await app.user.press(await screen.findByRole("button", { name: "Show all recipes" }));
    expect(await screen.findByRole("button", OMELETTE)).toBeOnTheScreen();
  });

  it("hides a recipe as soon as it conflicts with the profile, and says so", async () => {
    const app = await openRecipes({ seed: stockOmelette });
    await screen.findByRole("button", OMELETTE);
    await act(() => updateProfile(app.session.database, { allergens: ["eggs"] }));
    await screen.findByText(/^\d+ recipes are hidden by your allergens and diet$/);
    expect(screen.queryByRole("button", OMELETTE)).toBeNull();
  });

  it("ends with the ad slot", async () => {
    await openRecipes({ profile: { adConsent: "refused" } });
    await screen.findAllByText(/^Missing: /);
    expect(screen.getByText("Generic test ad")).toBeOnTheScreen();
  });

  it("is not ranked again until its tab is back in view", async () => {
    const recipeSource = createControlledRecipeSource();
    const app = await openRecipes({ recipeSource });
    await screen.findAllByText(/^Missing: /);
    app.navigate("Tabs", { screen: "Lists" });
    await act(() => stockOmelette(app.session));
    app.navigate("Tabs", { screen: "Recipes" });
    await screen.findByRole("button", OMELETTE);
    expect(recipeSource.requests).toHaveLength(2);
  });
});

describe("when the source fails", () => {
  it("shows the recipes saved before a restart", async () => {
    const recipeSource = createControlledRecipeSource();
    const app = await openRecipes({ recipeSource, seed: stockOmelette });
    await screen.findByRole("button", OMELETTE);
    await act(() => app.services.clock.advance(0));
    recipeSource.isFailing = true;
    await app.restart();
    app.navigate("Tabs", { screen: "Recipes" });
    await screen.findByText("Showing saved recipes");
    expect(screen.getByRole("button", OMELETTE)).toBeOnTheScreen();
  });

  it("offers to try again if nothing is saved", async () => {
    const recipeSource = createControlledRecipeSource();
    recipeSource.isFailing = true;
    const app = await openRecipes({ recipeSource, seed: stockOmelette });
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    recipeSource.isFailing = false;
    await app.user.press(retryButton);
    expect(await screen.findByRole("button", OMELETTE)).toBeOnTheScreen();
  });
});

it("opens the top recipe from Home when food is due", async () => {
  const app = await renderApp({ seed: stockOmelette });
  await app.user.press(await screen.findByRole("button", { name: /Uses your eggs and spinach/ }));
  expect(await screen.findByRole("heading", OMELETTE)).toBeOnTheScreen();
});
