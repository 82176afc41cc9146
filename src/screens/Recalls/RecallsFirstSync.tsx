import satelliteAntenna from "@iconify-icons/fluent-emoji-flat/satellite-antenna";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { ScrollContent } from "@components/layout/ScrollContent";
import { useSyncRecallsMutation } from "@hooks/recallFeedStatus";
import { useIsOnline } from "@hooks/useIsOnline";

/** The feed before any recall has arrived: downloading, offline or failed. */
export function RecallsFirstSync({ hasFailed }: { hasFailed: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: syncRecalls, isPending } = useSyncRecallsMutation();
  if (isOnline && !hasFailed) return <ListSkeleton />;

  const cause = isOnline ? "failed" : "offline";
  return (
    <ScrollContent>
      <EmptyState
        illustration={satelliteAntenna}
        tone="warning"
        title={t(`recalls.empty.${cause}Title`)}
        message={t(`recalls.empty.${cause}`)}
      >
        <Button
          icon="refresh"
          label={t("common.actions.retry")}
          isBusy={isPending}
          onPress={syncRecalls}
        />
      </EmptyState>
    </ScrollContent>
  );
}
