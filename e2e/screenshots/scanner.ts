import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "../../dev/providers/sampleProducts";
import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

function selectPutAway(app: PreviewApp) {
  return app.page.getByRole("radio", { name: app.t("scanner.modes.put_away") }).click();
}

async function scanBarcodes(app: PreviewApp, barcodes: string[]) {
  for (const barcode of barcodes) {
    await app.scanBarcode(barcode);
    await app.waitForIdle();
  }
}

export const scenarios: Scenarios = {
  async "look up"(app, capture) {
    await app.navigate("Scanner");
    await capture("camera");
    await app.page.getByRole("button", { name: app.t("scanner.entry.open") }).click();
    await app.page.getByRole("textbox").fill("3990001000010");
    await app.page.getByRole("textbox").press("Enter");
    await capture("wrong check digit");
  },

  async "camera denied"(app, capture) {
    await app.setDevSettings({ cameraPermission: "blocked" });
    await app.navigate("Scanner");
    await capture("camera denied");
    await selectPutAway(app);
    await capture("camera denied, Put away");
  },

  async "matching item"(app, capture) {
    await app.openTab("Home");
    await app.page.getByRole("button", { name: app.t("stock.addWithoutBarcode") }).click();
    await app.page.getByRole("textbox").first().fill("Yogurt");
    await app.page.getByRole("button", { name: app.t("stock.editor.add") }).click();
    await app.navigate("Scanner");
    await selectPutAway(app);
    await scanBarcodes(app, [SAMPLE_BARCODES.greekYogurt]);
    await capture("pack that updates a stock item");
  },

  async "put away"(app, capture) {
    const { butterBiscuits, chickenThighs, eggs, goatCheese, uhtMilk } = SAMPLE_BARCODES;
    await app.evaluate(({ services }) => services.providers.rappelConso.publishFixedRecall());
    await app.seed("seedRecalls");
    await app.setProfile({ allergens: ["gluten"] });
    await app.navigate("Scanner");
    await selectPutAway(app);
    await capture("empty batch");
    await scanBarcodes(app, [butterBiscuits, chickenThighs, uhtMilk]);
    await capture("scanned rows");
    await scanBarcodes(app, [goatCheese, UNKNOWN_BARCODE]);
    await app.setDevSettings({ isOffline: true });
    await scanBarcodes(app, [eggs]);
    await capture("offline, unknown and recalled rows");
    const title = app.page.getByText(app.t("scanner.batch.title", { count: 6 }));
    await title.hover();
    await app.page.mouse.down();
    await app.page.mouse.move(100, 80, { steps: 12 });
    await app.page.mouse.up();
    await capture("expanded sheet");
    await app.page.getByText(eggs).click();
    await capture("correcting a row");
  },
};
