import { readFileSync } from "node:fs";

import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

function pressButton({ page }: PreviewApp, name: string) {
  return page.getByRole("button", { name }).last().click();
}

async function pickFile(app: PreviewApp, buttonName: string, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await pressButton(app, buttonName);
  await (await fileChooser).setFiles({ name: "backup.jsonl", mimeType: "text/plain", buffer });
}

export const scenarios: Scenarios = {
  async "first run"(app, capture) {
    await app.setProfile({ hasCompletedFirstRun: false, adConsent: "unknown" });
    await app.launch();
    await capture("welcome");
    await pressButton(app, app.t("settings.firstRun.start"));
    await capture("ad consent");
    await app.page.getByRole("radio").last().click();
    await app.page.getByRole("checkbox", { name: app.t("safety.allergens.gluten") }).click();
    await capture("allergens and diet");
  },

  async settings(app, capture) {
    await app.setProfile({ allergens: ["gluten", "sesame"], diet: "vegetarian" });
    await app.navigate("Settings");
    await capture("overview");
    await pressButton(app, app.t("settings.theme"));
    await capture("appearance");
    await pressButton(app, app.t("common.actions.close"));
    for (const screen of ["DietarySettings", "AdConsentSettings", "About"] as const) {
      await app.navigate("Settings", { screen });
      await capture(screen);
    }
  },

  async data(app, capture) {
    await app.seed();
    await app.navigate("Settings", { screen: "DataSettings" });
    await capture("your data");
    const download = app.page.waitForEvent("download");
    await pressButton(app, app.t("data.backup.action"));
    const backup = readFileSync(await (await download).path());

    await app.setProfile({ allergens: ["peanuts"] });
    await pickFile(app, app.t("data.restore.action"), backup.subarray(0, 2000));
    await capture("incomplete backup");
    await pickFile(app, app.t("data.restore.chooseAgain"), backup);
    await app.page.getByText(app.t("data.restore.title")).waitFor();
    await capture("restore confirmation");
    await app.evaluate(({ services }) => services.sqlite.holdStatements(/INSERT INTO stock_items/));
    await pressButton(app, app.t("data.restore.confirmReplace"));
    await capture("restoring");
    await app.evaluate(({ services }) => services.sqlite.clearFaults());
    await app.page.getByText(app.t("data.restore.done")).waitFor();
    await capture("restored");
    await pressButton(app, app.t("data.erase.action"));
    await capture("erase");
  },
};
