import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";

import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { Column, Row } from "@components/layout/Flex";
import { ListItemSheet } from "@components/lists/ListItemSheet";
import { PriceField } from "@components/prices/PriceField";
import { Text } from "@components/typography/Text";
import { optionalPriceFieldSchema } from "@domain/input/fieldSchemas";
import { getPriceUnit } from "@domain/money/money";
import type { ListEntry } from "@domain/shopping/listEntry";
import { useUpdateListItemMutation } from "@hooks/listItems";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

const itemPriceSchema = z.object({ price: optionalPriceFieldSchema });

type ItemPriceBarProps = { entry: ListEntry; storeId: string | null; onClose: () => void };

/** Takes the shelf price of one item. A blank field returns to the recorded price, if any. */
export function ItemPriceBar({ entry, storeId, onClose }: ItemPriceBarProps) {
  const { t } = useTranslation();
  const { formatPriceInput, formatPricePrompt } = usePriceFormatters();
  const isCompact = useIsCompactLayout();
  const { mutate: updateItem } = useUpdateListItemMutation(entry.id);
  const [isEditingItem, setIsEditingItem] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(itemPriceSchema),
    defaultValues: { price: formatPriceInput(entry.price?.unitPriceCents) },
  });
  const fieldLabel = t(`prices.field.${getPriceUnit(entry.unit)}`);

  const savePrice = handleSubmit(({ price }) =>
    updateItem({ estUnitPriceCents: price, priceStoreId: storeId }, { onSuccess: onClose }),
  );

  return (
    <>
      <Row>
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {entry.name}
          </Text>
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatPricePrompt(entry)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t("lists.item.edit")}
          onPress={() => {
            Keyboard.dismiss();
            setIsEditingItem(true);
          }}
        />
        <IconButton
          variant="plain"
          icon="close"
          label={t("common.actions.cancel")}
          onPress={onClose}
        />
      </Row>
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <PriceField
            control={control}
            name="price"
            label={fieldLabel}
            isLabelHidden
            autoFocus
            submitBehavior="submit"
            onSubmitEditing={() => void savePrice()}
          />
        </Column>
        {isCompact ? (
          <IconButton
            variant="primary"
            icon="check"
            label={t("common.actions.save")}
            onPress={savePrice}
          />
        ) : (
          <Button label={t("common.actions.save")} onPress={savePrice} />
        )}
      </Row>
      {isEditingItem ? <ListItemSheet entry={entry} onClose={onClose} /> : null}
    </>
  );
}
