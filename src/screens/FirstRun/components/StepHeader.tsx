import { useTranslation } from "react-i18next";

import { StackHeader } from "@components/layout/StackHeader";
import { Text } from "@components/typography/Text";

const STEP_COUNT = 2;

export function StepHeader({ stepNumber, onBack }: { stepNumber: number; onBack: () => void }) {
  const { t } = useTranslation();
  const position = (
    <Text variant="secondaryStrong" color="textSecondary">
      {t("settings.firstRun.step", { stepNumber, stepCount: STEP_COUNT })}
    </Text>
  );
  return <StackHeader title={position} onExit={onBack} />;
}
