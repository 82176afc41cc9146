import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { useStockItemDetails } from "@components/stock/useStockItemDetails";
import { toLocalInstant } from "@domain/date/calendarDate";
import type { StockDraft } from "@domain/stock/stockItem";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";
import { renderApp, type RenderAppOptions } from "../helpers/renderApp";
import { addTestStockItem, getDateIn, listReminders } from "../helpers/stockFixtures";

// Each render of a row calls this hook once.
jest.mock("@components/stock/useStockItemDetails", () => {
  const { useStockItemDetails } = jest.requireActual("@components/stock/useStockItemDetails");
  return { useStockItemDetails: jest.fn(useStockItemDetails) };
});

async function openStock(items: Partial<StockDraft>[], options: RenderAppOptions = {}) {
  const app = await renderApp({
    notificationPermission: "granted",
    ...options,
    seed: async (session) => {
      await options.seed?.(session);
      for (const item of items) await addTestStockItem(session, item);
    },
  });
  await app.user.press(await screen.findByRole("tab", { name: "Stock" }));
  return app;
}

function findRow(name: string) {
  return screen.findByRole("button", { name: new RegExp(`^${name}`) });
}

async function performRowAction(name: string, actionName: string) {
  fireEvent(await findRow(name), "accessibilityAction", { nativeEvent: { actionName } });
}

describe("Stock list", () => {
  it("groups the rows by state, with undated items last", async () => {
    await openStock([
      { name: "Capers" },
      { name: "Butter", expiryDate: getDateIn(40) },
      { name: "Spinach", expiryDate: getDateIn(0) },
      { name: "Lardons", expiryDate: getDateIn(-2) },
    ]);
    await findRow("Capers");

    const texts = screen.getAllByText(
      /^(Expired|Use soon|Fresh|No date|Capers|Butter|Spinach|Lardons)$/,
    );

    expect(texts.map(({ props }) => props.children).join(", ")).toBe(
      "Expired, Lardons, Use soon, Spinach, Fresh, Butter, No date, Capers",
    );
  });

  it("shows the items of the selected segment", async () => {
    const { user } = await openStock([{ name: "Milk" }, { name: "Peas", location: "freezer" }]);

    await user.press(await screen.findByRole("radio", { name: "Freezer 1" }));

    expect(await findRow("Peas")).toBeOnTheScreen();
    expect(screen.queryByText("Milk")).toBeNull();
  });

  it("shows an estimate as approximate", async () => {
    await openStock([{ expiryDate: getDateIn(15), isDateEstimated: true }]);

    expect(await findRow("Yogurt")).toHaveTextContent(/around 26 Jan.*About 2 weeks/);
  });

  it("moves an item to Expired at midnight", async () => {
    const { services } = await openStock([{ expiryDate: getDateIn(0) }]);
    await screen.findByRole("heading", { name: "Use soon" });

    await act(() => services.clock.setNow(toLocalInstant(getDateIn(1), 0)));

    expect(await screen.findByRole("heading", { name: "Expired" })).toBeOnTheScreen();
  });

  it("searches every location, ignoring accents", async () => {
    const { user } = await openStock([{ name: "Milk" }, { name: "Crêpes", location: "freezer" }]);
    await user.press(await screen.findByRole("button", { name: "Search" }));

    await user.type(screen.getByLabelText("Search all your stock"), "crep");

    await waitFor(() => expect(screen.queryByText("Milk")).toBeNull());
    expect(await findRow("Crêpes")).toHaveTextContent(/Freezer/);
  });

  it("flags a row that conflicts with the profile", async () => {
    await openStock([{ name: "Bread", barcode: SAMPLE_BARCODES.wheatBread }], {
      profile: { allergens: ["gluten"] },
      seed: (session) => seedProducts(session, ["wheatBread"]),
    });

    expect(await findRow("Bread")).toHaveTextContent(/gluten/i);
  });

  it("offers a retry when the read fails", async () => {
    const { user, services } = await openStock([{ name: "Peas", location: "freezer" }]);
    const freezerSegment = await screen.findByRole("radio", { name: "Freezer 1" });
    services.sqlite.failStatements({ pattern: /location = \?/, count: 1 });
    await user.press(freezerSegment);

    await user.press(await screen.findByRole("button", { name: "Try again" }));

    expect(await findRow("Peas")).toBeOnTheScreen();
  });
});

describe("Stock row actions", () => {
  it("lowers a counted row by one", async () => {
    const { user } = await openStock([{ name: "Eggs", quantity: "4" }]);

    await user.press(await screen.findByRole("button", { name: "Use one: Eggs" }));

    expect(await screen.findByText("Eggs: 3 left")).toBeOnTheScreen();
  });

  it("discards through an accessibility action", async () => {
    await openStock([{ name: "Ham" }]);

    await performRowAction("Ham", "discard");

    expect(await screen.findByText("Thrown away: Ham")).toBeOnTheScreen();
  });

  it("restores the quantity, date and reminder on Undo", async () => {
    const { user, services } = await openStock([{ quantity: "4", expiryDate: getDateIn(2) }]);
    await performRowAction("Yogurt", "consume");
    await screen.findByText("Your fridge is empty");
    await waitFor(() => expect(listReminders(services)).toEqual([]));

    await user.press(screen.getByRole("button", { name: "Undo" }));

    expect(await findRow("Yogurt")).toHaveTextContent(/4 · use by 13 Jan/);
    await waitFor(() => expect(listReminders(services)).toHaveLength(1));
  });

  it("adds a consumed item to the list from the snackbar", async () => {
    const { user } = await openStock([{ name: "Ham" }]);
    await performRowAction("Ham", "consume");

    await user.press(await screen.findByRole("button", { name: "Add to list" }));

    await user.press(screen.getByRole("tab", { name: "Home" }));
    expect(await screen.findByRole("button", { name: /^1 item to buy/ })).toBeOnTheScreen();
  });

  it("renders no other row again when one is consumed", async () => {
    await openStock(["Apples", "Butter", "Cheese", "Dates"].map((name) => ({ name })));
    await findRow("Dates");
    const renderRow = jest.mocked(useStockItemDetails);
    expect(renderRow).toHaveBeenCalled();
    renderRow.mockClear();

    await performRowAction("Butter", "consume");
    await waitFor(() => expect(screen.queryByText("Butter")).toBeNull());

    expect(renderRow.mock.calls.map(([item]) => item.name)).toEqual([]);
  });
});
