import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import type { Scenarios } from "../harness/Scenario";

export const scenarios: Scenarios = {
  async welcome(app) {
    await app.setDevSettings({ isOffline: true });
    await app.launch();
  },

  async kitchen(app, capture) {
    await app.seed();
    await app.launch();
    await capture("top");
    await app.page.mouse.move(160, 300);
    await app.page.mouse.wheel(0, 2000);
    await capture("end");
    await app.navigate("UseFirst");
    await capture("use first");
    await app.navigate("UseFirst", { itemIds: [] });
    await capture("reminder already dealt with");
  },

  async conflicts(app, capture) {
    await app.setProfile({ allergens: ["milk"] });
    await app.seed();
    await app.launch();
    await capture("card");
    await app.page
      .getByRole("button", { name: app.t("home.conflicts.title", { count: 5 }).slice(2) })
      .click();
    await capture("list");
  },

  async "unidentified items"(app) {
    await app.setDevSettings({ isOffline: true });
    await app.navigate("Scanner");
    await app.page.getByRole("radio", { name: app.t("scanner.modes.put_away") }).click();
    await app.scanBarcode(SAMPLE_BARCODES.eggs);
    await app.page.getByRole("button", { name: app.t("scanner.batch.addAll") }).click();
    await app.waitForIdle();
    await app.openTab("Home");
  },

  async "nothing to use soon"(app) {
    await app.seed("seedProducts");
    await app.seed("seedStock");
    await app.setNow("2026-12-20T09:00:00Z");
    await app.launch();
  },

  async error(app) {
    await app.evaluate(({ services }) =>
      services.sqlite.failStatements({ pattern: /due_date BETWEEN/ }),
    );
    await app.launch();
  },
};
