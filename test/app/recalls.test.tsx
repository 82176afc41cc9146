import { act, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { needsAnswer } from "@domain/recalls/recallMatch";
import {
  buildBarcodeRecord,
  buildRecord,
  checkStock,
  DAY_MS,
  RECALLED_BARCODE,
  syncFeed,
} from "@test/helpers/recallFixtures";
import { renderApp, type RenderAppOptions, type TestApp } from "@test/helpers/renderApp";
import { addTestStockItem } from "@test/helpers/stockFixtures";
import { syncRecalls } from "@workflows/recalls/syncRecalls";
import { consumeStockItem } from "@workflows/stock/changeStockItem";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";
import { seedRecallMatches, seedRecalls, seedUnrecalledStock } from "../../dev/seed/seedRecalls";

const TROUT_TITLE = /Truite fumée 4 tranches/;

async function pressButton(app: TestApp, name: string | RegExp) {
  await app.user.press(await screen.findByRole("button", { name }));
}

async function openFeed(options: RenderAppOptions = { seed: syncRecalls }) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole("tab", { name: /^Recalls/ }));
  return app;
}

async function openStockCheck(options: RenderAppOptions) {
  const app = await renderApp(options);
  app.navigate("StockCheck");
  return app;
}

describe("feed", () => {
  it("shows the sync time", async () => {
    await openFeed();
    expect(await screen.findByText("Updated today at 10:00")).toBeOnTheScreen();
  });

  it("filters by category", async () => {
    const app = await openFeed();
    await screen.findByText(TROUT_TITLE);
    await app.user.press(screen.getByRole("radio", { name: "Toys" }));
    await waitFor(() => expect(screen.queryByText(TROUT_TITLE)).toBeNull());
    expect(screen.getByText(/Peluche ourson/)).toBeOnTheScreen();
  });

  it("searches without accents", async () => {
    const app = await openFeed();
    await pressButton(app, "Search");
    await app.user.paste(screen.getByRole("searchbox"), "sesame");
    await waitFor(() => expect(screen.queryByText(TROUT_TITLE)).toBeNull());
    expect(screen.getByText(/Graines de sésame/)).toBeOnTheScreen();
  });

  it("flags a recall that names a profile allergen", async () => {
    await openFeed({ seed: syncRecalls, profile: { allergens: ["gluten"] } });
    expect(await screen.findByText("Gluten")).toBeOnTheScreen();
  });

  it("marks a recall read once it is opened", async () => {
    const app = await openFeed({ seed: (session) => syncFeed(session, [buildRecord("r1")]) });
    await screen.findByLabelText("Unread");
    await pressButton(app, /Terrine/);
    await screen.findByText("What to do");
    await pressButton(app, "Back");
    await screen.findByText("This week");
    expect(screen.queryByLabelText("Unread")).toBeNull();
  });

  it("syncs on pull to refresh", async () => {
    const app = await openFeed();
    await screen.findByText(TROUT_TITLE);
    await act(() => syncRecalls(app.session));
    app.services.providers.rappelConso.publishFixedRecall();
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByText(/Bûche de chèvre/)).toBeOnTheScreen();
  });

  it("keeps the feed offline, and says when it is over 48 hours old", async () => {
    await openFeed({
      async seed(session) {
        await syncRecalls(session);
        session.services.network.setOnline(false);
        await session.services.clock.advance(2 * DAY_MS);
      },
    });
    expect(await screen.findByText("Recalls are out of date")).toBeOnTheScreen();
    expect(screen.getByText(TROUT_TITLE)).toBeOnTheScreen();
  });

  it("shows the progress of an unfinished backfill", async () => {
    await openFeed({ seed: async ({ services }) => services.http.holdRequests("2025-") });
    expect(
      await screen.findByRole("progressbar", { name: "Downloading recalls" }),
    ).toBeOnTheScreen();
  });

  it("retries a first sync that failed", async () => {
    const app = await openFeed({
      seed: async ({ services }) => services.http.intercept("timeout", { count: 1 }),
    });
    await pressButton(app, "Try again");
    expect(await screen.findByText(TROUT_TITLE)).toBeOnTheScreen();
  });
});

