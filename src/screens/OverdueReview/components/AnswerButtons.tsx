import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import type { ReviewAnswer } from "@workflows/overdue/reviewOverdueItems";

export function AnswerButtons({ onAnswer }: { onAnswer: (answer: ReviewAnswer) => void }) {
  const { t } = useTranslation();
  const hasIcons = !useIsCompactLayout();
  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          icon={hasIcons ? "trash-can-outline" : undefined}
          label={t("stock.actions.discard")}
          onPress={() => onAnswer("discarded")}
        />
        <Button
          variant="neutral"
          icon={hasIcons ? "fridge-outline" : undefined}
          label={t("upkeep.review.stillHere")}
          onPress={() => onAnswer("kept")}
        />
      </ButtonRow>
      <Button
        icon="check"
        label={t("stock.actions.consume")}
        onPress={() => onAnswer("consumed")}
      />
    </>
  );
}
