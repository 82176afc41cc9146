import { act, screen, waitFor } from "@testing-library/react-native";

import { toLocalInstant } from "@domain/date/calendarDate";

import { renderApp } from "../helpers/renderApp";
import { getDateIn } from "../helpers/stockFixtures";

it("check 4: a yogurt due in 2 days is to use soon, with a reminder at 09:00 that day", async () => {
  const { user, services } = await renderApp({
    profile: { warnDays: 3 },
    notificationPermission: "requestable",
  });
  await user.press(await screen.findByRole("tab", { name: "Stock" }));
  await user.press(await screen.findByRole("button", { name: "Add an item" }));
  await user.type(await screen.findByLabelText("Name"), "Yogurt");
  await user.press(await screen.findByRole("button", { name: /^(Use by|Best before), / }));
  act(() => services.datePicker.getProps().onSelect(getDateIn(2)));

  await user.press(screen.getByRole("button", { name: "Add to stock" }));

  expect(await screen.findByRole("heading", { name: "Use soon" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Yogurt/ })).toHaveTextContent(/In 2 days/);
  await waitFor(() =>
    expect(services.notifications.getPending()).toContainEqual(
      expect.objectContaining({
        body: "Today: Yogurt",
        triggerAt: toLocalInstant(getDateIn(2), 9),
      }),
    ),
  );
});
