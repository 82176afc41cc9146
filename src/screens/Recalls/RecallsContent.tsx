import { RefreshControl } from "react-native";

import { Column } from "@components/layout/Flex";
import { groupRows } from "@components/layout/groupRows";
import { GroupedRow } from "@components/layout/RowGroup";
import { VirtualList } from "@components/layout/VirtualList";
import { FeedStatusNotice } from "@components/recalls/FeedStatusNotice";
import { SourceCredit } from "@components/recalls/SourceCredit";
import { useTheme } from "@contexts/ThemeContext";
import { getPublicationWeek, type FeedRecall } from "@domain/recalls/recall";
import type { RecallSyncState } from "@domain/recalls/recallSync";
import { useSyncRecallsMutation } from "@hooks/recallFeedStatus";
import { useToday } from "@hooks/useToday";

import { CheckStockButton } from "./components/CheckStockButton";
import { FeedRow } from "./components/FeedRow";
import { WeekLabel } from "./components/WeekLabel";

type RecallsContentProps = {
  recalls: FeedRecall[];
  syncState: RecallSyncState;
  isSearching: boolean;
  onEndReached: () => void;
};

export function RecallsContent({
  recalls,
  syncState,
  isSearching,
  onEndReached,
}: RecallsContentProps) {
  const { colors } = useTheme();
  const today = useToday();
  const { mutate: syncRecalls, isPending } = useSyncRecallsMutation();
  const entries = groupRows(
    recalls,
    (recall) => getPublicationWeek(recall, today),
    (recall) => recall.id,
  );
  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === "label" ? (
          <WeekLabel startDate={entry.group} />
        ) : (
          <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
            <FeedRow recall={entry.item} />
          </GroupedRow>
        )
      }
      ListHeaderComponent={
        <Column gap="md">
          {isSearching ? null : <CheckStockButton />}
          <FeedStatusNotice syncState={syncState} />
        </Column>
      }
      ListFooterComponent={<SourceCredit />}
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      refreshControl={
        <RefreshControl
          refreshing={isPending}
          onRefresh={() => syncRecalls()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}
