import { screen, waitFor, within } from "@testing-library/react-native";

import { listActiveStockItems } from "@db/repositories/stockRepository";
import { renderApp, type RenderAppOptions, type TestApp } from "@test/helpers/renderApp";
import { addTestStockItem } from "@test/helpers/stockFixtures";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "../../dev/providers/sampleProducts";

const { darkChocolate, eggs, goatCheese, greekYogurt, wheatBread } = SAMPLE_BARCODES;

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });
const getStock = (app: TestApp) => listActiveStockItems(app.session.database);

async function scanIntoBatch(barcodes: string[], options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.user.press(await findButton("Scan a product"));
  await app.user.press(await screen.findByRole("radio", { name: "Put away" }));
  for (const barcode of barcodes) await app.scanBarcode(barcode);
  await screen.findByText(`${new Set(barcodes).size} scanned`);
  return app;
}

async function addAll(app: TestApp) {
  await app.user.press(await findButton("Add all to stock"));
  await screen.findByText(/added to stock$/);
}

describe("Put away", () => {
  it("puts 20 scanned products in stock, each with its name, in 3 taps from Home", async () => {
    const app = await scanIntoBatch(Object.values(SAMPLE_BARCODES).slice(0, 20));
    await addAll(app);
    await app.services.clock.advance(2 * 60_000);

    const stock = await getStock(app);
    expect(stock.filter(({ name, barcode }) => name !== barcode)).toHaveLength(20);
    expect(app.user.tapCount).toBe(3);
  });

  it("counts a pack held in view once", async () => {
    const app = await scanIntoBatch([eggs, eggs, eggs]);
    await addAll(app);

    expect(await getStock(app)).toMatchObject([{ quantity: "1" }]);
  });

  it("raises the count when a pack returns to the frame", async () => {
    const app = await scanIntoBatch([greekYogurt]);
    await app.services.clock.advance(2000);
    await app.scanBarcode(greekYogurt);

    expect(await screen.findByText("Fridge · 2")).toBeOnTheScreen();
  });

  it("shows a conflict on its row", async () => {
    await scanIntoBatch([wheatBread, eggs], { profile: { allergens: ["gluten"] } });

    const row = await findButton(/^Soft wholemeal sandwich bread/);
    expect(within(row).getByText("Contains gluten")).toBeOnTheScreen();
    expect(screen.getByText("1 to check")).toBeOnTheScreen();
  });

  it("counts a trace among the rows to check", async () => {
    await scanIntoBatch([darkChocolate, eggs], { profile: { allergens: ["tree_nuts"] } });

    expect(await screen.findByText("1 to check")).toBeOnTheScreen();
  });

  it("leaves a matching stock item alone when the pack is added separately", async () => {
    const app = await scanIntoBatch([wheatBread], {
      seed: (session) => addTestStockItem(session, { name: "Bread", foodId: "bread" }),
    });
    await app.user.press(await findButton("Add separately"));
    await addAll(app);

    const barcodes = (await getStock(app)).map(({ barcode }) => barcode);
    expect(new Set(barcodes)).toEqual(new Set([null, wheatBread]));
  });

  it("shows a recall offline, before the product is known", async () => {
    await scanIntoBatch([goatCheese], {
      async seed(session) {
        session.services.providers.rappelConso.publishFixedRecall();
        await syncRecalls(session);
        session.services.network.setOnline(false);
      },
    });

    const row = await findButton(/Will look up when back online/);
    expect(within(row).getByText("Recalled")).toBeOnTheScreen();
  });

  it("names the rows scanned offline when the network returns", async () => {
    const app = await scanIntoBatch([eggs], { isOnline: false });

    app.services.network.setOnline(true);

    expect(await screen.findByText("Free-range eggs")).toBeOnTheScreen();
  });

  it("asks for the name of an unknown product", async () => {
    await scanIntoBatch([UNKNOWN_BARCODE]);

    expect(await screen.findByText("Unknown product: tap to name it")).toBeOnTheScreen();
  });

  it("saves a corrected row with its correction", async () => {
    const app = await scanIntoBatch([wheatBread]);
    await app.user.press(await findButton(/^Soft wholemeal sandwich bread/));
    await app.user.press(await screen.findByRole("radio", { name: "Freezer" }));
    await app.user.press(await findButton("Save"));
    await addAll(app);

    expect(await getStock(app)).toMatchObject([{ location: "freezer" }]);
  });

  it("removes a row", async () => {
    const app = await scanIntoBatch([wheatBread, eggs]);
    await app.user.press(await findButton(/^Free-range eggs/));
    await app.user.press(await findButton("Remove"));
    await screen.findByText("1 scanned");

    expect(screen.queryByText("Free-range eggs")).not.toBeOnTheScreen();
  });

  it("restores the rows when removing them all is undone", async () => {
    const app = await scanIntoBatch([wheatBread, eggs]);
    await app.user.press(await findButton("Remove all"));
    await screen.findByText("Scan your shopping");

    await app.user.press(await findButton("Undo"));

    expect(await screen.findByText("2 scanned")).toBeOnTheScreen();
  });

  it("reopens an unfinished batch after the app is killed", async () => {
    const app = await scanIntoBatch([wheatBread, eggs]);

    await app.restart();
    await app.user.press(await findButton("Scan a product"));

    expect(await screen.findByText("2 scanned")).toBeOnTheScreen();
  });

  it("opens in Look up again once the batch is in stock", async () => {
    const app = await scanIntoBatch([eggs]);
    await addAll(app);
    await waitFor(() => expect(app.getRouteName()).toBe("Home"));

    await app.user.press(await findButton("Scan a product"));

    expect(await screen.findByRole("radio", { name: "Look up" })).toBeChecked();
  });

  it("keeps the batch and says so when saving fails", async () => {
    const app = await scanIntoBatch([eggs]);
    await screen.findByText("Free-range eggs");
    app.services.sqlite.failStatements({ pattern: /INSERT INTO stock_items/ });

    await app.user.press(await findButton("Add all to stock"));

    expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByText("1 scanned")).toBeOnTheScreen();
  });
});
