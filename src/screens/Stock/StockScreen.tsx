import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@components/buttons/IconButton";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { Screen } from "@components/layout/Screen";
import { TabHeader } from "@components/layout/TabHeader";
import type { StockEditorTarget } from "@components/stock/editor/StockEditorTarget";
import { ScanAction } from "@components/stock/ScanAction";
import { StockItemSheet } from "@components/stock/StockItemSheet";
import { useAppSelector } from "@redux/store";

import { StockByLocation } from "./components/StockByLocation";
import { StockSearch } from "./components/StockSearch";

export function StockScreen() {
  const { t } = useTranslation();
  const location = useAppSelector((state) => state.stockView.location);
  const [isSearching, setIsSearching] = useState(false);
  const [editorTarget, setEditorTarget] = useState<StockEditorTarget | null>(null);

  const headerActions = (
    <>
      <OfflineChip />
      <IconButton
        icon={isSearching ? "close" : "magnify"}
        label={t(isSearching ? "stock.search.close" : "common.actions.search")}
        onPress={() => setIsSearching(!isSearching)}
      />
      <IconButton
        icon="plus"
        label={t("stock.addItem")}
        onPress={() => setEditorTarget({ kind: "add", location })}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t("common.tabs.Stock")} actions={headerActions} />}>
      {isSearching ? (
        <StockSearch
          onAdd={(name) => setEditorTarget({ kind: "add", name })}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <>
          <StockByLocation
            location={location}
            onAdd={() => setEditorTarget({ kind: "add", location })}
          />
          <ScanAction />
        </>
      )}
      <StockItemSheet target={editorTarget} onClose={() => setEditorTarget(null)} />
    </Screen>
  );
}
