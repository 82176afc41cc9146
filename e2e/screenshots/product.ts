import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "../../dev/providers/sampleProducts";
import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

function pressButton(app: PreviewApp, name: string) {
  return app.page.getByRole("button", { name }).last().click();
}

export const scenarios: Scenarios = {
  async "found products"(app, capture) {
    await app.seed("seedProducts");
    await app.setProfile({ allergens: ["gluten"] });
    await app.navigate("Scanner");
    await app.scanBarcode(SAMPLE_BARCODES.wheatBread);
    await capture("conflict, after a scan");
    await app.page.getByText(/ODbL/).scrollIntoViewIfNeeded();
    await capture("nutrients and source");
    await pressButton(app, app.t("product.grades.nutrition.title"));
    await capture("grades explained");
    await pressButton(app, app.t("common.actions.close"));
    await pressButton(app, app.t("product.actions.edit"));
    await capture("correction");
    await pressButton(app, app.t("common.actions.close"));

    const states = {
      "no conflict": SAMPLE_BARCODES.babySpinach,
      cosmetic: SAMPLE_BARCODES.almondBodyLotion,
      household: SAMPLE_BARCODES.washingUpLiquid,
      "no name": SAMPLE_BARCODES.noName,
      "long name": SAMPLE_BARCODES.longName,
      "caution, with a photo": SAMPLE_BARCODES.darkChocolate,
    };
    for (const [state, barcode] of Object.entries(states)) {
      await app.navigate("Product", { barcode });
      await capture(state);
    }
  },

  async "in a kitchen"(app, capture) {
    await app.evaluate(({ services }) => services.providers.rappelConso.publishFixedRecall());
    await app.seed();
    await app.navigate("Product", { barcode: SAMPLE_BARCODES.greekYogurt });
    await app.page.getByText(/ODbL/).scrollIntoViewIfNeeded();
    await capture("in stock, with prices");
    await app.navigate("Product", { barcode: SAMPLE_BARCODES.goatCheese });
    await capture("recalled");
  },

  async "no facts"(app, capture) {
    await app.setProfile({ allergens: ["gluten"] });
    await app.navigate("Product", { barcode: UNKNOWN_BARCODE });
    await app.page.getByText(app.t("product.lookup.unknown.title")).waitFor();
    await capture("unknown");
    await app.page.getByLabel(app.t("common.fields.name")).fill("Miel de lavande");
    await pressButton(app, app.t("product.actions.saveManual"));
    await capture("manual product");

    await app.setDevSettings({ isOffline: true });
    await app.navigate("Product", { barcode: SAMPLE_BARCODES.eggs });
    await capture("offline");
    await app.page.getByLabel(app.t("common.fields.name")).fill("Huevos");
    await pressButton(app, app.t("product.actions.saveManual"));
    await capture("saved offline");
  },

  async "failing provider"(app, capture) {
    await app.evaluate(({ services }) =>
      services.http.intercept({ status: 500, body: "" }, { urlPart: "/product/", count: 2 }),
    );
    await app.navigate("Product", { barcode: SAMPLE_BARCODES.eggs });
    await app.page.getByText(app.t("product.lookup.failed.title")).waitFor();
    await capture("failed");
    await app.evaluate(({ services }) => services.providers.openFoodFacts.simulateBusy(429));
    await pressButton(app, app.t("common.actions.retry"));
    await app.page.getByText(app.t("product.lookup.busy.title")).waitFor();
    await capture("busy");
  },

  async loading(app, capture) {
    await app.evaluate(({ services }) => services.http.holdRequests("/product/"));
    await app.navigate("Product", { barcode: SAMPLE_BARCODES.eggs });
    await capture("loading");
  },
};
