import type { Tone } from "@constants/theme";
import type { SafetyStatus } from "@domain/safety/verdict";

import type { IconName } from "../media/Icon";

export const STATUS_STYLES: Record<SafetyStatus, { tone: Tone; icon: IconName }> = {
  conflict: { tone: "danger", icon: "alert-octagon" },
  caution: { tone: "warning", icon: "alert" },
  unverified: { tone: "warning", icon: "help-circle" },
  pending: { tone: "neutral", icon: "clock-outline" },
  no_conflict: { tone: "primary", icon: "check-circle" },
};
