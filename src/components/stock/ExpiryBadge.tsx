import { useTranslation } from "react-i18next";

import type { Tone } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { countDaysBetween } from "@domain/date/calendarDate";
import {
  approximateDuration,
  getDueDate,
  getExpiryState,
  isDueDateEstimated,
  type ExpiryState,
} from "@domain/expiry/expiryState";
import type { StockDraft } from "@domain/stock/stockItem";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import { Badge } from "../feedback/Badge";

const STATE_TONES: Record<ExpiryState, Tone> = {
  expired: "danger",
  soon: "warning",
  fresh: "neutral",
};

/** "Tomorrow", "3 Mar" or, for an estimate, "About 2 weeks". Renders nothing without a date. */
export function ExpiryBadge({ item }: { item: StockDraft }) {
  const { t } = useTranslation();
  const { warnDays } = useProfile();
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  const dueDate = getDueDate(item);
  if (dueDate === null) return null;

  const dayCount = countDaysBetween(today, dueDate);
  const { unit, count } = approximateDuration(dayCount);
  const label =
    isDueDateEstimated(item) && dayCount > 1
      ? t(`stock.about.${unit}`, { count })
      : formatRelativeDay(dueDate, today);
  return <Badge label={label} tone={STATE_TONES[getExpiryState(item, today, warnDays)]} />;
}
