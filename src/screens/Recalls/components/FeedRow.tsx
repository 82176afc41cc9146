import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MatchBadge } from "@components/recalls/MatchBadge";
import { RecallBadges } from "@components/recalls/RecallBadges";
import { RecallRow } from "@components/recalls/RecallRow";
import { RADII } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { FeedRecall } from "@domain/recalls/recall";
import { useStockMatchesQuery } from "@hooks/recallMatches";

export function FeedRow({ recall }: { recall: FeedRecall }) {
  const { data: match } = useStockMatchesQuery((matches) =>
    matches.find((candidate) => candidate.recall.id === recall.id),
  );
  return (
    <RecallRow recall={recall} trailing={recall.isSeen ? null : <UnreadDot />}>
      <RecallBadges recall={recall}>{match ? <MatchBadge match={match} /> : null}</RecallBadges>
    </RecallRow>
  );
}

function UnreadDot() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t("recalls.feed.unread")}
      style={[styles.dot, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADII.round },
});
