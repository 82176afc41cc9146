import { useState } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { Button } from "@components/buttons/Button";
import { ErrorState } from "@components/feedback/ErrorState";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { Screen } from "@components/layout/Screen";
import { Sheet } from "@components/layout/Sheet";
import { StackHeader } from "@components/layout/StackHeader";
import type { StoreSummary } from "@domain/prices/store";
import { useStoreSummariesQuery } from "@hooks/stores";

import { StoreForm } from "./components/StoreForm";
import { StoresContent } from "./StoresContent";
import { StoresEmpty } from "./StoresEmpty";

export function StoresScreen() {
  const { t } = useTranslation();
  const { data, isError, refetch } = useStoreSummariesQuery();
  const [sheet, setSheet] = useState<{ store?: StoreSummary } | null>(null);

  return (
    <Screen
      header={<StackHeader title={t("prices.stores.title")} />}
      footer={<Button icon="plus" label={t("prices.stores.add")} onPress={() => setSheet({})} />}
    >
      {match({ data, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ data: [] }, () => <StoresEmpty />)
        .with({ data: P.nonNullable }, ({ data: stores }) => (
          <StoresContent stores={stores} onEdit={(store) => setSheet({ store })} />
        ))
        .otherwise(() => (
          <ListSkeleton rowCount={3} />
        ))}
      {sheet ? (
        <Sheet onClose={() => setSheet(null)}>
          <StoreForm store={sheet.store} stores={data ?? []} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
