import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Column } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { PricedProductThumbnail } from "@components/prices/PricedProductThumbnail";
import { Text } from "@components/typography/Text";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { usePriceFormatters } from "@hooks/usePriceFormatters";
import { useToday } from "@hooks/useToday";
import type { PriceIndexEntry } from "@workflows/shopping/readPrices";

export function PriceIndexRow({ entry }: { entry: PriceIndexEntry }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const navigation = useNavigation();
  const today = useToday();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const { formatPricePerMeasure } = usePriceFormatters();
  const { barcode, name, summary, currentPrices } = entry;
  const [lowest] = currentPrices;
  if (!lowest) return null;
  const caption =
    lowest.priceUnit === "pcs"
      ? formatPricePerMeasure(lowest, summary?.packSize)
      : t(`prices.units.${lowest.priceUnit}`);

  return (
    <ListRow
      leading={<PricedProductThumbnail product={entry} summary={summary} />}
      title={name}
      subtitle={`${lowest.storeName} · ${formatRelativeDay(lowest.date, today)}`}
      value={
        <Column align={isCompact ? "flex-start" : "flex-end"}>
          <Text variant="bodyStrong" isTabular>
            {formatMoney(lowest.priceCents)}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </Column>
      }
      onPress={() => navigation.navigate("Prices", { barcode, name })}
    />
  );
}
