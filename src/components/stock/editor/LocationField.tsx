import { useTranslation } from "react-i18next";

import { STORAGE_LOCATIONS } from "@data/vocabulary";
import { getDueDate } from "@domain/expiry/expiryState";
import { getFreezerDate } from "@domain/stock/revision";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import type { StockForm } from "./useStockForm";
import { Button } from "../../buttons/Button";
import { Notice } from "../../feedback/Notice";
import { SegmentedControl } from "../../forms/SegmentedControl";

/** Freezing moves an estimate by itself. It only offers to move a date that the user set. */
function FreezerOffer({ form: { draft, baseDraft, applyChoices } }: { form: StockForm }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isEnteringFreezer = draft.location === "freezer" && baseDraft.location !== "freezer";
  const expiryDate = getFreezerDate({ ...draft, useWithinDate: baseDraft.useWithinDate }, today);
  if (!isEnteringFreezer || draft.isDateEstimated || expiryDate === null) return null;

  const date = formatDate(expiryDate, today);
  return (
    <Notice tone="primary" icon="snowflake" title={t("stock.editor.freezerOffer", { date })}>
      <Button
        size="small"
        label={t("stock.editor.acceptFreezerDate", { date })}
        onPress={() => applyChoices({ acceptsFreezerDate: true })}
      />
    </Notice>
  );
}

function ThawNotice({ form: { draft } }: { form: StockForm }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const dueDate = getDueDate(draft);
  if (draft.thawedDate === null || dueDate === null) return null;
  return (
    <Notice
      tone="warning"
      icon="snowflake-melt"
      title={t("stock.editor.thawed")}
      message={t("stock.editor.useWithin", { date: formatDate(dueDate, today) })}
    />
  );
}

export function LocationField({ form }: { form: StockForm }) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t("stock.location")}
        options={STORAGE_LOCATIONS.map((value) => ({
          value,
          label: t(`common.locations.${value}`),
        }))}
        value={form.draft.location}
        onChange={(location) => form.applyChoices({ location })}
      />
      <FreezerOffer form={form} />
      <ThawNotice form={form} />
    </>
  );
}
