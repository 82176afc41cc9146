import { useState } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { FieldError } from "@components/forms/FieldError";
import { SwitchRow } from "@components/forms/SwitchRow";
import { RowGroup } from "@components/layout/RowGroup";
import { SheetContent } from "@components/layout/SheetContent";
import { StoreField } from "@components/stores/StoreField";

import { ReviewedPriceRow } from "./ReviewedPriceRow";
import { StockItemChips } from "./StockItemChips";
import { useFinishTrip } from "../hooks/useFinishTrip";
import { useTripReviewForm, type TripReviewSubject } from "../hooks/useTripReviewForm";

/** Shows the prices for correction and offers the stock. `entries` are the ticked items. */
export function TripReviewForm(subject: TripReviewSubject) {
  const { t } = useTranslation();
  const { list, entries } = subject;
  const { finishTrip, isFinishing } = useFinishTrip();
  const { control, handleSubmit, selectStore, markPriceTyped } = useTripReviewForm(subject);
  const { errors } = useFormState({ control });
  const [prices, storeName] = useWatch({ control, name: ["prices", "storeName"] });
  const recordsPrices = useController({ control, name: "recordsPrices" }).field;
  const addsToStock = useController({ control, name: "addsToStock" }).field;
  const stockItemIds = useController({ control, name: "stockItemIds" }).field;

  const hasPrices = prices.some(({ text }) => text.trim() !== "");
  // The store comes first, unless appearing there would move the price that is being typed.
  const [hadPricesAtFirst] = useState(hasPrices);
  const stockedCount = addsToStock.value ? stockItemIds.value.length : 0;
  const submitReview = handleSubmit((review) => finishTrip({ ...review, listId: list.id }));

  const storeField = (
    <StoreField value={storeName} error={errors.storeName?.message} onChange={selectStore} />
  );
  const footer = (
    <>
      {/* The field in error can be scrolled out of view on a long trip. */}
      {recordsPrices.value && (errors.prices || errors.storeName) ? (
        <FieldError
          error={t(errors.prices ? "lists.finish.priceError" : "lists.finish.storeError")}
        />
      ) : null}
      <Button
        label={t(stockedCount > 0 ? "lists.finish.confirmAndStock" : "lists.finish.confirm")}
        isBusy={isFinishing}
        onPress={submitReview}
      />
    </>
  );

  return (
    <SheetContent
      title={t("lists.finish.title")}
      subtitle={t("lists.itemCount", { count: entries.length })}
      hasUnsavedChanges={prices.some(({ isTyped }) => isTyped)}
      footer={footer}
    >
      <RowGroup>
        <SwitchRow
          label={t("lists.finish.recordPrices")}
          description={t("lists.finish.recordPricesHint")}
          value={recordsPrices.value}
          onChange={recordsPrices.onChange}
        />
      </RowGroup>
      {recordsPrices.value ? (
        <>
          {hadPricesAtFirst ? storeField : null}
          <RowGroup>
            {entries.map((entry, index) => (
              <ReviewedPriceRow
                key={entry.id}
                control={control}
                index={index}
                entry={entry}
                hasStore={storeName.trim() !== ""}
                onTyped={() => markPriceTyped(index)}
              />
            ))}
          </RowGroup>
          {hasPrices && !hadPricesAtFirst ? storeField : null}
        </>
      ) : null}
      <RowGroup>
        <SwitchRow
          label={t("lists.finish.putInStock")}
          description={
            stockedCount > 0 ? t("lists.finish.putInStockHint", { count: stockedCount }) : null
          }
          value={addsToStock.value}
          onChange={addsToStock.onChange}
        />
        {addsToStock.value && entries.length > 1 ? (
          <StockItemChips
            entries={entries}
            value={stockItemIds.value}
            onChange={stockItemIds.onChange}
          />
        ) : null}
      </RowGroup>
    </SheetContent>
  );
}
