import type { Language } from "@data/vocabulary";

export type AdBanner = {
  /** An icon in Iconify's format. */
  illustration: { body: string; width?: number; height?: number };
  texts: Record<Language, { title: string; message: string }>;
};

export interface AdProvider {
  /** Returns the banner for one ad slot, which draws it and labels it as an ad. */
  showBanner(personalised: boolean): AdBanner;
}
