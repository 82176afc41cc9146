import { screen } from "@testing-library/react-native";

import { findStockItem } from "@db/repositories/stockRepository";
import type { StockDraft } from "@domain/stock/stockItem";

import { buildBarcodeRecord, RECALLED_BARCODE, syncFeed } from "../helpers/recallFixtures";
import { renderApp } from "../helpers/renderApp";
import { addTestStockItem, getDateIn } from "../helpers/stockFixtures";

const HAM = { name: "Ham", foodId: "ham", category: "meat", expiryDate: getDateIn(-1) } as const;

/** Opens the review on a first item, overdue by 3 days, followed by the ham. */
async function openReview(firstItem: Partial<StockDraft> = {}) {
  let firstItemId = "";
  const app = await renderApp({
    async seed(session) {
      firstItemId = (await addTestStockItem(session, { expiryDate: getDateIn(-3), ...firstItem }))
        .id;
      await addTestStockItem(session, HAM);
      await addTestStockItem(session, { name: "Skyr", expiryDate: getDateIn(0) });
    },
  });
  await app.user.press(await screen.findByRole("button", { name: /2 items past their date/ }));
  await screen.findByRole("progressbar", { name: "1 of 2" });
  return {
    app,
    findFirstItem: () => findStockItem(app.session.database, firstItemId),
    /** Presses the button, then waits for the heading of the next item or state. */
    async pressButton(name: string, nextHeading: string) {
      await app.user.press(screen.getByRole("button", { name }));
      await screen.findByRole("heading", { name: nextHeading });
    },
  };
}

describe("the overdue review", () => {
  it("starts with the item that is overdue the longest", async () => {
    await openReview();
    expect(screen.getByRole("heading", { name: "Yogurt" })).toBeOnTheScreen();
  });

  it("warns against eating food past its use-by date", async () => {
    await openReview();
    expect(screen.getByText(/Don’t eat it/)).toBeOnTheScreen();
  });

  it.each([
    ["Used", "consumed"],
    ["Thrown away", "discarded"],
  ])("saves the answer %s and moves on", async (answer, status) => {
    const { pressButton, findFirstItem } = await openReview();
    await pressButton(answer, "Ham");
    expect(await findFirstItem()).toMatchObject({ status });
  });

  it("keeps the user's date on an item that is still here", async () => {
    const { pressButton, findFirstItem } = await openReview();
    await pressButton("Still here", "Ham");
    expect(await findFirstItem()).toMatchObject({ status: "active", expiryDate: getDateIn(-3) });
  });

  it("postpones the best-before estimate of an item that is still here", async () => {
    const { pressButton, findFirstItem } = await openReview({
      foodId: "carrot",
      dateType: "best_before",
      isDateEstimated: true,
    });
    await pressButton("Still here", "Ham");
    expect(await findFirstItem()).toMatchObject({
      expiryDate: getDateIn(7),
      isDateEstimated: true,
    });
  });

  it("undoes answers back to the first item", async () => {
    const { pressButton, findFirstItem } = await openReview();
    await pressButton("Thrown away", "Ham");
    await pressButton("Still here", "All checked");
    await pressButton("Undo", "Ham");
    await pressButton("Undo", "Yogurt");
    expect(await findFirstItem()).toMatchObject({ status: "active", endedAt: null });
  });

  it("counts the answers at the end", async () => {
    const { pressButton } = await openReview();
    await pressButton("Used", "Ham");
    await pressButton("Used", "All checked");
    expect(screen.getByLabelText("Used, 2")).toBeOnTheScreen();
  });

  it("stays on the item when its answer cannot be saved", async () => {
    const { app } = await openReview();
    app.services.sqlite.failStatements({ pattern: /INSERT INTO stock_items/ });
    await app.user.press(screen.getByRole("button", { name: "Used" }));
    await screen.findByText(/That wasn’t saved/);
    expect(screen.getByRole("heading", { name: "Yogurt" })).toBeOnTheScreen();
  });

  it("points a recalled item to its recall instead of advising on its date", async () => {
    const app = await renderApp({
      async seed(session) {
        await addTestStockItem(session, { barcode: RECALLED_BARCODE, expiryDate: getDateIn(-1) });
        await syncFeed(session, [buildBarcodeRecord("r1")]);
      },
    });
    app.navigate("OverdueReview");

    await app.user.press(await screen.findByRole("button", { name: /^Check the recall/ }));

    expect(app.getRouteName()).toBe("StockCheck");
  });

  it("says when nothing is overdue", async () => {
    const app = await renderApp();
    app.navigate("OverdueReview");
    expect(
      await screen.findByRole("heading", { name: "Nothing is past its date" }),
    ).toBeOnTheScreen();
  });
});
