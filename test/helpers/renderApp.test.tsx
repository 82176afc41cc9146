import { screen } from "@testing-library/react-native";

import { getProfile } from "@db/repositories/profileRepository";

import { renderApp } from "./renderApp";

it("starts a fresh install on the first run screen", async () => {
  const app = await renderApp({ isFirstRun: true });

  expect(app.getRouteName()).toBe("FirstRun");
});

it("counts each press as one tap", async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole("tab", { name: /Stock/ }));

  expect(user.tapCount).toBe(1);
});

it("restarts on the same database file", async () => {
  const app = await renderApp({ profile: { warnDays: 9 } });

  await app.restart();

  expect(await getProfile(app.session.database)).toMatchObject({ warnDays: 9 });
});
