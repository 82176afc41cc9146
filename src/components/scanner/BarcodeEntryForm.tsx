import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";

import { Button } from "@components/buttons/Button";
import { TextField } from "@components/forms/TextField";
import { Column } from "@components/layout/Flex";
import { Icon } from "@components/media/Icon";
import { parseTypedBarcode } from "@domain/barcode/barcodeInput";

const formSchema = z.object({
  code: z.string().refine((code) => parseTypedBarcode(code).status === "valid"),
});

type BarcodeEntryFormProps = {
  autoFocus?: boolean;
  isLabelHidden?: boolean;
  onBarcode: (barcode: string) => void;
};

/** A wrong check digit is a warning only: the provider holds products under such codes. */
export function BarcodeEntryForm({ autoFocus, isLabelHidden, onBarcode }: BarcodeEntryFormProps) {
  const { t } = useTranslation();
  const { control, clearErrors, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
    reValidateMode: "onSubmit",
  });
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({ control, name: "code" });
  const typedBarcode = parseTypedBarcode(value);
  const errorCode = invalid && typedBarcode.status !== "valid" ? typedBarcode.status : null;

  function acceptBarcode() {
    if (!("barcode" in typedBarcode)) return;
    Keyboard.dismiss();
    reset();
    onBarcode(typedBarcode.barcode);
  }

  const submitForm = handleSubmit(acceptBarcode);

  return (
    <Column gap="md">
      <TextField
        label={t("scanner.entry.label")}
        placeholder={t("scanner.entry.placeholder")}
        leading={<Icon name="barcode" color="textSecondary" />}
        maxFontSizeMultiplier={1.6}
        value={value}
        error={errorCode ? t(`scanner.entry.errors.${errorCode}`) : undefined}
        isLabelHidden={isLabelHidden}
        autoFocus={autoFocus}
        autoCorrect={false}
        keyboardType="number-pad"
        returnKeyType="search"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
        onChangeText={(text) => {
          clearErrors();
          onChange(text);
        }}
      />
      {errorCode === "wrong_check_digit" ? (
        <Button variant="neutral" label={t("scanner.entry.searchAnyway")} onPress={acceptBarcode} />
      ) : (
        <Button icon="magnify" label={t("common.actions.search")} onPress={submitForm} />
      )}
    </Column>
  );
}
