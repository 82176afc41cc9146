import type { ReactNode } from "react";

export interface AdProvider {
  /** Returns the banner to render in an ad slot. */
  showBanner(personalised: boolean): ReactNode;
}
