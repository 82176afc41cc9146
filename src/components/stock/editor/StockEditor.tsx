import { useState } from "react";
import { useTranslation } from "react-i18next";

import { countPacks } from "@domain/stock/quantity";
import { hasPlaceholderName, type StockItem } from "@domain/stock/stockItem";
import { getAddedDate } from "@domain/stock/suggestion";
import { useFormatters } from "@hooks/useFormatters";
import { useStockActions } from "@hooks/useStockActions";
import { useToday } from "@hooks/useToday";

import { AmountFields } from "./AmountFields";
import { DetailFields } from "./DetailFields";
import { ExpiryFields } from "./ExpiryFields";
import { LocationField } from "./LocationField";
import { NameField } from "./NameField";
import { PartialUseForm } from "./PartialUseForm";
import { SavedItemLinks } from "./SavedItemLinks";
import type { StockEditorTarget } from "./StockEditorTarget";
import { useSaveStockDraft } from "./useSaveStockDraft";
import { useStockForm, type StockForm } from "./useStockForm";
import { Button } from "../../buttons/Button";
import { ButtonRow } from "../../buttons/ButtonRow";
import { useCloseSheet } from "../../layout/Sheet";
import { SheetContent } from "../../layout/SheetContent";
import { ProductThumbnail } from "../../product/ProductThumbnail";

function useSubtitle(target: StockEditorTarget, { draft, stockedItems }: StockForm) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (target.kind === "edit") {
    const date = formatDate(getAddedDate(target.item), today);
    return [draft.brand, t("stock.editor.addedOn", { date })].filter(Boolean).join(" · ");
  }
  const location = stockedItems[0]?.location;
  if (!location) return draft.brand;
  const count = countPacks(stockedItems.filter((item) => item.location === location));
  return t(`stock.editor.alreadyIn.${location}`, { count });
}

function OutcomeButtons({ item, onUsePart }: { item: StockItem; onUsePart: () => void }) {
  const { t } = useTranslation();
  const { consume, discard } = useStockActions();
  const onSuccess = useCloseSheet();
  return (
    <ButtonRow>
      <Button
        variant="dangerSecondary"
        label={t("stock.actions.discard")}
        onPress={() => discard(item, { onSuccess })}
      />
      <Button variant="secondary" label={t("stock.actions.consumePart")} onPress={onUsePart} />
      <Button label={t("stock.actions.consume")} onPress={() => consume(item, { onSuccess })} />
    </ButtonRow>
  );
}

function RemoveButton({ target }: { target: Exclude<StockEditorTarget, { kind: "add" }> }) {
  const { t } = useTranslation();
  const { remove } = useStockActions();
  const closeSheet = useCloseSheet();

  function removeTarget() {
    if (target.kind === "edit") return remove(target.item, { onSuccess: closeSheet });
    target.onRemove();
    closeSheet();
  }

  return (
    <Button
      variant="dangerPlain"
      size="small"
      icon="trash-can-outline"
      label={t(target.kind === "edit" ? "common.actions.delete" : "stock.editor.removeDraft")}
      onPress={removeTarget}
    />
  );
}

export function StockEditor({ target }: { target: StockEditorTarget }) {
  const { t } = useTranslation();
  const form = useStockForm(target);
  const subtitle = useSubtitle(target, form);
  const { mutate: saveDraft, isPending } = useSaveStockDraft(target);
  const [isUsingPart, setIsUsingPart] = useState(false);
  const { draft, baseDraft, hasChanges } = form;
  const isNameTyped = target.kind === "add" && !target.subject;
  const needsName = isNameTyped || hasPlaceholderName(baseDraft);

  if (target.kind === "edit" && isUsingPart) {
    return <PartialUseForm item={target.item} onBack={() => setIsUsingPart(false)} />;
  }

  // Until something is edited, there is nothing to save, so a saved item offers its outcomes.
  const footer =
    target.kind === "edit" && !hasChanges ? (
      <OutcomeButtons item={target.item} onUsePart={() => setIsUsingPart(true)} />
    ) : (
      <Button
        label={t(target.kind === "add" ? "stock.editor.add" : "common.actions.save")}
        isBusy={isPending}
        onPress={() => form.submitDraft(saveDraft)}
      />
    );

  return (
    <SheetContent
      title={isNameTyped ? t("stock.editor.newItem") : baseDraft.name}
      subtitle={subtitle}
      leading={
        <ProductThumbnail
          barcode={draft.barcode}
          foodId={draft.foodId}
          category={draft.category}
          size={56}
        />
      }
      footer={footer}
      hasUnsavedChanges={hasChanges}
    >
      {needsName ? <NameField form={form} /> : null}
      <LocationField form={form} />
      <AmountFields form={form} />
      <ExpiryFields form={form} />
      {target.kind === "edit" ? (
        <SavedItemLinks item={target.item} isDisabled={hasChanges} />
      ) : null}
      <DetailFields
        form={form}
        includesName={!needsName}
        removeButton={target.kind !== "add" && <RemoveButton target={target} />}
      />
    </SheetContent>
  );
}
