import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listActiveStockItems } from "@db/repositories/stockRepository";
import type { TestApp } from "@test/helpers/renderApp";
import { pressButton, renderList } from "@test/helpers/renderList";
import { createTestStore, recordTestPrice } from "@test/helpers/shoppingFixtures";
import type { Session } from "@workflows/session";
import { readProductPrices } from "@workflows/shopping/readPrices";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

const PRICED_YOGURT = { name: "Yogurt", quantity: "3", priceCents: 199, isTicked: true };
const CONFIRM_LABEL = "Finish and put in stock";

const seedMarket = (session: Session) => createTestStore(session, "Market");

async function readYogurtPrices({ session }: TestApp) {
  const product = { barcode: null, name: "Yogurt" };
  const { records } = await act(() => readProductPrices(session.database, product));
  return records.map(({ storeName, priceCents }) => `${storeName} ${priceCents}`);
}

const readStock = ({ session }: TestApp) => act(() => listActiveStockItems(session.database));

async function openReviewAtMarket(app: TestApp) {
  await pressButton(app, "Finish");
  await app.user.press(await screen.findByRole("radio", { name: "Market" }));
}

async function confirmReview(app: TestApp) {
  await pressButton(app, CONFIRM_LABEL);
  await waitFor(() => expect(app.getRouteName()).toBe("Stock"));
}

describe("Finish", () => {
  it("records the prices and fills the stock in three taps, store included", async () => {
    const app = await renderList("Shopping", [PRICED_YOGURT], { seed: seedMarket });
    await openReviewAtMarket(app);
    await confirmReview(app);

    expect(app.user.tapCount).toBe(3);
    expect(await screen.findByText("1 item in stock · 1 price recorded")).toBeOnTheScreen();
    expect(await readYogurtPrices(app)).toEqual(["Market 199"]);
    expect(await readStock(app)).toMatchObject([{ name: "Yogurt", quantity: "3" }]);
  });

  it("asks for no store when there is no price to record", async () => {
    const app = await renderList("Shopping", [{ name: "Yogurt", isTicked: true }]);
    await pressButton(app, "Finish");
    await confirmReview(app);
    expect(app.user.tapCount).toBe(2);
  });

  it("asks for a store when there is a price to record", async () => {
    const app = await renderList("Shopping", [PRICED_YOGURT], { seed: seedMarket });
    await pressButton(app, "Finish");
    await pressButton(app, CONFIRM_LABEL);
    expect(await screen.findByText(/Choose a store, or type/)).toBeOnTheScreen();
  });

  it("records a corrected price", async () => {
    const app = await renderList("Shopping", [PRICED_YOGURT], { seed: seedMarket });
    await pressButton(app, "Finish");
    await app.user.paste(await screen.findByLabelText("Price each, Yogurt"), "2,15");
    await app.user.press(await screen.findByRole("radio", { name: "Market" }));
    await confirmReview(app);
    expect(await readYogurtPrices(app)).toEqual(["Market 215"]);
  });

  it("names the limits of a price and keeps it", async () => {
    const app = await renderList("Shopping", [PRICED_YOGURT], { seed: seedMarket });
    await openReviewAtMarket(app);
    await app.user.paste(screen.getByLabelText("Price each, Yogurt"), "0");
    await pressButton(app, CONFIRM_LABEL);

    expect(await screen.findByText("Enter a price from 0.01 to 9,999.99.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Price each, Yogurt")).toHaveDisplayValue("0");
  });

  it("leaves out of stock an item that the user deselects", async () => {
    const app = await renderList("Shopping", [
      { name: "Yogurt", isTicked: true },
      { name: "Bin bags", isTicked: true },
    ]);
    await pressButton(app, "Finish");
    await screen.findByText("Finish shopping");
    await app.user.press(screen.getByRole("checkbox", { name: "Bin bags" }));
    await confirmReview(app);
    expect(await readStock(app)).toMatchObject([{ name: "Yogurt" }]);
  });

  it("records once on a double tap", async () => {
    const app = await renderList("Shopping", [PRICED_YOGURT], { seed: seedMarket });
    await openReviewAtMarket(app);
    const button = screen.getByRole("button", { name: CONFIRM_LABEL });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText("1 item in stock · 1 price recorded");
    expect(await readYogurtPrices(app)).toHaveLength(1);
    expect(await readStock(app)).toHaveLength(1);
  });

  it("keeps the review open after a failure, and then succeeds", async () => {
    const app = await renderList("Shopping", [PRICED_YOGURT], { seed: seedMarket });
    await openReviewAtMarket(app);
    app.services.sqlite.failStatements({ pattern: /INSERT INTO stock_items/, count: 1 });
    await pressButton(app, CONFIRM_LABEL);
    await screen.findByText(/That wasn’t saved/);
    await confirmReview(app);
    expect(await readYogurtPrices(app)).toEqual(["Market 199"]);
  });
});

describe("a price carried over from another store", () => {
  function renderCarriedOverTrip() {
    return renderList("Shopping", [{ name: "Yogurt", isTicked: true }], {
      seed: async (session) => {
        await seedMarket(session);
        await recordTestPrice(session, { name: "Yogurt", storeName: "Kiosk", priceCents: 250 });
      },
    });
  }

  it("gives way to the last price of the store chosen in the review", async () => {
    const app = await renderList("Shopping", [{ name: "Yogurt", isTicked: true }], {
      seed: async (session) => {
        await recordTestPrice(session, { name: "Yogurt", storeName: "Market", priceCents: 180 });
        await recordTestPrice(session, { name: "Yogurt", storeName: "Kiosk", priceCents: 250 });
      },
    });
    await openReviewAtMarket(app);
    expect(await screen.findByLabelText("Price each, Yogurt")).toHaveDisplayValue("1.80");
  });

  it("is not recorded by default", async () => {
    const app = await renderCarriedOverTrip();
    await openReviewAtMarket(app);
    await confirmReview(app);
    expect(await readYogurtPrices(app)).toEqual(["Kiosk 250"]);
  });

  it("is recorded once the user confirms it", async () => {
    const app = await renderCarriedOverTrip();
    await openReviewAtMarket(app);
    await app.user.press(await screen.findByRole("checkbox", { name: /From Kiosk/ }));
    await confirmReview(app);
    expect(await readYogurtPrices(app)).toEqual(["Market 250", "Kiosk 250"]);
  });
});

describe("putting a pack away after the trip", () => {
  it("attaches its barcode to the stock item, with no duplicate", async () => {
    const barcode = SAMPLE_BARCODES.greekYogurt;
    const app = await renderList("Shopping", [{ name: "Yogurt", quantity: "3", isTicked: true }]);
    await pressButton(app, "Finish");
    await confirmReview(app);

    app.navigate("Scanner");
    await app.user.press(await screen.findByRole("radio", { name: "Put away" }));
    await app.scanBarcode(barcode);
    await screen.findByText(/^Updates “.+” in stock$/);
    await pressButton(app, /^Add .*to stock/);

    await waitFor(async () =>
      expect(await listActiveStockItems(app.session.database)).toMatchObject([
        { barcode, quantity: "3" },
      ]),
    );
  });
});
