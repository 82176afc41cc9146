import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@constants/theme";
import type { RecallSyncState } from "@domain/recalls/recallSync";
import { useFeedStatus, useSyncTimeText } from "@hooks/recallFeedStatus";

import { Row } from "../layout/Flex";
import { Icon } from "../media/Icon";
import { Text } from "../typography/Text";

type StatusLineProps = { title: string; message: string; isWarning?: boolean };

export function StatusLine({ title, message, isWarning = true }: StatusLineProps) {
  const color = isWarning ? "warning" : "textSecondary";
  return (
    <Row gap="sm" style={styles.line}>
      <Icon name={isWarning ? "shield-alert-outline" : "shield-search"} size={20} color={color} />
      <Text variant="secondary" color={color}>
        <Text variant="secondaryStrong" color={color}>
          {title}
        </Text>
        {` · ${message}`}
      </Text>
    </Row>
  );
}

/** "No recall found", with the sync time and whatever makes that result weaker. */
export function NoRecallLine({ syncState }: { syncState: RecallSyncState }) {
  const { t } = useTranslation();
  const status = useFeedStatus(syncState);
  const syncTime = useSyncTimeText(syncState.lastSyncedAt);
  if (status === "missing") {
    return (
      <StatusLine
        title={t("recalls.product.notChecked")}
        message={t("recalls.empty.offlineTitle")}
      />
    );
  }
  const caveats = {
    current: [],
    stale: [t("recalls.sync.staleTitle")],
    incomplete: [t("recalls.sync.paused")],
  };
  return (
    <StatusLine
      title={t("recalls.check.noRecall")}
      message={[syncTime, ...caveats[status]].join(" · ")}
      isWarning={status !== "current"}
    />
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: SPACING.xs } });
