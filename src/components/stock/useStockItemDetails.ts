import { useTranslation } from "react-i18next";

import { getDueDate } from "@domain/expiry/expiryState";
import type { StockItem } from "@domain/stock/stockItem";
import { getAddedDate } from "@domain/stock/suggestion";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

const NO_BREAK_SPACE = "\u00a0";

/** A row's second line: "4 · use by 12 Jan", or with `showsLocation` "Fridge · 4 · opened". */
export function useStockItemDetails(item: StockItem, showsLocation: boolean): string {
  const { t } = useTranslation();
  const { formatDate, formatQuantity, formatRelativeDay } = useFormatters();
  const today = useToday();

  function describeDate(): string | null {
    const dueDate = getDueDate(item);
    const shortDate = formatDate(dueDate ?? getAddedDate(item), today);
    const date = shortDate.replaceAll(" ", NO_BREAK_SPACE);
    if (dueDate === null) return t("stock.row.added", { date });
    if (dueDate === item.useWithinDate) return t("stock.row.useWithin", { date });
    if (item.isDateEstimated) return t("stock.row.estimated", { date });
    const isDateInBadge = formatRelativeDay(dueDate, today) === shortDate;
    return isDateInBadge ? null : t(`stock.row.${item.dateType}`, { date });
  }

  const parts = [
    showsLocation && t(`common.locations.${item.location}`),
    formatQuantity(item.quantity, item.unit),
    item.thawedDate !== null && t("stock.row.thawed"),
    item.thawedDate === null && item.openedDate !== null && t("stock.row.opened"),
    !showsLocation && describeDate(),
  ];
  return parts.filter(Boolean).join(" · ");
}
