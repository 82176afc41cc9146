import { act, screen } from "@testing-library/react-native";

import type { Language } from "@data/vocabulary";
import { createTypedSubject } from "@domain/stock/suggestion";
import { addFood, COMMON_PERISHABLE_IDS, SOON } from "@test/helpers/recipeFixtures";
import { renderApp, type TestApp } from "@test/helpers/renderApp";
import { getDateIn, TODAY } from "@test/helpers/stockFixtures";
import type { Session } from "@workflows/session";
import { addStockItems } from "@workflows/stock/addStockItems";
import { suggestStockDraft } from "@workflows/stock/suggestStockDraft";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

const TEXTS = {
  en: { tab: "Recipes", useFirst: "Use first: eggs" },
  fr: { tab: "Recettes", useFirst: "En priorité : œufs" },
  es: { tab: "Recetas", useFirst: "Usa primero: huevos" },
};

async function addTypedItemDueSoon(
  { database, services }: Session,
  name: string,
  language: Language,
) {
  const draft = await suggestStockDraft(database, createTypedSubject(name, language), TODAY);
  await addStockItems(database, services, [{ ...draft, ...SOON, isDateEstimated: false }]);
}

/** Opens the Recipes tab. Every card, and nothing else, states a duration. */
async function findTopCard({ user }: TestApp, language: Language) {
  await user.press(screen.getByRole("tab", { name: new RegExp(TEXTS[language].tab) }));
  const [topCard] = await screen.findAllByRole("button", { name: /\d+ (min|h)\b/ });
  return topCard;
}

describe("check 10: with eggs due soon, the top recipe uses eggs", () => {
  it.each([
    ["Eggs", "en"],
    ["Œufs frais", "fr"],
    ["Huevos camperos", "es"],
    ["Œufs frais", "en"],
    ["Huevos camperos", "fr"],
  ] as const)("for eggs named %s, with the app in %s", async (name, language) => {
    const app = await renderApp({
      profile: { language },
      seed: (session) => addTypedItemDueSoon(session, name, language),
    });
    expect(await findTopCard(app, language)).toHaveTextContent(TEXTS[language].useFirst, {
      exact: false,
    });
  });

  it("for scanned eggs", async () => {
    const app = await renderApp();
    await app.user.press(await screen.findByRole("button", { name: "Scan a product" }));
    await app.scanBarcode(SAMPLE_BARCODES.eggs);
    await screen.findByText("Free-range eggs");
    await app.user.press(screen.getByRole("button", { name: "Add to stock" }));
    await app.user.press(await screen.findByRole("button", { name: /^(Use by|Best before), / }));
    act(() => app.services.datePicker.getProps().onSelect(getDateIn(1)));
    await app.user.press(screen.getAllByRole("button", { name: "Add to stock" }).at(-1)!);
    await screen.findByText(/^Fridge|^Pantry/);
    app.navigate("Tabs", { screen: "Home" }, { pop: true });

    expect(await findTopCard(app, "en")).toHaveTextContent(/Use first: eggs/);
  });

  it("in a stock of 60 other fresh items", async () => {
    const otherIds = [...COMMON_PERISHABLE_IDS.filter((id) => id !== "egg"), "pasta" as const];
    const app = await renderApp({
      async seed(session) {
        for (const foodId of otherIds)
          await addFood(session, foodId, { expiryDate: getDateIn(20) });
        await addTypedItemDueSoon(session, "Eggs", "en");
      },
    });
    expect(await findTopCard(app, "en")).toHaveTextContent(/Use first: eggs/);
  });

  it.each(["Egg pasta", "Chocolate eggs"])("but not for %s", async (name) => {
    const app = await renderApp({ seed: (session) => addTypedItemDueSoon(session, name, "en") });
    expect(await findTopCard(app, "en")).not.toHaveTextContent(/Use first: eggs/);
  });
});
