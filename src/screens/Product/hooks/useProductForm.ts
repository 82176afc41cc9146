import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { z } from "zod";

import { useProfile } from "@contexts/ProfileContext";
import { FOOD_IDS, type FoodId } from "@data/catalog/foods";
import { LIST_CATEGORIES, type ListCategory } from "@data/vocabulary";
import { identifyName } from "@domain/catalog/identifyName";
import {
  MAX_NAME_LENGTH,
  nameFieldSchema,
  optionalTextFieldSchema,
} from "@domain/input/fieldSchemas";
import { findCorrectedFields, type Product } from "@domain/product/product";
import { useCorrectProductMutation } from "@hooks/products";

const productFormSchema = z.object({
  name: nameFieldSchema,
  brand: optionalTextFieldSchema,
  category: z.enum(LIST_CATEGORIES),
  foodId: z.enum(FOOD_IDS).nullable(),
});

const USER_CHOICE = { shouldDirty: true, shouldTouch: true };

export type ProductForm = ReturnType<typeof useProductForm>;

/** The form of a manual product and of a correction. A failed save keeps its values. */
export function useProductForm(product: Product, onSaved?: () => void) {
  const { barcode, name, brand, category, foodId } = product;
  const { language } = useProfile();
  const { mutate, isPending } = useCorrectProductMutation(barcode);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: { name: name ?? "", brand: brand ?? "", category, foodId },
  });
  const { isDirty, touchedFields } = useFormState({ control });

  /** A product without a name takes its category and food from the typed one, until chosen. */
  function suggestFromName(typedName: string) {
    if (name !== null || typedName.length > MAX_NAME_LENGTH) return;
    const suggestion = identifyName(typedName, language);
    if (!touchedFields.category) setValue("category", suggestion.category);
    if (!touchedFields.foodId) setValue("foodId", suggestion.foodId);
  }

  const save = handleSubmit((identity) => {
    // A suggestion that the user left alone is not stored, so the provider's data can replace it.
    const baseline = name === null ? { ...product, ...identifyName(identity.name) } : product;
    mutate(findCorrectedFields(baseline, identity), { onSuccess: onSaved });
  });

  return {
    control,
    isDirty,
    isSaving: isPending,
    save,
    suggestFromName,
    selectCategory: (value: ListCategory) => setValue("category", value, USER_CHOICE),
    selectFood: (value: FoodId | null) => setValue("foodId", value, USER_CHOICE),
  };
}
