import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { nameFieldSchema } from "@domain/input/fieldSchemas";

import { Button } from "../buttons/Button";
import { FormTextField } from "../forms/FormTextField";
import { SheetContent } from "../layout/SheetContent";

const nameFormSchema = z.object({ name: nameFieldSchema });

type NameFormProps = {
  title: string;
  submitLabel: string;
  initialName?: string;
  isBusy: boolean;
  onSubmit: (name: string) => void;
};

/** The content of a sheet that asks for one name. */
export function NameForm({
  title,
  submitLabel,
  initialName = "",
  isBusy,
  onSubmit,
}: NameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: initialName },
  });
  const { isDirty } = useFormState({ control });
  const submitName = handleSubmit(({ name }) => onSubmit(name));

  return (
    <SheetContent
      title={title}
      hasUnsavedChanges={isDirty}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.fields.name")}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
      />
    </SheetContent>
  );
}
