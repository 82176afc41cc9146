import { act, screen, waitFor } from "@testing-library/react-native";

import type { StockDraft } from "@domain/stock/stockItem";
import { requestProductLookup } from "@workflows/products/requestProductLookup";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";
import { renderApp, type RenderAppOptions } from "../helpers/renderApp";
import { addTestStockItem, getDateIn, listReminders } from "../helpers/stockFixtures";

const BREAD = { name: "Bread", barcode: SAMPLE_BARCODES.wheatBread };

function renderHome(items: Partial<StockDraft>[], options: RenderAppOptions = {}) {
  return renderApp({
    ...options,
    seed: async (session) => {
      await options.seed?.(session);
      for (const item of items) await addTestStockItem(session, item);
    },
  });
}

describe("Home", () => {
  it("invites the first scan", async () => {
    await renderApp();

    expect(await screen.findByText("Scan your first product")).toBeOnTheScreen();
  });

  it("shows the Offline chip without a network", async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText("Offline")).toBeOnTheScreen();
  });

  it("shows an item to use soon although notifications are refused", async () => {
    await renderHome([{ expiryDate: getDateIn(1) }], { notificationPermission: "blocked" });

    expect(await screen.findByRole("heading", { name: "1 to use soon" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Yogurt/ })).toHaveTextContent(/Tomorrow/);
  });

  it("names the next date when nothing is due", async () => {
    await renderHome([{ expiryDate: getDateIn(9) }]);

    expect(await screen.findByText("Next up: Yogurt, 20 Jan")).toBeOnTheScreen();
  });

  it("lists every item to use first under See all", async () => {
    const names = ["Apples", "Butter", "Cheese", "Dates"];
    const { user } = await renderHome(names.map((name) => ({ name, expiryDate: getDateIn(1) })));
    const seeAllButton = await screen.findByRole("button", { name: "See all" });
    expect(screen.queryByText("Dates")).toBeNull();

    await user.press(seeAllButton);

    expect(await screen.findByText("Dates")).toBeOnTheScreen();
  });

  it("opens the review of overdue items", async () => {
    const app = await renderHome([{ expiryDate: getDateIn(-1) }]);

    await app.user.press(await screen.findByRole("button", { name: /1 item past its date/ }));

    expect(app.getRouteName()).toBe("OverdueReview");
  });

  it("does not call an unidentified item in date", async () => {
    await renderHome([{ barcode: BREAD.barcode, name: BREAD.barcode }], { isOnline: false });

    expect(await screen.findByRole("heading", { name: "1 to check" })).toBeOnTheScreen();
  });

  it("leads to an item that was scanned offline and has no name or date", async () => {
    const { barcode } = BREAD;
    const { user } = await renderHome([{ barcode, name: barcode, location: "pantry" }], {
      isOnline: false,
    });

    await user.press(await screen.findByRole("button", { name: /1 item not identified yet/ }));

    expect(await screen.findByText(barcode)).toBeOnTheScreen();
  });

  it("shows a conflict that a lookup finds once the network returns", async () => {
    const { barcode } = BREAD;
    const { services } = await renderHome([{ barcode, name: barcode, foodId: null }], {
      isOnline: false,
      profile: { allergens: ["gluten"] },
      seed: (session) => requestProductLookup(session, barcode),
    });
    await screen.findByText("Nothing to use soon");

    act(() => services.network.setOnline(true));

    expect(await screen.findByRole("button", { name: /doesn’t suit you/ })).toHaveTextContent(
      /wholemeal sandwich bread/,
    );
  });

  it("removes the conflict card when the user hides it", async () => {
    const { user } = await renderHome([BREAD], {
      profile: { allergens: ["gluten"] },
      seed: (session) => seedProducts(session, ["wheatBread"]),
    });
    await user.press(await screen.findByRole("button", { name: /doesn’t suit you/ }));

    await user.press(await screen.findByRole("button", { name: "Hide from Home" }));

    await waitFor(() => expect(screen.queryAllByText(/doesn’t suit you/)).toEqual([]));
  });

  it.each([
    { allergens: [], bannerCount: 1 },
    { allergens: ["gluten" as const], bannerCount: 0 },
  ])("shows $bannerCount ad with bread and the allergens $allergens", async (example) => {
    await renderHome([BREAD], {
      profile: { allergens: example.allergens },
      seed: (session) => seedProducts(session, ["wheatBread"]),
    });
    await screen.findByText("Nothing to use soon");

    expect(screen.queryAllByText("Ad")).toHaveLength(example.bannerCount);
  });
});

describe("a tap on a reminder", () => {
  it("opens only that morning's items from a cold start", async () => {
    const app = await renderHome(
      [
        { name: "Ham", expiryDate: getDateIn(1) },
        { name: "Milk", expiryDate: getDateIn(2) },
      ],
      { notificationPermission: "granted" },
    );
    await waitFor(() => expect(listReminders(app.services)).toHaveLength(2));
    const [reminder] = listReminders(app.services);

    await app.restart(() => reminder && app.services.notifications.simulateTap(reminder));

    await screen.findByRole("button", { name: "Find a recipe" });
    expect(await screen.findByText("Ham")).toBeOnTheScreen();
    expect(screen.queryByText("Milk")).toBeNull();
  });
});

describe("returning to the foreground", () => {
  it("schedules reminders after permission was granted in the system settings", async () => {
    const { services } = await renderHome([{ expiryDate: getDateIn(1) }], {
      notificationPermission: "blocked",
    });
    await screen.findByText("Yogurt");
    services.notifications.permission.status = "granted";

    act(() => services.appState.simulateForeground());

    await waitFor(() => expect(listReminders(services)).toHaveLength(1));
  });
});
