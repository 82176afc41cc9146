import peanuts from "@iconify-icons/fluent-emoji-flat/peanuts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { DietaryProfileFields } from "@components/safety/DietaryProfileFields";
import { Text } from "@components/typography/Text";
import { hasDietaryRules, type DietaryProfile } from "@domain/profile/profile";
import { useCompleteFirstRunMutation } from "@hooks/profile";

import { StepHeader } from "./components/StepHeader";
import { StepHeading } from "./components/StepHeading";

export function DietStep({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const [dietaryProfile, setDietaryProfile] = useState<DietaryProfile>({
    allergens: [],
    diet: "none",
  });
  const { mutate: completeFirstRun, isPending } = useCompleteFirstRunMutation();
  const hasRules = hasDietaryRules(dietaryProfile);

  const footer = (
    <Button
      variant={hasRules ? "primary" : "secondary"}
      label={t(hasRules ? "common.actions.done" : "settings.firstRun.skip")}
      isBusy={isPending}
      onPress={() => completeFirstRun(dietaryProfile)}
    />
  );

  return (
    <Screen header={<StepHeader stepNumber={2} onBack={onBack} />} footer={footer}>
      <ScrollContent gap="lg">
        <StepHeading illustration={peanuts} title={t("settings.firstRun.dietTitle")} />
        <Text color="textSecondary">{t("settings.dietaryExplanation")}</Text>
        <DietaryProfileFields value={dietaryProfile} onChange={setDietaryProfile} />
      </ScrollContent>
    </Screen>
  );
}
