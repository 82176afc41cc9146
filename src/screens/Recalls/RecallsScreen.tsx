import { match, P } from "ts-pattern";

import { ErrorState } from "@components/feedback/ErrorState";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { Screen } from "@components/layout/Screen";
import { useRecallSyncStateQuery } from "@hooks/recallFeedStatus";
import { useRecallFeedQuery } from "@hooks/recalls";
import { useAppSelector } from "@redux/store";

import { RecallsHeader } from "./components/RecallsHeader";
import { RecallsContent } from "./RecallsContent";
import { RecallsEmpty } from "./RecallsEmpty";
import { RecallsFirstSync } from "./RecallsFirstSync";

export function RecallsScreen() {
  const { category, searchText } = useAppSelector((state) => state.recallFeed);
  const filter = { category, searchText: searchText?.trim() ?? "" };
  const feedQuery = useRecallFeedQuery(filter);
  const syncStateQuery = useRecallSyncStateQuery();

  function refetchQueries() {
    void feedQuery.refetch();
    void syncStateQuery.refetch();
  }

  const body = match({
    isError: feedQuery.isError || syncStateQuery.isError,
    recalls: feedQuery.data,
    syncState: syncStateQuery.data,
  })
    .with({ isError: true }, () => <ErrorState onRetry={refetchQueries} />)
    .with({ recalls: [], syncState: { lastSyncedAt: null } }, ({ syncState }) => (
      <RecallsFirstSync hasFailed={syncState.hasFailed} />
    ))
    .with({ recalls: [], syncState: P.nonNullable }, ({ syncState }) => (
      <RecallsEmpty filter={filter} syncState={syncState} />
    ))
    .with({ recalls: P.nonNullable, syncState: P.nonNullable }, ({ recalls, syncState }) => (
      <RecallsContent
        // A new filter starts at the top of the list.
        key={`${filter.category} ${filter.searchText}`}
        recalls={recalls}
        syncState={syncState}
        isSearching={searchText !== null}
        onEndReached={feedQuery.loadNextPage}
      />
    ))
    .otherwise(() => <ListSkeleton />);

  return <Screen header={<RecallsHeader syncState={syncStateQuery.data} />}>{body}</Screen>;
}
