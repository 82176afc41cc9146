import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { ErrorState } from "@components/feedback/ErrorState";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { Screen } from "@components/layout/Screen";
import { TabHeader } from "@components/layout/TabHeader";
import { useShoppingListsQuery } from "@hooks/shoppingLists";

import { ListsContent } from "./ListsContent";
import { ListsEmpty } from "./ListsEmpty";

export function ListsScreen() {
  const { t } = useTranslation();
  const { data, isError, refetch } = useShoppingListsQuery({ subscribed: useIsFocused() });

  return (
    <Screen header={<TabHeader title={t("common.tabs.Lists")} actions={<OfflineChip />} />}>
      {match({ data, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ data: [] }, () => <ListsEmpty />)
        .with({ data: P.nonNullable }, ({ data: lists }) => <ListsContent lists={lists} />)
        .otherwise(() => (
          <ListSkeleton rowCount={3} />
        ))}
    </Screen>
  );
}
