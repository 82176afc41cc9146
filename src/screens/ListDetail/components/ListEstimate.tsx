import { useTranslation } from "react-i18next";

import { Text } from "@components/typography/Text";
import type { ListEntry } from "@domain/shopping/listEntry";
import { calculateListTotal } from "@domain/shopping/listTotals";
import { useFormatters } from "@hooks/useFormatters";

export function ListEstimate({ entries }: { entries: readonly ListEntry[] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totalCents, unpricedCount } = calculateListTotal(entries);
  const hasEstimate = unpricedCount < entries.length;

  const details = [
    t("lists.itemCount", { count: entries.length }),
    hasEstimate && t("lists.estimate", { total: formatMoney(totalCents) }),
    hasEstimate && unpricedCount > 0 && t("lists.unpriced", { count: unpricedCount }),
  ];

  return (
    <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
      {details.filter(Boolean).join(" · ")}
    </Text>
  );
}
