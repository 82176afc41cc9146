import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { getTickedItemIds } from "@db/repositories/listItemRepository";
import * as tickHooks from "@hooks/listItemTicks";
import * as listStateHook from "@hooks/useListState";
import { pressButton, renderList, waitForButtonText } from "@test/helpers/renderList";
import { createTestStore, recordTestPrice } from "@test/helpers/shoppingFixtures";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

const ITEMS = [
  { name: "Lemons", priceCents: 45 },
  { name: "Yogurt", quantity: "3", priceCents: 199 },
  { name: "Mushrooms", quantity: "250", unit: "g" },
] as const;

const findRow = (name: RegExp, checked?: boolean) =>
  screen.findByRole("checkbox", { name, checked });
const findTotal = (total: string) => screen.findByRole("heading", { name: `Total ${total}` });

afterEach(() => jest.restoreAllMocks());

describe("shopping mode", () => {
  it("shows the unpriced count and the estimate of the whole list", async () => {
    await renderList("Shopping", ITEMS);
    expect(await screen.findByText("0 of 3 · 1 item unpriced")).toBeOnTheScreen();
    expect(screen.getByText("Whole list about €6.42")).toBeOnTheScreen();
  });

  it("keeps the screen awake until it is closed", async () => {
    const app = await renderList("Shopping", ITEMS);
    expect(app.services.keepAwake.isActive()).toBe(true);
    await pressButton(app, "Close");
    await waitFor(() => expect(app.services.keepAwake.isActive()).toBe(false));
  });

  it("takes a price per kg in place", async () => {
    const app = await renderList("Shopping", [{ ...ITEMS[2], isTicked: true }]);
    await pressButton(app, "Add price: Mushrooms");
    await app.user.type(await screen.findByLabelText("Price per kg"), "7,98", {
      submitEditing: true,
    });
    expect(await findTotal("€2.00")).toBeOnTheScreen();
  });

  it("lists favourite stores first", async () => {
    const app = await renderList("Shopping", ITEMS, {
      seed: async (session) => {
        await createTestStore(session, "Alpha");
        await createTestStore(session, "Zenith", true);
      },
    });
    await pressButton(app, "Choose a store");
    const [firstOption] = await screen.findAllByRole("radio");
    expect(firstOption).toHaveTextContent(/Zenith/);
  });

  it("takes its estimates from the store that is chosen", async () => {
    const app = await renderList("Shopping", [{ name: "Milk", isTicked: true }], {
      seed: async (session) => {
        await recordTestPrice(session, { name: "Milk", storeName: "Market", priceCents: 105 });
        await recordTestPrice(session, { name: "Milk", storeName: "Kiosk", priceCents: 150 });
      },
    });
    await findTotal("€1.50");
    await pressButton(app, "Choose a store");
    await app.user.press(await screen.findByRole("radio", { name: "Market" }));
    expect(await findTotal("€1.05")).toBeOnTheScreen();
  });
});

describe("a tick", () => {
  it("shows before it is written", async () => {
    const app = await renderList("Shopping", ITEMS);
    const row = await findRow(/Yogurt/);
    app.services.sqlite.holdStatements(/INTO list_item_ticks/);
    await app.user.press(row);

    expect(await findTotal("€5.97")).toBeOnTheScreen();
    await act(async () => app.services.sqlite.clearFaults());
  });

  it("is taken back if its write fails", async () => {
    const app = await renderList("Shopping", ITEMS);
    app.services.sqlite.failStatements({ pattern: /INTO list_item_ticks/ });
    await app.user.press(await findRow(/Yogurt/));

    await screen.findByText(/That wasn’t saved/);
    expect(await findRow(/Yogurt/, false)).toBeOnTheScreen();
  });

  it("survives the app being killed", async () => {
    const app = await renderList("Shopping", ITEMS);
    await app.user.press(await findRow(/Yogurt/));
    await findTotal("€5.97");
    await app.restart();
    app.navigate("Shopping", { listId: app.listId });

    expect(await findRow(/Yogurt/, true)).toBeOnTheScreen();
  });

  it("announces the new total", async () => {
    const app = await renderList("Shopping", ITEMS);
    await app.user.press(await findRow(/Lemons/));
    await findTotal("€0.45");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Total €0.45, 1 of 3");
  });

  it("re-renders its own row and the totals, and neither the screen nor another row", async () => {
    // Each of these hooks runs once per render of the row, the footer and the screen.
    const rowHook = jest.spyOn(tickHooks, "useIsItemTicked");
    const totalsHook = jest.spyOn(tickHooks, "useTickedItemIds");
    const screenHook = jest.spyOn(listStateHook, "useListState");
    const app = await renderList("Shopping", ITEMS, { isOnline: false });
    await screen.findByRole("button", { name: "Choose a store" });
    const row = await findRow(/Yogurt/);
    for (const hook of [rowHook, totalsHook, screenHook]) hook.mockClear();

    await app.user.press(row);
    await findTotal("€5.97");
    const tickedIds = await act(() => getTickedItemIds(app.session.database, app.listId));

    const renderedItemIds = new Set(rowHook.mock.calls.map(([item]) => item.id));
    expect([...renderedItemIds]).toEqual(tickedIds);
    expect(totalsHook).toHaveBeenCalled();
    expect(screenHook).not.toHaveBeenCalled();
  });
});

describe("scanning in shopping mode", () => {
  it("ticks the typed item that the product stands for", async () => {
    const app = await renderList("Shopping", ITEMS);
    await pressButton(app, "Scan to tick or add");
    await app.scanBarcode(SAMPLE_BARCODES.greekYogurt);

    expect(await findRow(/Greek yogurt/, true)).toBeOnTheScreen();
    expect(await findTotal("€5.97")).toBeOnTheScreen();
  });

  it("warns of an allergen in a product that it adds", async () => {
    const app = await renderList("Shopping", ITEMS, { profile: { allergens: ["gluten"] } });
    await pressButton(app, "Scan to tick or add");
    await app.scanBarcode(SAMPLE_BARCODES.wheatBread);

    await screen.findByText("Added to the basket");
    expect(await screen.findByText(/Found in: .*wheat/i)).toBeOnTheScreen();
  });

  it("removes a product that it added in one tap", async () => {
    const app = await renderList("Shopping", ITEMS);
    await pressButton(app, "Scan to tick or add");
    await app.scanBarcode(SAMPLE_BARCODES.wheatBread);
    await findRow(/bread/, true);
    await pressButton(app, "Remove from list");

    expect(await screen.findByText(new RegExp(`^0 of ${ITEMS.length}`))).toBeOnTheScreen();
  });

  it("warns of a recall before the product is bought", async () => {
    const app = await renderList("Shopping", ITEMS, {
      seed: (session) => {
        session.services.providers.rappelConso.publishFixedRecall();
        return syncRecalls(session);
      },
    });
    await pressButton(app, "Scan to tick or add");
    await app.scanBarcode(SAMPLE_BARCODES.goatCheese);

    await waitForButtonText("This product is recalled", /check the lot/);
  });
});
