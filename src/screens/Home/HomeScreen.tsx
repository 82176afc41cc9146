import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";

import { IconButton } from "@components/buttons/IconButton";
import { ErrorState } from "@components/feedback/ErrorState";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { Screen } from "@components/layout/Screen";
import { TabHeader } from "@components/layout/TabHeader";
import { StockItemSheet } from "@components/stock/StockItemSheet";
import { useHomeSummaryQuery } from "@hooks/stock";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";
import type { HomeSummary } from "@workflows/stock/readHomeSummary";

import { HomeContent } from "./HomeContent";
import { HomeWelcome } from "./HomeWelcome";
import { useCatalogWarmUp } from "./hooks/useCatalogWarmUp";

function getHeadline(summary: HomeSummary | undefined, t: TFunction): string {
  if (!summary) return t("common.tabs.Home");
  if (!summary.hasHistory) return t("home.headline.welcome");
  if (summary.soonCount > 0) return t("home.headline.soon", { count: summary.soonCount });
  const uncheckedCount = summary.expiredCount + summary.unidentifiedItems.length;
  if (uncheckedCount > 0) return t("home.headline.toCheck", { count: uncheckedCount });
  return t(summary.activeCount > 0 ? "home.headline.inDate" : "home.headline.empty");
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDay } = useFormatters();
  const today = useToday();
  const query = useHomeSummaryQuery();
  const [isAdding, setIsAdding] = useState(false);
  useCatalogWarmUp(query.isSuccess);

  const header = (
    <TabHeader
      overline={formatFullDay(today)}
      title={getHeadline(query.data, t)}
      actions={
        <>
          <OfflineChip />
          <IconButton
            icon="cog-outline"
            label={t("home.settings")}
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      {match(query)
        .with({ status: "pending" }, () => <ListSkeleton rowCount={3} />)
        .with({ status: "error" }, ({ refetch }) => <ErrorState onRetry={refetch} />)
        .with({ data: { hasHistory: false } }, () => (
          <HomeWelcome
            onScan={() => navigation.navigate("Scanner")}
            onAdd={() => setIsAdding(true)}
          />
        ))
        .otherwise(({ data }) => (
          <HomeContent summary={data} />
        ))}
      <StockItemSheet
        target={isAdding ? { kind: "add" } : null}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}
