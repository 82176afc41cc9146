import coin from "@iconify-icons/fluent-emoji-flat/coin";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { rankCurrentPrices } from "@domain/prices/priceComparison";
import type { ProductReference } from "@domain/prices/productKey";
import { useProductPricesQuery } from "@hooks/prices";
import { useFormatters } from "@hooks/useFormatters";
import { usePriceFormatters } from "@hooks/usePriceFormatters";
import { useToday } from "@hooks/useToday";

import { ListRow } from "../layout/ListRow";
import { RowGroup } from "../layout/RowGroup";
import { Thumbnail } from "../media/Thumbnail";

/** The lowest current price, leading to the history. Renders nothing without a record. */
export function ProductPriceCard({ barcode, name }: ProductReference) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatRelativeDay } = useFormatters();
  const { formatUnitPrice, formatPricePerMeasure } = usePriceFormatters();
  const { data } = useProductPricesQuery({ barcode, name });

  const currentPrices = rankCurrentPrices(data?.records ?? []);
  const [lowest] = currentPrices;
  if (!lowest) return null;

  const details = [
    currentPrices.length > 1 ? t("prices.lowestOf", { count: currentPrices.length }) : null,
    formatPricePerMeasure(lowest, data?.summary?.packSize),
    formatRelativeDay(lowest.date, today),
  ];

  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail illustration={coin} />}
        title={t("prices.priceAtStore", {
          price: formatUnitPrice(lowest),
          store: lowest.storeName,
        })}
        subtitle={details.filter(Boolean).join(" · ")}
        hasChevron
        onPress={() => navigation.navigate("Prices", { barcode, name })}
      />
    </RowGroup>
  );
}
