import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { ErrorState } from "@components/feedback/ErrorState";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { useWasteSummaryQuery } from "@hooks/waste";

import { WasteSummaryContent } from "./WasteSummaryContent";
import { WasteSummaryLoading } from "./WasteSummaryLoading";

export function WasteSummaryScreen() {
  const { t } = useTranslation();
  const { data, isError, refetch } = useWasteSummaryQuery();
  return (
    <Screen header={<StackHeader title={t("upkeep.waste.title")} />}>
      {match({ data, isError })
        .with({ isError: true }, () => <ErrorState onRetry={() => void refetch()} />)
        .with({ data: P.nonNullable.select() }, (summary) => (
          <WasteSummaryContent summary={summary} />
        ))
        .otherwise(() => (
          <WasteSummaryLoading />
        ))}
    </Screen>
  );
}
