import type { Language } from "@data/vocabulary";

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "fr", label: "Français" },
  { value: "es", label: "Español" },
];

/** ISO 4217 codes offered in Settings, beside the device's own currency. */
export const CURRENCIES = [
  "EUR",
  "GBP",
  "USD",
  "CHF",
  "CAD",
  "AUD",
  "NZD",
  "MXN",
  "ARS",
  "CLP",
  "COP",
  "PEN",
  "MAD",
  "XPF",
] as const;
