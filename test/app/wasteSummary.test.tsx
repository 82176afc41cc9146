import { screen } from "@testing-library/react-native";

import { consumeStockItem, discardStockItem } from "@workflows/stock/changeStockItem";

import type { TestSession } from "../helpers/createTestSession";
import { renderApp } from "../helpers/renderApp";
import { addTestStockItem } from "../helpers/stockFixtures";

/** Three yogurts used, one lettuce thrown away, and one yogurt left. */
async function seedOutcomes(session: TestSession) {
  for (let index = 0; index < 3; index += 1) {
    await consumeStockItem(session, (await addTestStockItem(session)).id);
  }
  const lettuce = await addTestStockItem(session, { name: "Iceberg", foodId: "lettuce" });
  await discardStockItem(session, lettuce.id);
  await addTestStockItem(session);
}

async function openSummary() {
  const app = await renderApp({ seed: seedOutcomes });
  await app.user.press(await screen.findByRole("button", { name: "75% used, not wasted" }));
}

describe("the waste summary", () => {
  it("gives a screen reader each month's counts", async () => {
    await openSummary();
    expect(
      await screen.findByRole("img", { name: "January 2027. Used: 3. Thrown away: 1." }),
    ).toBeOnTheScreen();
  });

  it("names the food that is thrown away most", async () => {
    await openSummary();
    expect(await screen.findByText("Lettuce")).toBeOnTheScreen();
  });

  it("leads to the stock while there is nothing to count", async () => {
    const app = await renderApp();
    app.navigate("WasteSummary");
    await app.user.press(await screen.findByRole("button", { name: "Go to your stock" }));
    expect(app.getRouteName()).toBe("Stock");
  });

  it("loads again after a failed read", async () => {
    const app = await renderApp({ seed: seedOutcomes });
    app.services.sqlite.failStatements({ pattern: /HAVING discardedCount/ });
    app.navigate("WasteSummary");
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    app.services.sqlite.clearFaults();
    await app.user.press(retryButton);
    expect(await screen.findByText("Lettuce")).toBeOnTheScreen();
  });
});
