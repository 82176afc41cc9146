import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { TextField } from "@components/forms/TextField";
import { SheetContent } from "@components/layout/SheetContent";
import { Text } from "@components/typography/Text";
import { useEraseAndRestart } from "@contexts/EraseContext";
import { normalizeText } from "@domain/text/normalize";

export function EraseForm() {
  const { t } = useTranslation();
  const eraseAndRestart = useEraseAndRestart();
  const [typedWord, setTypedWord] = useState("");
  const word = t("data.erase.word");

  const footer = (
    <Button
      variant="danger"
      label={t("data.erase.confirm")}
      isDisabled={normalizeText(typedWord) !== normalizeText(word)}
      onPress={eraseAndRestart}
    />
  );

  return (
    <SheetContent title={t("data.erase.title")} footer={footer}>
      <Text color="textSecondary">{t("data.erase.message")}</Text>
      <TextField
        label={t("data.erase.prompt", { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </SheetContent>
  );
}
