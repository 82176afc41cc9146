import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DATE_TYPES } from "@data/vocabulary";

import type { StockForm } from "./useStockForm";
import { Button } from "../../buttons/Button";
import { ButtonRow } from "../../buttons/ButtonRow";
import { FoodPicker } from "../../food/FoodPicker";
import { FormTextField } from "../../forms/FormTextField";
import { SegmentedControl } from "../../forms/SegmentedControl";

type DetailFieldsProps = { form: StockForm; includesName: boolean; removeButton: ReactNode };

/** The fields that most items never need. They stay collapsed unless one is invalid. */
export function DetailFields({ form, includesName, removeButton }: DetailFieldsProps) {
  const { t } = useTranslation();
  const { control, errors, draft, applyChoices } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = Boolean((includesName && errors.name) || errors.brand || errors.lot);

  if (!isExpanded && !hasError) {
    return (
      <ButtonRow>
        <Button
          variant="plain"
          size="small"
          icon="chevron-down"
          label={t("stock.editor.moreDetails")}
          onPress={() => setIsExpanded(true)}
        />
        {removeButton}
      </ButtonRow>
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
      {removeButton}
    </>
  );
}
