import { openSettings, openURL } from "expo-linking";

import { expoLinks } from "./expoLinks";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it("opens the app's page in the system settings", async () => {
  await expoLinks.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("opens a web address", async () => {
  await expoLinks.openUrl("https://example.org/notice");

  expect(openURL).toHaveBeenCalledWith("https://example.org/notice");
});

it("refuses a URL that would start another app", async () => {
  await expect(expoLinks.openUrl("otherapp://example")).rejects.toThrow("HTTP or HTTPS");

  expect(openURL).not.toHaveBeenCalled();
});
