// Hermes has no Intl.PluralRules; without it i18next treats French 0 and 1.5 as plural.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "./en/index";
import { es } from "./es/index";
import { fr } from "./fr/index";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Screens use `useTranslation`. Workflows use `i18n.getFixedT(profile.language)`. */
export const i18n = createInstance();

void i18n.init({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es } },
  interpolation: { escapeValue: false },
});
