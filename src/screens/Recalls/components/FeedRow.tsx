import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@components/feedback/Badge";
import { Row } from "@components/layout/Flex";
import { MatchBadge } from "@components/recalls/MatchBadge";
import { RecallRow } from "@components/recalls/RecallRow";
import { RADII, SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { useTheme } from "@contexts/ThemeContext";
import { listAvoidedAllergens, type FeedRecall } from "@domain/recalls/recall";
import { useStockMatchesQuery } from "@hooks/recallMatches";

const MAX_RISK_COUNT = 2;

export function FeedRow({ recall }: { recall: FeedRecall }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: match } = useStockMatchesQuery((matches) =>
    matches.find((candidate) => candidate.recall.id === recall.id),
  );
  return (
    <RecallRow recall={recall} trailing={recall.isSeen ? null : <UnreadDot />}>
      <Row isWrapping gap="xs" style={styles.badges}>
        {match ? <MatchBadge match={match} /> : null}
        {listAvoidedAllergens(recall, profile).map((id) => (
          <Badge key={id} tone="danger" icon="alert-octagon" label={t(`safety.allergens.${id}`)} />
        ))}
        {recall.risks.slice(0, MAX_RISK_COUNT).map((risk) => (
          <Badge key={risk} label={t(`recalls.risks.${risk}`)} />
        ))}
        {recall.isWithdrawn ? (
          <Badge icon="archive-outline" label={t("recalls.feed.withdrawn")} />
        ) : null}
      </Row>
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
  badges: { paddingTop: SPACING.xxs },
  dot: { width: 10, height: 10, borderRadius: RADII.round },
});
