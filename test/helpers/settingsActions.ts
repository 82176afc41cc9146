import { screen } from "@testing-library/react-native";

import type { TestApp } from "./renderApp";

export async function completeFirstRun({ user }: TestApp): Promise<void> {
  await user.press(await screen.findByRole("button", { name: "Get started" }));
  await user.press(await screen.findByRole("radio", { name: /^Refuse/ }));
  await user.press(await screen.findByRole("button", { name: "Skip for now" }));
  await screen.findByRole("tab", { name: "Home" });
}

export async function openDataSettings({ user }: TestApp): Promise<void> {
  await user.press(await screen.findByRole("button", { name: "Settings" }));
  await user.press(await screen.findByRole("button", { name: /^Your data/ }));
}
