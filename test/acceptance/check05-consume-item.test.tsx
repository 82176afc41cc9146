import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../helpers/renderApp";
import { addTestStockItem, getDateIn, listReminders } from "../helpers/stockFixtures";

it("check 5: a consumed item leaves the list and its reminder is cancelled", async () => {
  const { user, services } = await renderApp({
    notificationPermission: "granted",
    seed: (session) => addTestStockItem(session, { name: "Yogurt", expiryDate: getDateIn(2) }),
  });
  await waitFor(() => expect(listReminders(services)).toHaveLength(1));
  await user.press(await screen.findByRole("tab", { name: "Stock" }));
  await user.press(await screen.findByRole("button", { name: /Yogurt/ }));

  await user.press(await screen.findByRole("button", { name: "Used" }));

  expect(await screen.findByText("Your fridge is empty")).toBeOnTheScreen();
  await waitFor(() => expect(listReminders(services)).toEqual([]));
});
