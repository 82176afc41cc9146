import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { ErrorState } from "@components/feedback/ErrorState";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { useStockCheckQuery } from "@hooks/recallMatches";

import { StockCheckContent } from "./StockCheckContent";
import { StockCheckEmpty } from "./StockCheckEmpty";
import { StockCheckNoMatch } from "./StockCheckNoMatch";

export function StockCheckScreen() {
  const { t } = useTranslation();
  const { data: check, isError, refetch } = useStockCheckQuery();
  return (
    <Screen header={<StackHeader title={t("recalls.check.title")} actions={<OfflineChip />} />}>
      {match({ check, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ check: { matches: [], itemCount: 0 } }, () => <StockCheckEmpty />)
        .with({ check: { matches: [] } }, (state) => <StockCheckNoMatch check={state.check} />)
        .with({ check: P.nonNullable }, (state) => <StockCheckContent check={state.check} />)
        .otherwise(() => (
          <ListSkeleton rowCount={3} />
        ))}
    </Screen>
  );
}
