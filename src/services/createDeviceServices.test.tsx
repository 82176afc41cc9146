import { getProfile } from "@db/repositories/profileRepository";
import { clearSandbox } from "@test/mocks/expoFileSystem";
import { closeSession, openSession } from "@workflows/session";

import { createDeviceServices } from "./createDeviceServices";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-constants", () => ({ expoConfig: require("../../app.json").expo }));
jest.mock("expo-crypto", () => ({
  getRandomBytesAsync: async (byteCount: number) => require("node:crypto").randomBytes(byteCount),
}));
jest.mock("expo-file-system", () => require("@test/mocks/expoFileSystem"));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "fr", currencyCode: "CHF" }],
}));
jest.mock("expo-notifications", () => require("@test/mocks/expoNotifications"));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock("expo-sqlite", () => require("@test/mocks/expoSqlite"));

afterEach(clearSandbox);

it("opens a first session with the device's language and currency", async () => {
  const services = createDeviceServices();

  const { database } = await openSession(services);

  expect(await getProfile(database)).toMatchObject({ language: "fr", currency: "CHF" });
  await closeSession(services);
});
