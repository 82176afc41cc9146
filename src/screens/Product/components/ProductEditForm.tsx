import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { useCloseSheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { Text } from "@components/typography/Text";
import type { Product } from "@domain/product/product";

import { ProductFields } from "./ProductFields";
import { useProductForm } from "../hooks/useProductForm";

/** The content of the "Edit product" sheet. */
export function ProductEditForm({ product }: { product: Product }) {
  const { t } = useTranslation();
  const form = useProductForm(product, useCloseSheet());

  return (
    <SheetContent
      title={t("product.actions.edit")}
      hasUnsavedChanges={form.isDirty}
      footer={
        <Button label={t("common.actions.save")} isBusy={form.isSaving} onPress={form.save} />
      }
    >
      <ProductFields form={form} />
      {product.facts ? (
        <Text variant="secondary" color="textSecondary">
          {t("product.edit.note")}
        </Text>
      ) : null}
    </SheetContent>
  );
}
