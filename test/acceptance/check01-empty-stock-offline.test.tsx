import { screen } from "@testing-library/react-native";

import { renderApp } from "../helpers/renderApp";

it("check 1: a fresh install shows the empty Stock while offline", async () => {
  const { user } = await renderApp({ isOnline: false });

  await user.press(await screen.findByRole("tab", { name: "Stock" }));

  expect(await screen.findByText("Your fridge is empty")).toBeOnTheScreen();
});
