import type { Tone } from "@constants/theme";
import type { MatchSection } from "@domain/recalls/recallMatch";

import type { IconName } from "../media/Icon";

export const MATCH_STYLES: Record<MatchSection, { tone: Tone; icon: IconName }> = {
  barcode: { tone: "danger", icon: "alert-octagon" },
  possible: { tone: "warning", icon: "alert" },
  consumed: { tone: "warning", icon: "medical-bag" },
  earlier: { tone: "neutral", icon: "history" },
  answered: { tone: "neutral", icon: "bell-off-outline" },
};
