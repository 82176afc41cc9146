import basket from "@iconify-icons/fluent-emoji-flat/basket";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";

import type { ListState } from "@hooks/useListState";

import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { ListSkeleton } from "../feedback/Skeleton";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";
import { StackHeader } from "../layout/StackHeader";

type ListPlaceholderProps = {
  state: Exclude<ListState, { status: "ready" }>;
  exit: "back" | "close";
};

/** The whole screen of a list that is loading, failed to load or no longer exists. */
export function ListPlaceholder({ state, exit }: ListPlaceholderProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader exit={exit} />}>
      {match(state)
        .with({ status: "loading" }, () => <ListSkeleton />)
        .with({ status: "error" }, ({ retry }) => <ErrorState onRetry={retry} />)
        .with({ status: "deleted" }, () => (
          <ScrollContent>
            <EmptyState illustration={basket} title={t("lists.deleted")} />
          </ScrollContent>
        ))
        .exhaustive()}
    </Screen>
  );
}
