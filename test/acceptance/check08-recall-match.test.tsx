import { act, screen, waitFor } from "@testing-library/react-native";

import { HOUR_MS } from "@test/helpers/recallFixtures";
import { renderApp } from "@test/helpers/renderApp";
import { addTestStockItem } from "@test/helpers/stockFixtures";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

/** The stock holds barcode X; the provider then publishes a recall of X, and the next sync is due. */
async function syncNewRecall() {
  const app = await renderApp({
    notificationPermission: "granted",
    seed: (session) =>
      addTestStockItem(session, { barcode: SAMPLE_BARCODES.goatCheese, name: "Goat’s cheese log" }),
  });
  await act(() => syncRecalls(app.session));
  app.services.providers.rappelConso.publishFixedRecall();
  await act(() => app.services.clock.advance(6 * HOUR_MS));
  return app;
}

it("shows the match on Home", async () => {
  await syncNewRecall();
  expect(await screen.findByText("A product you have is recalled")).toBeOnTheScreen();
  expect(screen.getByText("Goat’s cheese log · check the lot")).toBeOnTheScreen();
});

it("shows one notification", async () => {
  const { services } = await syncNewRecall();
  await waitFor(() =>
    expect(services.notifications.getDelivered()).toMatchObject([
      { title: "A product you have is recalled", body: "Goat’s cheese log · check the lot" },
    ]),
  );
});
