import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

/** Matches the SQL of the review and of the summary. */
const STOCK_READ_SOURCE = "due_date BETWEEN|FROM months";

function pressButton({ page }: PreviewApp, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function answerItem(app: PreviewApp, label: string) {
  await pressButton(app, label);
  await app.waitForIdle();
}

function createReadScenarios(screen: "OverdueReview" | "WasteSummary"): Scenarios {
  return {
    async [`${screen} loading`](app, capture) {
      await app.launch();
      await app.evaluate(
        ({ services }, source) => void services.sqlite.holdStatements(new RegExp(source)),
        STOCK_READ_SOURCE,
      );
      await app.navigate(screen);
      await capture("loading");
    },
    async [`${screen} error`](app, capture) {
      await app.launch();
      await app.evaluate(
        ({ services }, source) =>
          services.sqlite.failStatements({ pattern: new RegExp(source), count: Infinity }),
        STOCK_READ_SOURCE,
      );
      await app.navigate(screen);
      await app.page.getByRole("button", { name: app.t("common.actions.retry") }).waitFor();
      await capture("error");
    },
  };
}

export const scenarios: Scenarios = {
  async review(app, capture) {
    const { t } = app;
    await app.seed("seedOverdueItems");
    await app.navigate("OverdueReview");
    await capture("past best-before");
    await answerItem(app, t("upkeep.review.stillHere"));
    await capture("best-before estimate");
    await answerItem(app, t("stock.actions.consume"));
    await capture("past use-by");
    await answerItem(app, t("stock.actions.discard"));
    await capture("opened, long name");
    await answerItem(app, t("stock.actions.consume"));
    await capture("use-by estimate");
    await answerItem(app, t("stock.actions.consume"));
    await capture("finished");
  },

  async "recalled item"(app) {
    await app.seed("seedRecalls");
    await app.setNow("2027-01-22T09:00:00Z");
    await app.navigate("OverdueReview");
  },

  async waste(app, capture) {
    await app.seed();
    await app.navigate("WasteSummary");
    await capture("summary");
    await app.page.getByText(app.t("upkeep.waste.chartCaption")).scrollIntoViewIfNeeded();
    await capture("chart");
    await app.page.getByText(app.t("upkeep.waste.tip")).scrollIntoViewIfNeeded();
    await capture("most discarded");
  },

  async "no waste"(app, capture) {
    await app.navigate("WasteSummary");
    await capture("summary, empty");
    await app.navigate("OverdueReview");
    await capture("review, empty");
    await app.seed("seedOverdueItems");
    await answerItem(app, app.t("stock.actions.consume"));
    await app.navigate("WasteSummary");
    await capture("nothing thrown away");
  },

  async "food picker"(app, capture) {
    const { page, t } = app;
    await app.seed("seedOverdueItems");
    await app.navigate("OverdueReview");
    await pressButton(app, t("upkeep.review.changeDate"));
    await page.getByRole("button", { name: t("stock.editor.moreDetails") }).click();
    await page.getByRole("button", { name: t("upkeep.foodPicker.label") }).click();
    await capture("no search");
    await page.getByRole("searchbox").fill("cho");
    await capture("results");
    await page.getByRole("searchbox").fill("zzz");
    await capture("no match");
  },

  ...createReadScenarios("OverdueReview"),
  ...createReadScenarios("WasteSummary"),
};
