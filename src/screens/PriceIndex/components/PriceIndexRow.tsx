import { useNavigation } from "@react-navigation/native";

import { Column } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { PricedProductThumbnail } from "@components/prices/PricedProductThumbnail";
import { Text } from "@components/typography/Text";
import { useFormatters } from "@hooks/useFormatters";
import { usePriceFormatters } from "@hooks/usePriceFormatters";
import { useToday } from "@hooks/useToday";
import type { PriceIndexEntry } from "@workflows/shopping/readPrices";

export function PriceIndexRow({ entry }: { entry: PriceIndexEntry }) {
  const navigation = useNavigation();
  const today = useToday();
  const { formatRelativeDay } = useFormatters();
  const { formatUnitPrice, formatPricePerMeasure } = usePriceFormatters();
  const { barcode, name, summary, currentPrices } = entry;
  const [lowest] = currentPrices;
  if (!lowest) return null;
  const pricePerMeasure = formatPricePerMeasure(lowest, summary?.packSize);

  return (
    <ListRow
      leading={<PricedProductThumbnail product={entry} summary={summary} />}
      title={name}
      subtitle={`${lowest.storeName} · ${formatRelativeDay(lowest.date, today)}`}
      value={
        <Column align="flex-end">
          <Text variant="bodyStrong" isTabular>
            {formatUnitPrice(lowest)}
          </Text>
          {pricePerMeasure ? (
            <Text variant="caption" color="textSecondary">
              {pricePerMeasure}
            </Text>
          ) : null}
        </Column>
      }
      onPress={() => navigation.navigate("Prices", { barcode, name })}
    />
  );
}
