import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/renderApp";
import { completeFirstRun } from "../helpers/settingsActions";

it("check 1: a fresh install shows the empty Stock while offline", async () => {
  const app = await renderApp({ isFirstRun: true, isOnline: false });
  await completeFirstRun(app);

  await app.user.press(await screen.findByRole("tab", { name: "Stock" }));

  expect(await screen.findByText("Your fridge is empty")).toBeOnTheScreen();
});
