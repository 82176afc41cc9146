import { useTranslation } from "react-i18next";

import { Button } from "../buttons/Button";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";
import { Text } from "../typography/Text";

type PeanutsSheetProps = { onAccept: () => void; onDecline: () => void };

/** Asks someone who avoids tree nuts whether to avoid peanuts too. */
export function PeanutsSheet({ onAccept, onDecline }: PeanutsSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t("safety.profile.peanuts.accept")} onPress={onAccept} />
      <Button variant="neutral" label={t("safety.profile.peanuts.decline")} onPress={onDecline} />
    </>
  );
  return (
    <Sheet onClose={onDecline}>
      <SheetContent title={t("safety.profile.peanuts.title")} footer={footer}>
        <Text color="textSecondary">{t("safety.profile.peanuts.message")}</Text>
      </SheetContent>
    </Sheet>
  );
}
