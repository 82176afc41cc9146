import { useTranslation } from "react-i18next";

import { ListRow } from "@components/layout/ListRow";
import { Icon } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import type { PriceRecord } from "@domain/prices/priceRecord";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

export function PriceHistoryRow({ record, onPress }: { record: PriceRecord; onPress: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatMoney, formatRelativeDay } = useFormatters();

  return (
    <ListRow
      title={formatRelativeDay(record.date, today)}
      subtitle={record.storeName}
      value={
        <Text variant="bodyStrong" isTabular>
          {formatMoney(record.priceCents)}
        </Text>
      }
      trailing={<Icon name="pencil-outline" size={20} color="textSecondary" />}
      accessibilityHint={t("prices.correctHint")}
      onPress={onPress}
    />
  );
}
