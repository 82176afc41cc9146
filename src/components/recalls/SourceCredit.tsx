import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@constants/theme";
import { toCalendarDate } from "@domain/date/calendarDate";
import { useRecallSyncStateQuery } from "@hooks/recallFeedStatus";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";
import { formatRecallDate } from "@i18n/recallTexts";

import { Text } from "../typography/Text";

/** The credit that Licence Ouverte 2.0 requires: the source and the date of its last update. */
export function SourceCredit() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const lastSyncedAt = useRecallSyncStateQuery().data?.lastSyncedAt;
  // Without a sync time, the recalls on screen come from the first sync, which is running.
  const date = lastSyncedAt ? toCalendarDate(lastSyncedAt) : today;
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.credit}>
      {t("recalls.source", { date: formatRecallDate(formatters, date) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.lg },
});
