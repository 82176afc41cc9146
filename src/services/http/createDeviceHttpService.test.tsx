import Constants from "expo-constants";

import { createDeviceHttpService } from "./createDeviceHttpService";

jest.mock("expo-constants", () => ({ expoConfig: null }));

function getUserAgent(providerContact: string) {
  const { expo } = require("../../../app.json");
  Constants.expoConfig = { ...expo, version: "2.3.4", extra: { providerContact } };
  return createDeviceHttpService().userAgent;
}

it("names the app, its version and the configured contact", () => {
  expect(getUserAgent("team@example.org")).toBe("Cellier/2.3.4 (team@example.org)");
});

it("names the application ID when no contact is configured", () => {
  expect(getUserAgent("")).toBe("Cellier/2.3.4 (app.cellier)");
});
