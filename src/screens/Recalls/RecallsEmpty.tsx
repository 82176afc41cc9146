import magnifyingGlass from "@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";
import { FeedStatusNotice } from "@components/recalls/FeedStatusNotice";
import type { RecallFeedFilter } from "@db/repositories/recallFeedRepository";
import type { RecallSyncState } from "@domain/recalls/recallSync";
import { useSyncRecallsMutation } from "@hooks/recallFeedStatus";
import { resetRecallFilters } from "@redux/recallFeedSlice";
import { useAppDispatch } from "@redux/store";

type RecallsEmptyProps = { filter: RecallFeedFilter; syncState: RecallSyncState };

function getCause({ category, searchText }: RecallFeedFilter) {
  if (searchText !== "") return "search";
  return category === null ? "unfiltered" : "category";
}

export function RecallsEmpty({ filter, syncState }: RecallsEmptyProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mutate: syncRecalls, isPending } = useSyncRecallsMutation();
  const cause = getCause(filter);
  return (
    <ScrollContent>
      <FeedStatusNotice syncState={syncState} />
      <EmptyState
        illustration={magnifyingGlass}
        tone="neutral"
        title={t("recalls.empty.title")}
        message={t(`recalls.empty.${cause}`)}
      >
        {cause === "unfiltered" ? (
          <Button label={t("recalls.sync.update")} isBusy={isPending} onPress={syncRecalls} />
        ) : (
          <Button
            variant="secondary"
            label={t("recalls.empty.showAll")}
            onPress={() => dispatch(resetRecallFilters())}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
