import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import type { StockForm } from "./useStockForm";
import { QuantityField } from "../../forms/QuantityField";
import { SwitchRow } from "../../forms/SwitchRow";
import { RowGroup } from "../../layout/RowGroup";

export function AmountFields({ form: { control, draft, applyChoices } }: { form: StockForm }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { field: quantity, fieldState } = useController({ control, name: "quantity" });
  const { field: unit } = useController({ control, name: "unit" });
  const openedLimit = draft.openedDate && !draft.thawedDate ? draft.useWithinDate : null;

  return (
    <RowGroup>
      <QuantityField
        value={quantity.value}
        unit={unit.value}
        error={fieldState.error?.message}
        onChange={quantity.onChange}
        onUnitChange={unit.onChange}
      />
      <SwitchRow
        label={t("stock.editor.opened")}
        description={
          openedLimit && t("stock.editor.useWithin", { date: formatDate(openedLimit, today) })
        }
        value={draft.openedDate !== null}
        onChange={(isOpened) => applyChoices({ isOpened })}
      />
    </RowGroup>
  );
}
