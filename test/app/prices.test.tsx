import { act, screen } from "@testing-library/react-native";

import { renderApp } from "@test/helpers/renderApp";
import { pressButton, waitForButtonText } from "@test/helpers/renderList";
import { recordTestPrice, type TestPrice } from "@test/helpers/shoppingFixtures";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";

const BREAD = { name: "Bread", barcode: SAMPLE_BARCODES.wheatBread };
const BREAD_PRICE = { ...BREAD, storeName: "Market", priceCents: 195, date: "2027-01-09" };

function renderWithPrices(prices: TestPrice[]) {
  return renderApp({
    profile: { currency: "EUR" },
    seed: async (session) => {
      await seedProducts(session, ["wheatBread"]);
      for (const price of prices) await recordTestPrice(session, price);
    },
  });
}

async function renderBreadPrices(prices: TestPrice[] = [BREAD_PRICE]) {
  const app = await renderWithPrices(prices);
  app.navigate("Prices", BREAD);
  return app;
}

describe("the Prices screen", () => {
  it("shows each price with its age and its price per kg", async () => {
    await renderBreadPrices();
    expect(await screen.findByText("2 days ago · €3.55 per kg")).toBeOnTheScreen();
  });

  it("describes the chart for screen readers", async () => {
    await renderBreadPrices([BREAD_PRICE, { ...BREAD_PRICE, priceCents: 210, date: "2026-11-02" }]);
    expect(await screen.findByRole("img", { name: /^Price history chart/ })).toHaveAccessibleName(
      "Price history chart. Market: 2 prices, from €2.10 on 2 Nov 2026 to €1.95 on 9 Jan; lowest €1.95, highest €2.10.",
    );
  });

  it("corrects a record", async () => {
    const app = await renderBreadPrices();
    await pressButton(app, "2 days ago");
    await app.user.paste(await screen.findByLabelText("Price each"), " 1,59 € ");
    await pressButton(app, "Save");
    await waitForButtonText("2 days ago", /€1.59/);
    expect(screen.queryByText("€1.95")).toBeNull();
  });

  it("deletes a record, and brings it back with Undo", async () => {
    const app = await renderBreadPrices();
    await pressButton(app, "2 days ago");
    await pressButton(app, "Delete price");
    await screen.findByText("No price yet");
    await pressButton(app, "Undo");
    await waitForButtonText("2 days ago", /€1.95/);
  });

  it("records a price under an earlier date", async () => {
    const app = await renderBreadPrices();
    await pressButton(app, "Record price");
    await app.user.paste(await screen.findByLabelText("Price each"), "2");
    await pressButton(app, /^Date/);
    act(() => app.services.datePicker.getProps().onSelect("2026-12-24"));
    await pressButton(app, "Save");
    await waitForButtonText("24 Dec 2026", /€2.00/);
  });

  it.each([
    ["0", /from 0.01 to 9,999.99/],
    ["10000", /from 0.01 to 9,999.99/],
    ["1,234", /thousands or decimals/],
  ])("refuses the price %j and keeps it in the form", async (text, expectedMessage) => {
    const app = await renderBreadPrices();
    await pressButton(app, "Record price");
    await app.user.paste(await screen.findByLabelText("Price each"), text);
    await pressButton(app, "Save");
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText("Price each")).toHaveDisplayValue(text);
  });
});

describe("the price index", () => {
  it("finds a product without its accents and opens its prices", async () => {
    const app = await renderWithPrices([
      BREAD_PRICE,
      { name: "Crème fraîche", storeName: "Kiosk", priceCents: 130 },
    ]);
    app.navigate("PriceIndex");
    await app.user.paste(await screen.findByLabelText("Search prices"), "creme");
    await pressButton(app, /^Crème fraîche/);
    expect(await screen.findByText("at Kiosk")).toBeOnTheScreen();
  });
});

describe("the Stores screen", () => {
  async function renderStores() {
    const app = await renderWithPrices([BREAD_PRICE]);
    app.navigate("Stores");
    return app;
  }

  it("adds a store", async () => {
    const app = await renderStores();
    await pressButton(app, "Add a store");
    await app.user.paste(await screen.findByLabelText("Store name"), "Farm shop");
    await pressButton(app, "Save");
    expect(await screen.findByRole("button", { name: /^Farm shop/ })).toBeOnTheScreen();
  });

  it("refuses a second store with the same name", async () => {
    const app = await renderStores();
    await screen.findByText("Market");
    await pressButton(app, "Add a store");
    await app.user.paste(await screen.findByLabelText("Store name"), "market");
    await pressButton(app, "Save");
    expect(await screen.findByText("You already have a store with this name.")).toBeOnTheScreen();
  });

  it("keeps the prices of a renamed store", async () => {
    const app = await renderStores();
    await pressButton(app, /^Market/);
    await app.user.paste(await screen.findByLabelText("Store name"), "Covered market");
    await pressButton(app, "Save");
    await waitForButtonText("Covered market", /1 price/);
  });

  it("marks a favourite in one tap", async () => {
    const app = await renderStores();
    const name = "Favourite: Market";
    await app.user.press(await screen.findByRole("checkbox", { name }));
    expect(await screen.findByRole("checkbox", { name, checked: true })).toBeOnTheScreen();
  });

  it("says what goes with a store before deleting it", async () => {
    const app = await renderStores();
    await pressButton(app, /^Market/);
    await pressButton(app, "Delete store");
    expect(
      await screen.findByText("The price recorded at this store goes with it."),
    ).toBeOnTheScreen();
    await pressButton(app, "Delete");
    expect(await screen.findByText("Add your stores")).toBeOnTheScreen();
  });
});
