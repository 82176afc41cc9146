import { useState } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { Button } from "@components/buttons/Button";
import { ErrorState } from "@components/feedback/ErrorState";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { PriceSheet } from "@components/prices/PriceSheet";
import type { PriceRecord } from "@domain/prices/priceRecord";
import { useProductPricesQuery } from "@hooks/prices";
import type { RootScreenProps } from "@navigation/routes";

import { PricedProductHeader } from "./components/PricedProductHeader";
import { PricesContent } from "./PricesContent";
import { PricesEmpty } from "./PricesEmpty";
import { PricesLoading } from "./PricesLoading";

export function PricesScreen({ route }: RootScreenProps<"Prices">) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useProductPricesQuery(route.params);
  const [sheet, setSheet] = useState<{ record?: PriceRecord } | null>(null);

  const product = { barcode: route.params.barcode, name: data?.summary?.name ?? route.params.name };
  const header = <PricedProductHeader product={product} summary={data?.summary ?? null} />;

  return (
    <Screen
      header={<StackHeader title={t("prices.title")} />}
      footer={<Button icon="tag-outline" label={t("prices.record")} onPress={() => setSheet({})} />}
    >
      {match({ data, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ data: { records: [] } }, () => <PricesEmpty header={header} />)
        .with({ data: P.nonNullable }, ({ data: prices }) => (
          <PricesContent
            header={header}
            prices={prices}
            onCorrect={(record) => setSheet({ record })}
          />
        ))
        .otherwise(() => (
          <PricesLoading />
        ))}
      {sheet ? (
        <PriceSheet
          product={product}
          record={sheet.record}
          priceUnit={data?.records[0]?.priceUnit}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </Screen>
  );
}
