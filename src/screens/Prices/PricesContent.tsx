import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { SegmentedControl } from "@components/forms/SegmentedControl";
import { Column } from "@components/layout/Flex";
import { GroupedRow } from "@components/layout/RowGroup";
import { GroupLabel } from "@components/layout/SectionHeader";
import { VirtualList } from "@components/layout/VirtualList";
import type { PriceUnit } from "@domain/money/money";
import { listPriceUnits, rankCurrentPrices } from "@domain/prices/priceComparison";
import type { PriceRecord } from "@domain/prices/priceRecord";
import type { ProductPrices } from "@workflows/shopping/readPrices";

import { PriceChartCard } from "./components/PriceChartCard";
import { PriceHistoryRow } from "./components/PriceHistoryRow";
import { StorePriceRows } from "./components/StorePriceRows";

type PricesContentProps = {
  header: ReactNode;
  prices: ProductPrices;
  onCorrect: (record: PriceRecord) => void;
};

export function PricesContent({ header, prices, onCorrect }: PricesContentProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<PriceRecord>>(null);
  const [selectedUnit, setSelectedUnit] = useState<PriceUnit>();
  const [selectedStoreId, setSelectedStoreId] = useState<string>();

  // A deleted record can take the selected unit or store with it.
  const priceUnits = listPriceUnits(prices.records);
  const priceUnit = priceUnits.find((unit) => unit === selectedUnit) ?? priceUnits[0];
  const records = prices.records.filter((record) => record.priceUnit === priceUnit);
  const currentPrices = rankCurrentPrices(records);
  const highlightedStoreId = currentPrices.find(
    ({ storeId }) => storeId === selectedStoreId,
  )?.storeId;

  // With many stores, the chart is out of view when one of the last rows is tapped.
  function highlightStore(storeId: string | undefined) {
    setSelectedStoreId(storeId);
    if (storeId) listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  const overview = (
    <>
      <Column gap="md">
        {header}
        {priceUnits.length > 1 ? (
          <SegmentedControl
            label={t("prices.priceUnit")}
            options={priceUnits.map((value) => ({ value, label: t(`prices.units.${value}`) }))}
            value={priceUnit ?? null}
            onChange={setSelectedUnit}
          />
        ) : null}
        <PriceChartCard
          records={records}
          currentPrices={currentPrices}
          highlightedStoreId={highlightedStoreId}
        />
        <StorePriceRows
          currentPrices={currentPrices}
          packSize={prices.summary?.packSize ?? null}
          highlightedStoreId={highlightedStoreId}
          onHighlight={highlightStore}
        />
      </Column>
      <GroupLabel title={t("prices.history")} />
    </>
  );

  return (
    <VirtualList
      ref={listRef}
      data={records}
      keyExtractor={(record) => record.id}
      ListHeaderComponent={overview}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === records.length - 1}>
          <PriceHistoryRow record={item} onPress={() => onCorrect(item)} />
        </GroupedRow>
      )}
    />
  );
}
