import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/helpers/renderApp";
import { completeFirstRun, openDataSettings } from "@test/helpers/settingsActions";

import { seedKitchen } from "../../dev/seed/seedKitchen";

const EMPTY_TAB_TEXTS = {
  Stock: "Your fridge is empty",
  Lists: "Plan your next shop",
  Recalls: "No recalls downloaded yet",
  Home: "Scan your first product",
};

it("returns to First run after an erase, and then every tab is empty", async () => {
  const app = await renderApp({ seed: seedKitchen });
  await openDataSettings(app);
  app.services.network.setOnline(false);

  await app.user.press(await screen.findByRole("button", { name: "Erase all data" }));
  await app.user.type(await screen.findByLabelText("Type ERASE to confirm"), "erase");
  await app.user.press(screen.getByRole("button", { name: "Erase everything" }));

  expect(await screen.findByText("Welcome to Cellier")).toBeOnTheScreen();
  await completeFirstRun(app);
  for (const [name, emptyText] of Object.entries(EMPTY_TAB_TEXTS)) {
    await app.user.press(screen.getByRole("tab", { name }));
    expect(await screen.findByText(emptyText)).toBeOnTheScreen();
  }
});
