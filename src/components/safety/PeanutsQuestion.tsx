import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { Notice } from "../feedback/Notice";

type PeanutsQuestionProps = { onAccept: () => void; onDecline: () => void };

export function PeanutsQuestion({ onAccept, onDecline }: PeanutsQuestionProps) {
  const { t } = useTranslation();
  const title = t("safety.profile.peanuts.title");
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Notice
      tone="primary"
      icon="peanut"
      title={title}
      message={t("safety.profile.peanuts.message")}
    >
      <ButtonRow>
        <Button size="small" label={t("safety.profile.peanuts.accept")} onPress={onAccept} />
        <Button
          size="small"
          variant="plain"
          label={t("safety.profile.peanuts.decline")}
          onPress={onDecline}
        />
      </ButtonRow>
    </Notice>
  );
}
