import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import { getPriceUnit } from "@domain/money/money";
import type { ListEntry } from "@domain/shopping/listEntry";
import { createListItemFormSchema } from "@domain/shopping/listItemFormSchema";
import { useDeleteListItemMutation, useUpdateListItemMutation } from "@hooks/listItems";
import { useFormatters } from "@hooks/useFormatters";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { CategorySelect } from "../forms/CategorySelect";
import { FormTextField } from "../forms/FormTextField";
import { QuantityField } from "../forms/QuantityField";
import { RowGroup } from "../layout/RowGroup";
import { Sheet, useCloseSheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";
import { PriceField } from "../prices/PriceField";

function ListItemForm({ entry }: { entry: ListEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const { language } = useProfile();
  const { formatDecimalInput } = useFormatters();
  const { formatPriceInput } = usePriceFormatters();
  const updateItem = useUpdateListItemMutation(entry.id);
  const { mutate: deleteItem } = useDeleteListItemMutation();

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createListItemFormSchema(language)),
    defaultValues: {
      name: entry.name,
      quantity: formatDecimalInput(entry.quantity),
      unit: entry.unit,
      price: formatPriceInput(entry.estUnitPriceCents),
      category: entry.category,
    },
  });
  const { isDirty } = useFormState({ control });
  const quantity = useController({ control, name: "quantity" });
  const unit = useController({ control, name: "unit" }).field;
  const category = useController({ control, name: "category" }).field;

  const priceUnit = getPriceUnit(unit.value);
  const hasRecordedPrice =
    entry.estUnitPriceCents === null && priceUnit === getPriceUnit(entry.unit);
  const { barcode, name } = entry;

  const saveItem = handleSubmit((values) => {
    const changes = {
      quantity: values.quantity,
      unit: values.unit,
      ...(values.name !== entry.name && { name: values.name }),
      ...(values.category !== entry.category && { category: values.category }),
      ...(values.price !== entry.estUnitPriceCents && {
        estUnitPriceCents: values.price,
        priceStoreId: null,
      }),
    };
    updateItem.mutate(changes, { onSuccess: closeSheet });
  });

  return (
    <SheetContent
      title={t("lists.item.edit")}
      hasUnsavedChanges={isDirty}
      footer={
        <Button label={t("common.actions.save")} isBusy={updateItem.isPending} onPress={saveItem} />
      }
    >
      <FormTextField control={control} name="name" label={t("common.fields.name")} />
      <RowGroup>
        <QuantityField
          value={quantity.field.value}
          unit={unit.value}
          error={quantity.fieldState.error?.message}
          onChange={quantity.field.onChange}
          onUnitChange={unit.onChange}
        />
      </RowGroup>
      <PriceField
        control={control}
        name="price"
        label={t(`lists.item.estimatedPrice.${priceUnit}`)}
        placeholder={formatPriceInput(hasRecordedPrice ? entry.price?.unitPriceCents : null)}
      />
      <CategorySelect value={category.value} onChange={category.onChange} />
      <ButtonRow>
        {barcode ? (
          <Button
            variant="secondary"
            size="small"
            label={t("lists.item.viewProduct")}
            isDisabled={isDirty}
            onPress={() => navigation.navigate("Product", { barcode })}
          />
        ) : null}
        <Button
          variant="secondary"
          size="small"
          label={t("lists.item.priceHistory")}
          isDisabled={isDirty}
          onPress={() => navigation.navigate("Prices", { barcode, name })}
        />
        <Button
          variant="dangerSecondary"
          size="small"
          label={t("lists.item.removeFromList")}
          onPress={() => {
            closeSheet();
            deleteItem(entry);
          }}
        />
      </ButtonRow>
    </SheetContent>
  );
}

export function ListItemSheet({ entry, onClose }: { entry: ListEntry; onClose: () => void }) {
  return (
    <Sheet onClose={onClose}>
      <ListItemForm entry={entry} />
    </Sheet>
  );
}
