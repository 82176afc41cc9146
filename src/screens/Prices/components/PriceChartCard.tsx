import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LineChart } from "@components/charts/LineChart";
import type { ChartPoint } from "@components/charts/lineChartLayout";
import { SegmentedControl } from "@components/forms/SegmentedControl";
import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { filterByPeriod, listUsefulPeriods, type PricePeriod } from "@domain/prices/pricePeriod";
import type { PriceRecord } from "@domain/prices/priceRecord";
import { useFormatters } from "@hooks/useFormatters";
import { usePriceFormatters } from "@hooks/usePriceFormatters";
import { useToday } from "@hooks/useToday";

/** Fewer records read well all at once. */
const MIN_RECORD_COUNT_FOR_PERIODS = 20;

type PriceChartCardProps = {
  /** Latest first, in one price unit. */
  records: PriceRecord[];
  /** Lowest first. */
  currentPrices: PriceRecord[];
  highlightedStoreId?: string;
};

export function PriceChartCard({
  records,
  currentPrices,
  highlightedStoreId,
}: PriceChartCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatMoney, formatDate } = useFormatters();
  const { formatUnitPrice } = usePriceFormatters();
  const [selectedPeriod, setSelectedPeriod] = useState<PricePeriod>("year");
  const [lowest] = currentPrices;
  if (!lowest) return null;

  const periods = records.length >= MIN_RECORD_COUNT_FOR_PERIODS ? listUsefulPeriods(records) : [];
  const period = periods.includes(selectedPeriod) ? selectedPeriod : "all";
  const oldestFirst = filterByPeriod(records, period).toReversed();
  const seriesList = currentPrices.map(({ storeId, storeName }, styleIndex) => ({
    id: storeId,
    storeName,
    styleIndex,
    points: oldestFirst
      .filter((record) => record.storeId === storeId)
      .map(({ date, priceCents }) => ({ date, value: priceCents })),
  }));

  function describeSeries(store: string, points: ChartPoint[]): string[] {
    const [first] = points;
    const last = points.at(-1);
    if (!first || !last) return [];
    const latest = { store, price: formatMoney(last.value), date: formatDate(last.date, today) };
    if (points.length === 1) return [t("prices.chart.single", latest)];
    const values = points.map(({ value }) => value);
    return [
      t("prices.chart.series", {
        ...latest,
        count: points.length,
        firstPrice: formatMoney(first.value),
        firstDate: formatDate(first.date, today),
        minimum: formatMoney(Math.min(...values)),
        maximum: formatMoney(Math.max(...values)),
      }),
    ];
  }

  const descriptions = seriesList.flatMap(({ storeName, points }) =>
    describeSeries(storeName, points),
  );

  return (
    <Card gap="sm">
      <Column accessible>
        <Text variant="secondary" color="textSecondary">
          {t(currentPrices.length > 1 ? "prices.lowestNow" : "prices.latest")}
        </Text>
        <Row isWrapping align="baseline" style={{ columnGap: 8 }}>
          <Text variant="title" isTabular>
            {formatUnitPrice(lowest)}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t("prices.atStore", { store: lowest.storeName })}
          </Text>
        </Row>
      </Column>
      <LineChart
        description={[t("prices.chart.label"), ...descriptions].join(" ")}
        seriesList={seriesList}
        highlightedId={highlightedStoreId}
        formatValue={formatMoney}
      />
      {periods.length > 1 ? (
        <SegmentedControl
          label={t("prices.chart.period")}
          options={periods.map((value) => ({ value, label: t(`prices.chart.periods.${value}`) }))}
          value={period}
          onChange={setSelectedPeriod}
        />
      ) : null}
    </Card>
  );
}
