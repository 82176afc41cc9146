import { useTranslation } from "react-i18next";

import { getBackfillProgress, type RecallSyncState } from "@domain/recalls/recallSync";
import { useFeedStatus, useSyncRecallsMutation } from "@hooks/recallFeedStatus";
import { useFormatters } from "@hooks/useFormatters";
import { useIsOnline } from "@hooks/useIsOnline";
import { useToday } from "@hooks/useToday";

import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { ProgressBar } from "../feedback/ProgressBar";
import { Card } from "../layout/Card";
import { Row } from "../layout/Flex";
import { Text } from "../typography/Text";

/** Says when the feed is stale, unfinished or failed to update. Otherwise renders nothing. */
export function FeedStatusNotice({ syncState }: { syncState: RecallSyncState }) {
  const { t } = useTranslation();
  const status = useFeedStatus(syncState);
  if (status === "missing" || status === "incomplete")
    return <BackfillCard syncState={syncState} />;
  if (status === "current" && !syncState.hasFailed) return null;
  const cause = status === "stale" ? "stale" : "failed";
  return (
    <Notice
      tone="warning"
      icon={cause === "stale" ? "clock-alert-outline" : "cloud-alert"}
      title={t(`recalls.sync.${cause}Title`)}
      message={t(`recalls.sync.${cause}`)}
    >
      <UpdateButton />
    </Notice>
  );
}

function UpdateButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: syncRecalls, isPending } = useSyncRecallsMutation();
  if (!isOnline) return null;
  return (
    <Button
      size="small"
      variant="primary"
      icon="refresh"
      label={t("recalls.sync.update")}
      isBusy={isPending}
      onPress={syncRecalls}
    />
  );
}

function BackfillCard({ syncState }: { syncState: RecallSyncState }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday();
  const isPaused = !useIsOnline() || syncState.hasFailed;
  const title = t(isPaused ? "recalls.sync.paused" : "recalls.sync.downloading");
  const progress = getBackfillProgress(syncState, today);
  return (
    <Card gap="sm">
      <Row justify="space-between" gap="sm">
        <Text variant="bodyStrong" color={isPaused ? "warning" : "text"}>
          {title}
        </Text>
        <Text variant="secondaryStrong" color="textSecondary" isTabular style={{ flexShrink: 0 }}>
          {formatPercent(progress)}
        </Text>
      </Row>
      <ProgressBar progress={progress} label={title} />
      <Text variant="secondary" color="textSecondary">
        {syncState.backfillDate
          ? t("recalls.sync.backfill", { date: formatDate(syncState.backfillDate, today) })
          : t("recalls.sync.firstSync")}
      </Text>
      {isPaused ? <UpdateButton /> : null}
    </Card>
  );
}
