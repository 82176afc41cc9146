import { useTranslation } from "react-i18next";

import { IconButton } from "@components/buttons/IconButton";
import { ListRow } from "@components/layout/ListRow";
import { EntryWarnings } from "@components/lists/EntryWarnings";
import { ProductThumbnail } from "@components/product/ProductThumbnail";
import { Text } from "@components/typography/Text";
import type { ListEntry } from "@domain/shopping/listEntry";
import { calculateLineCents } from "@domain/shopping/listTotals";
import { useDeleteListItemMutation } from "@hooks/listItems";
import { useIsItemTicked } from "@hooks/listItemTicks";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

type ListEntryRowProps = { entry: ListEntry; onEdit: (itemId: string) => void };

export function ListEntryRow({ entry, onEdit }: ListEntryRowProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { formatMoney } = useFormatters();
  const { formatEntryAmount } = usePriceFormatters();
  const { mutate: deleteItem } = useDeleteListItemMutation();
  const isTicked = useIsItemTicked(entry);
  const { name, barcode, foodId, category } = entry;
  const lineCents = calculateLineCents(entry);
  const details = [formatEntryAmount(entry), isTicked && t("lists.item.inBasket")];

  return (
    <ListRow
      title={name}
      titleColor={isTicked ? "textSecondary" : "text"}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={
        isCompact ? null : (
          <ProductThumbnail barcode={barcode} foodId={foodId} category={category} />
        )
      }
      value={
        lineCents === null ? null : (
          <Text variant="bodyStrong" isTabular>
            {formatMoney(lineCents)}
          </Text>
        )
      }
      action={
        <IconButton
          variant="plain"
          icon="close"
          label={t("lists.item.remove", { name })}
          onPress={() => deleteItem(entry)}
        />
      }
      accessibilityHint={t("lists.item.edit")}
      onPress={() => onEdit(entry.id)}
    >
      <EntryWarnings entry={entry} />
    </ListRow>
  );
}
