import type { PreviewApp } from "../harness/PreviewApp";
import type { Scenarios } from "../harness/Scenario";

const TROUT_ID = "2027-01-0001";
const PANCAKES_ID = "2027-01-0003";
const CAR_ID = "2027-01-0005";
/** Holding the requests for this month stops the backfill at about 40%. */
const BACKFILL_MONTH = "2026-03-";

async function scrollDown(app: PreviewApp, distance = 620) {
  await app.waitForIdle();
  await app.page.mouse.move(160, 380);
  await app.page.mouse.wheel(0, distance);
}

async function openRecall(app: PreviewApp, recallId: string) {
  await app.openTab("Recalls");
  await app.navigate("RecallDetail", { recallId });
}

export const scenarios: Scenarios = {
  async feed(app, capture) {
    await app.setProfile({ allergens: ["gluten"] });
    await app.seed("seedRecallMatches");
    await app.openTab("Recalls");
    await capture("feed");
    await scrollDown(app, 3000);
    await capture("feed, end");
    await app.page.getByRole("radio", { name: app.t("recalls.categories.toys") }).click();
    await capture("feed, toys");
    await app.page.getByRole("button", { name: app.t("common.actions.search") }).click();
    await app.page.getByRole("searchbox").fill("trottinette");
    await capture("search, no result");
    await app.openTab("Home");
    await capture("Home with matches");
  },
  async detail(app, capture) {
    await app.setProfile({ allergens: ["gluten"] });
    await app.seed("seedRecallMatches");
    await openRecall(app, TROUT_ID);
    await capture("notice with a match");
    await scrollDown(app);
    await capture("notice, middle");
    await scrollDown(app, 3000);
    await capture("notice, end");
    await openRecall(app, PANCAKES_ID);
    await capture("notice, consumed and allergen");
    await openRecall(app, "unknown");
    await capture("notice, pruned");
  },
  async "withdrawn notice without guidance"(app) {
    await app.seed("seedRecalls");
    await app.evaluate(({ services }, id) => services.providers.rappelConso.withdraw(id), CAR_ID);
    await app.seed("seedUnrecalledStock");
    await openRecall(app, CAR_ID);
  },
  async "stock check"(app, capture) {
    await app.seed("seedRecallMatches");
    await app.navigate("StockCheck");
    await capture("stock check");
    await scrollDown(app);
    await capture("stock check, middle");
    await scrollDown(app, 5000);
    await capture("stock check, end");
  },
  async "no match"(app, capture) {
    await app.navigate("StockCheck");
    await app.page.getByText(app.t("recalls.check.emptyTitle")).waitFor();
    await capture("stock check, empty stock");
    await app.seed("seedUnrecalledStock");
    await capture("stock check, no recall found");
    await app.setDevSettings({ isOffline: true });
    await app.setNow("2027-01-15T09:00:00Z");
    await capture("stock check, stale");
    await app.openTab("Recalls");
    await capture("feed, offline and stale");
  },
  async "failed update"(app) {
    await app.seed("seedUnrecalledStock");
    await app.setDevSettings({ providerMode: "failing" });
    await app.openTab("Recalls");
  },
  async backfill(app, capture) {
    await app.evaluate(({ services }, month) => services.http.holdRequests(month), BACKFILL_MONTH);
    await app.seed("seedUnrecalledItems");
    await app.openTab("Recalls");
    await capture("backfill");
    await app.navigate("StockCheck");
    await capture("stock check during the backfill");
    await app.openTab("Recalls");
    await app.setDevSettings({ isOffline: true });
    await capture("backfill, paused");
  },
  async "first sync"(app, capture) {
    await app.setDevSettings({ isOffline: true });
    await app.seed("seedUnrecalledStock");
    await app.navigate("StockCheck");
    await capture("stock check, never synced");
    await app.openTab("Recalls");
    await capture("first sync, offline");
    await app.evaluate(({ services }) => services.http.holdRequests());
    await app.setDevSettings({ isOffline: false, providerMode: "failing" });
    await capture("first sync, loading");
    await app.evaluate(({ services }) => services.http.releaseRequests());
    await capture("first sync, failed");
  },
  async "read failure"(app) {
    await app.evaluate(({ services }) =>
      services.sqlite.failStatements({ pattern: /ORDER BY published_at/ }),
    );
    await app.openTab("Recalls");
  },
  async "notice, loading"(app) {
    await app.setDevSettings({ isOffline: true });
    await app.launch();
    await app.evaluate(({ services }) => void services.sqlite.holdStatements(/lots, notice/));
    await app.navigate("RecallDetail", { recallId: TROUT_ID });
  },
};
