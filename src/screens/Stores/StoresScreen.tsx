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

import { DeleteStoreSheet } from "./components/DeleteStoreSheet";
import { StoreForm } from "./components/StoreForm";
import { StoresContent } from "./StoresContent";
import { StoresEmpty } from "./StoresEmpty";

type StoreSheet = { kind: "form"; store?: StoreSummary } | { kind: "delete"; store: StoreSummary };

export function StoresScreen() {
  const { t } = useTranslation();
  const { data, isError, refetch } = useStoreSummariesQuery();
  const [sheet, setSheet] = useState<StoreSheet | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      header={<StackHeader title={t("prices.stores.title")} />}
      footer={
        <Button
          icon="plus"
          label={t("prices.stores.add")}
          onPress={() => setSheet({ kind: "form" })}
        />
      }
    >
      {match({ data, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ data: [] }, () => <StoresEmpty />)
        .with({ data: P.nonNullable }, ({ data: stores }) => (
          <StoresContent stores={stores} onEdit={(store) => setSheet({ kind: "form", store })} />
        ))
        .otherwise(() => (
          <ListSkeleton rowCount={3} />
        ))}
      {sheet?.kind === "form" ? (
        <Sheet onClose={closeSheet}>
          <StoreForm
            store={sheet.store}
            stores={data ?? []}
            onDelete={(store) => setSheet({ kind: "delete", store })}
          />
        </Sheet>
      ) : null}
      {sheet?.kind === "delete" ? (
        <DeleteStoreSheet store={sheet.store} onClose={closeSheet} />
      ) : null}
    </Screen>
  );
}
