import { screen } from "@testing-library/react-native";

import { getProfile } from "@db/repositories/profileRepository";
import { renderApp } from "@test/helpers/renderApp";
import { completeFirstRun } from "@test/helpers/settingsActions";

it("starts in the first supported language of the device", async () => {
  await renderApp({
    isFirstRun: true,
    deviceLocale: { languageCodes: ["de", "fr"], currencyCode: "CHF" },
  });

  expect(await screen.findByText("Bienvenue dans Cellier")).toBeOnTheScreen();
});

it("changes language at once", async () => {
  const { user } = await renderApp({ isFirstRun: true });

  await user.press(await screen.findByRole("radio", { name: "Español" }));

  expect(await screen.findByRole("button", { name: "Empezar" })).toBeOnTheScreen();
});

it("reaches Home in three taps", async () => {
  const app = await renderApp({ isFirstRun: true });

  await completeFirstRun(app);

  expect(app.getRouteName()).toBe("Home");
  expect(app.user.tapCount).toBe(3);
});

it("stores the consent and the allergens", async () => {
  const { user, session } = await renderApp({ isFirstRun: true });

  await user.press(await screen.findByRole("button", { name: "Get started" }));
  await user.press(await screen.findByRole("radio", { name: /^Accept personalised ads/ }));
  await user.press(await screen.findByRole("checkbox", { name: "Gluten" }));
  await user.press(screen.getByRole("button", { name: "Done" }));
  await screen.findByRole("tab", { name: "Home" });

  expect(await getProfile(session.database)).toMatchObject({
    adConsent: "personalised",
    allergens: ["gluten"],
  });
});

it("makes no request before it is complete", async () => {
  const { user, services } = await renderApp({ isFirstRun: true });

  await user.press(await screen.findByRole("button", { name: "Get started" }));
  await screen.findByRole("radio", { name: /^Refuse/ });

  expect(services.http.requests).toEqual([]);
});

it("is not shown again after a restart", async () => {
  const app = await renderApp({ isFirstRun: true });
  await completeFirstRun(app);

  await app.restart();

  expect(app.getRouteName()).toBe("Home");
});
