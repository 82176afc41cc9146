import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import type { IconName } from "@components/media/Icon";
import type { Tone } from "@constants/theme";
import {
  getOverdueReason,
  getPostponedDate,
  type OverdueReason,
} from "@domain/overdue/overdueReason";
import type { StockItem } from "@domain/stock/stockItem";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

const REASON_STYLES: Record<OverdueReason, { tone: Tone; icon: IconName }> = {
  use_by: { tone: "danger", icon: "alert-octagon" },
  use_within: { tone: "warning", icon: "alert" },
  estimated_use_by: { tone: "warning", icon: "alert" },
  best_before: { tone: "neutral", icon: "eye-outline" },
  estimated_best_before: { tone: "neutral", icon: "calendar-clock-outline" },
};

export function OverdueAdvice({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const reason = getOverdueReason(item, today);
  const postponedDate = getPostponedDate(item, today);
  return (
    <Notice
      {...REASON_STYLES[reason]}
      title={t(`upkeep.review.advice.${reason}.title`)}
      message={t(`upkeep.review.advice.${reason}.message`, {
        date: postponedDate ? formatDate(postponedDate, today) : "",
      })}
    />
  );
}
