import { screen, waitFor } from "@testing-library/react-native";

import { parseCsv } from "@test/helpers/dataFixtures";
import { renderApp } from "@test/helpers/renderApp";
import { openDataSettings } from "@test/helpers/settingsActions";
import { addTestStockItem } from "@test/helpers/stockFixtures";
import { consumeStockItem } from "@workflows/stock/changeStockItem";

it("exports a stock file with a header and one row per active item", async () => {
  const app = await renderApp({
    async seed(session) {
      await addTestStockItem(session, { name: "Yogurt" });
      await addTestStockItem(session, { name: "Rice", location: "pantry" });
      await consumeStockItem(session, (await addTestStockItem(session, { name: "Milk" })).id);
    },
  });
  const { sharedFiles } = app.services.files;

  await openDataSettings(app);
  await app.user.press(await screen.findByRole("button", { name: "Stock" }));

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(parseCsv(sharedFiles[0].bytes)).toMatchObject([
    { Name: "Yogurt", Location: "Fridge" },
    { Name: "Rice", Location: "Pantry" },
  ]);
});
