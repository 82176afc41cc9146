import { screen } from "@testing-library/react-native";

import type { StockDraft } from "@domain/stock/stockItem";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";
import { renderApp } from "../helpers/renderApp";
import { addTestStockItem } from "../helpers/stockFixtures";

const barcode = SAMPLE_BARCODES.eggs;

async function openEggs(overrides: Partial<StockDraft>) {
  const app = await renderApp({
    seed: async (session) => {
      await seedProducts(session, ["eggs"]);
      await addTestStockItem(session, { name: "Eggs", foodId: "egg", quantity: "6", ...overrides });
    },
  });
  app.navigate("Product", { barcode });
  return app;
}

describe("stock on Product detail", () => {
  it("uses one piece of what is in stock", async () => {
    const { user } = await openEggs({ barcode });

    await user.press(await screen.findByRole("button", { name: "Use one: Eggs" }));

    expect(await screen.findByText("Fridge · 5")).toBeOnTheScreen();
  });

  it("links the product to an item added without a barcode", async () => {
    const { user } = await openEggs({ barcode: null });

    await user.press(await screen.findByRole("button", { name: "Yes, it’s the same" }));

    expect(await screen.findByText("Fridge · 6")).toBeOnTheScreen();
  });
});
