import { useTranslation } from "react-i18next";

import { GroupLabel } from "@components/layout/SectionHeader";
import { countDaysBetween, type CalendarDate } from "@domain/date/calendarDate";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

const DAYS_PER_WEEK = 7;

export function WeekLabel({ startDate }: { startDate: CalendarDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const weekCount = Math.floor(countDaysBetween(startDate, today) / DAYS_PER_WEEK);
  const recentLabels = [t("recalls.feed.thisWeek"), t("recalls.feed.lastWeek")];
  const title =
    recentLabels[weekCount] ?? t("recalls.feed.weekOf", { date: formatDate(startDate, today) });
  return <GroupLabel title={title} />;
}
