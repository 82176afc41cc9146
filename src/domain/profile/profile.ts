import { LANGUAGES, type Diet, type Language, type ProfileAllergenId } from "@data/vocabulary";

export const AD_CONSENTS = ["unknown", "personalised", "non_personalised", "refused"] as const;
export type AdConsent = (typeof AD_CONSENTS)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MIN_WARN_DAYS = 1;
export const MAX_WARN_DAYS = 14;

export type DietaryProfile = { allergens: ProfileAllergenId[]; diet: Diet };

export type Profile = DietaryProfile & {
  language: Language;
  warnDays: number;
  notificationsOn: boolean;
  adConsent: AdConsent;
  theme: ThemePreference;
  /** ISO 4217 code. It labels prices; amounts are never converted. */
  currency: string;
  hasCompletedFirstRun: boolean;
};

export type DeviceLocale = { languageCodes: string[]; currencyCode: string | null };

/** Returns the first supported language in the device's preference order, else English. */
export function selectLanguage({ languageCodes }: DeviceLocale): Language {
  const supportedLanguages = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages[0] ?? "en";
}

export function createDefaultProfile(deviceLocale: DeviceLocale): Profile {
  return {
    language: selectLanguage(deviceLocale),
    allergens: [],
    diet: "none",
    warnDays: 3,
    notificationsOn: true,
    adConsent: "unknown",
    theme: "system",
    currency: deviceLocale.currencyCode ?? "EUR",
    hasCompletedFirstRun: false,
  };
}

export function hasDietaryRules({ allergens, diet }: DietaryProfile): boolean {
  return allergens.length > 0 || diet !== "none";
}

/** The allergens and the diet of `current` that `replacement` lacks. */
export function findDroppedRules(current: DietaryProfile, replacement: DietaryProfile) {
  return {
    allergens: current.allergens.filter((allergen) => !replacement.allergens.includes(allergen)),
    diet: current.diet === "none" || current.diet === replacement.diet ? null : current.diet,
  };
}
