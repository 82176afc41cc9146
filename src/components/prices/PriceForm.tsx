import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "@contexts/ServicesContext";
import { isInStoreBarcode } from "@domain/barcode/barcode";
import { PRICE_UNITS } from "@domain/money/money";
import { priceFormSchema } from "@domain/prices/priceFormSchema";
import type { PriceRecord } from "@domain/prices/priceRecord";
import type { ProductReference } from "@domain/prices/productKey";
import { useDeletePriceMutation, useRecordPriceMutation } from "@hooks/prices";
import { usePriceFormatters } from "@hooks/usePriceFormatters";
import { useToday } from "@hooks/useToday";

import { PriceField } from "./PriceField";
import { Button } from "../buttons/Button";
import { DateField } from "../forms/DateField";
import { FormTextField } from "../forms/FormTextField";
import { SegmentedControl } from "../forms/SegmentedControl";
import { RowGroup } from "../layout/RowGroup";
import { useCloseSheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";
import { StoreField } from "../stores/StoreField";

type PriceFormProps = {
  product?: ProductReference;
  record?: PriceRecord;
  initialValues: Pick<PriceRecord, "priceUnit" | "storeName" | "date">;
};

export function PriceForm({ product, record, initialValues }: PriceFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const { generateId } = useServices();
  const { formatPriceInput } = usePriceFormatters();
  const recordPrice = useRecordPriceMutation();
  const deletePrice = useDeletePriceMutation();
  // Fixed for the life of the form, so that a double tap on Save writes one record.
  const [recordId] = useState(() => record?.id ?? generateId());

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: {
      name: product?.name ?? "",
      price: formatPriceInput(record?.priceCents),
      priceUnit: initialValues.priceUnit,
      storeName: initialValues.storeName,
      date: initialValues.date,
    },
  });
  const { dirtyFields } = useFormState({ control });
  const selectedUnit = useWatch({ control, name: "priceUnit" });
  const barcode = product?.barcode ?? null;
  const canBeWeighed = !barcode || isInStoreBarcode(barcode) || initialValues.priceUnit !== "pcs";

  const savePrice = handleSubmit(({ name, price, ...values }) =>
    recordPrice.mutate(
      { ...values, id: recordId, product: { barcode, name }, priceCents: price },
      { onSuccess: closeSheet },
    ),
  );

  return (
    <SheetContent
      title={t(record ? "prices.correct" : "prices.record")}
      subtitle={product?.name}
      hasUnsavedChanges={Boolean(dirtyFields.price || dirtyFields.name)}
      footer={
        <Button
          label={t("common.actions.save")}
          isBusy={recordPrice.isPending}
          onPress={savePrice}
        />
      }
    >
      {product ? null : (
        <FormTextField control={control} name="name" label={t("prices.productName")} autoFocus />
      )}
      <PriceField
        control={control}
        name="price"
        label={t(`prices.field.${selectedUnit}`)}
        autoFocus={Boolean(product) && !record}
      />
      {canBeWeighed ? (
        <Controller
          control={control}
          name="priceUnit"
          render={({ field }) => (
            <SegmentedControl
              label={t("prices.priceUnit")}
              options={PRICE_UNITS.map((value) => ({ value, label: t(`prices.units.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ) : null}
      <Controller
        control={control}
        name="storeName"
        render={({ field, fieldState }) => (
          <StoreField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <RowGroup>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField
              label={t("common.fields.date")}
              value={field.value}
              maximumDate={today}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {record && product ? (
        <Button
          variant="dangerPlain"
          size="small"
          icon="trash-can-outline"
          label={t("prices.delete")}
          onPress={() => deletePrice.mutate({ ...record, product }, { onSuccess: closeSheet })}
        />
      ) : null}
    </SheetContent>
  );
}
