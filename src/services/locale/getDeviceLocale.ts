import { getLocales } from "expo-localization";

import type { DeviceLocale } from "@domain/profile/profile";

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    currencyCode: locales[0].currencyCode,
  };
}
