import { useTranslation } from "react-i18next";

import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";

type DiscardButtonsProps = { onDiscard: () => void; onKeepEditing: () => void };

/** The two answers to the question about unsaved changes. */
export function DiscardButtons({ onDiscard, onKeepEditing }: DiscardButtonsProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="dangerSecondary"
        label={t("common.unsavedChanges.discard")}
        onPress={onDiscard}
      />
      <Button label={t("common.unsavedChanges.keepEditing")} onPress={onKeepEditing} />
    </ButtonRow>
  );
}
