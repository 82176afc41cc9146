import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SeriesKey } from "@components/charts/SeriesKey";
import { Badge } from "@components/feedback/Badge";
import { Row } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Text } from "@components/typography/Text";
import { useTheme } from "@contexts/ThemeContext";
import type { PriceRecord } from "@domain/prices/priceRecord";
import type { PackSize } from "@domain/product/productFacts";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { usePriceFormatters } from "@hooks/usePriceFormatters";
import { useToday } from "@hooks/useToday";

type StorePriceRowsProps = {
  /** Lowest first. A row's index is the style of its series on the chart. */
  currentPrices: PriceRecord[];
  packSize: PackSize | null;
  highlightedStoreId?: string;
  onHighlight: (storeId: string | undefined) => void;
};

/** Each store's current price. The rows are also the chart's legend. */
export function StorePriceRows({
  currentPrices,
  packSize,
  highlightedStoreId,
  onHighlight,
}: StorePriceRowsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const today = useToday();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const { formatPricePerMeasure } = usePriceFormatters();
  const hasComparison = currentPrices.length > 1;

  return (
    <RowGroup>
      {currentPrices.map((record, index) => {
        const isLowest = hasComparison && index === 0;
        const isHighlighted = record.storeId === highlightedStoreId;
        const details = [
          formatRelativeDay(record.date, today),
          formatPricePerMeasure(record, packSize),
        ];
        const toggleHighlight = () => onHighlight(isHighlighted ? undefined : record.storeId);
        return (
          <View
            key={record.storeId}
            style={[
              isLowest && { backgroundColor: colors.primaryTint },
              isHighlighted && { backgroundColor: colors.muted },
            ]}
          >
            <ListRow
              leading={<SeriesKey styleIndex={index} />}
              title={record.storeName}
              subtitle={details.filter(Boolean).join(" · ")}
              value={
                <Row
                  gap="sm"
                  justify={isCompact ? "flex-start" : "flex-end"}
                  isWrapping
                  style={{ flexShrink: 1, rowGap: 0 }}
                >
                  {isLowest ? <Badge tone="primarySolid" label={t("prices.lowest")} /> : null}
                  <Text variant="section" isTabular>
                    {formatMoney(record.priceCents)}
                  </Text>
                </Row>
              }
              accessibilityHint={hasComparison ? t("prices.highlightHint") : undefined}
              onPress={hasComparison ? toggleHighlight : undefined}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}
