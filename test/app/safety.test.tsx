import { screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { THEMES } from "@constants/theme";
import { getProfile, updateProfile } from "@db/repositories/profileRepository";
import type { DietaryProfile } from "@domain/profile/profile";
import { renderApp } from "@test/helpers/renderApp";
import { addTestStockItem } from "@test/helpers/stockFixtures";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import { SAMPLE_BARCODES, type SampleProductId } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const GREEN_TITLE = "Nothing you avoid was found";

async function openProduct(productId: SampleProductId, profile: Partial<DietaryProfile>) {
  const app = await renderApp({ profile, seed: (session) => seedProducts(session, [productId]) });
  app.navigate("Product", { barcode: SAMPLE_BARCODES[productId] });
  await screen.findByText("Allergens and ingredients");
  return app;
}

beforeEach(() => jest.clearAllMocks());

describe("a conflict", () => {
  it("highlights the words that caused it", async () => {
    await openProduct("wheatBread", { allergens: ["gluten"] });

    expect(screen.getByText("barley malt")).toHaveStyle({ color: THEMES.light.colors.danger });
  });

  it("is announced to a screen reader", async () => {
    await openProduct("wheatBread", { allergens: ["gluten"] });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Contains gluten. Found in: wheat flour, barley malt.",
    );
  });

  it("triggers the warning haptic once", async () => {
    await openProduct("wheatBread", { allergens: ["gluten"] });

    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([["warning"]]);
  });
});

it("gives a trace its own chip", async () => {
  await openProduct("wheatBread", { allergens: ["gluten"] });

  expect(screen.getByText("May contain sesame")).toBeOnTheScreen();
});

it("cannot verify a product without ingredients", async () => {
  await openProduct("noIngredients", { allergens: ["fish"] });

  expect(screen.getByRole("alert", { name: /Cannot verify/ })).toHaveStyle({
    backgroundColor: THEMES.light.colors.warningTint,
  });
});

describe("the green banner", () => {
  it("says to check the pack", async () => {
    await openProduct("basmatiRice", { allergens: ["milk"] });

    expect(await screen.findByRole("alert", { name: /Always check the pack/ })).toBeOnTheScreen();
  });

  it("goes when a recall of the product arrives", async () => {
    const app = await openProduct("goatCheese", { allergens: ["gluten"] });
    await screen.findByText(GREEN_TITLE);

    app.services.providers.rappelConso.publishFixedRecall();
    await syncRecalls(app.session);

    await waitFor(() => expect(screen.queryByText(GREEN_TITLE)).not.toBeOnTheScreen());
  });

  it("is not shown with an empty profile", async () => {
    await openProduct("basmatiRice", {});
    await screen.findByText(/No recall found/);

    expect(screen.queryByText(GREEN_TITLE)).not.toBeOnTheScreen();
  });
});

describe("a change of profile", () => {
  it("shows on the product after following its link", async () => {
    const app = await openProduct("wheatBread", {});

    await app.user.press(screen.getByRole("button", { name: "Set your allergens and diet" }));
    await app.user.press(await screen.findByRole("checkbox", { name: "Soy" }));
    await app.user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("alert", { name: /Contains soy/ })).toBeOnTheScreen();
  });

  it("shows on the stock row at once", async () => {
    const app = await renderApp({
      async seed(session) {
        await seedProducts(session, ["greekYogurt"]);
        await addTestStockItem(session, { name: "Yogurt", barcode: SAMPLE_BARCODES.greekYogurt });
      },
    });
    app.navigate("Tabs", { screen: "Stock" });
    await screen.findByText("Yogurt");

    await updateProfile(app.session.database, { diet: "vegan" });

    expect(await screen.findByText("Not vegan")).toBeOnTheScreen();
  });
});

describe("choosing tree nuts", () => {
  async function chooseTreeNuts(profile: Partial<DietaryProfile> = {}) {
    const app = await renderApp({ profile });
    app.navigate("Settings", { screen: "DietarySettings" });
    await app.user.press(await screen.findByRole("checkbox", { name: "Tree nuts" }));
    return app;
  }

  it.each([
    ["Avoid peanuts", ["tree_nuts", "peanuts"]],
    ["Only tree nuts", ["tree_nuts"]],
  ])("asks about peanuts, and follows the answer %j", async (answer, expectedAllergens) => {
    const app = await chooseTreeNuts();

    await app.user.press(await screen.findByRole("button", { name: answer }));

    await waitFor(async () =>
      expect((await getProfile(app.session.database)).allergens).toEqual(expectedAllergens),
    );
  });

  it("does not ask when peanuts are already avoided", async () => {
    await chooseTreeNuts({ allergens: ["peanuts"] });

    expect(screen.queryByText("Avoid peanuts too?")).not.toBeOnTheScreen();
  });
});
