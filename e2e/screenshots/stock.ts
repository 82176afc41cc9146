import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

function pressButton({ page }: PreviewApp, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

function selectOption({ page }: PreviewApp, name: string) {
  return page.getByRole("radio", { name }).last().click();
}

/** The seeded names that are typed, and so the same in every language. */
function getRow({ page }: PreviewApp, name: "Carrots" | "Mushrooms" | "Raspberries") {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

async function openSeededStock(app: PreviewApp) {
  await app.seed("seedProducts");
  await app.seed("seedStock");
  await app.openTab("Stock");
}

export const scenarios: Scenarios = {
  async list(app, capture) {
    await app.setProfile({ allergens: ["gluten"] });
    await openSeededStock(app);
    await capture("fridge");
    await selectOption(app, app.t("common.locations.pantry"));
    await capture("pantry");
    await selectOption(app, app.t("common.locations.freezer"));
    await app.waitForIdle();
    await getRow(app, "Raspberries").evaluate((row) => row.scrollIntoView());
    await app.swipe(getRow(app, "Raspberries"), 180);
    await app.page.getByRole("button", { name: app.t("common.actions.undo") }).waitFor();
    await capture("freezer, after a swipe");
  },

  async search(app, capture) {
    await openSeededStock(app);
    await pressButton(app, app.t("common.actions.search"));
    await app.page.getByRole("searchbox").fill("ro");
    await capture("results");
    await app.page.getByRole("searchbox").fill("saffron");
    await capture("no result");
  },

  async empty(app, capture) {
    await app.openTab("Stock");
    await capture("empty fridge");
    await selectOption(app, app.t("common.locations.freezer"));
    await capture("empty freezer");
  },

  async "loading and error"(app, capture) {
    await app.openTab("Stock");
    await app.evaluate(({ services }) =>
      services.sqlite.failStatements({ pattern: /location = / }),
    );
    await selectOption(app, app.t("common.locations.freezer"));
    await capture("error");
    await app.evaluate(({ services }) => {
      services.sqlite.clearFaults();
      services.sqlite.holdStatements(/location = /);
    });
    await selectOption(app, app.t("common.locations.pantry"));
    await capture("loading");
  },

  async add(app, capture) {
    await openSeededStock(app);
    await pressButton(app, app.t("stock.addItem"));
    await capture("blank");
    const nameField = app.page.getByLabel(app.t("common.fields.name"), { exact: true });
    await nameField.fill("car");
    await capture("completions");
    await pressButton(app, "Carrots");
    await capture("suggested");
    await nameField.fill("");
    await pressButton(app, app.t("stock.editor.add"));
    await capture("invalid");
  },

  async edit(app, capture) {
    await openSeededStock(app);
    await getRow(app, "Mushrooms").click();
    await capture("saved item");
    await pressButton(app, app.t("stock.actions.consumePart"));
    await capture("use part");
    await pressButton(app, app.t("common.actions.back"));
    await selectOption(app, app.t("common.locations.freezer"));
    await capture("freeze");
    await pressButton(app, app.t("stock.editor.moreDetails"));
    await app.page.getByLabel(app.t("stock.editor.lot")).scrollIntoViewIfNeeded();
    await capture("details");
  },

  async thaw(app) {
    await openSeededStock(app);
    await selectOption(app, app.t("common.locations.freezer"));
    await getRow(app, "Raspberries").click();
    await app.waitForIdle();
    await selectOption(app, app.t("common.locations.fridge"));
  },
};
