import { act, screen, waitFor } from "@testing-library/react-native";

import { listActiveStockItems } from "@db/repositories/stockRepository";
import type { StockDraft } from "@domain/stock/stockItem";
import { updateStockItem } from "@workflows/stock/changeStockItem";

import { UNKNOWN_BARCODE } from "../../dev/providers/sampleProducts";
import { renderApp, type TestApp } from "../helpers/renderApp";
import { addTestStockItem, getDateIn } from "../helpers/stockFixtures";

async function openNewItem() {
  const app = await renderApp({ notificationPermission: "requestable" });
  await pressButton(app, "Add without a barcode");
  await screen.findByLabelText("Name");
  return app;
}

async function openSavedItem(overrides: Partial<StockDraft>) {
  const app = await renderApp({
    seed: (session) => addTestStockItem(session, { name: "Milk", foodId: "milk", ...overrides }),
  });
  await app.user.press(await screen.findByRole("tab", { name: "Stock" }));
  if (overrides.location === "freezer") await selectOption(app, "Freezer 1");
  await pressButton(app, overrides.name ?? "Milk");
  await screen.findByRole("switch", { name: /Opened/ });
  return app;
}

function openUnnamedItem() {
  const barcode = UNKNOWN_BARCODE;
  return openSavedItem({ barcode, name: barcode, foodId: null, isDateEstimated: true });
}

async function pressButton({ user }: TestApp, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

async function selectOption({ user }: TestApp, name: string) {
  await user.press(await screen.findByRole("radio", { name }));
}

function expectStock({ session }: TestApp, expectedItems: Partial<StockDraft>[]) {
  return waitFor(async () =>
    expect(await listActiveStockItems(session.database)).toMatchObject(expectedItems),
  );
}

describe("adding without a barcode", () => {
  it("needs only a completed name to store a dated item in the right location", async () => {
    const app = await openNewItem();
    await app.user.type(screen.getByLabelText("Name"), "spagh");
    await pressButton(app, "Spaghetti");

    await pressButton(app, "Add to stock");

    await expectStock(app, [
      {
        name: "Spaghetti",
        location: "pantry",
        isDateEstimated: true,
        expiryDate: expect.any(String),
      },
    ]);
  });

  it("asks for notification permission on the first save", async () => {
    const app = await openNewItem();
    const { permission } = app.services.notifications;
    await app.user.type(screen.getByLabelText("Name"), "Ham");
    expect(permission.promptCount).toBe(0);

    await pressButton(app, "Add to stock");

    await waitFor(() => expect(permission.promptCount).toBe(1));
  });

  it("keeps a chosen date when the name changes", async () => {
    const app = await openNewItem();
    await selectOption(app, "1 week");
    await app.user.type(screen.getByLabelText("Name"), "Butter");

    await pressButton(app, "Add to stock");

    await expectStock(app, [{ expiryDate: getDateIn(7), isDateEstimated: false }]);
  });

  it("refuses a blank name", async () => {
    const app = await openNewItem();

    await pressButton(app, "Add to stock");

    expect(await screen.findByRole("alert")).toHaveTextContent(/name/i);
  });

  it("keeps the form and its values when the save fails", async () => {
    const app = await openNewItem();
    await app.user.type(screen.getByLabelText("Name"), "Ham");
    app.services.sqlite.failStatements({ pattern: /INSERT INTO stock_items/ });

    await pressButton(app, "Add to stock");

    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ham");
  });
});

describe("editing a saved item", () => {
  it("reads a quantity typed with a decimal comma", async () => {
    const app = await openSavedItem({ unit: "l" });
    await app.user.clear(screen.getByLabelText("Quantity"));
    await app.user.type(screen.getByLabelText("Quantity"), "1,5");

    await pressButton(app, "Save");

    await expectStock(app, [{ quantity: "1.5" }]);
  });

  it("adds a use-within date on opening and keeps the user's date", async () => {
    const app = await openSavedItem({ expiryDate: getDateIn(20) });
    await app.user.press(screen.getByRole("switch", { name: /Opened/ }));

    await pressButton(app, "Save");

    await expectStock(app, [{ expiryDate: getDateIn(20), useWithinDate: expect.any(String) }]);
  });

  it("keeps the user's date on freezing when the offer is ignored", async () => {
    const app = await openSavedItem({ expiryDate: getDateIn(2) });
    await selectOption(app, "Freezer");

    await pressButton(app, "Save");

    await expectStock(app, [{ location: "freezer", expiryDate: getDateIn(2) }]);
  });

  it("takes the later date on freezing when the offer is accepted", async () => {
    const app = await openSavedItem({ expiryDate: getDateIn(2) });
    await selectOption(app, "Freezer");
    await pressButton(app, /^Change the date to/);

    await pressButton(app, "Save");

    await expectStock(app, [{ expiryDate: getDateIn(90), isDateEstimated: true }]);
  });

  it("says how long a thawed item keeps", async () => {
    const app = await openSavedItem({ location: "freezer", expiryDate: getDateIn(60) });

    await selectOption(app, "Fridge");

    expect(await screen.findByText("Keeps until 12 Jan")).toBeOnTheScreen();
  });

  it("stores a brand and a lot", async () => {
    const app = await openSavedItem({});
    await pressButton(app, "More details");
    await app.user.type(screen.getByLabelText("Brand"), "Belle Prairie");
    await app.user.type(screen.getByLabelText("Lot number"), "L204");

    await pressButton(app, "Save");

    await expectStock(app, [{ brand: "Belle Prairie", lot: "L204" }]);
  });

  it("keeps a value that changed in the database while the editor was open", async () => {
    const app = await openSavedItem({});
    const [item] = await listActiveStockItems(app.session.database);
    await act(() => updateStockItem(app.session, item?.id ?? "", { brand: "Belle Prairie" }));
    await pressButton(app, "Increase: Quantity");

    await pressButton(app, "Save");

    await expectStock(app, [{ brand: "Belle Prairie", quantity: "2" }]);
  });

  it("places and dates an unnamed barcode once it is named", async () => {
    const app = await openUnnamedItem();
    await app.user.type(screen.getByLabelText("Name"), "Rice");

    await pressButton(app, "Save");

    await expectStock(app, [{ name: "Rice", location: "pantry", expiryDate: expect.any(String) }]);
  });

  it("keeps the barcode as the name when the name is left blank", async () => {
    const app = await openUnnamedItem();
    await pressButton(app, "Increase: Quantity");

    await pressButton(app, "Save");

    await expectStock(app, [{ name: UNKNOWN_BARCODE, quantity: "2" }]);
  });

  it("uses a part of the item", async () => {
    const app = await openSavedItem({ quantity: "1.5", unit: "l" });
    await pressButton(app, "Use part");
    await selectOption(app, "A quarter");

    await pressButton(app, "Use this much");

    await expectStock(app, [{ quantity: "1.125" }]);
  });

  it("deletes the item and offers Undo", async () => {
    const app = await openSavedItem({});

    await pressButton(app, "Delete");

    await expectStock(app, []);
    expect(await screen.findByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  it("asks before closing with an unsaved change", async () => {
    const app = await openSavedItem({});
    await selectOption(app, "Pantry");

    await pressButton(app, "Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