describe("notice", () => {
  async function openMatchedNotice() {
    const app = await renderApp({ seed: seedRecalls });
    await pressButton(app, /A product you have is recalled/);
    await screen.findByText("Your lot is in the notice");
    return app;
  }

  it("translates the official instructions", async () => {
    await openMatchedNotice();
    expect(screen.getByText("Do not eat or drink it")).toBeOnTheScreen();
  });

  it("opens the official notice", async () => {
    const app = await openMatchedNotice();
    await pressButton(app, "Open the official notice");
    expect(app.services.links.openedUrls).toEqual([
      expect.stringMatching(/^https:\/\/rappel\.conso\.gouv\.fr\/fiche-rappel\//),
    ]);
  });

  it("clears Home and the badge after Not my lot", async () => {
    const app = await openMatchedNotice();
    await pressButton(app, "Not my lot");
    await screen.findByRole("button", { name: "Check again" });
    await pressButton(app, "Back");
    expect(await screen.findByRole("tab", { name: "Recalls" })).toBeOnTheScreen();
    expect(screen.queryByText("A product you have is recalled")).toBeNull();
  });

  it("brings the match back when Thrown away or returned is undone", async () => {
    const app = await openMatchedNotice();
    await pressButton(app, "Thrown away or returned");
    await waitFor(() => expect(screen.queryByText("Your lot is in the notice")).toBeNull());
    await pressButton(app, "Undo");
    expect(await screen.findByText("Your lot is in the notice")).toBeOnTheScreen();
  });
});

describe("Check my stock", () => {
  it("opens from a tap on the notification", async () => {
    const app = await renderApp({ seed: seedRecalls });
    act(() => app.services.notifications.simulateTap({ target: { kind: "recallMatches" } }));
    expect(await screen.findByText("Your lot is in the notice")).toBeOnTheScreen();
  });

  it("answers one match when a double tap lands on the next one", async () => {
    const app = await openStockCheck({ seed: seedRecallMatches });
    const findButtons = () => screen.findAllByRole("button", { name: "Not my lot" });
    const initialCount = (await findButtons()).length;
    await app.user.press((await findButtons())[0]!);
    await screen.findByRole("button", { name: "Undo" });
    await app.user.press((await findButtons())[0]!);
    const { matches } = await checkStock(app.session);
    expect(matches.filter(needsAnswer)).toHaveLength(initialCount - 1);
  });

  it("lists each kind of match", async () => {
    await openStockCheck({ seed: seedRecallMatches });
    for (const label of [
      "In your fridge",
      "Possible match",
      "You had this recently",
      "Earlier recall",
    ]) {
      expect(await screen.findByText(label)).toBeOnTheScreen();
    }
  });

  it("says No recall found, with the sync time and the unchecked count", async () => {
    await openStockCheck({ seed: seedUnrecalledStock });
    expect(await screen.findByText("No recall found")).toBeOnTheScreen();
    expect(screen.getByText("Updated today at 10:00")).toBeOnTheScreen();
    expect(screen.getByText("1 item couldn’t be checked")).toBeOnTheScreen();
  });

  it("does not say No recall found before the first sync", async () => {
    await openStockCheck({ seed: seedUnrecalledStock, isOnline: false });
    expect(await screen.findByText("Not checked yet")).toBeOnTheScreen();
  });

  it("closes the match of a consumed item with Got it", async () => {
    const app = await openStockCheck({
      async seed(session) {
        const item = await addTestStockItem(session, { barcode: RECALLED_BARCODE });
        await consumeStockItem(session, item.id);
        await syncFeed(session, [buildBarcodeRecord("r1")]);
      },
    });
    await pressButton(app, "Got it");
    expect(await screen.findByText("Advice read")).toBeOnTheScreen();
  });
});

describe("elsewhere", () => {
  it("counts the matches on the tab", async () => {
    await renderApp({ seed: seedRecallMatches });
    expect(await screen.findByRole("tab", { name: "Recalls, 3 matches" })).toBeOnTheScreen();
  });

  it("marks the stock row", async () => {
    const app = await renderApp({ seed: seedRecalls });
    await app.user.press(screen.getByRole("tab", { name: "Stock" }));
    expect(await screen.findByText("Recalled")).toBeOnTheScreen();
  });

  it("warns on Product detail before the product is bought", async () => {
    const app = await renderApp({
      async seed(session) {
        await seedProducts(session, ["goatCheese"]);
        session.services.providers.rappelConso.publishFixedRecall();
      },
    });
    app.navigate("Product", { barcode: SAMPLE_BARCODES.goatCheese });
    expect(await screen.findByText("This product is recalled")).toBeOnTheScreen();
  });
});
