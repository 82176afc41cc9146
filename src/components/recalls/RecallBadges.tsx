import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { listAvoidedAllergens, type FeedRecall } from "@domain/recalls/recall";

import { Badge } from "../feedback/Badge";
import { Row } from "../layout/Flex";

const MAX_RISK_COUNT = 2;

/** `children`, then the avoided allergens that `recall` names, its risks and its withdrawal. */
export function RecallBadges({ recall, children }: { recall: FeedRecall; children?: ReactNode }) {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Row isWrapping gap="xs" style={styles.badges}>
      {children}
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
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: SPACING.xxs } });
