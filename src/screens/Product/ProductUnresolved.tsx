import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { UnsavedChangesGuard } from "@components/feedback/UnsavedChangesGuard";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { SectionHeader } from "@components/layout/SectionHeader";
import { StackHeader } from "@components/layout/StackHeader";
import { ProductRecallNotice } from "@components/recalls/ProductRecallNotice";
import { Text } from "@components/typography/Text";
import { getPrintedBarcode } from "@domain/barcode/barcode";
import type { LookupState } from "@domain/product/lookupState";
import type { Product } from "@domain/product/product";

import { LookupNotice } from "./components/LookupNotice";
import { ProductFields } from "./components/ProductFields";
import { RecallAndStatus } from "./components/RecallAndStatus";
import { useProductForm } from "./hooks/useProductForm";
import { ProductLoading } from "./ProductLoading";

type ProductUnresolvedProps = {
  product: Product;
  lookupState: Exclude<LookupState, "found">;
  onRetry: () => void;
};

/** A barcode with no facts and no name: says why, and offers the manual form. */
export function ProductUnresolved({ product, lookupState, onRetry }: ProductUnresolvedProps) {
  const { t } = useTranslation();
  const form = useProductForm(product);
  // A recall is known from the barcode alone, so it does not wait for the lookup.
  const recallSubject = { barcode: product.barcode, name: null, brand: null };

  // A retry must not hide what the user is typing.
  if (lookupState === "loading" && !form.isDirty) {
    return (
      <ProductLoading>
        <ProductRecallNotice subject={recallSubject} />
      </ProductLoading>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={
            <Text role="heading" variant="large" isTabular maxFontSizeMultiplier={1.1}>
              {getPrintedBarcode(product.barcode)}
            </Text>
          }
          actions={<OfflineChip hasRequestFailed={lookupState === "offline"} />}
        />
      }
      footer={
        <Button
          label={t("product.actions.saveManual")}
          isBusy={form.isSaving}
          onPress={form.save}
        />
      }
    >
      <ScrollContent>
        <RecallAndStatus subject={recallSubject}>
          <LookupNotice lookupState={lookupState} onRetry={onRetry} />
        </RecallAndStatus>
        <SectionHeader title={t("product.manual.title")} />
        <ProductFields form={form} />
      </ScrollContent>
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty} />
    </Screen>
  );
}
