import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useProfile } from "@contexts/ProfileContext";
import { createQuantityFieldSchema } from "@domain/input/fieldSchemas";
import { divideQuantity, isCounted, subtractQuantity } from "@domain/stock/quantity";
import type { StockItem } from "@domain/stock/stockItem";
import { useFormatters } from "@hooks/useFormatters";
import { useStockActions } from "@hooks/useStockActions";

import { Button } from "../../buttons/Button";
import { ButtonRow } from "../../buttons/ButtonRow";
import { ChipSelect } from "../../forms/ChipSelect";
import { QuantityField } from "../../forms/QuantityField";
import { RowGroup } from "../../layout/RowGroup";
import { useCloseSheet } from "../../layout/Sheet";
import { SheetContent } from "../../layout/SheetContent";
import { LiveText } from "../../typography/LiveText";

const FRACTIONS = [
  { name: "quarter", divisor: 4 },
  { name: "half", divisor: 2 },
  { name: "all", divisor: 1 },
] as const;

export function PartialUseForm({ item, onBack }: { item: StockItem; onBack: () => void }) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatDecimalInput, formatQuantity } = useFormatters();
  const closeSheet = useCloseSheet();
  const { consumePart } = useStockActions();
  const [isSaving, setIsSaving] = useState(false);
  const quantitySchema = createQuantityFieldSchema(language);
  const formatFraction = (divisor: number) =>
    formatDecimalInput(divideQuantity(item.quantity, divisor));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ quantity: quantitySchema })),
    defaultValues: { quantity: isCounted(item) ? "1" : formatFraction(2) },
  });
  const { field, fieldState } = useController({ control, name: "quantity" });
  const remainder = subtractQuantity(
    item.quantity,
    quantitySchema.safeParse(field.value).data ?? "0",
  );

  function saveUsedQuantity({ quantity }: { quantity: string }) {
    setIsSaving(true);
    consumePart(item, quantity, { onSuccess: closeSheet, onError: () => setIsSaving(false) });
  }

  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={t("common.actions.back")} onPress={onBack} />
      <Button
        label={t("stock.partialUse.confirm")}
        isBusy={isSaving}
        onPress={handleSubmit(saveUsedQuantity)}
      />
    </ButtonRow>
  );

  return (
    <SheetContent
      title={t("stock.partialUse.title")}
      subtitle={`${item.name} · ${formatQuantity(item.quantity, item.unit)}`}
      footer={footer}
    >
      <RowGroup>
        <QuantityField
          value={field.value}
          unit={item.unit}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </RowGroup>
      <ChipSelect
        label={t("stock.partialUse.title")}
        options={FRACTIONS.map(({ name, divisor }) => ({
          value: formatFraction(divisor),
          label: t(`stock.partialUse.${name}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <LiveText color="textSecondary">
        {remainder === "0"
          ? t("stock.partialUse.nothingLeft")
          : t("stock.partialUse.remainder", { quantity: formatQuantity(remainder, item.unit) })}
      </LiveText>
    </SheetContent>
  );
}
