import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DATE_TYPES } from "@data/vocabulary";
import { hasPlaceholderName } from "@domain/stock/stockItem";

import type { StockForm } from "./useStockForm";
import { Button } from "../../buttons/Button";
import { FoodPicker } from "../../food/FoodPicker";
import { FormTextField } from "../../forms/FormTextField";
import { SegmentedControl } from "../../forms/SegmentedControl";

type DetailFieldsProps = { form: StockForm; includesName: boolean };

/** The fields that most items never need. They stay collapsed unless one needs attention. */
export function DetailFields({ form, includesName }: DetailFieldsProps) {
  const { t } = useTranslation();
  const { control, errors, draft, baseDraft, applyChoices } = form;
  const [isExpanded, setIsExpanded] = useState(hasPlaceholderName(baseDraft));
  const hasError = Boolean((includesName && errors.name) || errors.brand || errors.lot);

  if (!isExpanded && !hasError) {
    return (
      <Button
        variant="plain"
        size="small"
        icon="chevron-down"
        label={t("stock.editor.moreDetails")}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t("stock.editor.dateType")}
        options={DATE_TYPES.map((value) => ({ value, label: t(`stock.dateTypes.${value}`) }))}
        value={draft.dateType}
        onChange={(dateType) => applyChoices({ dateType })}
      />
      {includesName ? (
        <FormTextField control={control} name="name" label={t("common.fields.name")} />
      ) : null}
      <FormTextField
        control={control}
        name="brand"
        label={t("common.fields.brand")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="lot"
        label={t("stock.editor.lot")}
        placeholder={t("stock.editor.lotPlaceholder")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FoodPicker value={draft.foodId} onChange={(foodId) => applyChoices({ foodId })} />
    </>
  );
}
