import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

function pressButton({ page }: PreviewApp, name: string | RegExp) {
  return page.getByRole("button", { name }).last().click();
}

function closeSheet(app: PreviewApp) {
  return app.page.getByRole("dialog").last().getByLabel(app.t("common.actions.close")).click();
}

async function seedTrip(app: PreviewApp) {
  await app.setProfile({ allergens: ["gluten"] });
  await app.seed();
  await app.openTab("Lists");
}

async function startShopping(app: PreviewApp) {
  await seedTrip(app);
  await pressButton(app, app.t("lists.shopList", { name: app.t("lists.defaultName") }));
}

async function openJuicePrices(app: PreviewApp, ...history: number[]) {
  await app.seed("seedProducts");
  await app.seed("seedPriceHistory", ...history);
  await app.navigate("Prices", { barcode: SAMPLE_BARCODES.orangeJuice, name: "" });
}

export const scenarios: Scenarios = {
  async empty(app, capture) {
    const { t } = app;
    await app.openTab("Lists");
    await capture("Lists, empty");
    await pressButton(app, t("lists.empty.action"));
    await capture("List, empty");
    await pressButton(app, t("lists.startShopping"));
    await capture("Shopping, empty");
    await app.navigate("Stores");
    await capture("Stores, empty");
    await app.navigate("PriceIndex");
    await capture("Price index, empty");
    await pressButton(app, t("prices.record"));
    await pressButton(app, t("common.actions.save"));
    await capture("First price, with errors");
    await app.navigate("Prices", { barcode: null, name: "Baguette" });
    await capture("Prices, empty");
  },

  async "loading and error"(app, capture) {
    await app.openTab("Home");
    await app.evaluate(({ services }) =>
      services.sqlite.failStatements({ pattern: /FROM shopping_lists WHERE/ }),
    );
    await app.navigate("ListDetail", { listId: "unreadable" });
    await capture("List, error");
    await app.evaluate(({ services }) => services.sqlite.holdStatements(/FROM price_records/));
    await app.navigate("Prices", { barcode: null, name: "Baguette" });
    await capture("Prices, loading");
  },

  async lists(app, capture) {
    const { t, page } = app;
    await seedTrip(app);
    await capture("Lists");
    await pressButton(app, t("lists.options", { name: t("lists.defaultName") }));
    await capture("List menu");
    await pressButton(app, t("lists.delete"));
    await capture("Delete a list");
    await closeSheet(app);
    await page.getByText(t("lists.itemCount", { count: 5 })).click();
    await capture("List, with warnings");
    await page.getByLabel(t("lists.quickAdd.label")).fill("2 kg to");
    await capture("List, autocomplete");
    await page.getByLabel(t("lists.quickAdd.label")).fill("20000 kg tomates");
    await page.keyboard.press("Enter");
    await capture("List, quantity out of range");
    await pressButton(app, /kg ×/);
    await capture("Edit an item");
  },

  async trip(app, capture) {
    const { t, page } = app;
    await startShopping(app);
    await capture("Shopping");
    await pressButton(app, t("prices.stores.change", { name: "Marché Bleu" }));
    await capture("Store selector");
    await closeSheet(app);
    await page
      .getByLabel(t("lists.shopping.addPriceFor", { name: "" }))
      .first()
      .click();
    await capture("Price entry");
    await pressButton(app, t("common.actions.cancel"));
    await page.getByRole("checkbox", { checked: false }).first().click();
    await page.getByRole("checkbox", { name: /2[.,]65/ }).click();
    await pressButton(app, t("lists.shopping.finish"));
    await capture("Finish");
    await page.getByRole("switch", { name: t("lists.finish.putInStock") }).scrollIntoViewIfNeeded();
    await page.getByRole("dialog").getByRole("checkbox").last().scrollIntoViewIfNeeded();
    await capture("Finish, scrolled");
    await pressButton(app, t("lists.finish.confirmAndStock"));
    await capture("After Finish");
  },

  async scan(app, capture) {
    await app.evaluate(({ services }) => services.providers.rappelConso.publishFixedRecall());
    await startShopping(app);
    await pressButton(app, app.t("lists.shopping.scan"));
    await capture("Scan to tick");
    await app.scanBarcode(SAMPLE_BARCODES.saltedButter);
    await capture("Scanned, on the list");
    await app.scanBarcode(SAMPLE_BARCODES.wheatBread);
    await capture("Scanned, allergen");
    await app.scanBarcode(SAMPLE_BARCODES.goatCheese);
    await capture("Scanned, recalled");
  },

  async prices(app, capture) {
    const { t } = app;
    await app.seed();
    await app.navigate("Stores");
    await capture("Stores");
    await pressButton(app, /Super Halles/);
    await capture("Edit a store");
    await pressButton(app, t("prices.stores.delete"));
    await capture("Delete a store");
    await app.navigate("PriceIndex");
    await capture("Price index");
    await app.navigate("Prices", { barcode: SAMPLE_BARCODES.wheatBread, name: "" });
    await capture("Prices");
    await app.page.getByText(t("prices.lowest"), { exact: true }).scrollIntoViewIfNeeded();
    await capture("Prices, stores");
    await pressButton(app, t("prices.record"));
    await capture("Record a price");
  },

  async "chart with 1 record"(app, capture) {
    await openJuicePrices(app, 1, 1, 1);
    await capture("Chart, 1 record");
  },

  async "chart with 200 records"(app, capture) {
    await openJuicePrices(app, 200, 3, 4);
    await capture("Chart, 200 records, one year");
    await app.page.getByRole("radio", { name: app.t("prices.chart.periods.all") }).click();
    await capture("Chart, 200 records, all");
  },

  async "chart with 8 stores"(app, capture) {
    await openJuicePrices(app, 32, 8, 2);
    await capture("Chart, 8 stores");
    await app.page.getByRole("button", { name: /^Épicerie du Coin/ }).click();
    await capture("Chart, 8 stores, one highlighted");
  },
};
