import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FoodPicker } from "@components/food/FoodPicker";
import { CategorySelect } from "@components/forms/CategorySelect";
import { FormTextField } from "@components/forms/FormTextField";
import { RowGroup } from "@components/layout/RowGroup";

import type { ProductForm } from "../hooks/useProductForm";

export function ProductFields({ form }: { form: ProductForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const [category, foodId] = useWatch({ control, name: ["category", "foodId"] });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("common.fields.name")}
        onChangeText={form.suggestFromName}
      />
      <FormTextField
        control={control}
        name="brand"
        label={t("product.manual.optionalBrand")}
        autoCapitalize="words"
      />
      <CategorySelect value={category} onChange={form.selectCategory} />
      <RowGroup>
        <FoodPicker value={foodId} onChange={form.selectFood} />
      </RowGroup>
    </>
  );
}
