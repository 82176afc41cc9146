import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@components/buttons/Button";
import { FormTextField } from "@components/forms/FormTextField";
import { SwitchRow } from "@components/forms/SwitchRow";
import { RowGroup } from "@components/layout/RowGroup";
import { useCloseSheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { nameFieldSchema } from "@domain/input/fieldSchemas";
import { findStoreByName, type StoreSummary } from "@domain/prices/store";
import { useSaveStoreMutation } from "@hooks/stores";

type StoreFormProps = {
  /** Without it, the form adds a store. */
  store?: StoreSummary;
  stores: StoreSummary[];
  onDelete: (store: StoreSummary) => void;
};

export function StoreForm({ store, stores, onDelete }: StoreFormProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const saveStore = useSaveStoreMutation();

  const otherStores = stores.filter(({ id }) => id !== store?.id);
  const storeFormSchema = z.object({
    name: nameFieldSchema.refine(
      (name) => !findStoreByName(otherStores, name),
      t("prices.stores.nameTaken"),
    ),
    isFavourite: z.boolean(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(storeFormSchema),
    defaultValues: { name: store?.name ?? "", isFavourite: store?.isFavourite ?? false },
  });
  const { isDirty } = useFormState({ control });
  const isFavourite = useController({ control, name: "isFavourite" }).field;
  const submitStore = handleSubmit((values) =>
    saveStore.mutate({ ...values, id: store?.id }, { onSuccess: closeSheet }),
  );

  return (
    <SheetContent
      title={t(store ? "prices.stores.edit" : "prices.stores.new")}
      hasUnsavedChanges={isDirty}
      footer={
        <Button
          label={t("common.actions.save")}
          isBusy={saveStore.isPending}
          onPress={submitStore}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("prices.stores.name")}
        autoCapitalize="words"
        autoFocus={!store}
        returnKeyType="done"
        onSubmitEditing={() => void submitStore()}
      />
      <RowGroup>
        <SwitchRow
          label={t("prices.stores.favourite")}
          value={isFavourite.value}
          onChange={isFavourite.onChange}
        />
      </RowGroup>
      {store ? (
        <Button
          variant="dangerPlain"
          size="small"
          icon="trash-can-outline"
          label={t("prices.stores.delete")}
          onPress={() => onDelete(store)}
        />
      ) : null}
    </SheetContent>
  );
}
