import { useTranslation } from "react-i18next";

import { Button } from "../buttons/Button";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";
import { Text } from "../typography/Text";

type ConfirmSheetProps = {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

/** Confirms a destructive action. The caller closes it once the action has succeeded. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="neutral" label={t("common.actions.cancel")} onPress={onClose} />
    </>
  );
  return (
    <Sheet onClose={onClose}>
      <SheetContent title={title} footer={footer}>
        <Text color="textSecondary">{message}</Text>
      </SheetContent>
    </Sheet>
  );
}
