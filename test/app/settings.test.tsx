import { screen, waitFor } from "@testing-library/react-native";

import { getProfile } from "@db/repositories/profileRepository";
import { renderApp } from "@test/helpers/renderApp";

async function openSettings(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole("button", { name: "Settings" }));
  await screen.findByText("Allergens and diet");
  return app;
}

function expectStoredProfile({ session }, expectedFields) {
  return waitFor(async () =>
    expect(await getProfile(session.database)).toMatchObject(expectedFields),
  );
}

it("changes the language", async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole("button", { name: /^Language/ }));
  await user.press(await screen.findByRole("radio", { name: "Français" }));

  expect(await screen.findByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
});

it("changes the currency", async () => {
  const app = await openSettings();

  await app.user.press(screen.getByRole("button", { name: /^Currency/ }));
  await app.user.press(await screen.findByRole("radio", { name: "Swiss franc" }));

  await expectStoredProfile(app, { currency: "CHF" });
});

it("stops the warning days at 14", async () => {
  const { user } = await openSettings({ profile: { warnDays: 13 } });

  await user.press(screen.getByRole("button", { name: "Increase: Warn me" }));

  expect(await screen.findByText("14 days before the date")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Increase: Warn me" })).toBeDisabled();
});

it("keeps both allergens when the second is tapped before the first is saved", async () => {
  const app = await openSettings();
  await app.user.press(screen.getByRole("button", { name: /^Allergens and diet/ }));
  app.services.sqlite.holdStatements(/INSERT INTO profile/);

  await app.user.press(await screen.findByRole("checkbox", { name: "Gluten" }));
  await app.user.press(screen.getByRole("checkbox", { name: "Sesame" }));
  app.services.sqlite.clearFaults();

  await expectStoredProfile(app, { allergens: ["gluten", "sesame"] });
});

it("reverts a setting and names the cause when the disk is full", async () => {
  const { user, services } = await openSettings();
  services.sqlite.simulateFullDisk();

  await user.press(screen.getByRole("switch", { name: /^Notifications/ }));

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});

it("links to the system settings when notifications are blocked", async () => {
  const { user, services } = await openSettings({ notificationPermission: "blocked" });

  await user.press(await screen.findByRole("button", { name: /blocks notifications/ }));

  expect(services.links.settingsOpenCount).toBe(1);
});

it("sees a permission granted in the system settings", async () => {
  const { services } = await openSettings({ notificationPermission: "blocked" });
  await screen.findByText(/blocks notifications/);

  services.notifications.permission.status = "granted";
  services.appState.simulateForeground();

  await waitFor(() => expect(screen.queryByText(/blocks notifications/)).toBeNull());
});
