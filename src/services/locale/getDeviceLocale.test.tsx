import { getDeviceLocale } from "./getDeviceLocale";

jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageCode: "de", currencyCode: "CHF" },
    { languageCode: null, currencyCode: null },
    { languageCode: "fr", currencyCode: "EUR" },
  ],
}));

it("lists the known language codes in order of preference", () => {
  expect(getDeviceLocale().languageCodes).toEqual(["de", "fr"]);
});

it("takes the currency from the first locale", () => {
  expect(getDeviceLocale().currencyCode).toBe("CHF");
});
